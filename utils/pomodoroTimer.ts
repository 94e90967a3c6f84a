import { addMinutes } from "date-fns/addMinutes";

import { MINUTE_MS } from "@/constants/time";

import type { PomodoroSession } from "./pomodoro";

export type TimerPhase = "idle" | "running" | "paused" | "break";

/** Runs towards the ISO instant `endsAt`. If that is null, it is stopped at `remainingMs`, or else at its full length. */
export interface Countdown {
    durationMin: number;
    endsAt: string | null;
    remainingMs: number | null;
}

export function getFocusCountdown({ plannedMin, endsAt, remainingMs }: PomodoroSession): Countdown {
    return { durationMin: plannedMin, endsAt, remainingMs };
}

/** The break starts when the focus ends, whether or not the app is open then. */
export function getBreakCountdown({ breakMin, endsAt }: PomodoroSession): Countdown {
    return { durationMin: breakMin, endsAt: endsAt && addMinutes(endsAt, breakMin).toISOString(), remainingMs: null };
}

/** The result never exceeds `durationMin`, even if the device's clock was set back. */
export function getRemainingMs({ durationMin, endsAt, remainingMs }: Countdown, now: Date): number {
    const durationMs = durationMin * MINUTE_MS;
    if (endsAt === null) return Math.min(durationMs, remainingMs ?? durationMs);
    return Math.min(durationMs, Math.max(0, Date.parse(endsAt) - now.getTime()));
}

/** Returns true if `session` has reached its end time but is still stored as running. */
export function isSessionDue(session: PomodoroSession, now: Date): boolean {
    return session.state === "running" && getRemainingMs(getFocusCountdown(session), now) === 0;
}

/** `session` is the active session, or else the latest one. */
export function getTimerPhase(session: PomodoroSession | null, now: Date): TimerPhase {
    if (session === null || session.state === "abandoned") return "idle";
    if (session.state !== "completed" && !isSessionDue(session, now)) return session.state;
    // A completed session ends in the future if the clock has been set back since.
    const hasFocusEnded = getRemainingMs(getFocusCountdown(session), now) === 0;
    return hasFocusEnded && getRemainingMs(getBreakCountdown(session), now) > 0 ? "break" : "idle";
}

/** Returns what the timer shows in `phase`. An idle timer shows `focusMin`, the length of the next session. */
export function getTimerCountdown(session: PomodoroSession | null, phase: TimerPhase, focusMin: number): Countdown {
    if (session === null || phase === "idle") return { durationMin: focusMin, endsAt: null, remainingMs: null };
    return phase === "break" ? getBreakCountdown(session) : getFocusCountdown(session);
}
