import * as z from "zod";

import { MINUTE_MS } from "@/constants/time";

import { idSchema, instantSchema, shortTextSchema } from "./fieldSchemas";

const MAX_SESSION_MIN = 180;

export const POMODORO_STATES = ["running", "paused", "completed", "abandoned"] as const;

export const pomodoroSessionSchema = z
    .object({
        id: idSchema,
        start: instantSchema,
        plannedMin: z.number().min(1).max(MAX_SESSION_MIN).int(),
        /** Time spent running. It is 0 until the session is completed or abandoned. */
        actualMin: z.number().min(0).max(MAX_SESSION_MIN),
        distractions: z.number().min(0).int(),
        state: z.enum(POMODORO_STATES),
        /** The planned end while running, the actual end afterwards, and null while paused. */
        endsAt: instantSchema.nullable(),
        /** Null unless paused. */
        remainingMs: z
            .number()
            .min(0)
            .max(MAX_SESSION_MIN * MINUTE_MS)
            .int()
            .nullable(),
        /** The length of the break that follows completion; 0 once the break is skipped. */
        breakMin: z.number().min(0).max(MAX_SESSION_MIN).int(),
        longBreak: z.boolean(),
        /** A copy of the attached frog's or event's title, which outlives that record. Empty if nothing is attached. */
        title: shortTextSchema,
        frogId: idSchema.nullable(),
        eventId: idSchema.nullable(),
        occurrenceKey: idSchema.nullable(),
    })
    .refine(({ state, endsAt }) => (state === "paused") === (endsAt === null), { path: ["endsAt"] })
    .refine(({ state, remainingMs }) => (state === "paused") === (remainingMs !== null), { path: ["remainingMs"] });

export type PomodoroSession = z.infer<typeof pomodoroSessionSchema>;
