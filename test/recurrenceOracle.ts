import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { differenceInCalendarWeeks } from "date-fns/differenceInCalendarWeeks";
import { getDaysInMonth } from "date-fns/getDaysInMonth";

/** In the order of Date.getDay. */
export const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

export interface OracleRule {
    FREQ: "DAILY" | "WEEKLY" | "MONTHLY" | "YEARLY";
    INTERVAL: number;
    WKST: "SU" | "MO";
    COUNT?: number;
    BYMONTH?: number[];
    BYMONTHDAY?: number[];
    /** An ordinal, as in "2TU", counts within the month. */
    BYDAY?: string[];
    BYSETPOS?: number;
}

function getPeriodNumber(rule: OracleRule, day: Date, start: Date) {
    if (rule.FREQ === "DAILY") return differenceInCalendarDays(day, start);
    if (rule.FREQ === "MONTHLY") return differenceInCalendarMonths(day, start);
    if (rule.FREQ === "YEARLY") return day.getFullYear() - start.getFullYear();
    return differenceInCalendarWeeks(day, start, { weekStartsOn: rule.WKST === "SU" ? 0 : 1 });
}

function matchesRule({ FREQ, BYMONTH, BYMONTHDAY, BYDAY }: OracleRule, day: Date, start: Date) {
    const date = day.getDate();
    const dateFromEnd = date - getDaysInMonth(day) - 1;
    const dayCodes = ["", Math.ceil(date / 7), Math.floor(dateFromEnd / 7)].map(
        (ordinal) => `${ordinal}${DAY_CODES[day.getDay()]}`,
    );
    if (BYMONTH && !BYMONTH.includes(day.getMonth() + 1)) return false;
    if (BYMONTHDAY && !BYMONTHDAY.includes(date) && !BYMONTHDAY.includes(dateFromEnd)) return false;
    if (BYDAY) return dayCodes.some((code) => BYDAY.includes(code));
    if (FREQ === "WEEKLY") return day.getDay() === start.getDay();
    if (FREQ === "DAILY" || BYMONTHDAY) return true;
    return date === start.getDate() && (FREQ === "MONTHLY" || Boolean(BYMONTH) || day.getMonth() === start.getMonth());
}

/**
 * Returns the starts of a series before `end` by visiting every local day. It shares no code with the app: Date does
 * the zone conversion and date-fns the period arithmetic.
 */
export function listOracleStarts(rule: OracleRule, start: Date, end: Date) {
    const daysByPeriod = new Map<number, Date[]>();
    const lastDay = new Date(end.getFullYear() + 1, 0, 7);
    for (let day = new Date(start.getFullYear(), 0, -7, 12); day <= lastDay; day = addDays(day, 1)) {
        if (!matchesRule(rule, day, start)) continue;
        const periodNumber = getPeriodNumber(rule, day, start);
        if (periodNumber % rule.INTERVAL === 0) {
            daysByPeriod.set(periodNumber, [...(daysByPeriod.get(periodNumber) ?? []), day]);
        }
    }
    const position = rule.BYSETPOS;
    const repetitions = [...daysByPeriod.values()]
        .flatMap((days) => (position ? (days.at(position > 0 ? position - 1 : position) ?? []) : days))
        .map((day) => new Date(day.getFullYear(), day.getMonth(), day.getDate(), start.getHours(), start.getMinutes()))
        .filter((time) => time > start);
    return [start, ...repetitions].slice(0, rule.COUNT).filter((time) => time < end);
}
