import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import { padNumber } from "@/utils/periods";
import type { Task } from "@/utils/tasks";
import { getZoneOffset } from "@/utils/timeZones";

import { formatComponent } from "./contentLines";
import { formatWallTime } from "./timeValues";
import type { ZoneTransition } from "./zoneDefinitions";

const SCAN_INTERVAL_MS = 7 * DAY_MS;
/** Every transition in use is on a quarter of an hour. */
const TRANSITION_PRECISION_MS = 15 * MINUTE_MS;

function formatOffset(offset: number): string {
    const hours = Math.floor(Math.abs(offset) / HOUR_MS);
    const minutes = Math.floor((Math.abs(offset) % HOUR_MS) / MINUTE_MS);
    return `${offset < 0 ? "-" : "+"}${padNumber(hours)}${padNumber(minutes)}`;
}

function formatObservance({ instant, offsetBefore, offsetAfter }: ZoneTransition): string {
    return formatComponent(offsetAfter > offsetBefore ? "DAYLIGHT" : "STANDARD", [
        `DTSTART:${formatWallTime(instant + offsetBefore)}`,
        `TZOFFSETFROM:${formatOffset(offsetBefore)}`,
        `TZOFFSETTO:${formatOffset(offsetAfter)}`,
    ]);
}

function findTransition(timeZone: string, intervalStart: number): ZoneTransition | null {
    const offsetBefore = getZoneOffset(intervalStart, timeZone);
    const offsetAfter = getZoneOffset(intervalStart + SCAN_INTERVAL_MS, timeZone);
    if (offsetAfter === offsetBefore) return null;
    let instant = intervalStart;
    while (getZoneOffset(instant, timeZone) === offsetBefore) instant += TRANSITION_PRECISION_MS;
    return { instant, offsetBefore, offsetAfter };
}

/** Returns a VTIMEZONE with the transitions of the IANA zone `timeZone` from `firstYear` to `lastYear`. */
export function* formatZone(timeZone: string, firstYear: number, lastYear: number): Task<string> {
    const start = Date.UTC(firstYear, 0) - DAY_MS;
    const startOffset = getZoneOffset(start, timeZone);
    const transitions = [{ instant: start, offsetBefore: startOffset, offsetAfter: startOffset }];
    for (let instant = start; instant < Date.UTC(lastYear + 1, 0); instant += SCAN_INTERVAL_MS) {
        const transition = findTransition(timeZone, instant);
        if (transition) transitions.push(transition);
        yield 0;
    }
    return formatComponent("VTIMEZONE", [`TZID:${timeZone}`, ...transitions.map(formatObservance)]);
}
