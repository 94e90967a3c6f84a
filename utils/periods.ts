import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { getISOWeek } from "date-fns/getISOWeek";
import { getISOWeekYear } from "date-fns/getISOWeekYear";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

export const PERIODS = ["day", "week", "month"] as const;

export type Period = (typeof PERIODS)[number];

/** Half-open: `start` is included and `end` is not. */
export interface DateRange {
    start: Date;
    end: Date;
}

const START_OF_PERIOD = { day: startOfDay, week: startOfISOWeek, month: startOfMonth };
const ADD_PERIODS = { day: addDays, week: addWeeks, month: addMonths };

export function padNumber(value: number, length = 2): string {
    return String(value).padStart(length, "0");
}

/** Returns the local calendar date of `date` as "YYYY-MM-DD". */
export function getDayKey(date: Date): string {
    return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns the first instant of the local day `dayKey`. */
export function parseDayKey(dayKey: string): Date {
    return new Date(Number(dayKey.slice(0, 4)), Number(dayKey.slice(5, 7)) - 1, Number(dayKey.slice(8, 10)));
}

/** Returns the key of the local period that contains `date`: "2027-03-01", "2027-W09" or "2027-03". */
export function getPeriodKey(period: Period, date: Date): string {
    switch (period) {
        case "day":
            return getDayKey(date);
        case "week":
            return `${getISOWeekYear(date)}-W${padNumber(getISOWeek(date))}`;
        case "month":
            return getDayKey(date).slice(0, 7);
    }
}

/** Moves `date` by `periodCount` periods; a negative count moves it back. */
export function shiftPeriod(period: Period, date: Date, periodCount: number): Date {
    return ADD_PERIODS[period](date, periodCount);
}

export function getPeriodRange(period: Period, date: Date): DateRange {
    const start = START_OF_PERIOD[period](date);
    // The end is truncated again because a day starts at 01:00 where daylight saving time skips midnight.
    return { start, end: START_OF_PERIOD[period](shiftPeriod(period, start, 1)) };
}

/** Returns the range that covers the local days from the day key `firstDay` to `lastDay`, both included. */
export function getDaySpanRange(firstDay: string, lastDay: string): DateRange {
    return { start: parseDayKey(firstDay), end: getPeriodRange("day", parseDayKey(lastDay)).end };
}

/** Returns the last instant inside `range`, or its start if it is empty. */
export function getLastInstant({ start, end }: DateRange): Date {
    return new Date(Math.max(start.getTime(), end.getTime() - 1));
}

/** Returns the first instant of each local day that `range` overlaps. */
export function listDays(range: DateRange): Date[] {
    const days: Date[] = [];
    for (let day = startOfDay(range.start); day < range.end; day = startOfDay(addDays(day, 1))) days.push(day);
    return days;
}
