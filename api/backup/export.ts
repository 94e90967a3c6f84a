import { getTableName } from "drizzle-orm";

import type { Services } from "@/api/services";
import { selectSettings } from "@/api/settings";
import { updateSettings } from "@/api/updateSettings";
import { getDayKey } from "@/utils/periods";

import { type Backup, serializeBackup } from "./format";
import { BACKUP_TABLES } from "./tables";
import { readTable } from "./tableTransfer";

function createBackup({ database, device }: Services, exportedAt: string): Promise<Backup> {
    return database.read(async (db, connection) => {
        const tables: Backup["tables"] = {};
        for (const { table } of BACKUP_TABLES) tables[getTableName(table)] = await readTable(connection, table);
        // The settings are included even while they are the defaults, which another phone would derive differently.
        tables.settings = [{ ...(await selectSettings(db, device)), lastExportAt: exportedAt }];
        return { exportedAt, tables };
    });
}

/** Opens the share sheet with every table in one JSON file, and records the time. */
export async function exportBackup(services: Services): Promise<void> {
    const now = services.clock.getCurrentTime();
    const content = serializeBackup(await createBackup(services, now.toISOString()));
    await services.sharing.shareFile({
        name: `worthwhile-backup-${getDayKey(now)}.json`,
        mimeType: "application/json",
        content,
    });
    await updateSettings(services, { lastExportAt: now.toISOString() });
}
