import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test("a session started from a frog survives a reload and completes", async ({ app, page }) => {
    await app.openRoute("/frogs");
    await app.pressButton("Add a frog, slot 1");
    await app.fillFields({ Task: "Write the proposal" });
    await app.pressButton("Save");
    await app.pressButton("Focus on Write the proposal");
    await app.pressButton("Distracted, 0");
    await expect(app.getControl("button", "Distracted, 1")).toBeVisible();

    await page.reload();
    await expect(app.getControl("button", "Pause")).toBeVisible();
    await page.clock.fastForward("25:00");

    await expect(app.getControl("button", /Write the proposal, 25 min, 1 distraction$/)).toBeVisible();
});

test("the ring shows the remaining time under reduced motion", async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await app.openRoute("/pomodoro");
    await app.pressButton("Start focus");
    await expect(app.getControl("button", "Pause")).toBeVisible();

    await page.clock.fastForward("10:00");

    const getElapsedRatio = () =>
        page
            .locator("circle[stroke-dasharray]")
            .filter({ visible: true })
            .evaluate((arc) => {
                const { strokeDashoffset, strokeDasharray } = getComputedStyle(arc);
                return parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
            });
    await expect.poll(getElapsedRatio).toBeCloseTo(0.4, 1);
});
