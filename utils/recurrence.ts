import { DAYS_PER_WEEK, DAY_MS } from "@/constants/time";

import {
    type EventSummary,
    type EventTimes,
    type ExpandableEvent,
    getEventReference,
    isSeries,
    type Occurrence,
    type RepeatableEvent,
    type SeriesTiming,
} from "./events";
import { formatEventTime, getEndOffset, getSeriesZone, getStartWallTime, type TimeRange } from "./eventTimes";
import { type DateRange, getDayKey, getLastInstant, parseDayKey } from "./periods";
import { parseRule, type RecurrenceRule } from "./recurrenceRule";
import { listSeriesStarts } from "./series";
import { toInstant } from "./timeZones";

/** The event times that the rule of `series` generates in some range, and the statuses that apply to them. */
export interface SeriesExpansion {
    series: EventSummary;
    starts: number[];
    statuses: ExpandableEvent["statuses"];
}

/** Returns the occurrence of a single event or an override. */
export function toOccurrence(event: EventSummary): Occurrence {
    const { title, category, priority, allDay, start, end, completed } = event;
    const { eventId, occurrenceKey } = getEventReference(event);
    return { eventId, occurrenceKey, title, category, priority, allDay, start, end, completed };
}

function getLastDayKey(range: DateRange): string {
    return getDayKey(getLastInstant(range));
}

/** Returns `overlapsRange` for many events: it compares their times as text instead of parsing them. */
export function createOverlapTest(range: DateRange): (times: EventTimes) => boolean {
    const firstDay = getDayKey(range.start);
    const lastDay = getLastDayKey(range);
    const rangeStart = range.start.toISOString();
    const rangeEnd = range.end.toISOString();
    return ({ allDay, start, end }) =>
        allDay ? start <= lastDay && end >= firstDay : start < rangeEnd && (end > rangeStart || start >= rangeStart);
}

/** Returns the event times at which an occurrence of `series` must start to overlap `range`. */
export function getStartRange(series: EventTimes, range: DateRange): TimeRange {
    const endOffset = getEndOffset(series);
    if (!series.allDay) return { start: range.start.getTime() - Math.max(0, endOffset - 1), end: range.end.getTime() };
    return { start: Date.parse(getDayKey(range.start)) - endOffset, end: Date.parse(getLastDayKey(range)) + DAY_MS };
}

export function toSeriesOccurrences({ series, starts, statuses }: SeriesExpansion): Occurrence[] {
    const { id: eventId, title, category, priority, allDay } = series;
    const endOffset = getEndOffset(series);
    const occurrences: Occurrence[] = [];
    for (const startTime of starts) {
        const start = formatEventTime(startTime, allDay);
        const status = statuses?.[start];
        if (status === "cancelled") continue;
        const end = formatEventTime(startTime + endOffset, allDay);
        const completed = status === "completed";
        occurrences.push({ eventId, occurrenceKey: start, title, category, priority, allDay, start, end, completed });
    }
    return occurrences;
}

/** Sorts by start. An all-day occurrence comes before the timed ones of its first day. */
export function sortOccurrences(occurrences: Occurrence[]): Occurrence[] {
    return occurrences
        .map((occurrence) => {
            const { allDay, start } = occurrence;
            return { occurrence, sortKey: allDay ? parseDayKey(start).getTime() - 0.5 : Date.parse(start) };
        })
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ occurrence }) => occurrence);
}

/** Returns the sorted occurrences of `events` that overlap the half-open range, with their exceptions applied. */
export function expandOccurrences(events: readonly ExpandableEvent[], rangeStart: Date, rangeEnd: Date): Occurrence[] {
    const range = { start: rangeStart, end: rangeEnd };
    const isInRange = createOverlapTest(range);
    const occurrences: Occurrence[] = [];
    const seriesList: (ExpandableEvent & SeriesTiming)[] = [];
    const overriddenKeys = new Map<string, Set<string | null>>();
    for (const event of events) {
        if (isSeries(event)) seriesList.push(event);
        else if (isInRange(event)) occurrences.push(toOccurrence(event));
        if (event.seriesId !== null) {
            overriddenKeys.set(
                event.seriesId,
                (overriddenKeys.get(event.seriesId) ?? new Set<string | null>()).add(event.recurrenceId),
            );
        }
    }
    const seriesOccurrences = seriesList.flatMap((series) => {
        const starts = listSeriesStarts(series, getStartRange(series, range));
        const generated = toSeriesOccurrences({ series, starts, statuses: series.statuses });
        const keys = overriddenKeys.get(series.id);
        return keys ? generated.filter(({ occurrenceKey }) => !keys.has(occurrenceKey)) : generated;
    });
    return sortOccurrences(occurrences.concat(seriesOccurrences));
}

/** Returns true if the rule of `event` generates `occurrenceKey`. */
export function hasOccurrenceKey(event: RepeatableEvent, occurrenceKey: string): boolean {
    const start = Date.parse(occurrenceKey);
    if (!isSeries(event) || Number.isNaN(start) || formatEventTime(start, event.allDay) !== occurrenceKey) return false;
    return listSeriesStarts(event, { start, end: start + 1 }).length > 0;
}

function getYearLengthDays({ FREQ, BYDAY }: RecurrenceRule): number {
    // "The second Friday" can recur up to six days before its anniversary.
    if (BYDAY && (FREQ === "MONTHLY" || FREQ === "YEARLY")) return 51 * DAYS_PER_WEEK;
    return BYDAY || FREQ === "WEEKLY" ? 52 * DAYS_PER_WEEK : 365;
}

/** Returns how often `event` occurs in the year from its start. */
export function countOccurrencesPerYear(event: RepeatableEvent): number {
    if (!isSeries(event)) return 1;
    const dayCount = getYearLengthDays(parseRule(event.recurrenceRule));
    const end = toInstant(getStartWallTime(event) + dayCount * DAY_MS, getSeriesZone(event));
    return listSeriesStarts(event, { start: Date.parse(event.start), end }).length;
}
