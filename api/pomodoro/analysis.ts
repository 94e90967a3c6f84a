import { and } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { isInBoundRange, prepareQuery, toRangeValues } from "@/api/database/queries";
import { IS_FINISHED_SESSION, pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import type { Services } from "@/api/services";
import type { DateRange } from "@/utils/periods";
import { analyzeSessions, type DayPart, type SessionAnalysis } from "@/utils/pomodoroAnalysis";

const getFinishedSessionsQuery = prepareQuery((db) => {
    const { start, state, actualMin, distractions } = pomodoroSessions;
    return db
        .select({ start, state, actualMin, distractions })
        .from(pomodoroSessions)
        .where(and(isInBoundRange(start), IS_FINISHED_SESSION));
});

/** Sessions are grouped in JavaScript, because the part of the day depends on the zone's offset at each start. */
async function selectSessionAnalysis(db: Executor, range: DateRange): Promise<SessionAnalysis> {
    return analyzeSessions(await getFinishedSessionsQuery(db).all(toRangeValues(range)));
}

export function getSessionAnalysis({ database }: Services, range: DateRange): Promise<SessionAnalysis> {
    return database.read((db) => selectSessionAnalysis(db, range));
}

/** Resolves to null until the sessions that started in `range` are enough to tell. */
export async function selectLeastDistractedDayPart(db: Executor, range: DateRange): Promise<DayPart | null> {
    return (await selectSessionAnalysis(db, range)).leastDistractedDayPart;
}
