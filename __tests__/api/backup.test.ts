import fc from "fast-check";

import { eraseAllData } from "@/api/backup/erase";
import { exportBackup } from "@/api/backup/export";
import { BackupError, parseBackup } from "@/api/backup/format";
import { pickBackup, restoreBackup } from "@/api/backup/restore";
import { saveEvent } from "@/api/events/save";
import { saveJobEvaluation } from "@/api/jobEvaluations";
import { getSettings } from "@/api/settings";
import { buildEvent } from "@/test/builders/events";
import { buildJob } from "@/test/builders/jobs";
import { createFilledServices, dumpDatabase } from "@/test/filledDatabase";
import { createTestServices } from "@/test/services";

async function exportText(services) {
    await exportBackup(services);
    return services.sharing.sharedFiles.at(-1).content;
}

async function restoreText(services, text, sizeBytes?) {
    services.filePicker.setNextFile("backup.json", text, sizeBytes);
    await restoreBackup(services, await pickBackup(services));
}

function editDocument(text, editInPlace) {
    const document = JSON.parse(text);
    editInPlace(document);
    return JSON.stringify(document);
}

async function exportEventsOn(days) {
    const services = await createTestServices();
    for (const [index, day] of days.entries()) {
        await saveEvent(
            services,
            buildEvent({
                id: `event-${index}`,
                start: `${day}T10:00:00.000Z`,
                end: `${day}T11:00:00.000Z`,
                reminderMin: 5,
            }),
        );
    }
    return exportText(services);
}

let filledText;

beforeAll(async () => {
    filledText = await exportText(await createFilledServices());
});

test("a backup has rows of every table in the database", async () => {
    const exportedTables = Object.entries(JSON.parse(filledText).tables).filter(([, rows]) => rows.length > 0);

    expect(exportedTables.map(([name]) => name).sort()).toEqual(
        Object.keys(await dumpDatabase(await createTestServices())),
    );
});

test("export, erase and restore gives back every row of every table", async () => {
    const textArbitrary = fc.string({
        unit: fc.oneof(fc.string({ unit: "grapheme", maxLength: 1 }), fc.constantFrom(..."\"'\\\n%?")),
    });
    const salaryArbitrary = fc.double({ min: 0.01, max: 1e12, noNaN: true });
    await fc.assert(
        fc.asyncProperty(fc.array(fc.tuple(textArbitrary, salaryArbitrary)), async (entries) => {
            const services = await createFilledServices();
            for (const [index, [text, salary]] of entries.entries()) {
                await saveEvent(services, buildEvent({ id: `event-${index}`, notes: text }));
                await saveJobEvaluation(services, buildJob({ id: `job-${index}`, title: `Job ${text}`, salary }));
            }
            const text = await exportText(services);
            const originalDump = await dumpDatabase(services);

            await eraseAllData(services);
            await restoreText(services, text);

            expect(await dumpDatabase(services)).toEqual(originalDump);
        }),
        { numRuns: 6 },
    );
});

test("a table of several read batches is exported whole", async () => {
    const rows = Array.from({ length: 1001 }, (_, index) => ({
        id: `preset-${index}`,
        name: "Preset",
        taxPct: 1,
        socialPct: 2,
        housingPct: 3,
    }));
    const services = await createTestServices();
    await restoreText(
        services,
        editDocument(filledText, ({ tables }) => (tables.salary_presets = rows)),
    );

    expect(JSON.parse(await exportText(services)).tables.salary_presets).toEqual(rows);
});

test("default settings move to a phone in another region", async () => {
    const newPhone = await createTestServices({ locale: "en-US" });

    await restoreText(newPhone, await exportText(await createTestServices({ locale: "de-DE" })));

    expect(await getSettings(newPhone)).toMatchObject({ currency: "EUR", homeCountryCode: "DE" });
});

test("restoring a backup of 100 events twice gives 100 events", async () => {
    const text = await exportEventsOn(Array(100).fill("2027-01-01"));
    const services = await createTestServices();

    await restoreText(services, text);
    await restoreText(services, text);

    expect((await dumpDatabase(services)).events).toHaveLength(100);
});

test("restoring three future and two past reminders schedules three", async () => {
    const services = await createFilledServices();

    await restoreText(
        services,
        await exportEventsOn(["2027-03-01", "2027-03-02", "2027-04-01", "2027-04-02", "2027-04-03"]),
    );

    expect(services.notifier.getPendingNotifications()).toHaveLength(3);
});

