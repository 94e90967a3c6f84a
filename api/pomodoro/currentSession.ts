import { desc } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { prepareQuery } from "@/api/database/queries";
import { IS_ACTIVE_SESSION, pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import type { Services } from "@/api/services";
import type { PomodoroSession } from "@/utils/pomodoro";

const getActiveSessionQuery = prepareQuery((db) =>
    db.select().from(pomodoroSessions).where(IS_ACTIVE_SESSION).orderBy(desc(pomodoroSessions.start)),
);
const getLatestSessionQuery = prepareQuery((db) =>
    db.select().from(pomodoroSessions).orderBy(desc(pomodoroSessions.start)).limit(1),
);

export function selectActiveSession(db: Executor): Promise<PomodoroSession | undefined> {
    return getActiveSessionQuery(db).get();
}

/** Returns the running or paused session, or else the latest one, whose break may still be in progress. */
export async function selectCurrentSession(db: Executor): Promise<PomodoroSession | undefined> {
    return (await selectActiveSession(db)) ?? getLatestSessionQuery(db).get();
}

export async function getCurrentSession({ database }: Services): Promise<PomodoroSession | null> {
    return (await database.read(selectCurrentSession)) ?? null;
}
