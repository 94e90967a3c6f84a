import * as z from "zod";

import { getWindowMin, isInActiveWindow, listBreakTimes } from "./breakSchedule";
import { idSchema, instantSchema, reportIssue } from "./fieldSchemas";
import type { DateRange } from "./periods";

/** In rotation order. */
export const EXERCISES = [
    "neckRotation",
    "shoulderShrug",
    "eyeRelaxation",
    "deepBreathing",
    "waistTwist",
    "wristMovement",
] as const;

export const EXERCISE_DURATIONS_SECONDS: Record<Exercise, number> = {
    neckRotation: 40,
    shoulderShrug: 30,
    eyeRelaxation: 45,
    deepBreathing: 50,
    waistTwist: 40,
    wristMovement: 30,
};
export const BREAK_SNOOZE_MIN = 10;

export const exerciseSchema = z.enum(EXERCISES);

/** A local time of day as "HH:mm". */
const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const breakSettingsSchema = z
    .object({
        enabled: z.boolean(),
        intervalMin: z.number().min(5).max(240).int(),
        fromTime: timeOfDaySchema,
        /** A value before `fromTime` is on the next day. */
        toTime: timeOfDaySchema,
        /** The ISO weekdays on which the window opens; Monday is 1. */
        weekdays: z
            .array(z.number().min(1).max(7).int())
            .max(7)
            .refine((weekdays) => weekdays.length > 0, reportIssue("microBreak.errors.noWeekday")),
        pausedUntil: instantSchema.nullable(),
        snooze: z.object({ exercise: exerciseSchema, at: instantSchema }).nullable(),
        /** The exercise of the first break after `rotatedAt`. */
        nextExercise: exerciseSchema,
        rotatedAt: instantSchema,
    })
    .refine(({ fromTime, toTime }) => fromTime !== toTime, reportIssue("microBreak.errors.emptyWindow", "toTime"))
    .refine(
        (schedule) => schedule.intervalMin < getWindowMin(schedule),
        reportIssue("microBreak.errors.intervalTooLong", "intervalMin"),
    );

export const breakLogSchema = z.object({ id: idSchema, exercise: exerciseSchema, at: instantSchema });

export type Exercise = z.infer<typeof exerciseSchema>;
export type BreakSettings = z.infer<typeof breakSettingsSchema>;
export type BreakLog = z.infer<typeof breakLogSchema>;

export interface PlannedBreak {
    exercise: Exercise;
    /** ISO instant. */
    at: string;
}

export function createDefaultBreakSettings(now: Date): BreakSettings {
    return {
        enabled: false,
        intervalMin: 60,
        fromTime: "09:00",
        toTime: "18:00",
        weekdays: [1, 2, 3, 4, 5],
        pausedUntil: null,
        snooze: null,
        nextExercise: "neckRotation",
        rotatedAt: now.toISOString(),
    };
}

/** Returns the exercise `stepCount` positions after `exercise` in the rotation. */
export function rotateExercise(exercise: Exercise, stepCount: number): Exercise {
    return EXERCISES[(EXERCISES.indexOf(exercise) + stepCount) % EXERCISES.length] ?? exercise;
}

/** Returns the first `count` scheduled and snoozed breaks after `now`. The rotation in `settings` must be current. */
export function planBreaks(settings: BreakSettings, now: Date, count: number, busyRanges: DateRange[]): PlannedBreak[] {
    const { enabled, nextExercise, snooze } = settings;
    const times = enabled ? listBreakTimes(settings, { after: now, count, busyRanges }) : [];
    const breaks = times.map((time, index) => ({
        exercise: rotateExercise(nextExercise, index),
        at: time.toISOString(),
    }));
    if (!snooze) return breaks;

    const snoozeTime = new Date(snooze.at);
    const isBusy = busyRanges.some(({ start, end }) => start <= snoozeTime && snoozeTime < end);
    const isAvailable = snoozeTime > now && !isBusy && isInActiveWindow(settings, snoozeTime);
    if (!isAvailable || breaks.some(({ at }) => at === snooze.at)) return breaks;
    return [...breaks, snooze].sort((first, second) => (first.at < second.at ? -1 : 1)).slice(0, count);
}
