import { HOUR_MS } from "@/constants/time";
import { type CalendarEvent, EVENT_DEFAULTS } from "@/utils/events";
import { createId } from "@/utils/ids";

/**
 * Returns a one-hour meeting, or a one-day event if `allDay` is set. A timed `start` or `end` may be any ISO 8601 time;
 * without an offset it is local time.
 */
export function buildEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
    const { allDay = false, start = allDay ? "2027-03-12" : "2027-03-12T10:00", end } = fields;
    return {
        ...EVENT_DEFAULTS,
        id: createId(),
        title: "Roadmap review",
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        ...fields,
        start: allDay ? start : new Date(start).toISOString(),
        end: allDay ? (end ?? start) : new Date(end ?? Date.parse(start) + HOUR_MS).toISOString(),
    };
}
