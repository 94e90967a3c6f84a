import { DAY_MS } from "@/constants/time";

import { getEpochMonth, getMonthStart, getWeekday, toEpochDay } from "./epochDays";
import type { CalendarEvent, EventTimes, Series } from "./events";
import {
    formatEventTime,
    getSeriesZone,
    getStartDay,
    getStartTimeOfDay,
    moveEvent,
    moveEventToDay,
} from "./eventTimes";
import { joinRule, parseRule, splitRule } from "./recurrenceRule";
import { adaptRecurrenceRule, buildRecurrenceRule, parseRepeatSettings } from "./repeatSettings";
import { createSeriesPattern, findPatternTime, listSeriesStarts } from "./series";
import { toInstant } from "./timeZones";

const DETAIL_FIELDS = ["title", "category", "priority", "reminderMin", "sound", "vibrate", "notes"] as const;

type EventDetails = Pick<CalendarEvent, (typeof DETAIL_FIELDS)[number]>;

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

/** Returns the details that differ between `loaded` and `edited`, with the values of `edited`. */
export function getChangedDetails(loaded: EventDetails, edited: EventDetails): Partial<EventDetails> {
    const changedFields = DETAIL_FIELDS.filter((field) => loaded[field] !== edited[field]);
    return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}

/** Returns the details of a changed series that `override` takes: those for which it had no value of its own. */
export function getInheritedDetails({ previous, next }: SeriesChange, override: EventDetails): Partial<EventDetails> {
    const inheritedFields = DETAIL_FIELDS.filter((field) => override[field] === previous[field]);
    return Object.fromEntries(inheritedFields.map((field) => [field, next[field]]));
}

/**
 * A series takes its time of day from its start. If `moved` starts on a day on which daylight saving time skips the
 * time of `series`, its rule has to state that time.
 */
export function keepTimeOfDay(series: Series, moved: Series): Series {
    if (getStartTimeOfDay(moved) === getStartTimeOfDay(series) || parseRule(moved.recurrenceRule).FREQ === "HOURLY") {
        return moved;
    }
    const time = new Date(getStartTimeOfDay(series));
    const { BYHOUR = time.getUTCHours(), BYMINUTE = time.getUTCMinutes(), ...parts } = splitRule(moved.recurrenceRule);
    return { ...moved, recurrenceRule: joinRule({ ...parts, BYHOUR, BYMINUTE }) };
}

function moveSeriesToDay(series: Series, epochDay: number): Series {
    return keepTimeOfDay(series, moveEventToDay(series, epochDay));
}

/**
 * Returns the first day from `firstDay` on that the rule of `series` selects, in phase with the first day that it
 * selects from `anchorDay` on. The latter is the result if it is the earlier of the two.
 */
function findAlignedDay(series: Series, anchorDay: number, firstDay: number): number {
    const pattern = createSeriesPattern(moveEventToDay(series, anchorDay));
    const anchorTime = findPatternTime({ ...pattern, rule: { ...pattern.rule, INTERVAL: 1 } }, anchorDay * DAY_MS);
    if (anchorTime === undefined) return firstDay;
    return toEpochDay(Math.min(anchorTime, findPatternTime({ ...pattern, anchorTime }, firstDay * DAY_MS) ?? Infinity));
}

/** Moves the start of `series` to a day that its rule selects: "every Monday" from a Friday starts on Monday. */
export function alignSeries(series: Series): Series {
    const startDay = getStartDay(series);
    return moveSeriesToDay(series, findAlignedDay(series, startDay, startDay));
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

/** Postpones the end date of `next` if the last occurrence of `previous` has moved past it. */
function keepLastOccurrence({ previous, next, mapDay }: SeriesChange): Series {
    const settings = parseRepeatSettings(next);
    if (mapDay === keepDay || settings?.end.type !== "date") return next;
    const lastStart =
        listSeriesStarts(previous, { start: -Infinity, end: Infinity }).at(-1) ?? Date.parse(previous.start);
    const lastDay = formatEventTime(mapDay(getStartDay(moveEvent(previous, lastStart))) * DAY_MS, true);
    if (lastDay <= settings.end.lastDay) return next;
    return { ...next, recurrenceRule: buildRecurrenceRule({ ...settings, end: { type: "date", lastDay } }, next) };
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

    const hasNewTimes = !hasSameTimes(loaded, edited);
    const hasNewRule = edited.recurrenceRule !== previous.recurrenceRule;
    const { allDay, start, end, timeZone } = hasNewTimes ? edited : previous;
    const times = { allDay, start, end, timeZone };
    const adaptedRule =
        hasNewTimes && !hasNewRule ? adaptRecurrenceRule(original, moveEventToDay(times, targetDay)) : null;
    const series = {
        ...previous,
        ...getChangedDetails(loaded, edited),
        ...times,
        recurrenceRule: adaptedRule ?? edited.recurrenceRule,
    };

    const startDay = hasNewRule || mapDay !== keepDay ? findAlignedDay(series, targetDay, firstDay) : firstDay;
    const next = moveSeriesToDay(series, startDay);
    return { previous, next: hasNewRule ? next : keepLastOccurrence({ previous, next, mapDay }), mapDay };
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
