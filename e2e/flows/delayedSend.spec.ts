import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test("a filled phrase cools down and is shared at its due time", async ({ app, page }) => {
    const sharedTexts: string[] = [];
    page.on("dialog", (dialog) => {
        sharedTexts.push(dialog.message());
        return dialog.accept();
    });
    await app.openRoute("/phrases");
    await app.pressRow("Ask for help");
    await app.fillFields({ Name: "team", Problem: "the R&D report (100%)" });
    await app.pressButton("Open in composer");
    await app.pressButton("Start cool-down");
    await expect(app.getControl("heading", "Cooling down")).toBeVisible();

    await page.clock.fastForward("10:00");

    await expect(app.getText(/^Sent · Today/)).toBeVisible();
    expect(sharedTexts).toEqual([expect.stringContaining("Hi team, I’m stuck on the R&D report (100%)")]);
});
