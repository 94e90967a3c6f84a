// The fixtures were written by the release that introduced their format. Never regenerate them.
import { readFileSync } from "node:fs";

import { exportBackup } from "@/api/backup/export";
import { parseBackup } from "@/api/backup/format";
import { restoreBackup } from "@/api/backup/restore";
import { listOccurrences } from "@/api/events/occurrences";
import { dumpDatabase } from "@/test/filledDatabase";
import { createTestServices } from "@/test/services";

const BACKUP_TEXT = readFileSync("test/fixtures/format1/backup.json", "utf8");
const ROW_COUNTS = {
    achievements: 12,
    bookmarks: 12,
    break_logs: 2,
    break_settings: 1,
    breathing_logs: 5,
    delayed_messages: 4,
    event_snoozes: 1,
    events: 17,
    frogs: 12,
    handover_checklists: 2,
    handover_templates: 1,
    job_evaluations: 3,
    meeting_logs: 3,
    meeting_timer: 1,
    message_draft: 1,
    occurrence_statuses: 56,
    phrase_templates: 3,
    pomodoro_sessions: 113,
    rate_cache: 1,
    salary_presets: 2,
    settings: 1,
};

function openDatabaseFixture() {
    return createTestServices({ databaseBytes: readFileSync("test/fixtures/format1/database.sqlite") });
}

async function restoreBackupFixture() {
    const services = await createTestServices();
    await restoreBackup(services, await parseBackup(BACKUP_TEXT));
    return services;
}

describe.each([
    ["database", openDatabaseFixture],
    ["backup", restoreBackupFixture],
])("a %s of format 1", (_kind, openFixture) => {
    test("has every row", async () => {
        const dump = await dumpDatabase(await openFixture());

        expect(Object.fromEntries(Object.entries(dump).map(([name, rows]) => [name, rows.length]))).toMatchObject(
            ROW_COUNTS,
        );
    });

    test("keeps every value", async () => {
        const services = await openFixture();

        await exportBackup(services);

        expect(await parseBackup(services.sharing.sharedFiles[0].content)).toMatchObject({
            tables: JSON.parse(BACKUP_TEXT).tables,
        });
    });

    test("gives the events of a day", async () => {
        const occurrences = await listOccurrences(await openFixture(), {
            start: new Date("2027-03-12"),
            end: new Date("2027-03-13"),
        });

        expect(occurrences.map(({ title }) => title)).toEqual([
            "Stand-up",
            "Roadmap review",
            "Budget model",
            "Climbing",
        ]);
    });
});
