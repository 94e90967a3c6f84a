export { EditTemplateScreen as default } from "@/components/handover/EditTemplateScreen";
