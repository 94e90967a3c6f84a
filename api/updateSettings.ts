import { mergeSettings, type Settings } from "@/utils/settings";

import { SINGLETON_ID } from "./database/queries";
import { settings } from "./database/schema/settings";
import { writeAndReconcile } from "./notifications/reconcile";
import type { Services } from "./services";
import { selectSettings } from "./settings";

/** Reconciles as well, because pending notifications contain text in the selected language. */
export function updateSettings(services: Services, changes: Partial<Settings>): Promise<void> {
    return writeAndReconcile(services, async (db) => {
        const row = { ...mergeSettings(await selectSettings(db, services.device), changes), id: SINGLETON_ID };
        await db.insert(settings).values(row).onConflictDoUpdate({ target: settings.id, set: row });
    });
}
