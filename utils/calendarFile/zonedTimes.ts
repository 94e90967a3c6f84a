import { DAY_MS } from "@/constants/time";
import { modulo, toEpochDay } from "@/utils/epochDays";
import type { EventTimes } from "@/utils/events";
import { formatEventTime } from "@/utils/eventTimes";

import { type Component, getKeyword, getProperty } from "./components";
import type { Property } from "./contentLines";
import { ComponentError } from "./errors";
import { isDurationValue, parseDurationValue, parseTimeValue, type TimeValue } from "./timeValues";
import { createIanaZone, type FileZone, type ZoneContext } from "./zones";

const UTC_ZONE = createIanaZone("UTC");

export interface ZonedTime extends TimeValue {
    zone: FileZone;
}

/** A floating time is read in the zone of `start`, or in the device's if there is none. */
export function readZonedTime({ value, parameters }: Property, zones: ZoneContext, start?: ZonedTime): ZonedTime {
    const time = parseTimeValue(value);
    if (time.isDate || time.isUtc) return { ...time, zone: UTC_ZONE };
    if (parameters.tzid) return { ...time, zone: zones.resolveZone(parameters.tzid) };
    return { ...time, zone: start?.zone ?? createIanaZone(zones.deviceZone) };
}

export function getInstant({ wallTime, zone }: ZonedTime): number {
    return zone.toInstant(wallTime);
}

export function readStart(event: Component, zones: ZoneContext): ZonedTime {
    // An override that keeps the time of its occurrence may omit DTSTART.
    const property = getProperty(event, "DTSTART") ?? getProperty(event, "RECURRENCE-ID");
    if (!property) throw new ComponentError("invalidTime", "DTSTART is missing");
    const start = readZonedTime(property, zones);
    // Exchange writes an all-day event as local midnights with this flag.
    const isFlaggedAllDay = getKeyword(event, "X-MICROSOFT-CDO-ALLDAYEVENT") === "TRUE";
    return isFlaggedAllDay ? { wallTime: getMidnight(start), isDate: true, isUtc: false, zone: UTC_ZONE } : start;
}

/** Returns the date of `time` as a wall time. A local midnight written in UTC belongs to the nearest date. */
function getMidnight({ wallTime, isUtc }: TimeValue): number {
    return toEpochDay(isUtc ? wallTime + DAY_MS / 2 - 1 : wallTime) * DAY_MS;
}

function readEndInstant(start: ZonedTime, end: Property, zones: ZoneContext): number {
    if (!isDurationValue(end.value)) return getInstant(readZonedTime(end, zones, start));
    const { wallMs, exactMs } = parseDurationValue(end.value);
    return start.zone.toInstant(start.wallTime + wallMs) + exactMs;
}

function readAllDayEnd(start: ZonedTime, end: Property, zones: ZoneContext): number {
    if (isDurationValue(end.value)) return readEndInstant(start, end, zones);
    const time = parseTimeValue(end.value);
    return time.isUtc ? getMidnight(time) : time.wallTime;
}

/** `end` holds a time or a duration. Without it, an all-day event lasts one day and a timed event has no duration. */
export function readEventTimes(start: ZonedTime, end: Property | undefined, zones: ZoneContext): EventTimes {
    const { isDate } = start;
    const startTime = getInstant(start);
    const readEnd = isDate ? readAllDayEnd : readEndInstant;
    const endTime = end ? readEnd(start, end, zones) : startTime;
    if (endTime < startTime) throw new ComponentError("endBeforeStart", `The end "${end?.value}" is before DTSTART`);
    // A file's end date is exclusive, and the app's is inclusive.
    const storedEndTime = isDate ? Math.max(startTime, endTime - 1) : endTime;
    return { allDay: isDate, start: formatEventTime(startTime, isDate), end: formatEventTime(storedEndTime, isDate) };
}

/** Converts `time` to the value type of `seriesStart`: programs mix dates and times in EXDATE and RECURRENCE-ID. */
export function alignWithSeries(time: ZonedTime, seriesStart: ZonedTime): ZonedTime {
    if (time.isDate === seriesStart.isDate) return time;
    return { ...seriesStart, wallTime: getMidnight(time) + modulo(seriesStart.wallTime, DAY_MS) };
}

export function readOccurrenceKey(property: Property, seriesStart: ZonedTime, zones: ZoneContext): string {
    const time = alignWithSeries(readZonedTime(property, zones, seriesStart), seriesStart);
    return formatEventTime(getInstant(time), time.isDate);
}
