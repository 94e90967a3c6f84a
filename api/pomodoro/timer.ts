import { and, eq, lte, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { IS_ACTIVE_SESSION, pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import { updateBreakRotation } from "@/api/microBreaks/schedule";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import { selectSettings } from "@/api/settings";
import { getPeriodRange } from "@/utils/periods";
import {
    applySessionAction,
    createSession,
    type PomodoroSession,
    type SessionAction,
    type TaskReference,
} from "@/utils/pomodoro";

import { selectActiveSession, selectCurrentSession } from "./currentSession";
import { selectFocusTotals, upsertSession } from "./history";
import { selectTask } from "./tasks";

/** Runs `operation` after completing a session that has reached its end time. */
function writeTimer<Result>(
    services: Services,
    operation: (db: Executor, now: Date) => Promise<Result>,
): Promise<Result> {
    return writeAndReconcile(services, async (db) => {
        const now = services.clock.getCurrentTime();
        // The rotation must see which micro-breaks the session suppressed before its state changes.
        await updateBreakRotation(db, now);
        await db
            .update(pomodoroSessions)
            .set({ state: "completed", actualMin: sql`${pomodoroSessions.plannedMin}` })
            .where(
                and(
                    IS_ACTIVE_SESSION,
                    eq(pomodoroSessions.state, "running"),
                    lte(pomodoroSessions.endsAt, now.toISOString()),
                ),
            );
        return operation(db, now);
    });
}

async function updateCurrentSession(db: Executor, action: SessionAction, now: Date): Promise<void> {
    const session = await selectCurrentSession(db);
    if (session) await upsertSession(db, applySessionAction(session, action, now));
}

/** Resolves to null, and starts nothing, if a session is already running or paused. */
export function startSession(services: Services, reference: TaskReference): Promise<PomodoroSession | null> {
    return writeTimer(services, async (db, now) => {
        if (await selectActiveSession(db)) return null;
        await updateCurrentSession(db, "skipBreak", now);
        const task = await selectTask(db, reference);
        const settings = await selectSettings(db, services.device);
        const { sessionCount } = await selectFocusTotals(db, getPeriodRange("day", now));
        return upsertSession(db, createSession(task, settings, sessionCount, now));
    });
}

export function performSessionAction(services: Services, action: SessionAction): Promise<void> {
    return writeTimer(services, (db, now) => updateCurrentSession(db, action, now));
}

/** Completes the running session if its end time has passed, however long ago. */
export function resolveDueSession(services: Services): Promise<void> {
    return writeTimer(services, () => Promise.resolve());
}
