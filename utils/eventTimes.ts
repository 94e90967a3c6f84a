import { DAY_MS } from "@/constants/time";

import { modulo, toEpochDay } from "./epochDays";
import { CALENDAR_END, type EventTimes, type SeriesStart } from "./events";
import { memoize } from "./memoize";
import { toInstant, toWallTime } from "./timeZones";

// An event time is Date.parse of a `start`, an `end` or an occurrence key: an instant, or the UTC midnight of a date.

export const CALENDAR_END_TIME = Date.parse(CALENDAR_END);

const SEARCH_GROWTH_FACTOR = 4;

/** Half-open, in milliseconds since the epoch. */
export interface TimeRange {
    start: number;
    end: number;
}

const formatDate = memoize((epochDay: number) => new Date(epochDay * DAY_MS).toISOString().slice(0, 10));
const formatTimeOfDay = memoize((timeOfDay: number) => new Date(timeOfDay).toISOString().slice(10));

/** Returns an ISO instant, or a date if `allDay`. Its halves are cached because `toISOString` is slow. */
export function formatEventTime(eventTime: number, allDay: boolean): string {
    const epochDay = toEpochDay(eventTime);
    return allDay ? formatDate(epochDay) : formatDate(epochDay) + formatTimeOfDay(eventTime - epochDay * DAY_MS);
}

/** Returns `end` minus `start` in milliseconds, which is 0 for an all-day event of one day. */
export function getEndOffset({ start, end }: Pick<EventTimes, "start" | "end">): number {
    return Date.parse(end) - Date.parse(start);
}

/** Returns the zone that converts between event times and wall times. Dates need no conversion. */
export function getSeriesZone({ allDay, timeZone }: SeriesStart): string {
    return allDay ? "UTC" : timeZone;
}

export function getStartWallTime(event: SeriesStart): number {
    return toWallTime(Date.parse(event.start), getSeriesZone(event));
}

/** Returns the epoch day on which `event` starts in its own zone. */
export function getStartDay(event: SeriesStart): number {
    return toEpochDay(getStartWallTime(event));
}

/** Returns the milliseconds after midnight at which `event` starts in its own zone. */
export function getStartTimeOfDay(event: SeriesStart): number {
    return modulo(getStartWallTime(event), DAY_MS);
}

/** Moves `event` to the event time `startTime` and keeps its duration. */
export function moveEvent<Event extends EventTimes>(event: Event, startTime: number): Event {
    const start = formatEventTime(startTime, event.allDay);
    return { ...event, start, end: formatEventTime(startTime + getEndOffset(event), event.allDay) };
}

/** Moves `event` to `epochDay` in its own zone, and keeps its wall-clock time and duration. */
export function moveEventToDay<Event extends EventTimes & SeriesStart>(event: Event, epochDay: number): Event {
    const shiftMs = (epochDay - getStartDay(event)) * DAY_MS;
    return shiftMs === 0 ? event : moveEvent(event, toInstant(getStartWallTime(event) + shiftMs, getSeriesZone(event)));
}

/**
 * Splits the time from `startTime` to the end of the calendar into ranges that begin with one day and grow
 * geometrically, so that a search through them costs in proportion to the distance of its result.
 */
export function listSearchRanges(startTime: number): TimeRange[] {
    const ranges: TimeRange[] = [];
    let start = startTime;
    for (let lengthMs = DAY_MS; start < CALENDAR_END_TIME; lengthMs *= SEARCH_GROWTH_FACTOR) {
        ranges.push({ start, end: Math.min(start + lengthMs, CALENDAR_END_TIME) });
        start += lengthMs;
    }
    return ranges;
}
