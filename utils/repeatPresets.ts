import type { CalendarEvent, RepeatableEvent } from "./events";
import {
    adaptRecurrenceRule,
    buildRecurrenceRule,
    parseRepeatSettings,
    type RepeatSettings,
    WORKING_WEEKDAYS,
} from "./repeatSettings";

const WEEKLY: RepeatSettings = { frequency: "weekly", interval: 1, weekdays: [], end: { type: "never" } };

export const REPEAT_PRESETS = {
    daily: { ...WEEKLY, frequency: "daily" },
    weekdays: { ...WEEKLY, weekdays: WORKING_WEEKDAYS },
    weekly: WEEKLY,
    fortnightly: { ...WEEKLY, interval: 2 },
    monthly: { ...WEEKLY, frequency: "monthly" },
    yearly: { ...WEEKLY, frequency: "yearly" },
} satisfies Record<string, RepeatSettings>;

/** Returns the rule of each preset for the start of `event`. They keep the end of its current rule. */
export function listPresetRules(event: RepeatableEvent): string[] {
    const { end } = parseRepeatSettings(event) ?? WEEKLY;
    return Object.values(REPEAT_PRESETS).map((preset) => buildRecurrenceRule({ ...preset, end }, event));
}

/**
 * Returns the rule that saving `edited` results in, with a start that the rule generates. The editor submits the rule
 * of a stored series unchanged, and `saveOccurrence` adapts it to the new start.
 */
export function getEffectiveRepeat(
    loaded: CalendarEvent,
    edited: CalendarEvent,
    occurrenceKey: string | null,
): RepeatableEvent {
    if (occurrenceKey === null || edited.recurrenceRule !== loaded.recurrenceRule) return edited;
    const original = { ...loaded, allDay: !occurrenceKey.includes("T"), start: occurrenceKey };
    return edited.start === loaded.start
        ? original
        : { ...edited, recurrenceRule: adaptRecurrenceRule(original, edited) };
}
