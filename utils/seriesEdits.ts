import { DAY_MS } from "@/constants/time";

import { getEpochMonth, getMonthStart, getWeekday, toEpochDay } from "./epochDays";
import type { CalendarEvent, EventTimes, Series } from "./events";
import { formatEventTime, getSeriesZone, getStartDay, moveEvent, moveEventToDay } from "./eventTimes";
import { adaptRecurrenceRule, parseRepeatSettings } from "./repeatSettings";
import { createSeriesPattern, findPatternTime, listSeriesStarts } from "./series";
import { toInstant } from "./timeZones";

const DETAIL_FIELDS = ["title", "category", "priority", "reminderMin", "sound", "vibrate", "notes"] as const;

export type EventDetails = Pick<CalendarEvent, (typeof DETAIL_FIELDS)[number]>;

/** Maps the epoch day of an occurrence to its day after an edit. */
type DayMapping = (epochDay: number) => number;

export interface SeriesChange {
    previous: Series;
    next: Series;
    mapDay: DayMapping;
}

const keepDay: DayMapping = (day) => day;

export function hasSameTimes(first: EventTimes, second: EventTimes): boolean {
    return first.start === second.start && first.end === second.end;
}

export function getChangedDetails(loaded: EventDetails, edited: EventDetails): Partial<EventDetails> {
    const changedFields = DETAIL_FIELDS.filter((field) => loaded[field] !== edited[field]);
    return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}

/** Moves the start of `series` forward to a day that its rule selects: "every Monday" from a Friday starts on Monday. */
export function alignSeries(series: Series): Series {
    const pattern = createSeriesPattern(series);
    const time = findPatternTime({ ...pattern, rule: { ...pattern.rule, INTERVAL: 1 } }, getStartDay(series) * DAY_MS);
    return time === undefined ? series : moveEventToDay(series, toEpochDay(time));
}

/** Moves the start of `series` back to the first day from `firstDay` on that is in phase with its current start. */
function extendSeriesBack(series: Series, firstDay: number): Series {
    const time = findPatternTime(createSeriesPattern(series), firstDay * DAY_MS) ?? Infinity;
    return moveEventToDay(series, Math.min(toEpochDay(time), getStartDay(series)));
}

/** Returns how the other occurrences follow when `occurrence` moves to the epoch day `targetDay`. */
function createDayMapping(occurrence: Series, targetDay: number): DayMapping {
    const sourceDay = getStartDay(occurrence);
    const settings = parseRepeatSettings(occurrence);
    if (!settings || sourceDay === targetDay) return keepDay;

    if (settings.frequency === "monthly" || settings.frequency === "yearly") {
        const monthShift = getEpochMonth(targetDay) - getEpochMonth(sourceDay);
        const dayIndex = targetDay - getMonthStart(getEpochMonth(targetDay));
        return (day) => {
            const month = getEpochMonth(day) + monthShift;
            return Math.min(getMonthStart(month) + dayIndex, getMonthStart(month + 1) - 1);
        };
    }
    const dayShift = targetDay - sourceDay;
    if (settings.weekdays.length <= 1) return (day) => day + dayShift;
    if (settings.weekdays.includes(getWeekday(targetDay))) return keepDay;
    return (day) => (getWeekday(day) === getWeekday(sourceDay) ? day + dayShift : day);
}

/**
 * Applies the edit of one occurrence to its whole series. `loaded` is the occurrence `occurrenceKey` as the editor
 * received it. Only what differs in `edited` is applied, so the edit of an override does not spread its other fields.
 */
export function applySeriesEdit(
    previous: Series,
    occurrenceKey: string,
    loaded: CalendarEvent,
    edited: Series,
): SeriesChange {
    const original = moveEvent(previous, Date.parse(occurrenceKey));
    const targetDay = getStartDay(getStartDay(edited) === getStartDay(loaded) ? original : edited);
    const mapDay = createDayMapping(original, targetDay);
    const firstDay = mapDay(getStartDay(previous));

    const { allDay, start, end, timeZone } = hasSameTimes(loaded, edited) ? previous : edited;
    const template = { ...previous, ...getChangedDetails(loaded, edited), allDay, start, end, timeZone };
    const target = moveEventToDay(template, targetDay);
    const hasSameRule = edited.recurrenceRule === previous.recurrenceRule;
    const recurrenceRule = (hasSameRule ? adaptRecurrenceRule(original, target) : null) ?? edited.recurrenceRule;

    const next =
        hasSameRule && mapDay === keepDay
            ? moveEventToDay({ ...template, recurrenceRule }, firstDay)
            : extendSeriesBack(alignSeries({ ...target, recurrenceRule }), firstDay);
    return { previous, next, mapDay };
}

function listStartsOnDay(series: Series, epochDay: number): number[] {
    const getMidnight = (day: number): number => toInstant(day * DAY_MS, getSeriesZone(series));
    return listSeriesStarts(series, { start: getMidnight(epochDay), end: getMidnight(epochDay + 1) });
}

/** Returns the key that the occurrence `occurrenceKey` has after a change, or null if the new rule omits it. */
export function mapOccurrenceKey({ previous, next, mapDay }: SeriesChange, occurrenceKey: string): string | null {
    const day = getStartDay({ allDay: previous.allDay, start: occurrenceKey, timeZone: previous.timeZone });
    const indexInDay = listStartsOnDay(previous, day).indexOf(Date.parse(occurrenceKey));
    // An occurrence that the previous rule did not generate does not depend on the new one either.
    if (indexInDay === -1) return occurrenceKey;
    const start = listStartsOnDay(next, mapDay(day))[indexInDay];
    return start === undefined ? null : formatEventTime(start, next.allDay);
}
