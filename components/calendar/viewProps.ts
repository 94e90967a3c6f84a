import type { CalendarFilter } from "@/utils/calendarViews";
import type { OccurrenceReference } from "@/utils/events";

/** What the calendar screen passes to each of its views. */
export interface CalendarViewProps {
    selectedDay: Date;
    filter: CalendarFilter;
    onSelectDay: (day: Date) => void;
    onStep: (direction: number) => void;
    onOpen: (reference: OccurrenceReference) => void;
    /** Without `minuteOfDay`, the event starts at the default time of `day`. */
    onCreate: (day: Date, minuteOfDay?: number) => void;
}
