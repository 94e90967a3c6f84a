import { addMilliseconds } from "date-fns/addMilliseconds";
import { addMinutes } from "date-fns/addMinutes";
import * as z from "zod";

import { MINUTE_MS } from "@/constants/time";

import { idSchema, instantSchema, shortTextSchema } from "./fieldSchemas";
import { createId } from "./ids";
import { getFocusCountdown, getRemainingMs } from "./pomodoroTimer";
import type { Settings } from "./settings";

const MAX_SESSION_MIN = 180;
const SESSIONS_PER_LONG_BREAK = 4;
const POMODORO_STATES = ["running", "paused", "completed", "abandoned"] as const;
const ACTION_SOURCE_STATES: Record<SessionAction, PomodoroSession["state"][]> = {
    pause: ["running"],
    resume: ["paused"],
    abandon: ["running", "paused"],
    addDistraction: ["running", "paused"],
    skipBreak: ["completed"],
};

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

/** The frog or event occurrence that a session is attached to. */
export type TaskReference = Pick<PomodoroSession, "frogId" | "eventId" | "occurrenceKey">;
export type FocusTask = TaskReference & Pick<PomodoroSession, "title">;
export type SessionAction = "pause" | "resume" | "abandon" | "addDistraction" | "skipBreak";

export const NO_TASK: FocusTask = { title: "", frogId: null, eventId: null, occurrenceKey: null };

export function isSameTask(first: TaskReference, second: TaskReference): boolean {
    return (
        first.frogId === second.frogId &&
        first.eventId === second.eventId &&
        first.occurrenceKey === second.occurrenceKey
    );
}

/** `completedCount` is the number of sessions already completed on the day of `now`. */
export function createSession(task: FocusTask, settings: Settings, completedCount: number, now: Date): PomodoroSession {
    const longBreak = (completedCount + 1) % SESSIONS_PER_LONG_BREAK === 0;
    return {
        ...task,
        id: createId(),
        start: now.toISOString(),
        plannedMin: settings.focusMin,
        actualMin: 0,
        distractions: 0,
        state: "running",
        endsAt: addMinutes(now, settings.focusMin).toISOString(),
        remainingMs: null,
        breakMin: longBreak ? settings.longBreakMin : settings.breakMin,
        longBreak,
    };
}

/** Returns `session` unchanged if `action` does not apply to its state, as after a double tap. */
export function applySessionAction(session: PomodoroSession, action: SessionAction, now: Date): PomodoroSession {
    if (!ACTION_SOURCE_STATES[action].includes(session.state)) return session;
    const remainingMs = getRemainingMs(getFocusCountdown(session), now);
    switch (action) {
        case "pause":
            return { ...session, state: "paused", endsAt: null, remainingMs };
        case "resume":
            return {
                ...session,
                state: "running",
                endsAt: addMilliseconds(now, remainingMs).toISOString(),
                remainingMs: null,
            };
        case "abandon": {
            const actualMin = session.plannedMin - remainingMs / MINUTE_MS;
            return { ...session, state: "abandoned", actualMin, endsAt: now.toISOString(), remainingMs: null };
        }
        case "addDistraction":
            return { ...session, distractions: session.distractions + 1 };
        case "skipBreak":
            return { ...session, breakMin: 0 };
    }
}
