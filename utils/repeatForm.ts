import * as z from "zod";

import { getWeekday } from "./epochDays";
import { CALENDAR_END, type RepeatableEvent, type SeriesStart } from "./events";
import { formatEventTime, getStartDay, getStartWallTime } from "./eventTimes";
import { dayKeySchema, reportIssue } from "./fieldSchemas";
import { getDayKey, parseDayKey, shiftPeriod } from "./periods";
import { MAX_OCCURRENCE_COUNT } from "./recurrenceRule";
import { REPEAT_PRESETS } from "./repeatPresets";
import { buildRecurrenceRule, parseRepeatSettings, repeatSettingsSchema } from "./repeatSettings";

export const REPEAT_END_TYPES = ["never", "date", "count"] as const;

const DEFAULT_MONTH_COUNT = 3;
const DEFAULT_OCCURRENCE_COUNT = 10;

/** RepeatSettings with the fields of every kind of end side by side, as a form holds them. */
const repeatFormSchema = repeatSettingsSchema.omit({ end: true }).extend({
    endType: z.enum(REPEAT_END_TYPES),
    lastDay: dayKeySchema,
    count: z.int().min(1).max(MAX_OCCURRENCE_COUNT),
});

export type RepeatFormValues = z.infer<typeof repeatFormSchema>;

/** Returns the date on which `event` starts in its own zone. */
export function getStartDayKey(event: SeriesStart): string {
    return formatEventTime(getStartWallTime(event), true);
}

export function createRepeatFormSchema(event: SeriesStart): z.ZodType<RepeatFormValues, RepeatFormValues> {
    return repeatFormSchema
        .refine(
            ({ endType, lastDay }) => endType !== "date" || lastDay >= getStartDayKey(event),
            reportIssue("eventEditor.repeat.endsBeforeStart", "lastDay"),
        )
        .refine(
            ({ endType, lastDay }) => endType !== "date" || lastDay < CALENDAR_END,
            reportIssue("events.errors.yearOutOfRange", "lastDay"),
        );
}

export function getRepeatFormValues(event: RepeatableEvent): RepeatFormValues {
    const { frequency, interval, weekdays, end } = parseRepeatSettings(event) ?? REPEAT_PRESETS.weekly;
    const defaultLastDay = getDayKey(shiftPeriod("month", parseDayKey(getStartDayKey(event)), DEFAULT_MONTH_COUNT));
    return {
        frequency,
        interval,
        weekdays: weekdays.length > 0 ? weekdays : [getWeekday(getStartDay(event))],
        endType: end.type,
        lastDay: end.type === "date" ? end.lastDay : defaultLastDay,
        count: end.type === "count" ? end.count : DEFAULT_OCCURRENCE_COUNT,
    };
}

export function buildFormRule({ endType, lastDay, count, ...days }: RepeatFormValues, event: SeriesStart): string {
    return buildRecurrenceRule({ ...days, end: { type: endType, lastDay, count } }, event);
}
