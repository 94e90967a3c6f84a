import { getISODay } from "date-fns/getISODay";
import { startOfDay } from "date-fns/startOfDay";

import { MINUTES_PER_DAY, MINUTE_MS } from "@/constants/time";

import type { BreakSettings } from "./microBreaks";
import { type DateRange, getPeriodRange, padNumber, shiftPeriod } from "./periods";

/** The sparsest schedule, one break a week, fills the notification limit within this many days. */
const MAX_LOOKAHEAD_DAYS = 400;

export type BreakSchedule = Pick<BreakSettings, "intervalMin" | "fromTime" | "toTime" | "weekdays" | "pausedUntil">;

function parseMinuteOfDay(timeOfDay: string): number {
    return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Returns the local time of `date` as "HH:mm". */
export function getTimeOfDay(date: Date): string {
    return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Returns the instant at the local time `timeOfDay` ("HH:mm") on the date of `day`. */
function setTimeOfDay(day: Date, timeOfDay: string): Date {
    return new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, parseMinuteOfDay(timeOfDay));
}

/** Returns `timeOfDay` ("HH:mm") on a day without a clock change, for a time picker or a formatter. */
export function parseTimeOfDay(timeOfDay: string): Date {
    return setTimeOfDay(new Date(2026, 0, 15), timeOfDay);
}

/** Returns the wall-clock length of the active window. */
export function getWindowMin({ fromTime, toTime }: { fromTime: string; toTime: string }): number {
    const differenceMin = parseMinuteOfDay(toTime) - parseMinuteOfDay(fromTime);
    return differenceMin > 0 ? differenceMin : differenceMin + MINUTES_PER_DAY;
}

/** Returns the window that opens on `day`, if any. A pause covers a whole window, also its part after midnight. */
function getActiveWindow({ fromTime, toTime, weekdays, pausedUntil }: BreakSchedule, day: Date): DateRange | null {
    if (!weekdays.includes(getISODay(day))) return null;
    const start = setTimeOfDay(day, fromTime);
    if (pausedUntil !== null && start < new Date(pausedUntil)) return null;
    return { start, end: setTimeOfDay(toTime > fromTime ? day : shiftPeriod("day", day, 1), toTime) };
}

interface BreakTimeQuery {
    /** Exclusive. */
    after: Date;
    /** Inclusive. */
    until?: Date;
    count: number;
    busyRanges?: DateRange[];
}

/** Returns the first `count` break times that fall in none of `busyRanges`. */
export function listBreakTimes(
    schedule: BreakSchedule,
    { after, until = shiftPeriod("day", after, MAX_LOOKAHEAD_DAYS), count, busyRanges = [] }: BreakTimeQuery,
): Date[] {
    const intervalMs = schedule.intervalMin * MINUTE_MS;
    // Comparing numbers is several times faster than comparing Dates.
    const busyTimestamps = busyRanges.map(({ start, end }) => ({ start: start.getTime(), end: end.getTime() }));
    const isAvailable = (timestamp: number): boolean =>
        timestamp > after.getTime() &&
        timestamp <= until.getTime() &&
        !busyTimestamps.some(({ start, end }) => start <= timestamp && timestamp < end);

    const times: Date[] = [];
    // The previous day's window can reach past midnight.
    const firstDay = startOfDay(shiftPeriod("day", after, -1));
    for (let day = firstDay; day <= until && times.length < count; day = getPeriodRange("day", day).end) {
        const activeWindow = getActiveWindow(schedule, day);
        if (!activeWindow) continue;
        const { start, end } = activeWindow;
        for (let timestamp = start.getTime() + intervalMs; timestamp < end.getTime(); timestamp += intervalMs) {
            if (times.length < count && isAvailable(timestamp)) times.push(new Date(timestamp));
        }
    }
    return times;
}
