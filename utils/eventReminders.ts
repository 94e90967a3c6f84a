import { HOUR_MS, MINUTE_MS } from "@/constants/time";

import type { CalendarEvent, EventTimes, OccurrenceReference } from "./events";
import type { TimeRange } from "./eventTimes";
import { type SeriesExpansion, toSeriesOccurrences } from "./recurrence";
import { fromLocalWallTime, toLocalWallTime } from "./timeZones";

export const SNOOZE_MS = 10 * MINUTE_MS;

const ALL_DAY_BASE_TIME_MS = 9 * HOUR_MS;

type ReminderTiming = Pick<CalendarEvent, "allDay" | "reminderMin">;
type ReminderContent = EventTimes & Pick<CalendarEvent, "title" | "sound" | "vibrate">;

export interface Reminder extends OccurrenceReference, ReminderContent {
    /** Milliseconds since the epoch. */
    fireTime: number;
}

/**
 * Returns the milliseconds from the start of an occurrence to its reminder. Added to the start of an all-day event, it
 * gives a wall time in the device's zone.
 */
export function getReminderOffset({ allDay, reminderMin }: ReminderTiming): number {
    return (allDay ? ALL_DAY_BASE_TIME_MS : 0) - (reminderMin ?? 0) * MINUTE_MS;
}

export function toReminder(
    occurrence: ReminderContent & ReminderTiming,
    { eventId, occurrenceKey }: OccurrenceReference,
): Reminder {
    const { title, allDay, start, end, sound, vibrate } = occurrence;
    const time = Date.parse(start) + getReminderOffset(occurrence);
    const fireTime = allDay ? fromLocalWallTime(time) : time;
    return { eventId, occurrenceKey, title, allDay, start, end, sound, vibrate, fireTime };
}

/** Returns the event times at which an occurrence must start for its reminder to fire in `fireRange`. */
export function getReminderStartRange(series: ReminderTiming, fireRange: TimeRange): TimeRange {
    const offset = getReminderOffset(series);
    if (!series.allDay) return { start: fireRange.start - offset, end: fireRange.end - offset };
    return { start: toLocalWallTime(fireRange.start) - offset, end: toLocalWallTime(fireRange.end) - offset };
}

/** Returns the reminders of the open occurrences of `expansion`. */
export function toSeriesReminders(expansion: SeriesExpansion): Reminder[] {
    const { title, allDay, reminderMin, sound, vibrate } = expansion.series;
    return toSeriesOccurrences(expansion)
        .filter(({ completed }) => !completed)
        .map((occurrence) => {
            const { start, end } = occurrence;
            return toReminder({ title, allDay, start, end, reminderMin, sound, vibrate }, occurrence);
        });
}
