import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { test } from "@/e2e/support/app";

test("a vacation checklist with a calendar event is exported as a text file", async ({ app, page }) => {
    await app.openRoute("/handover");
    await app.loadSampleData();
    await app.pressButton("Start a checklist");
    await app.pressRow("Vacation handover");
    await app.fillFields({ Title: "Ski trip / Alps" });
    await app.getControl("checkbox", "Roadmap review").click();
    await app.pressButton("Save");
    await app.pressButton("Export");

    const [download] = await Promise.all([page.waitForEvent("download"), app.pressButton("Share as a file")]);

    expect(download.suggestedFilename()).toBe("Ski-trip-Alps-2027-03-12.txt");
    expect(await readFile(await download.path(), "utf8")).toContain("Still to do\n\n☐ Roadmap review\n   Meeting");
});
