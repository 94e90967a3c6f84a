import windowsZones from "@/assets/data/windowsZones.json";

import { getZoneOffset, isValidTimeZone, toLocalWallTime } from "./timeZones";

const QUARTER_START_MONTHS = [0, 3, 6, 9];

export interface OffsetSample {
    instant: number;
    offset: number;
}

/** The sign in the name of such a zone is the opposite of its offset. */
export function getFixedZone(offsetHours: number): string {
    return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}

const CANDIDATE_ZONES = [
    ...Array.from({ length: 27 }, (_, index) => getFixedZone(index - 12)),
    ...Object.values(windowsZones),
];

/** Returns one instant in each quarter of `year`. */
export function listQuarterInstants(year: number): number[] {
    return QUARTER_START_MONTHS.map((month) => Date.UTC(year, month, 15));
}

/** Returns an IANA zone that has the offset of every sample. It tries `preferredZones` first. */
export function findZoneWithOffsets(samples: OffsetSample[], preferredZones: string[] = []): string | undefined {
    return [...preferredZones, ...CANDIDATE_ZONES].find(
        (zone) =>
            isValidTimeZone(zone) && samples.every(({ instant, offset }) => getZoneOffset(instant, zone) === offset),
    );
}

/**
 * Returns `deviceZone` if Intl accepts it. A device can also report a name such as "GMT+08:00", in which no event could
 * be saved; the result is then a zone that has the local offsets of `year`.
 */
export function resolveDeviceZone(deviceZone: string | null, year: number): string {
    if (deviceZone !== null && isValidTimeZone(deviceZone)) return deviceZone;
    const samples = listQuarterInstants(year).map((instant) => ({
        instant,
        offset: toLocalWallTime(instant) - instant,
    }));
    return findZoneWithOffsets(samples) ?? "UTC";
}
