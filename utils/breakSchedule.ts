import { getISODay } from "date-fns/getISODay";
import { startOfDay } from "date-fns/startOfDay";

import { MINUTES_PER_DAY, MINUTE_MS } from "@/constants/time";

import type { BreakSettings } from "./microBreaks";
import { type DateRange, getPeriodRange, shiftPeriod } from "./periods";
import { parseMinuteOfDay, setMinuteOfDay } from "./timeOfDay";

/** The sparsest schedule, one break a week, fills the notification limit within this many days. */
const MAX_LOOKAHEAD_DAYS = 400;

export type BreakSchedule = Pick<BreakSettings, "intervalMin" | "fromTime" | "toTime" | "weekdays" | "pausedUntil">;

/** Returns the wall-clock length of the active window. */
export function getWindowMin({ fromTime, toTime }: { fromTime: string; toTime: string }): number {
    const differenceMin = parseMinuteOfDay(toTime) - parseMinuteOfDay(fromTime);
    return differenceMin > 0 ? differenceMin : differenceMin + MINUTES_PER_DAY;
}

/** Returns the window that opens on `day`, if any. A pause covers a whole window, also its part after midnight. */
function getActiveWindow({ fromTime, toTime, weekdays, pausedUntil }: BreakSchedule, day: Date): DateRange | null {
    if (!weekdays.includes(getISODay(day))) return null;
    const start = setMinuteOfDay(day, parseMinuteOfDay(fromTime));
    if (pausedUntil !== null && start < new Date(pausedUntil)) return null;
    const endDay = toTime > fromTime ? day : shiftPeriod("day", day, 1);
    return { start, end: setMinuteOfDay(endDay, parseMinuteOfDay(toTime)) };
}

export function isInActiveWindow(schedule: BreakSchedule, time: Date): boolean {
    // The previous day's window can reach past midnight.
    return [shiftPeriod("day", time, -1), time].some((day) => {
        const activeWindow = getActiveWindow(schedule, day);
        return activeWindow !== null && activeWindow.start <= time && time < activeWindow.end;
    });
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
