export { EditChecklistScreen as default } from "@/components/handover/EditChecklistScreen";
