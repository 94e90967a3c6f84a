import { sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { isInRange } from "@/api/database/queries";
import { pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import type { Services } from "@/api/services";
import type { DateRange } from "@/utils/periods";

/** The minutes that one session adds to focus time. */
export const FOCUS_MINUTES = sql`iif(${pomodoroSessions.state} = 'completed', ${pomodoroSessions.actualMin}, 0)`;

/** A session belongs to the range in which it started. */
export async function selectFocusMinutes(db: Executor, range: DateRange): Promise<number> {
    const row = await db
        .select({ focusMin: sql<number>`total(${FOCUS_MINUTES})` })
        .from(pomodoroSessions)
        .where(isInRange(pomodoroSessions.start, range))
        .get();
    return row?.focusMin ?? 0;
}

export function getFocusMinutes({ database }: Services, range: DateRange): Promise<number> {
    return database.read((db) => selectFocusMinutes(db, range));
}
