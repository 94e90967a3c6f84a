export { TemplatesScreen as default } from "@/components/handover/TemplatesScreen";
