export { CalendarImportScreen as default } from "@/components/calendarImport/CalendarImportScreen";
