import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test("an unfinished frog is carried over on the next day with one tap", async ({ app, page }) => {
    await app.openRoute("/frogs");
    await app.pressButton("Add a frog, slot 1");
    await app.fillFields({ Task: "Write the proposal" });
    await app.pressButton("Save");
    await expect(app.getText("1 frog to go")).toBeVisible();

    await page.clock.fastForward("24:00:00");
    await app.pressButton("Carry over Write the proposal");

    await expect(app.getControl("checkbox", "Write the proposal")).toBeVisible();
});
