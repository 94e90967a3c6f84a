import { expect } from "@playwright/test";

import { defineScenes } from "@/e2e/support/scenes";

defineScenes("breathing", async (app, captureScene) => {
    const { t, page } = app;
    await app.openRoute("/breathing");
    await captureScene("breathing-empty");

    await app.pressButton(t("breathing.start"));
    await app.pressButton(t("breathing.stop"));
    await captureScene("breathing-stopped");

    await app.getControl("combobox", t("breathing.pattern")).selectOption("fourSevenEight");
    await app.pressButton(t("breathing.start"));
    await expect(app.getText(t("breathing.phases.hold"))).toBeVisible();
    await captureScene("breathing");

    await page.clock.fastForward(60_000);
    await expect(app.getText(t("breathing.todayCount", { count: 1 }))).toBeVisible();
    await captureScene("breathing-finished");
});
