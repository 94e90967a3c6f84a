import { memoize } from "@/utils/memoize";
import { toInstant } from "@/utils/timeZones";

import type { Component } from "./components";
import { catchComponentError, ComponentError } from "./errors";
import { readZoneDefinition, toDefinedInstant } from "./zoneDefinitions";
import { findEquivalentZone, findNamedZone, findOffsetZone } from "./zoneNames";

/** The zone in which a file's wall times are read. */
export interface FileZone {
    toInstant(wallTime: number): number;
    /** Returns the IANA zone to store with a series that starts in `firstYear`. */
    getSeriesZone(firstYear: number): string;
}

export interface ZoneContext {
    /** The IANA zone of floating times. */
    deviceZone: string;
    resolveZone(tzid: string): FileZone;
}

export function createIanaZone(name: string): FileZone {
    return { toInstant: (wallTime) => toInstant(wallTime, name), getSeriesZone: () => name };
}

function rejectZone(tzid: string): never {
    throw new ComponentError("unknownTimeZone", `TZID "${tzid}" matches no IANA zone`);
}

function createDefinedZone(tzid: string, component: Component, deviceZone: string): FileZone {
    const definition = readZoneDefinition(component);
    const findSeriesZone = memoize((firstYear: number) => findEquivalentZone(definition, firstYear, deviceZone));
    return {
        toInstant: (wallTime) => toDefinedInstant(definition, wallTime),
        getSeriesZone: (firstYear) => findSeriesZone(firstYear) ?? rejectZone(tzid),
    };
}

/** A known name takes precedence over its VTIMEZONE, which often holds only the rules of the year it was written in. */
export function createZoneContext(definitionsByTzid: Map<string, Component>, deviceZone: string): ZoneContext {
    const findZone = memoize((tzid: string): FileZone | undefined => {
        const component = definitionsByTzid.get(tzid);
        const name = findNamedZone(tzid) ?? (component ? undefined : findOffsetZone(tzid));
        if (name) return createIanaZone(name);
        return (
            component &&
            catchComponentError(
                () => createDefinedZone(tzid, component, deviceZone),
                () => undefined,
            )
        );
    });
    return { deviceZone, resolveZone: (tzid) => findZone(tzid.trim()) ?? rejectZone(tzid) };
}
