import { reconcileNotifications } from "@/api/notifications/reconcile";

import { createTestServices, type TestServices } from "./services";

/** Returns the services of a new launch at `now`. Only the database file is kept. */
export async function restartServices({ connection, clock }: TestServices, now: string) {
    const databaseBytes = connection.exportFile();
    const services = await createTestServices({ now, timeZone: clock.timeZone, databaseBytes });
    await reconcileNotifications(services, "launch");
    return services;
}
