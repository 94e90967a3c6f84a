import { DAYS_PER_WEEK, DAY_MS, HOUR_MS } from "@/constants/time";

import { toEpochDay } from "./epochDays";
import type { SeriesTiming } from "./events";
import { CALENDAR_END_TIME, getSeriesZone, getStartWallTime, listSearchRanges, type TimeRange } from "./eventTimes";
import { hasWeeklyCycle, parseRule } from "./recurrenceRule";
import { createRulePattern, listPatternTimes, type RulePattern } from "./rulePattern";
import { toInstant, toWallTime } from "./timeZones";

/** The most that daylight saving time moves a clock. */
const MAX_TRANSITION_MS = 2 * HOUR_MS;

interface CompiledSeries {
    pattern: RulePattern;
    firstStart: number;
    /** No occurrence starts after this event time. */
    lastStart: number;
}

export function createSeriesPattern(series: SeriesTiming): RulePattern {
    const rule = parseRule(series.recurrenceRule);
    // RFC 5545 ignores the time parts of a rule whose DTSTART is a date.
    const timeParts = series.allDay ? { BYHOUR: [0], BYMINUTE: [0], BYSECOND: [0] } : {};
    return createRulePattern({ ...rule, ...timeParts }, getStartWallTime(series));
}

function listTimesInRange(pattern: RulePattern, { start, end }: TimeRange): number[] {
    return listPatternTimes(pattern, toEpochDay(start), toEpochDay(end)).filter((time) => time >= start && time < end);
}

/** Returns the wall time at the zero-based `index` among those of `pattern` from `startTime` on. */
export function findPatternTime(pattern: RulePattern, startTime: number, index = 0): number | undefined {
    let skippedCount = 0;
    for (const range of listSearchRanges(startTime)) {
        const times = listTimesInRange(pattern, range);
        if (skippedCount + times.length > index) return times[index - skippedCount];
        skippedCount += times.length;
    }
    return undefined;
}

/** Returns the wall time of repetition number `repetitionCount`; the first repetition is the second occurrence. */
function findRepetition(pattern: RulePattern, repetitionCount: number): number | undefined {
    const start = pattern.anchorTime + 1;
    const index = repetitionCount - 1;
    if (!hasWeeklyCycle(pattern.rule)) return findPatternTime(pattern, start, index);

    const cycleMs = pattern.rule.INTERVAL * DAYS_PER_WEEK * DAY_MS;
    const cycleTimes = listTimesInRange(pattern, { start, end: start + cycleMs });
    const time = cycleTimes[index % cycleTimes.length];
    return time === undefined ? undefined : time + Math.floor(index / cycleTimes.length) * cycleMs;
}

function findLastStart(pattern: RulePattern, firstStart: number, timeZone: string): number {
    const { COUNT, UNTIL } = pattern.rule;
    // A rule such as BYMONTH=2;BYMONTHDAY=30 never matches. Ending it here avoids every later search.
    if (COUNT === 1 || findRepetition(pattern, 1) === undefined) return firstStart;

    const toLimit = (wallTime = Infinity): number =>
        wallTime < CALENDAR_END_TIME ? toInstant(wallTime, timeZone) : Infinity;
    const countLimit = toLimit(COUNT && findRepetition(pattern, COUNT - 1));
    const untilLimit = UNTIL?.isUtc ? UNTIL.time : toLimit(UNTIL?.time);
    return Math.max(firstStart, Math.min(countLimit, untilLimit, CALENDAR_END_TIME - 1));
}

const compiledSeriesByTiming = new Map<string, CompiledSeries>();

function compileSeries(series: SeriesTiming): CompiledSeries {
    const cacheKey = `${series.start} ${series.timeZone} ${series.recurrenceRule}`;
    const cached = compiledSeriesByTiming.get(cacheKey);
    if (cached) return cached;

    const pattern = createSeriesPattern(series);
    const firstStart = Date.parse(series.start);
    const compiled = { pattern, firstStart, lastStart: findLastStart(pattern, firstStart, getSeriesZone(series)) };
    compiledSeriesByTiming.set(cacheKey, compiled);
    return compiled;
}

/** Returns an event time after which `series` starts no occurrence. */
export function getLastStart(series: SeriesTiming): number {
    return compileSeries(series).lastStart;
}

/** Returns the event times in `range` at which `series` starts an occurrence, in order and before any exception. */
export function listSeriesStarts(series: SeriesTiming, range: TimeRange): number[] {
    const { pattern, firstStart, lastStart } = compileSeries(series);
    const earliest = Math.max(range.start, firstStart);
    const latest = Math.min(range.end - 1, lastStart);
    if (earliest > latest) return [];

    // RFC 5545 counts DTSTART as the first occurrence, whether or not the rule selects it.
    const starts = earliest === firstStart ? [firstStart] : [];
    const timeZone = getSeriesZone(series);
    let previousStart = starts[0] ?? earliest - 1;
    const firstDay = toEpochDay(toWallTime(earliest, timeZone) - MAX_TRANSITION_MS);
    const lastDay = toEpochDay(toWallTime(latest, timeZone) + MAX_TRANSITION_MS);
    for (const wallTime of listPatternTimes(pattern, firstDay, lastDay)) {
        const start = toInstant(wallTime, timeZone);
        if (start > latest) break;
        // An hour that a transition skips gives the same instant as the hour after it.
        if (start <= previousStart) continue;
        starts.push(start);
        previousStart = start;
    }
    return starts;
}

/** Returns the first event time from `startTime` on at which `series` starts an occurrence. */
export function findSeriesStart(series: SeriesTiming, startTime: number): number | undefined {
    for (const range of listSearchRanges(startTime)) {
        const [start] = listSeriesStarts(series, range);
        if (start !== undefined) return start;
    }
    return undefined;
}
