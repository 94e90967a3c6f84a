import ICAL from "ical.js";

import { DAY_MS, DAYS_PER_WEEK, SECOND_MS } from "@/constants/time";
import type { EventTimes } from "@/utils/events";
import { formatEventTime } from "@/utils/eventTimes";
import { formatRuleTime } from "@/utils/recurrenceRule";
import { parseWallTimeFields } from "@/utils/wallTimeFields";

import { ComponentError } from "./errors";

/** Also accepts the ISO 8601 separators and the missing seconds that scripts write. */
const TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?(Z?)$/;
/** Also accepts a missing or misplaced "T". A duration has no months, so "P15M" can only mean minutes. */
const DURATION_PATTERN = /^[+-]?P(T?(\d{1,5}[WD]|\d{1,9}[HMS])){1,5}T?$/;
/** One year inside the range of `eventSchema`, so that no zone offset moves a time out of it. */
const MIN_YEAR = 1601;
const MAX_YEAR = 2198;

/** A DATE or DATE-TIME value as written. */
export interface TimeValue {
    wallTime: number;
    isDate: boolean;
    isUtc: boolean;
}

/** Days follow the wall clock across a daylight-saving change; hours, minutes and seconds are exact. */
export interface Duration {
    wallMs: number;
    exactMs: number;
}

export function parseTimeValue(text: string): TimeValue {
    const [, year, month, day, hour, minute = "00", second = "00", suffix] =
        TIME_PATTERN.exec(text.trim().toUpperCase()) ?? [];
    const date = new Date(parseWallTimeFields([year, month, day, hour ?? "00", minute, second]));
    if (Number.isNaN(date.getTime())) {
        throw new ComponentError("invalidTime", `Expected a DATE or DATE-TIME value, received "${text}"`);
    }
    if (date.getUTCFullYear() < MIN_YEAR || date.getUTCFullYear() > MAX_YEAR) {
        throw new ComponentError(
            "invalidTime",
            `The year must be between ${MIN_YEAR} and ${MAX_YEAR}, received "${text}"`,
        );
    }
    return { wallTime: date.getTime(), isDate: hour === undefined, isUtc: suffix === "Z" };
}

export function isDurationValue(text: string): boolean {
    return DURATION_PATTERN.test(text.trim().toUpperCase());
}

export function parseDurationValue(text: string): Duration {
    if (!isDurationValue(text)) {
        throw new ComponentError("invalidTime", `Expected a DURATION value, received "${text}"`);
    }
    const duration = ICAL.Duration.fromString(text.trim().toUpperCase());
    const wallMs = (duration.isNegative ? -1 : 1) * (duration.weeks * DAYS_PER_WEEK + duration.days) * DAY_MS;
    return { wallMs, exactMs: duration.toSeconds() * SECOND_MS - wallMs };
}

export function formatWallTime(wallTime: number): string {
    return formatRuleTime(formatEventTime(wallTime, false)).replace("Z", "");
}

/** Returns the end as a file states it: for an all-day event, the date after its last. */
export function getExclusiveEnd({ allDay, end }: EventTimes): string {
    return allDay ? formatEventTime(Date.parse(end) + DAY_MS, true) : end;
}
