import * as z from "zod";

import { DAY_MS, SECOND_MS } from "@/constants/time";

import { getWeekday } from "./epochDays";
import type { RepeatableEvent, SeriesStart } from "./events";
import {
    CALENDAR_END_TIME,
    formatEventTime,
    getSeriesZone,
    getStartDay,
    getStartTimeOfDay,
    getStartWallTime,
} from "./eventTimes";
import { dayKeySchema } from "./fieldSchemas";
import {
    formatRuleTime,
    joinRule,
    MAX_OCCURRENCE_COUNT,
    MAX_REPEAT_INTERVAL,
    parseRule,
    type RecurrenceRule,
    splitRule,
    WEEKDAY_CODES,
} from "./recurrenceRule";
import { toInstant, toWallTime } from "./timeZones";

export const REPEAT_FREQUENCIES = ["daily", "weekly", "monthly", "yearly"] as const;
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

const FEBRUARY = 2;

/** RFC 5545 skips a month that lacks the day. These parts select the last day of such a month instead. */
const MONTH_END_PARTS: Record<number, Record<string, string>> = {
    29: { BYMONTHDAY: "28,29", BYSETPOS: "-1" },
    30: { BYMONTHDAY: "28,29,30", BYSETPOS: "-1" },
    31: { BYMONTHDAY: "-1" },
};

/** The rules that the Event Editor can express. Dates and weekdays are those of the series' own zone. */
export const repeatSettingsSchema = z.object({
    frequency: z.enum(REPEAT_FREQUENCIES),
    interval: z.int().min(1).max(MAX_REPEAT_INTERVAL),
    /** ISO weekdays of a weekly rule. An empty list stands for the weekday of the start. */
    weekdays: z.array(z.int().min(1).max(7)),
    end: z.discriminatedUnion("type", [
        z.object({ type: z.literal("never") }),
        z.object({ type: z.literal("date"), lastDay: dayKeySchema }),
        z.object({ type: z.literal("count"), count: z.int().min(1).max(MAX_OCCURRENCE_COUNT) }),
    ]),
});

export type RepeatSettings = z.infer<typeof repeatSettingsSchema>;

/** Returns the UNTIL value that includes the whole of the date `lastDay`. */
function formatUntil(lastDay: string, { allDay, timeZone }: SeriesStart): string {
    const lastSecond = Date.parse(lastDay) + DAY_MS - SECOND_MS;
    return formatRuleTime(allDay ? lastDay : formatEventTime(toInstant(lastSecond, timeZone), false));
}

function buildMonthDayParts(
    frequency: "monthly" | "yearly",
    month: number,
    dayOfMonth: number,
): Record<string, string> {
    const monthEndParts = frequency === "monthly" || month === FEBRUARY ? MONTH_END_PARTS[dayOfMonth] : undefined;
    const dayParts = monthEndParts ?? { BYMONTHDAY: String(dayOfMonth) };
    return frequency === "yearly" ? { BYMONTH: String(month), ...dayParts } : dayParts;
}

function buildDayParts({ frequency, weekdays }: RepeatSettings, event: SeriesStart): Record<string, string> {
    if (frequency === "daily") return {};
    if (frequency === "weekly") {
        const selected = weekdays.length > 0 ? weekdays : [getWeekday(getStartDay(event))];
        return { BYDAY: WEEKDAY_CODES.filter((_, index) => selected.includes(index + 1)).join(",") };
    }
    const start = new Date(getStartWallTime(event));
    return buildMonthDayParts(frequency, start.getUTCMonth() + 1, start.getUTCDate());
}

/** Returns the RRULE value that repeats `event` as `settings` describe. */
export function buildRecurrenceRule(settings: RepeatSettings, event: SeriesStart): string {
    const { frequency, interval, end } = settings;
    return joinRule({
        FREQ: frequency.toUpperCase(),
        INTERVAL: interval > 1 ? interval : undefined,
        ...buildDayParts(settings, event),
        COUNT: end.type === "count" ? end.count : undefined,
        UNTIL: end.type === "date" ? formatUntil(end.lastDay, event) : undefined,
    });
}

export function parseRepeatEnd({ COUNT, UNTIL }: RecurrenceRule, event: SeriesStart): RepeatSettings["end"] {
    if (!UNTIL) return COUNT === undefined ? { type: "never" } : { type: "count", count: COUNT };
    const untilWallTime = UNTIL.isUtc ? toWallTime(UNTIL.time, getSeriesZone(event)) : UNTIL.time;
    if (untilWallTime >= CALENDAR_END_TIME) return { type: "never" };
    // The date of UNTIL is excluded if UNTIL is earlier in the day than the event.
    return { type: "date", lastDay: formatEventTime(untilWallTime - getStartTimeOfDay(event), true) };
}

