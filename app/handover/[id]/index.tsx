export { ChecklistScreen as default } from "@/components/handover/ChecklistScreen";
