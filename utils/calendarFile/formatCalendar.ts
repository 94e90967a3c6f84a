import { type CalendarEvent, type ExpandableEvent, isSeries } from "@/utils/events";
import { moveEvent } from "@/utils/eventTimes";
import { groupItems } from "@/utils/groups";
import { hasOccurrenceKey } from "@/utils/recurrence";
import { formatRuleTime } from "@/utils/recurrenceRule";
import { createOverride } from "@/utils/seriesExceptions";
import type { Task } from "@/utils/tasks";
import { toInstant, toWallTime } from "@/utils/timeZones";

import { formatAlarms } from "./alarms";
import { formatComponent, formatLine, formatTextLine } from "./contentLines";
import { EXTENSION_NAMES, formatEventDetails } from "./eventDetails";
import { formatZone } from "./formatZone";
import { formatWallTime, getExclusiveEnd } from "./timeValues";
import { getFileUid } from "./uids";

const CALENDAR_PROPERTIES = ["VERSION:2.0", "PRODID:-//Worthwhile//Calendar//EN", "CALSCALE:GREGORIAN"];
const MIN_ZONE_YEAR = 1970;
/** How far ahead a VTIMEZONE reaches. A program that knows the zone's IANA name does not need it. */
const ZONE_YEARS_AHEAD = 10;

/** Only a timed series needs its zone, to keep its wall-clock time. Other times are written in UTC. */
function getRuleZone({ recurrenceRule, allDay, timeZone }: CalendarEvent): string {
    return recurrenceRule === null || allDay ? "UTC" : timeZone;
}

/** Returns the instant that the local time of `eventTime` names. It differs in the second pass of a repeated hour. */
function getFirstPass(eventTime: string, timeZone: string): number {
    return toInstant(toWallTime(Date.parse(eventTime), timeZone), timeZone);
}

function formatTimeLine(name: string, eventTime: string, timeZone: string): string {
    if (!eventTime.includes("T")) return `${name};VALUE=DATE:${formatRuleTime(eventTime)}`;
    const needsUtc = timeZone === "UTC" || getFirstPass(eventTime, timeZone) !== Date.parse(eventTime);
    if (needsUtc) return `${name}:${formatRuleTime(eventTime)}`;
    return formatLine(`${name};TZID=${timeZone}`, formatWallTime(toWallTime(Date.parse(eventTime), timeZone)));
}

/** DTSTART must be a local time. If that cannot name the start of a series, an override replaces its first occurrence. */
function anchorSeries(main: ExpandableEvent, overrides: CalendarEvent[]): [ExpandableEvent, CalendarEvent[]] {
    if (!isSeries(main)) return [main, overrides];
    const anchored = moveEvent(main, getFirstPass(main.start, getRuleZone(main)));
    if (anchored.start === main.start) return [main, overrides];

    const series: ExpandableEvent = { ...anchored, statuses: { ...main.statuses, [anchored.start]: "cancelled" } };
    const status = main.statuses?.[main.start];
    if (status === "cancelled" || overrides.some(({ recurrenceId }) => recurrenceId === main.start)) {
        return [series, overrides];
    }
    return [series, [...overrides, createOverride(main, main.start, { ...main, completed: status === "completed" })]];
}

function formatRecurrence(series: ExpandableEvent, overrides: CalendarEvent[]): string[] {
    if (series.recurrenceRule === null) return [];
    const timeZone = getRuleZone(series);
    const overriddenKeys = new Set(overrides.flatMap(({ recurrenceId }) => recurrenceId ?? []));
    const addedKeys = [...overriddenKeys].filter((key) => !hasOccurrenceKey(series, key));
    const statuses = Object.entries(series.statuses ?? {}).filter(([key]) => !overriddenKeys.has(key));
    return [
        formatLine("RRULE", series.recurrenceRule.replace(/\s/g, "")),
        ...addedKeys.map((key) => formatTimeLine("RDATE", key, timeZone)),
        ...statuses.map(([key, status]) =>
            status === "cancelled"
                ? formatTimeLine("EXDATE", key, timeZone)
                : formatTimeLine(EXTENSION_NAMES.completedOccurrence, key, "UTC"),
        ),
    ];
}

/** Returns the VEVENT of `event`, which is `main` itself or one of its overrides. */
function formatEvent(event: CalendarEvent, main: CalendarEvent, extraLines: string[]): string {
    const timeZone = getRuleZone(event);
    const { recurrenceId } = event;
    return formatComponent("VEVENT", [
        formatTextLine("UID", getFileUid(main)),
        ...(recurrenceId === null ? [] : [formatTimeLine("RECURRENCE-ID", recurrenceId, getRuleZone(main))]),
        formatTimeLine("DTSTART", event.start, timeZone),
        // RFC 5545 requires DTEND to be later than DTSTART.
        ...(getExclusiveEnd(event) === event.start ? [] : [formatTimeLine("DTEND", getExclusiveEnd(event), timeZone)]),
        ...formatEventDetails(event),
        ...extraLines,
        ...formatAlarms(event),
    ]);
}

/** Returns the VEVENTs of `events`, none of which may be a series or its override. */
export function formatSingleEvents(events: CalendarEvent[], now: Date): string {
    const extraLines = [formatTimeLine("DTSTAMP", now.toISOString(), "UTC")];
    return events.map((event) => formatEvent(event, event, extraLines)).join("\r\n");
}

/** Writes an iCalendar file of `events`, one a step, followed by the results of `formatSingleEvents` in `formattedPages`. */
export function* createFormatTask(events: ExpandableEvent[], now: Date, formattedPages: string[] = []): Task<string> {
    const eventsBySeriesId = groupItems(events, ({ seriesId }) => seriesId);
    const mainEvents = eventsBySeriesId.get(null) ?? [];
    const timestampLine = formatTimeLine("DTSTAMP", now.toISOString(), "UTC");
    const lines = [...CALENDAR_PROPERTIES];

    for (const [timeZone, zoneEvents] of groupItems(mainEvents, getRuleZone)) {
        if (timeZone === "UTC") continue;
        const currentYear = now.getUTCFullYear();
        const firstYear = zoneEvents.reduce(
            (year, { start }) => Math.min(year, Number(start.slice(0, 4))),
            currentYear,
        );
        lines.push(yield* formatZone(timeZone, Math.max(MIN_ZONE_YEAR, firstYear), currentYear + ZONE_YEARS_AHEAD));
    }

    for (const [index, mainEvent] of mainEvents.entries()) {
        const [main, overrides] = anchorSeries(mainEvent, eventsBySeriesId.get(mainEvent.id) ?? []);
        for (const event of [main, ...overrides]) {
            lines.push(formatEvent(event, main, [timestampLine, ...formatRecurrence(event, overrides)]));
            yield (index + 1) / mainEvents.length;
        }
    }
    return `${formatComponent("VCALENDAR", lines.concat(formattedPages))}\r\n`;
}
