import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { formatEventTime } from "@/utils/eventTimes";
import { findRuleProblem, joinRule, parseRule, splitRule } from "@/utils/recurrenceRule";
import { listSeriesStarts } from "@/utils/series";

import { type Component, getText, listProperties } from "./components";
import { ComponentError } from "./errors";
import { parseTimeValue } from "./timeValues";

const OFFSET_PATTERN = /^([+-]?)(\d\d):?(\d\d)(\d\d)?$/;
const EXPANSION_START = Date.UTC(1970, 0);
const EXPANSION_END = Date.UTC(2100, 0);
const MAX_TRANSITION_COUNT = 2000;

/** Offsets are the milliseconds by which a zone is ahead of UTC. */
export interface ZoneTransition {
    instant: number;
    offsetBefore: number;
    offsetAfter: number;
}

/** The transitions of a VTIMEZONE, earliest first. */
export type ZoneDefinition = [ZoneTransition, ...ZoneTransition[]];

function readOffset(observance: Component, name: string): number {
    const text = getText(observance, name).trim();
    const [, sign, hours, minutes, seconds = 0] = OFFSET_PATTERN.exec(text) ?? [];
    if (!hours) throw new ComponentError("unknownTimeZone", `${name} must be a UTC offset, received "${text}"`);
    return (
        (sign === "-" ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS)
    );
}

/** Expands the rule as a series in UTC, whose instants equal its wall times. ICAL.Timezone can hang on a bad rule. */
function expandOnsets(firstOnset: number, ruleText: string): number[] {
    const rule = findRuleProblem(ruleText) === null ? parseRule(ruleText) : null;
    if (rule?.FREQ !== "YEARLY" || (rule.BYHOUR?.length ?? 0) > 1) {
        throw new ComponentError("unknownTimeZone", `An observance must repeat yearly, received "${ruleText}"`);
    }
    // UNTIL is an instant, so it is applied to the wall times with a margin of one day.
    const rangeEnd = Math.min(EXPANSION_END, (rule.UNTIL?.time ?? Infinity) + DAY_MS);
    const recurrenceRule = joinRule({ ...splitRule(ruleText), UNTIL: undefined });
    const series = { allDay: false, start: formatEventTime(firstOnset, false), timeZone: "UTC", recurrenceRule };
    return listSeriesStarts(series, { start: EXPANSION_START, end: rangeEnd });
}

function readObservance(observance: Component): ZoneTransition[] {
    const offsetBefore = readOffset(observance, "TZOFFSETFROM");
    const offsetAfter = readOffset(observance, "TZOFFSETTO");
    const firstOnset = parseTimeValue(getText(observance, "DTSTART")).wallTime;
    const ruleText = getText(observance, "RRULE");
    const onsets = [
        firstOnset,
        ...listProperties(observance, "RDATE").map(({ value }) => parseTimeValue(value).wallTime),
        ...(ruleText ? expandOnsets(firstOnset, ruleText) : []),
    ];
    return onsets.map((onset) => ({ instant: onset - offsetBefore, offsetBefore, offsetAfter }));
}

export function readZoneDefinition({ children: observances }: Component): ZoneDefinition {
    let transitions: ZoneTransition[] = [];
    for (const observance of observances) {
        transitions = transitions.concat(readObservance(observance));
        if (transitions.length > MAX_TRANSITION_COUNT) {
            throw new ComponentError(
                "unknownTimeZone",
                `A VTIMEZONE must have at most ${MAX_TRANSITION_COUNT} transitions`,
            );
        }
    }
    const [first, ...rest] = transitions.sort((left, right) => left.instant - right.instant);
    if (!first) throw new ComponentError("unknownTimeZone", "A VTIMEZONE must have at least one observance");
    return [first, ...rest];
}

export function getDefinedOffset(definition: ZoneDefinition, instant: number): number {
    return (
        definition.findLast((transition) => transition.instant <= instant)?.offsetAfter ?? definition[0].offsetBefore
    );
}

/** Like `toInstant`, reads a skipped or repeated `wallTime` with the offset before the transition. */
export function toDefinedInstant(definition: ZoneDefinition, wallTime: number): number {
    const lastTransition = definition.findLast(
        ({ instant, offsetBefore, offsetAfter }) => instant + Math.max(offsetBefore, offsetAfter) <= wallTime,
    );
    return wallTime - (lastTransition?.offsetAfter ?? definition[0].offsetBefore);
}
