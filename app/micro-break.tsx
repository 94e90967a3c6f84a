export { MicroBreakScreen as default } from "@/components/microBreak/MicroBreakScreen";