test("a backup that an editor saved with a byte-order mark and CRLF is read", async () => {
    const savedText = `\ufeff${JSON.stringify(JSON.parse(filledText), null, 2).replaceAll("\n", "\r\n")}`;

    expect(await parseBackup(savedText)).toEqual(await parseBackup(filledText));
});

test.each([
    ["an empty file", () => "", "foreign"],
    ["another app's JSON", () => '{"version":1,"tables":{}}', "foreign"],
    ["a newer version", () => editDocument(filledText, (document) => (document.version = 2)), "newer"],
    ["a truncated file", () => filledText.slice(0, -100), "damaged"],
    ["a missing table", () => editDocument(filledText, ({ tables }) => delete tables.frogs), "damaged"],
    [
        "an invalid row",
        () => editDocument(filledText, ({ tables }) => (tables.bookmarks[0].url = "javascript:alert(1)")),
        "damaged",
    ],
    ["a repeated id", () => editDocument(filledText, ({ tables }) => tables.events.push(tables.events[0])), "damaged"],
    [
        "two frogs in one slot",
        () => editDocument(filledText, ({ tables }) => tables.frogs.push({ ...tables.frogs[0], id: "other" })),
        "damaged",
    ],
    ["a status without its event", () => editDocument(filledText, ({ tables }) => (tables.events = [])), "damaged"],
])("%s is refused before any write", async (_name, createText, problem) => {
    await expect(parseBackup(createText())).rejects.toMatchObject({ problem });
});

test("a file over 100 MB is refused", async () => {
    await expect(restoreText(await createTestServices(), filledText, 104_857_601)).rejects.toMatchObject({
        problem: "tooLarge",
    });
});

test("an interrupted restore changes nothing", async () => {
    const services = await createTestServices();
    await saveEvent(services, buildEvent());
    const originalDump = await dumpDatabase(services);
    services.connection.failingStatements = /^insert into "bookmarks"/;

    await expect(restoreText(services, filledText)).rejects.toThrow("disk is full");

    expect(await dumpDatabase(services)).toEqual(originalDump);
});

test("a backup with any one value replaced is restored or refused with a BackupError", async () => {
    const services = await createTestServices();
    const smallText = editDocument(filledText, ({ tables }) => {
        for (const name of Object.keys(tables)) if (name !== "events") tables[name] = tables[name].slice(0, 2);
    });
    const fieldPaths = Object.entries(JSON.parse(smallText).tables).flatMap(([name, [row]]) =>
        Object.keys(row).map((field) => [name, field]),
    );
    const valueArbitrary = fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.constantFrom(null, undefined, true, false, 0, -1, 1e300, "", "9999-12-31", "0000-01-01T00:00:00.000Z"),
    );

    await fc.assert(
        fc.asyncProperty(fc.constantFrom(...fieldPaths), valueArbitrary, async ([name, field], value) => {
            const text = editDocument(smallText, ({ tables }) => (tables[name][0][field] = value));

            const error = await restoreText(services, text).catch((rejection) => rejection);

            expect(error === undefined || error instanceof BackupError).toBe(true);
        }),
        { numRuns: 400 },
    );
});

describe("erasing all data", () => {
    let services;

    beforeAll(async () => {
        services = await createFilledServices();
        await exportBackup(services);
        await services.clock.setTime("2027-03-12T12:00");
        await eraseAllData(services);
    });

    test("leaves no row in any table", async () => {
        expect(Object.values(await dumpDatabase(services)).flat()).toEqual([]);
    });

    test("leaves no pending or displayed notification", () => {
        expect([...services.notifier.getPendingNotifications(), ...services.notifier.deliveredNotifications]).toEqual(
            [],
        );
    });

    test("leaves no exported file", () => {
        expect(services.sharing.sharedFiles).toEqual([]);
    });

    test("leaves no frame in the write-ahead log", async () => {
        const [[, frameCount]] = await services.connection.execute("PRAGMA wal_checkpoint(PASSIVE)");

        expect(frameCount).toBe(0);
    });

    test("leaves no text in the database file", () => {
        expect(Buffer.from(services.connection.exportFile()).includes("Berlin")).toBe(false);
    });
});

test("erasing reports a trace that could not be removed", async () => {
    const services = await createTestServices();
    services.connection.failingStatements = /VACUUM/;

    expect(await eraseAllData(services)).toBe(false);
});
