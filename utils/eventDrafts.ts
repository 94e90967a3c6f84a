import { addMinutes } from "date-fns/addMinutes";
import { isSameDay } from "date-fns/isSameDay";

import { MINUTES_PER_DAY } from "@/constants/time";

import { type CalendarEvent, EVENT_DEFAULTS, type EventTimes, getOccurrenceRange } from "./events";
import { createId } from "./ids";
import { getDayKey, parseDayKey, getLastInstant } from "./periods";
import { getMinuteOfDay, setMinuteOfDay } from "./timeOfDay";

/** New events start on a multiple of this many minutes. */
export const SLOT_MIN = 30;

const DEFAULT_DURATION_MIN = 60;
const DEFAULT_START_MIN = 9 * 60;
const ALL_DAY_REMINDERS_MIN = [0, 1, 2, 7].map((dayCount) => dayCount * MINUTES_PER_DAY);
const TIMED_REMINDERS_MIN = [1, 5, 10, 15, 30, 45, 60, 120, ...ALL_DAY_REMINDERS_MIN];

/** Returns the next slot if `day` is today, and otherwise 09:00. */
export function getDefaultStart(day: Date, now: Date): Date {
    const nextSlotMin = (Math.floor(getMinuteOfDay(now) / SLOT_MIN) + 1) * SLOT_MIN;
    return setMinuteOfDay(day, isSameDay(day, now) ? nextSlotMin : DEFAULT_START_MIN);
}

export function createTimedTimes(start: Date, durationMin = DEFAULT_DURATION_MIN): EventTimes {
    return { allDay: false, start: start.toISOString(), end: addMinutes(start, durationMin).toISOString() };
}

export function createAllDayTimes(firstDay: Date, lastDay: Date): EventTimes {
    return { allDay: true, start: getDayKey(firstDay), end: getDayKey(lastDay) };
}

export function createEventDraft(times: EventTimes, timeZone: string): CalendarEvent {
    return { ...EVENT_DEFAULTS, id: createId(), title: "", timeZone, ...times };
}

/** Returns the local date and time that a picker shows for an event's `start` or `end`. */
export function toPickerDate(time: string, allDay: boolean): Date {
    return allDay ? parseDayKey(time) : new Date(time);
}

export function fromPickerDate(date: Date, allDay: boolean): string {
    return allDay ? getDayKey(date) : date.toISOString();
}

export function convertToAllDay(times: EventTimes): EventTimes {
    const range = getOccurrenceRange(times);
    return createAllDayTimes(range.start, getLastInstant(range));
}

/** Keeps the days of `allDayTimes`, with the hours of `previousTimes` or, without those, the default hours. */
export function convertToTimed(allDayTimes: EventTimes, previousTimes?: EventTimes): EventTimes {
    const previous = previousTimes && getOccurrenceRange(previousTimes);
    const startMin = previous ? getMinuteOfDay(previous.start) : DEFAULT_START_MIN;
    const endMin = previous ? getMinuteOfDay(previous.end) : startMin + DEFAULT_DURATION_MIN;
    return {
        allDay: false,
        start: setMinuteOfDay(parseDayKey(allDayTimes.start), startMin).toISOString(),
        // An end at midnight closes the last day.
        end: setMinuteOfDay(parseDayKey(allDayTimes.end), endMin || MINUTES_PER_DAY).toISOString(),
    };
}

/** Returns "no reminder" and the standard offsets, with `currentValues` added, since a calendar file can hold any offset. */
export function listReminderOptions(allDay: boolean, currentValues: (number | null)[]): (number | null)[] {
    const offsets = new Set([...(allDay ? ALL_DAY_REMINDERS_MIN : TIMED_REMINDERS_MIN), ...currentValues]);
    return [null, ...[...offsets].filter((offset) => offset !== null).sort((first, second) => first - second)];
}
