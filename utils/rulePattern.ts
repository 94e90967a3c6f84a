import { DAYS_PER_WEEK, DAY_MS, HOUR_MS, MINUTE_MS, MONTHS_PER_YEAR, SECOND_MS } from "@/constants/time";

import { getEpochMonth, getWeekday, getWeekStart, toEpochDay } from "./epochDays";
import type { RecurrenceRule } from "./recurrenceRule";
import { type DayFilter, includesPosition, listMatchingDays, listOrdinalsByWeekday } from "./ruleDays";

const EVERY_HOUR = Array.from({ length: 24 }, (_, hour) => hour);
const MAX_PERIOD_DAYS: Partial<Record<RecurrenceRule["FREQ"], number>> = { WEEKLY: 7, MONTHLY: 31, YEARLY: 366 };

/**
 * The wall times that a rule selects, without a first or a last one. A date is tested by arithmetic on its period's
 * index, so listing a range costs the same at any distance from `anchorTime`.
 */
export interface RulePattern extends DayFilter {
    /** The wall time of DTSTART, from whose period INTERVAL counts. */
    anchorTime: number;
    /** Milliseconds after midnight, in order. */
    timesOfDay: number[];
}

/** Adds the date parts that RFC 5545 takes from DTSTART if `rule` omits them. */
function addImpliedParts(rule: RecurrenceRule, anchor: Date): RecurrenceRule {
    const weekday = getWeekday(toEpochDay(anchor.getTime()));
    if (rule.FREQ !== "MONTHLY" && rule.FREQ !== "YEARLY") {
        const weekdays = rule.BYDAY ?? (rule.FREQ === "WEEKLY" ? [{ weekday }] : undefined);
        // Ordinals are defined only within a month or a year.
        return { ...rule, BYDAY: weekdays?.map((entry) => ({ ...entry, ordinal: 0 })) };
    }
    if (rule.BYDAY || rule.BYMONTHDAY || rule.BYYEARDAY) return rule;
    if (rule.BYWEEKNO) return { ...rule, BYDAY: [{ ordinal: 0, weekday }] };
    const impliedMonths = rule.FREQ === "YEARLY" ? [anchor.getUTCMonth() + 1] : undefined;
    return { ...rule, BYMONTH: rule.BYMONTH ?? impliedMonths, BYMONTHDAY: [anchor.getUTCDate()] };
}

function selectPositions(times: number[], positions: number[] | undefined): number[] {
    return positions ? times.filter((_, index) => includesPosition(positions, index, times.length)) : times;
}

/** Returns each of `values` times `unitMs` plus each of `offsets`, in order. */
function combineOffsets(values: number[], unitMs: number, offsets: number[]): number[] {
    const sums = values.flatMap((value) => offsets.map((offset) => value * unitMs + offset));
    return [...new Set(sums)].sort((first, second) => first - second);
}

function listTimesOfDay(rule: RecurrenceRule, anchor: Date): number[] {
    const timesOfMinute = combineOffsets(rule.BYSECOND ?? [anchor.getUTCSeconds()], SECOND_MS, [
        anchor.getUTCMilliseconds(),
    ]);
    const timesOfHour = combineOffsets(rule.BYMINUTE ?? [anchor.getUTCMinutes()], MINUTE_MS, timesOfMinute);
    if (rule.FREQ !== "HOURLY") return combineOffsets(rule.BYHOUR ?? [anchor.getUTCHours()], HOUR_MS, timesOfHour);
    return combineOffsets(rule.BYHOUR ?? EVERY_HOUR, HOUR_MS, selectPositions(timesOfHour, rule.BYSETPOS));
}

export function createRulePattern(writtenRule: RecurrenceRule, anchorTime: number): RulePattern {
    const anchor = new Date(anchorTime);
    const rule = addImpliedParts(writtenRule, anchor);
    return {
        rule,
        anchorTime,
        ordinalsByWeekday: listOrdinalsByWeekday(rule),
        timesOfDay: listTimesOfDay(rule, anchor),
    };
}

/** Consecutive hours, days, weeks, months or years, as FREQ selects, have consecutive indexes. */
function getPeriodIndex(rule: RecurrenceRule, wallTime: number): number {
    switch (rule.FREQ) {
        case "DAILY":
            return toEpochDay(wallTime);
        case "WEEKLY":
            return Math.floor(getWeekStart(toEpochDay(wallTime), rule.WKST) / DAYS_PER_WEEK);
        case "MONTHLY":
            return getEpochMonth(toEpochDay(wallTime));
        case "YEARLY":
            return Math.floor(getEpochMonth(toEpochDay(wallTime)) / MONTHS_PER_YEAR);
        default:
            return Math.floor(wallTime / HOUR_MS);
    }
}

function listCandidateTimes(pattern: RulePattern, firstDay: number, lastDay: number): number[] {
    const { rule, anchorTime, timesOfDay } = pattern;
    const times: number[] = [];
    listMatchingDays(pattern, firstDay, lastDay).forEach((day) => {
        timesOfDay.forEach((timeOfDay) => times.push(day * DAY_MS + timeOfDay));
    });
    if (rule.INTERVAL === 1) return times;
    const anchorIndex = getPeriodIndex(rule, anchorTime);
    return times.filter((time) => (getPeriodIndex(rule, time) - anchorIndex) % rule.INTERVAL === 0);
}

/** Returns the wall times of `pattern` on the epoch days from `firstDay` to `lastDay`, in order. */
export function listPatternTimes(pattern: RulePattern, firstDay: number, lastDay: number): number[] {
    const { rule } = pattern;
    if (!rule.BYSETPOS || rule.FREQ === "HOURLY") return listCandidateTimes(pattern, firstDay, lastDay);

    // BYSETPOS counts within a whole period, which can begin before `firstDay` and end after `lastDay`.
    const marginDays = MAX_PERIOD_DAYS[rule.FREQ] ?? 0;
    const timesByPeriod = new Map<number, number[]>();
    for (const time of listCandidateTimes(pattern, firstDay - marginDays, lastDay + marginDays)) {
        const periodIndex = getPeriodIndex(rule, time);
        const periodTimes = timesByPeriod.get(periodIndex);
        if (periodTimes) periodTimes.push(time);
        else timesByPeriod.set(periodIndex, [time]);
    }
    return [...timesByPeriod.values()]
        .flatMap((periodTimes) => selectPositions(periodTimes, rule.BYSETPOS))
        .filter((time) => toEpochDay(time) >= firstDay && toEpochDay(time) <= lastDay);
}
