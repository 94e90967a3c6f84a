export { HandoverScreen as default } from "@/components/handover/HandoverScreen";
