import { expect } from "@playwright/test";

import { test } from "../support/app";

test("a half-filled job form survives a reminder and a long focus session", async ({ app, page }) => {
    await app.openRoute("/");
    await app.loadSampleData();
    await app.pressRow("Work value");
    await app.pressRow("Berlin offer");
    await app.pressButton("Edit");
    await app.fillFields({ "Monthly salary": "7000" });

    await page.clock.fastForward("36:00");
    await page.getByRole("status").filter({ hasText: "Roadmap review" }).getByRole("button", { name: "Open" }).click();
    await expect(app.getControl("heading", "Edit event")).toBeVisible();
    for (const button of (await app.getControl("button", "Dismiss").all()).reverse()) await button.click();
    await app.pressButton("More");
    await app.pressButton("Start a focus session");
    await expect(app.getControl("button", "Pause")).toBeVisible();
    await page.clock.fastForward("10:00");
    await app.pressButton("Back");
    await app.pressButton("Close");
    await app.pressButton("Back");

    await expect(app.getControl("textbox", "Monthly salary")).toHaveValue("7,000");
});
