// The default zone of each Windows name in windowsZones of Unicode CLDR 48. © Unicode, Inc., Unicode License v3.
import windowsZones from "@/assets/data/windowsZones.json";
import { SECOND_MS } from "@/constants/time";
import { isValidTimeZone } from "@/utils/timeZones";
import { findZoneWithOffsets, getFixedZone, listQuarterInstants } from "@/utils/zoneOffsets";

import { getDefinedOffset, type ZoneDefinition } from "./zoneDefinitions";

const ZONES_BY_WINDOWS_NAME = new Map(Object.entries(windowsZones).map(([name, zone]) => [name.toLowerCase(), zone]));
const WHOLE_HOUR_OFFSET_PATTERN = /^(?:GMT|UTC) ?([+-]\d\d?)(?::?00)?$/i;
/** Late enough that only the rules which are in force today apply to it. */
const FUTURE_YEAR = 2090;

/** Returns the IANA zone that `tzid` names without ambiguity. An abbreviation such as "CST" names several. */
export function findNamedZone(tzid: string): string | undefined {
    if (tzid === "UTC") return tzid;
    const segments = tzid.split("/");
    // Thunderbird and Evolution put a prefix before the name: "/mozilla.org/20070129_1/Europe/Berlin".
    const names =
        segments.length > 1
            ? [segments.slice(-3).join("/"), segments.slice(-2).join("/")]
            : [ZONES_BY_WINDOWS_NAME.get(tzid.toLowerCase())];
    return names.find((name) => name !== undefined && isValidTimeZone(name));
}

/** Returns the zone of a `tzid` such as "GMT+08:00" or "CET", for a file that does not define it. */
export function findOffsetZone(tzid: string): string | undefined {
    const offsetHours = WHOLE_HOUR_OFFSET_PATTERN.exec(tzid)?.[1];
    const name = offsetHours ? getFixedZone(Number(offsetHours)) : /^(GMT|[CEW]ET|[A-Z]ST\d[A-Z]DT)$/.exec(tzid)?.[0];
    return name !== undefined && isValidTimeZone(name) ? name : undefined;
}

/** Returns instants that tell the zones apart in `year`: one a quarter, and both sides of each transition. */
function listProbeInstants(definition: ZoneDefinition, year: number): number[] {
    const transitions = definition.filter(({ instant }) => new Date(instant).getUTCFullYear() === year);
    return [
        ...listQuarterInstants(year),
        ...transitions.flatMap(({ instant }) => [instant - SECOND_MS, instant + SECOND_MS]),
    ];
}

/**
 * Returns an IANA zone that has the offsets of `definition` for a series that starts in `firstYear`. It prefers one
 * that agrees both in the first year and under today's rules; Outlook defines only the latter.
 */
export function findEquivalentZone(
    definition: ZoneDefinition,
    firstYear: number,
    preferredZone: string,
): string | undefined {
    const firstYearProbes = listProbeInstants(definition, firstYear);
    const futureProbes = listProbeInstants(definition, FUTURE_YEAR);

    function findAgreeingZone(probes: number[]): string | undefined {
        const samples = probes.map((instant) => ({
            instant,
            offset: getDefinedOffset(definition, instant),
        }));
        return findZoneWithOffsets(samples, [preferredZone]);
    }

    const hasCurrentRules = futureProbes.length > listQuarterInstants(FUTURE_YEAR).length;
    return (
        findAgreeingZone([...futureProbes, ...firstYearProbes]) ??
        (hasCurrentRules ? findAgreeingZone(futureProbes) : undefined) ??
        findAgreeingZone(firstYearProbes)
    );
}
