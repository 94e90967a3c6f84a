import { and, eq, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { isInRange } from "@/api/database/queries";
import { pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import type { Services } from "@/api/services";
import type { DateRange } from "@/utils/periods";

/** Sums the completed sessions that started in `range`. */
export async function selectFocusMinutes(db: Executor, range: DateRange): Promise<number> {
    const row = await db
        .select({ focusMin: sql<number>`total(${pomodoroSessions.actualMin})` })
        .from(pomodoroSessions)
        .where(and(isInRange(pomodoroSessions.start, range), eq(pomodoroSessions.state, "completed")))
        .get();
    return row?.focusMin ?? 0;
}

export function getFocusMinutes({ database }: Services, range: DateRange): Promise<number> {
    return database.read((db) => selectFocusMinutes(db, range));
}
