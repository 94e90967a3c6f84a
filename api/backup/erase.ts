import type { Executor } from "@/api/database/database";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";

import { BACKUP_TABLES } from "./tables";

export async function deleteAllRows(db: Executor): Promise<void> {
    for (const { table } of [...BACKUP_TABLES].reverse()) await db.delete(table);
}

/**
 * Deletes every record, then its traces: in the database files, the notifications and the exported files. It attempts
 * each of those even if another fails, and resolves to whether all succeeded.
 */
export async function eraseAllData(services: Services): Promise<boolean> {
    const { database, notifier, sharing } = services;
    await writeAndReconcile(services, deleteAllRows);
    const results = await Promise.allSettled([
        database.purgeDeletedData(),
        notifier.cancelAllNotifications(),
        sharing.deleteSharedFiles(),
    ]);
    return results.every(({ status }) => status === "fulfilled");
}
