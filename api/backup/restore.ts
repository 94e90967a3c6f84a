import { getTableName } from "drizzle-orm";

import { reconcileNotifications } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import type { MessageKey } from "@/utils/i18n";

import { deleteAllRows } from "./erase";
import { assertBackupSize, type Backup, parseBackup } from "./format";
import { BACKUP_TABLES } from "./tables";
import { appendToTable } from "./tableTransfer";

export interface RecordCount {
    labelKey: MessageKey;
    rowCount: number;
}

/** Lets the user pick a file and validates it without storing anything. Resolves to null if the user cancels. */
export async function pickBackup({ filePicker }: Services): Promise<Backup | null> {
    const file = await filePicker.pickFile();
    if (!file) return null;
    assertBackupSize(file.sizeBytes);
    return parseBackup(await file.readText());
}

/** Returns the number of records of each kind in `backup`, omitting the kinds with none. */
export function countRecords(backup: Backup): RecordCount[] {
    return BACKUP_TABLES.flatMap(({ table, labelKey }) => {
        const rowCount = backup.tables[getTableName(table)]?.length;
        return labelKey && rowCount ? { labelKey, rowCount } : [];
    });
}

/** Replaces all data with `backup` in one transaction, then reschedules the notifications. */
export async function restoreBackup(services: Services, backup: Backup): Promise<void> {
    await services.database.write(async (db, connection) => {
        await deleteAllRows(db);
        for (const { table } of BACKUP_TABLES) {
            await appendToTable(connection, table, backup.tables[getTableName(table)] ?? []);
        }
    });
    await reconcileNotifications(services, "write");
}
