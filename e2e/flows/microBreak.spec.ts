import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test("a reminder opens its exercise, and Done counts it", async ({ app, page }) => {
    await app.openRoute("/micro-break");
    await app.getControl("switch", "Break reminders").click();
    await expect(app.getText("Next break · Today")).toBeVisible();

    await page.clock.fastForward("10:00");
    await app.pressButton("Open");
    await app.getControl("dialog", "Neck rotation").getByRole("button", { name: "Done" }).click();

    await expect(app.getText("1 done today")).toBeVisible();
});
