import * as z from "zod";

import { idSchema, instantSchema, reportIssue } from "./fieldSchemas";

/** In rotation order. */
export const EXERCISES = [
    "neckRotation",
    "shoulderShrug",
    "eyeRelaxation",
    "deepBreathing",
    "waistTwist",
    "wristMovement",
] as const;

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
    .refine(({ fromTime, toTime }) => fromTime !== toTime, reportIssue("microBreak.errors.emptyWindow", "toTime"));

export const breakLogSchema = z.object({ id: idSchema, exercise: exerciseSchema, at: instantSchema });

export type Exercise = z.infer<typeof exerciseSchema>;
export type BreakSettings = z.infer<typeof breakSettingsSchema>;
export type BreakLog = z.infer<typeof breakLogSchema>;
