import { DAY_MS } from "@/constants/time";

import type { CalendarEvent, EventTimes, OccurrenceFilter } from "./events";
import { getEndOffset } from "./eventTimes";
import { type DateRange, getLastInstant, getPeriodRange } from "./periods";

export const CALENDAR_VIEWS = ["month", "week", "day"] as const;

const FIRST_WORKING_HOUR = 8;
const VISIBLE_PAST_HOURS = 2;

export type CalendarFilter = Required<OccurrenceFilter>;

export const EMPTY_FILTER: CalendarFilter = { categories: [], priorities: [] };

export function isFilterActive({ categories, priorities }: CalendarFilter): boolean {
    return categories.length > 0 || priorities.length > 0;
}

export function matchesFilter(
    { category, priority }: CalendarEvent,
    { categories, priorities }: CalendarFilter,
): boolean {
    return (
        (categories.length === 0 || categories.includes(category)) &&
        (priorities.length === 0 || priorities.includes(priority))
    );
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: Date): DateRange {
    const month = getPeriodRange("month", date);
    return { start: getPeriodRange("week", month.start).start, end: getPeriodRange("week", getLastInstant(month)).end };
}

/** Returns the hour at the top of a timeline when it opens: the working day, or what keeps the current time in view. */
export function getInitialScrollHour(range: DateRange, now: Date): number {
    if (now < range.start || now >= range.end) return FIRST_WORKING_HOUR;
    return Math.min(now.getHours(), Math.max(FIRST_WORKING_HOUR, now.getHours() - VISIBLE_PAST_HOURS));
}

/** Returns true if the timeline shows the event in its all-day row instead of at its hours. */
export function isShownAsBar(times: EventTimes): boolean {
    return times.allDay || getEndOffset(times) >= DAY_MS;
}