/** Returns true if the BYxxx `parts` select the start's day in every month or year, as `buildDayParts` would. */
function matchesMonthDay(parts: Record<string, string>, frequency: "monthly" | "yearly", event: SeriesStart): boolean {
    const start = new Date(getStartWallTime(event));
    const month = start.getUTCMonth() + 1;
    const startDate = start.getUTCDate();
    const impliedMonth = frequency === "yearly" && !parts.BYMONTHDAY ? { BYMONTH: String(month) } : {};
    const actualEntries = Object.entries({ ...impliedMonth, BYMONTHDAY: String(startDate), ...parts });

    // The last day of a month also stands for the later days that the month lacks.
    const isMonthEnd = new Date(start.getTime() + DAY_MS).getUTCDate() === 1;
    const daysOfMonth = isMonthEnd ? [28, 29, 30, 31].filter((day) => day >= startDate) : [startDate];
    return daysOfMonth.some((dayOfMonth) => {
        const expected = buildMonthDayParts(frequency, month, dayOfMonth);
        const hasSamePartCount = Object.keys(expected).length === actualEntries.length;
        return hasSamePartCount && actualEntries.every(([name, value]) => expected[name] === value);
    });
}

function parseWeekdays({ FREQ, INTERVAL, WKST, BYDAY = [] }: RecurrenceRule): number[] | null {
    const weekdays = [...new Set(BYDAY.map(({ weekday }) => weekday))].sort();
    if (INTERVAL === 1) return weekdays;
    // Settings count weeks from Monday. WKST matters only if it falls between two of the weekdays.
    const dependsOnWeekStart = weekdays.some((day) => day < WKST) && weekdays.some((day) => day >= WKST);
    return FREQ === "DAILY" || dependsOnWeekStart ? null : weekdays;
}

/** Returns the settings of the rule of `event`, or null if it has no rule or the settings cannot express it. */
export function parseRepeatSettings(event: RepeatableEvent): RepeatSettings | null {
    if (event.recurrenceRule === null) return null;
    const rule = parseRule(event.recurrenceRule);
    const frequency = REPEAT_FREQUENCIES.find((candidate) => candidate === rule.FREQ.toLowerCase());
    if (!frequency || (rule.COUNT && rule.UNTIL)) return null;

    const settings = { frequency, interval: rule.INTERVAL, weekdays: [], end: parseRepeatEnd(rule, event) };
    const byParts = Object.entries(splitRule(event.recurrenceRule)).filter(([name]) => name.startsWith("BY"));
    if (frequency === "monthly" || frequency === "yearly") {
        return matchesMonthDay(Object.fromEntries(byParts), frequency, event) ? settings : null;
    }
    if (byParts.length === 0) return settings;
    const weekdays = byParts.length === 1 && rule.BYDAY ? parseWeekdays(rule) : null;
    return weekdays && { ...settings, frequency: "weekly", weekdays };
}

/** Lets the start of `next` set the time of day, and keeps the last date included at that time. */
function adaptTimeParts(ruleText: string, previous: SeriesStart, next: SeriesStart): string {
    const rule = parseRule(ruleText);
    const end = parseRepeatEnd(rule, previous);
    const parts = splitRule(ruleText);
    for (const name of ["BYHOUR", "BYMINUTE", "BYSECOND"] as const) {
        if (rule.FREQ !== "HOURLY" && rule[name]?.length === 1) delete parts[name];
    }
    return joinRule(end.type === "date" ? { ...parts, UNTIL: formatUntil(end.lastDay, next) } : parts);
}

function moveWeekday(weekdays: number[], previousWeekday: number, nextWeekday: number): number[] {
    if (weekdays.includes(nextWeekday)) return weekdays;
    return weekdays.map((weekday) => (weekday === previousWeekday ? nextWeekday : weekday));
}

/**
 * Returns the rule of `previous` after its start has moved to that of `next`: "every Friday" becomes "every Monday".
 * The last date stays the same, and a rule that the settings cannot express also keeps its days.
 */
export function adaptRecurrenceRule(previous: RepeatableEvent, next: SeriesStart): string | null {
    const { recurrenceRule } = previous;
    if (recurrenceRule === null || previous.start === next.start) return recurrenceRule;
    const previousDay = getStartDay(previous);
    const nextDay = getStartDay(next);
    const settings = previousDay === nextDay ? null : parseRepeatSettings(previous);
    if (settings) {
        const weekdays = moveWeekday(settings.weekdays, getWeekday(previousDay), getWeekday(nextDay));
        return buildRecurrenceRule({ ...settings, weekdays }, next);
    }
    return adaptTimeParts(recurrenceRule, previous, next);
}
