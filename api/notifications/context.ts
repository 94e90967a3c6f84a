import type { Executor } from "@/api/database/database";
import type { Localization } from "@/api/settings";

/** The input of every function that derives notifications from the database. */
export interface NotificationContext extends Localization {
    db: Executor;
    now: Date;
}
