import { and, count, desc, eq, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { isInBoundRange, type Page, prepareQuery, toRangeValues } from "@/api/database/queries";
import { IS_FINISHED_SESSION, pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import type { DateRange } from "@/utils/periods";
import { type PomodoroSession, pomodoroSessionSchema } from "@/utils/pomodoro";

export interface FocusTotals {
    focusMin: number;
    sessionCount: number;
}

const getFocusTotalsQuery = prepareQuery((db) =>
    db
        .select({ focusMin: sql<number>`total(${pomodoroSessions.actualMin})`, sessionCount: count() })
        .from(pomodoroSessions)
        .where(and(isInBoundRange(pomodoroSessions.start), eq(pomodoroSessions.state, "completed"))),
);

/** Totals the completed sessions that started in `range`. */
export async function selectFocusTotals(db: Executor, range: DateRange): Promise<FocusTotals> {
    const totals = await getFocusTotalsQuery(db).get(toRangeValues(range));
    return totals ?? { focusMin: 0, sessionCount: 0 };
}

export async function upsertSession(db: Executor, input: PomodoroSession): Promise<PomodoroSession> {
    const session = pomodoroSessionSchema.parse(input);
    await db.insert(pomodoroSessions).values(session).onConflictDoUpdate({ target: pomodoroSessions.id, set: session });
    return session;
}

export function getFocusTotals({ database }: Services, range: DateRange): Promise<FocusTotals> {
    return database.read((db) => selectFocusTotals(db, range));
}

/** Returns a page of the completed and abandoned sessions, latest first. */
export function listFinishedSessions({ database }: Services, { offset, limit }: Page): Promise<PomodoroSession[]> {
    return database.read((db) =>
        db
            .select()
            .from(pomodoroSessions)
            .where(IS_FINISHED_SESSION)
            .orderBy(desc(pomodoroSessions.start))
            .limit(limit)
            .offset(offset),
    );
}

/** Inserts the session, or replaces the one with the same id. */
export function saveSession(services: Services, session: PomodoroSession): Promise<PomodoroSession> {
    return writeAndReconcile(services, (db) => upsertSession(db, session));
}

/** Returns the deleted session, which `saveSession` restores. An active session can only be abandoned. */
export function deleteSession(services: Services, id: string): Promise<PomodoroSession | undefined> {
    return writeAndReconcile(services, (db) =>
        db
            .delete(pomodoroSessions)
            .where(and(eq(pomodoroSessions.id, id), IS_FINISHED_SESSION))
            .returning()
            .get(),
    );
}
