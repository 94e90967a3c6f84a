import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("a finished minute is still counted after a reload", async ({ app, page }) => {
    await app.openRoute("/breathing");
    await app.pressButton("Start");
    await page.clock.fastForward(60_000);
    await expect(app.getText("Minute complete")).toBeVisible();

    await page.reload();

    await expect(app.getText("1 minute today")).toBeVisible();
});
