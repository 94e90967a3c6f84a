import { readdirSync } from "node:fs";

import { startMeetingTimer } from "@/api/meetingTimer";
import { saveMessageDraft } from "@/api/messageDraft";
import { handleNotificationEvent } from "@/api/notifications/handleEvent";
import { fetchRate } from "@/api/rates";

import { createTestServices, type TestServices } from "./services";

/** Returns services whose database has at least one row in every table. */
export async function createFilledServices() {
    const services = await createTestServices();
    for (const fileName of readdirSync("dev/sampleData")) {
        await jest.requireActual(`@/dev/sampleData/${fileName}`).insertSampleData(services);
    }
    await fetchRate(services, { base: "EUR", quote: "USD" });
    await startMeetingTimer(services, { title: "", attendees: 6, hourlyRate: 50, timesPerYear: 0 });
    await saveMessageDraft(services, { recipientLabel: "Team lead", body: "还没写完", coolMin: 10 });
    await handleNotificationEvent(services, {
        type: "snooze",
        target: { kind: "event", eventId: "sample-budget-model", occurrenceKey: null },
    });
    return services;
}

/** Returns the raw rows of every table that SQLite has, whether or not the app lists it. */
export async function dumpDatabase({ connection, database }: TestServices) {
    return database.read(async () => {
        const dump: Record<string, unknown[][]> = {};
        for (const [name] of await connection.execute(
            "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
        )) {
            dump[name] = await connection.execute(`SELECT * FROM "${name}" ORDER BY rowid`);
        }
        return dump;
    });
}
