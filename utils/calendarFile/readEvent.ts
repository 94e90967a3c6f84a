import { eventSchema, type ExpandableEvent, type OccurrenceStatus } from "@/utils/events";
import { moveEvent } from "@/utils/eventTimes";
import { createId } from "@/utils/ids";
import { findRuleProblem, joinRule, splitRule } from "@/utils/recurrenceRule";
import { SINGLE_OCCURRENCE_RULE } from "@/utils/seriesSplit";
import { toInstant } from "@/utils/timeZones";

import { readReminderMin } from "./alarms";
import { type Component, getProperty, listProperties } from "./components";
import type { Property } from "./contentLines";
import { CalendarFileError, ComponentError } from "./errors";
import { type FileEventDetails, EXTENSION_NAMES, readEventDetails } from "./eventDetails";
import { alignWithSeries, readEventTimes, readOccurrenceKey, readZonedTime, type ZonedTime } from "./zonedTimes";
import type { ZoneContext } from "./zones";

/** Each RDATE is stored as a copy of its series. */
const MAX_RDATE_COUNT = 1000;

export type FileEvent = ExpandableEvent & FileEventDetails & { uid: string };

export interface ReadContext extends ZoneContext {
    /** The title of an event without SUMMARY. */
    defaultTitle: string;
}

export function validateEvent(event: FileEvent): FileEvent {
    const { error } = eventSchema.safeParse(event);
    if (error) throw new ComponentError("malformed", error.message);
    return event;
}

/** Reads a VEVENT as a single event. */
export function readEvent(component: Component, uid: string, start: ZonedTime, context: ReadContext): FileEvent {
    const end = getProperty(component, "DTEND") ?? getProperty(component, "DURATION");
    const times = readEventTimes(start, end, context);
    return {
        id: createId(),
        uid,
        timeZone: context.deviceZone,
        reminderMin: readReminderMin(component, times, context.deviceZone),
        recurrenceRule: null,
        seriesId: null,
        recurrenceId: null,
        ...times,
        ...readEventDetails(component, context.defaultTitle),
    };
}

function readRule(component: Component, title: string): string | undefined {
    const [ruleText, ...otherRules] = new Set(listProperties(component, "RRULE").map(({ value }) => value.trim()));
    if (ruleText === undefined) return undefined;
    const parts = splitRule(ruleText.replace(/;X-[^;]*/gi, ""));
    const problem = findRuleProblem(joinRule(parts));
    if (problem === "tooFrequent" && !parts.COUNT && !parts.UNTIL) {
        throw new CalendarFileError("unboundedRule", `RRULE "${ruleText}" of "${title}" expands without bound`, title);
    }
    if (problem || otherRules.length > 0 || getProperty(component, "EXRULE")) {
        throw new ComponentError(
            "unsupportedRule",
            `Expected one supported RRULE and no EXRULE, received "${ruleText}"`,
        );
    }
    return joinRule(parts);
}

function readStatuses(component: Component, start: ZonedTime, zones: ZoneContext): Record<string, OccurrenceStatus> {
    const listEntries = (name: string, status: OccurrenceStatus): [string, OccurrenceStatus][] =>
        listProperties(component, name).map((property) => [readOccurrenceKey(property, start, zones), status]);
    return Object.fromEntries([
        ...listEntries(EXTENSION_NAMES.completedOccurrence, "completed"),
        ...listEntries("EXDATE", "cancelled"),
    ]);
}

/** A timed series keeps the wall-clock time of DTSTART in an IANA zone. */
function applySeriesZone(event: FileEvent, { wallTime, zone }: ZonedTime): FileEvent {
    if (event.allDay) return event;
    const timeZone = zone.getSeriesZone(new Date(wallTime).getUTCFullYear());
    return { ...moveEvent(event, toInstant(wallTime, timeZone)), timeZone };
}

/** An RDATE is a start, or a period "start/end" or "start/duration". */
function readAddedOccurrence(
    rdate: Property,
    series: FileEvent,
    seriesStart: ZonedTime,
    zones: ZoneContext,
): FileEvent {
    const [start = rdate, end] = rdate.value.split("/").map((value) => ({ ...rdate, value }));
    const times = readEventTimes(alignWithSeries(readZonedTime(start, zones, seriesStart), seriesStart), end, zones);
    return {
        ...(end ? { ...series, ...times } : moveEvent(series, Date.parse(times.start))),
        id: createId(),
        recurrenceRule: null,
        statuses: undefined,
        seriesId: series.id,
        recurrenceId: times.start,
        hasLongNotes: false,
    };
}

/** Reads a VEVENT without RECURRENCE-ID: a single event, or a series followed by an override for each RDATE. */
export function readMainEvent(
    component: Component,
    uid: string,
    start: ZonedTime,
    context: ReadContext,
): [FileEvent, ...FileEvent[]] {
    const event = readEvent(component, uid, start, context);
    const rule = readRule(component, event.title);
    const rdates = listProperties(component, "RDATE");
    if (rule === undefined && rdates.length === 0) return [validateEvent(event)];
    if (rdates.length > MAX_RDATE_COUNT) {
        throw new ComponentError(
            "unsupportedRule",
            `Expected at most ${MAX_RDATE_COUNT} RDATEs, received ${rdates.length}`,
        );
    }

    const statuses = readStatuses(component, start, context);
    const recurrenceRule = rule ?? SINGLE_OCCURRENCE_RULE;
    const series = validateEvent({ ...applySeriesZone(event, start), recurrenceRule, statuses });
    const addedOccurrences = rdates
        .map((rdate) => validateEvent(readAddedOccurrence(rdate, series, start, context)))
        .filter((occurrence) => statuses[occurrence.start] !== "cancelled");
    return [series, ...addedOccurrences];
}
