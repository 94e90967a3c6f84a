export { MeetingCostScreen as default } from "@/components/meetingCost/MeetingCostScreen";
