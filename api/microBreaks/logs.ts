import { isInRange } from "@/api/database/queries";
import { breakLogs } from "@/api/database/schema/breakLogs";
import { breakSettings } from "@/api/database/schema/breakSettings";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import { type BreakLog, breakLogSchema } from "@/utils/microBreaks";
import type { DateRange } from "@/utils/periods";

/** Logs a break at the current time, once for each id, and cancels a snoozed break. */
export function logBreak(services: Services, input: Omit<BreakLog, "at">): Promise<void> {
    return writeAndReconcile(services, async (db) => {
        const at = services.clock.getCurrentTime().toISOString();
        await db
            .insert(breakLogs)
            .values(breakLogSchema.parse({ ...input, at }))
            .onConflictDoNothing();
        await db.update(breakSettings).set({ snooze: null });
    });
}

export function countBreaks({ database }: Services, range: DateRange): Promise<number> {
    return database.read((db) => db.$count(breakLogs, isInRange(breakLogs.at, range)));
}
