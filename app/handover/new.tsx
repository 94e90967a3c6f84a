export { NewChecklistScreen as default } from "@/components/handover/NewChecklistScreen";
