import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";

import { modulo } from "./epochDays";
import { memoize } from "./memoize";

// An instant is milliseconds since the epoch. A wall time is a clock reading in the same unit: Date.UTC of its fields.

/** Offsets are cached per interval of this length, which is assumed to contain at most one transition. */
const INTERVAL_MS = 7 * DAY_MS;

/** Hermes accepts only the zone names that the system lists, and the lists differ between systems and versions. */
const ZONE_ALIASES = new Map([
    ["America/Nuuk", "America/Godthab"],
    ["Asia/Kolkata", "Asia/Calcutta"],
    ["Asia/Saigon", "Asia/Ho_Chi_Minh"],
    ["Etc/UTC", "UTC"],
    ["Europe/Kiev", "Europe/Kyiv"],
    ["Europe/Kyiv", "Europe/Kiev"],
    ["US/Central", "America/Chicago"],
    ["US/Eastern", "America/New_York"],
    ["US/Mountain", "America/Denver"],
    ["US/Pacific", "America/Los_Angeles"],
]);

interface OffsetInterval {
    offsetBefore: number;
    transition: number;
    offsetAfter: number;
}

const getWallTimeFormat = memoize(
    (timeZone: string) =>
        new Intl.DateTimeFormat("en-US", {
            timeZone,
            hourCycle: "h23",
            year: "numeric",
            month: "numeric",
            day: "numeric",
            hour: "numeric",
            minute: "numeric",
            second: "numeric",
        }),
);

function isAcceptedByIntl(timeZone: string): boolean {
    try {
        getWallTimeFormat(timeZone);
        return true;
    } catch {
        return false;
    }
}

/** Returns the name under which Intl accepts the IANA zone `timeZone`, or undefined if there is none. */
export function findIntlZoneName(timeZone: string): string | undefined {
    return [timeZone, ZONE_ALIASES.get(timeZone)].find((name) => name !== undefined && isAcceptedByIntl(name));
}

function readZoneOffset(instant: number, timeZone: string): number {
    const parts = getWallTimeFormat(timeZone).formatToParts(instant);
    const getField = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
    const date = Date.UTC(getField("year"), getField("month") - 1, getField("day"));
    // Some Intl implementations write midnight as hour 24.
    return date + Date.UTC(1970, 0, 1, getField("hour") % 24, getField("minute"), getField("second")) - instant;
}

/** Returns the first second of the interval from `start` at which the offset is no longer `offsetBefore`. */
function findTransition(start: number, offsetBefore: number, timeZone: string): number {
    let low = start;
    let high = start + INTERVAL_MS;
    while (high - low > SECOND_MS) {
        const middle = Math.floor((low + high) / 2 / SECOND_MS) * SECOND_MS;
        if (readZoneOffset(middle, timeZone) === offsetBefore) low = middle;
        else high = middle;
    }
    return high;
}

/**
 * Returns `getZoneOffset` for one zone. Each Intl call on Hermes crosses into Java or Objective-C, so the zone is read
 * once per interval, not once per instant.
 */
const getOffsetReader = memoize((timeZone: string): ((instant: number) => number) => {
    const zoneName = findIntlZoneName(timeZone) ?? timeZone;
    if (zoneName === "UTC") return () => 0;
    const getBoundaryOffset = memoize((index: number) => readZoneOffset(index * INTERVAL_MS, zoneName));
    const getInterval = memoize((index: number): OffsetInterval => {
        const offsetBefore = getBoundaryOffset(index);
        const offsetAfter = getBoundaryOffset(index + 1);
        const hasTransition = offsetBefore !== offsetAfter;
        const transition = hasTransition ? findTransition(index * INTERVAL_MS, offsetBefore, zoneName) : Infinity;
        return { offsetBefore, transition, offsetAfter };
    });
    return (instant) => {
        const interval = getInterval(Math.floor(instant / INTERVAL_MS));
        return instant < interval.transition ? interval.offsetBefore : interval.offsetAfter;
    };
});

/** Returns true if the device knows the IANA zone `timeZone`. */
export function isValidTimeZone(timeZone: string): boolean {
    return findIntlZoneName(timeZone) !== undefined;
}

/** Returns the milliseconds by which `timeZone` is ahead of UTC at `instant`. */
export function getZoneOffset(instant: number, timeZone: string): number {
    return getOffsetReader(timeZone)(instant);
}

export function toWallTime(instant: number, timeZone: string): number {
    return instant + getZoneOffset(instant, timeZone);
}

/** As in RFC 5545, a skipped or repeated `wallTime` is read with the offset before the transition. */
export function toInstant(wallTime: number, timeZone: string): number {
    const getOffset = getOffsetReader(timeZone);
    const offsetBefore = getOffset(wallTime - DAY_MS);
    const offsetAfter = getOffset(wallTime - offsetBefore);
    if (offsetAfter === offsetBefore) return wallTime - offsetBefore;
    const isSkipped = getOffset(wallTime - offsetAfter) !== offsetAfter;
    return wallTime - (isSkipped ? offsetBefore : offsetAfter);
}

/** `toWallTime` in the device's zone. */
export function toLocalWallTime(instant: number): number {
    return instant - new Date(instant).getTimezoneOffset() * MINUTE_MS;
}

/** `toInstant` in the device's zone. */
export function fromLocalWallTime(wallTime: number): number {
    const date = new Date(wallTime);
    const millisecondOfDay = modulo(wallTime, DAY_MS);
    return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 0, 0, 0, millisecondOfDay).getTime();
}
