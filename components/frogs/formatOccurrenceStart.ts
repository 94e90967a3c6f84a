import { getOccurrenceRange, type Occurrence } from "@/utils/events";
import type { Formatter } from "@/utils/formatter";

/** Returns "Today · 10:30", or only the day for an all-day occurrence. */
export function formatOccurrenceStart(occurrence: Occurrence, today: Date, formatter: Formatter): string {
    const { start } = getOccurrenceRange(occurrence);
    const day = formatter.formatDay(start, today);
    return occurrence.allDay ? day : `${day} · ${formatter.formatTime(start)}`;
}
