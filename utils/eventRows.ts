import { DAY_MS } from "@/constants/time";

import { getReminderOffset } from "./eventReminders";
import { type CalendarEvent, eventSchema, isSeries } from "./events";
import { formatEventTime, getEndOffset } from "./eventTimes";
import { getLastStart } from "./series";

/**
 * The longest duration of each duration class, in days; the last one spans the whole calendar. A range query looks
 * back this far in each class, so one long event does not widen the search among the short ones.
 */
export const DURATION_CLASS_DAYS = [1, 16, 256, 256_000];

/** An event with the columns that exist only to be indexed. */
export interface EventRow extends CalendarEvent {
    /** An index into DURATION_CLASS_DAYS. */
    durationClass: number;
    /** A series starts no occurrence after this. Null for other events. */
    lastStart: string | null;
    /** The reminder of an open single event or override: an ISO instant, or a wall time in that format if `allDay`. */
    remindAt: string | null;
}

function getRemindAt(event: CalendarEvent): string | null {
    if (event.reminderMin === null || event.completed) return null;
    return new Date(Date.parse(event.start) + getReminderOffset(event)).toISOString();
}

export function toEventRow(event: CalendarEvent): EventRow {
    const durationDays = getEndOffset(event) / DAY_MS;
    const durationClass = DURATION_CLASS_DAYS.findIndex((maxDays) => durationDays <= maxDays);
    if (!isSeries(event)) return { ...event, durationClass, lastStart: null, remindAt: getRemindAt(event) };
    return { ...event, durationClass, lastStart: formatEventTime(getLastStart(event), event.allDay), remindAt: null };
}

/** Validates a stored row. It derives the indexed columns again instead of trusting those of the input. */
export const eventRowSchema = eventSchema.transform(toEventRow);
