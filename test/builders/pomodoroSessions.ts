import { MINUTE_MS } from "@/constants/time";
import { createId } from "@/utils/ids";
import { NO_TASK, type PomodoroSession } from "@/utils/pomodoro";

/** Returns a completed 25-minute session. `start` may be any ISO 8601 time; without an offset it is local time. */
export function buildPomodoroSession(fields: Partial<PomodoroSession> = {}): PomodoroSession {
    const { start = "2027-03-12T08:00", actualMin = 25 } = fields;
    return {
        ...NO_TASK,
        id: createId(),
        plannedMin: 25,
        actualMin,
        distractions: 0,
        state: "completed",
        endsAt: new Date(Date.parse(start) + actualMin * MINUTE_MS).toISOString(),
        remainingMs: null,
        breakMin: 5,
        longBreak: false,
        ...fields,
        start: new Date(start).toISOString(),
    };
}
