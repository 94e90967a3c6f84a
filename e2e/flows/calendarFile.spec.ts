import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";

import { test } from "@/e2e/support/app";
import { chooseCalendarFile } from "@/e2e/support/calendarFiles";
import { buildCalendar, buildVevent } from "@/test/builders/calendarFiles";

const DAILY_SERIES_FILE = buildCalendar(buildVevent("SUMMARY:Daily review 日会", "RRULE:FREQ=DAILY"));

async function openImportPreview(app, text) {
    await app.pressButton("More");
    await app.pressButton("Import a calendar");
    await chooseCalendarFile(app, "Choose a file", text);
}

test.beforeEach(async ({ app }) => {
    await app.openRoute("/calendar");
    await openImportPreview(app, DAILY_SERIES_FILE);
    await app.pressButton("Import 1 event");
    await app.pressButton("Open calendar");
});

test("an imported series appears in the calendar", async ({ app }) => {
    await expect(app.getText("Daily review 日会")).toBeVisible();
});

test("an exported file is recognised when it is imported again", async ({ app }) => {
    await app.pressButton("More");
    const exportPath = await app.downloadFile("Export the calendar");

    await openImportPreview(app, readFileSync(exportPath, "utf8"));

    await expect(app.getText("Already in your calendar")).toBeVisible();
});
