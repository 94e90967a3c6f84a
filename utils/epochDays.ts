import { DAYS_PER_WEEK, DAY_MS, MONTHS_PER_YEAR } from "@/constants/time";

// An epoch day is a calendar date as the number of days since 1970-01-01. It has no time zone.

/** The ISO weekday of epoch day 0. */
const THURSDAY = 4;

/** Unlike `%`, never returns a negative number. */
export function modulo(dividend: number, divisor: number): number {
    return ((dividend % divisor) + divisor) % divisor;
}

export function toEpochDay(wallTime: number): number {
    return Math.floor(wallTime / DAY_MS);
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(epochDay: number): number {
    return modulo(epochDay + THURSDAY - 1, DAYS_PER_WEEK) + 1;
}

/** Returns the latest day up to `epochDay` whose ISO weekday is `firstWeekday`. */
export function getWeekStart(epochDay: number, firstWeekday: number): number {
    return epochDay - modulo(epochDay + THURSDAY - firstWeekday, DAYS_PER_WEEK);
}

/** Returns the month that contains `epochDay`, as the number of months since January 1970. */
export function getEpochMonth(epochDay: number): number {
    const date = new Date(epochDay * DAY_MS);
    return (date.getUTCFullYear() - 1970) * MONTHS_PER_YEAR + date.getUTCMonth();
}

export function getMonthStart(epochMonth: number): number {
    return Date.UTC(1970, epochMonth) / DAY_MS;
}
