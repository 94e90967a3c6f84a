import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test("a finished bookmark counts in this week's statistics", async ({ app, page }) => {
    await app.openRoute("/learning");
    await app.pressButton("Add a bookmark");
    await app.fillFields({ Title: "Pivot tables", "Link (optional)": "example.com/page" });
    await app.pressButton("Save");
    await app.getControl("checkbox", "Pivot tables").click();
    // The checkbox changes before the write finishes, whereas this tab shows stored data.
    await app.getControl("tab", "Stats").click();
    await expect(app.getText("100%").first()).toBeVisible();

    await app.openRoute("/statistics");
    await app.getControl("heading", "Focus").hover();
    await page.mouse.wheel(0, 600);

    await expect(app.getControl("group", "Learning completed, 1, 1 more than last week")).toBeVisible();
});
