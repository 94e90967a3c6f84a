import { desc } from "drizzle-orm";

import { breathingLogSchema, type BreathingLog, type BreathingPattern } from "@/utils/breathing";
import type { DateRange } from "@/utils/periods";

import { isInRange } from "./database/queries";
import { breathingLogs } from "./database/schema/breathingLogs";
import type { Services } from "./services";

/** Inserts the log, or replaces the one with the same id. */
export async function saveBreathingLog({ database }: Services, input: BreathingLog): Promise<void> {
    const log = breathingLogSchema.parse(input);
    await database.write((db) =>
        db.insert(breathingLogs).values(log).onConflictDoUpdate({ target: breathingLogs.id, set: log }),
    );
}

export function countBreathingLogs({ database }: Services, range: DateRange): Promise<number> {
    return database.read((db) => db.$count(breathingLogs, isInRange(breathingLogs.at, range)));
}

/** Returns the pattern of the latest log, or null if there is none. */
export async function getLastBreathingPattern({ database }: Services): Promise<BreathingPattern | null> {
    const row = await database.read((db) =>
        db
            .select({ pattern: breathingLogs.pattern })
            .from(breathingLogs)
            .orderBy(desc(breathingLogs.at))
            .limit(1)
            .get(),
    );
    return row?.pattern ?? null;
}
