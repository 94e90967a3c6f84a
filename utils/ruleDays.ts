import {
    DAYS_PER_WEEK,
    getEpochMonth,
    getMonthStart,
    getWeekday,
    getWeekStart,
    modulo,
    MONTHS_PER_YEAR,
} from "./epochDays";
import { memoize } from "./memoize";
import type { RecurrenceRule } from "./recurrenceRule";

/** `length` consecutive epoch days from `start`. */
interface DaySpan {
    start: number;
    length: number;
}

interface Month extends DaySpan {
    /** 1 is January. */
    number: number;
    year: DaySpan;
}

function createSpan(epochMonth: number, monthCount: number): DaySpan {
    const start = getMonthStart(epochMonth);
    return { start, length: getMonthStart(epochMonth + monthCount) - start };
}

const getMonth = memoize((epochMonth: number): Month => {
    const monthIndex = modulo(epochMonth, MONTHS_PER_YEAR);
    const year = createSpan(epochMonth - monthIndex, MONTHS_PER_YEAR);
    return { ...createSpan(epochMonth, 1), number: monthIndex + 1, year };
});

/** Returns true if `positions`, which count from the start (1) or the end (-1), include the zero-based `index`. */
export function includesPosition(positions: number[], index: number, itemCount: number): boolean {
    return positions.includes(index + 1) || positions.includes(index - itemCount);
}

function matchesOrdinal(ordinal: number, day: number, span: DaySpan): boolean {
    if (ordinal > 0) return Math.ceil((day - span.start + 1) / DAYS_PER_WEEK) === ordinal;
    return ordinal === 0 || Math.ceil((span.start + span.length - day) / DAYS_PER_WEEK) === -ordinal;
}

/** A week belongs to the year of its fourth day, so its number is the ordinal of that day in its year. */
function matchesWeekNumber(weekNumbers: number[], day: number, firstWeekday: number): boolean {
    const fourthDay = getWeekStart(day, firstWeekday) + 3;
    const { year } = getMonth(getEpochMonth(fourthDay));
    return weekNumbers.some((weekNumber) => matchesOrdinal(weekNumber, fourthDay, year));
}

function matchesDay(rule: RecurrenceRule, day: number, month: Month): boolean {
    if (rule.BYMONTHDAY && !includesPosition(rule.BYMONTHDAY, day - month.start, month.length)) return false;
    if (rule.BYYEARDAY && !includesPosition(rule.BYYEARDAY, day - month.year.start, month.year.length)) return false;
    return !rule.BYWEEKNO || matchesWeekNumber(rule.BYWEEKNO, day, rule.WKST);
}

/** Appends the matching days from `firstDay` to `lastDay`, which are both in `month`, to `days` in any order. */
function collectMonthDays(
    rule: RecurrenceRule,
    month: Month,
    firstDay: number,
    lastDay: number,
    days: Set<number>,
): void {
    if (!rule.BYDAY) {
        for (let day = firstDay; day <= lastDay; day++) if (matchesDay(rule, day, month)) days.add(day);
        return;
    }
    const ordinalSpan = rule.FREQ === "YEARLY" && !rule.BYMONTH ? month.year : month;
    for (const { ordinal, weekday } of rule.BYDAY) {
        const firstMatch = firstDay + modulo(weekday - getWeekday(firstDay), DAYS_PER_WEEK);
        for (let day = firstMatch; day <= lastDay; day += DAYS_PER_WEEK) {
            if (matchesOrdinal(ordinal, day, ordinalSpan) && matchesDay(rule, day, month)) days.add(day);
        }
    }
}

/** Returns the epoch days from `firstDay` to `lastDay` that the date parts of `rule` (BYMONTH to BYDAY) allow, in order. */
export function listMatchingDays(rule: RecurrenceRule, firstDay: number, lastDay: number): Int32Array {
    const days = new Set<number>();
    const lastMonth = getEpochMonth(lastDay);
    for (let epochMonth = getEpochMonth(firstDay); epochMonth <= lastMonth; epochMonth++) {
        const month = getMonth(epochMonth);
        if (rule.BYMONTH && !rule.BYMONTH.includes(month.number)) continue;
        const monthEnd = month.start + month.length - 1;
        collectMonthDays(rule, month, Math.max(firstDay, month.start), Math.min(lastDay, monthEnd), days);
    }
    return new Int32Array([...days]).sort();
}
