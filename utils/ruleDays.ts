import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from "@/constants/time";

import { getEpochMonth, getMonthStart, getWeekStart, modulo } from "./epochDays";
import { memoize } from "./memoize";
import { type RecurrenceRule, WEEKDAY_CODES } from "./recurrenceRule";

export interface DayFilter {
    rule: RecurrenceRule;
    ordinalsByWeekday: (number[] | undefined)[];
}

/** `length` consecutive epoch days from `start`. */
interface DaySpan {
    start: number;
    length: number;
}

interface Month extends DaySpan {
    epochMonth: number;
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
    return { ...createSpan(epochMonth, 1), epochMonth, number: monthIndex + 1, year };
});

/** Returns true if `positions`, which count from the start (1) or the end (-1), include the zero-based `index`. */
export function includesPosition(positions: number[], index: number, itemCount: number): boolean {
    return positions.includes(index + 1) || positions.includes(index - itemCount);
}

/** Returns true if `ordinals` include the position of `day` among the days of `span` that share its weekday. */
function includesOrdinal(ordinals: number[], day: number, span: DaySpan): boolean {
    const ordinalFromStart = Math.ceil((day - span.start + 1) / DAYS_PER_WEEK);
    const ordinalFromEnd = -Math.ceil((span.start + span.length - day) / DAYS_PER_WEEK);
    return ordinals.includes(ordinalFromStart) || ordinals.includes(ordinalFromEnd);
}

/** A week belongs to the year of its fourth day, so its number is the ordinal of that day in its year. */
function matchesWeekNumber(weekNumbers: number[], day: number, firstWeekday: number): boolean {
    const fourthDay = getWeekStart(day, firstWeekday) + 3;
    return includesOrdinal(weekNumbers, fourthDay, getMonth(getEpochMonth(fourthDay)).year);
}

function matchesDay(rule: RecurrenceRule, day: number, month: Month, ordinals: number[]): boolean {
    if (rule.BYMONTHDAY && !includesPosition(rule.BYMONTHDAY, day - month.start, month.length)) return false;
    if (rule.BYYEARDAY && !includesPosition(rule.BYYEARDAY, day - month.year.start, month.year.length)) return false;
    if (rule.BYWEEKNO && !matchesWeekNumber(rule.BYWEEKNO, day, rule.WKST)) return false;
    if (ordinals.includes(0)) return true;
    return includesOrdinal(ordinals, day, rule.FREQ === "YEARLY" && !rule.BYMONTH ? month.year : month);
}

/** Returns the BYDAY ordinals of each weekday from Monday to Sunday, or undefined for one that `rule` excludes. */
export function listOrdinalsByWeekday({ BYDAY }: RecurrenceRule): DayFilter["ordinalsByWeekday"] {
    return WEEKDAY_CODES.map((_, index) => {
        const ordinals = BYDAY?.filter(({ weekday }) => weekday === index + 1).map(({ ordinal }) => ordinal) ?? [0];
        return ordinals.length > 0 ? ordinals : undefined;
    });
}

/** Returns the epoch days from `firstDay` to `lastDay` that the date parts of the rule allow, in order. */
export function listMatchingDays({ rule, ordinalsByWeekday }: DayFilter, firstDay: number, lastDay: number): number[] {
    const days: number[] = [];
    let month = getMonth(getEpochMonth(firstDay));
    for (; month.start <= lastDay; month = getMonth(month.epochMonth + 1)) {
        if (rule.BYMONTH && !rule.BYMONTH.includes(month.number)) continue;
        const start = Math.max(firstDay, month.start);
        const end = Math.min(lastDay + 1, month.start + month.length);
        const monday = getWeekStart(start, 1);
        for (let day = start; day < end; day++) {
            const ordinals = ordinalsByWeekday[(day - monday) % DAYS_PER_WEEK];
            if (ordinals && matchesDay(rule, day, month, ordinals)) days.push(day);
        }
    }
    return days;
}
