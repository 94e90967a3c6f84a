export { NewTemplateScreen as default } from "@/components/handover/NewTemplateScreen";
