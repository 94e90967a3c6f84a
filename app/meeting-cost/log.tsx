export { MeetingLogScreen as default } from "@/components/meetingCost/MeetingLogScreen";
