import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test("an achievement survives a reload and appears under its tag in the review", async ({ app }) => {
    await app.openRoute("/achievements");
    await app.pressButton("Add an achievement");
    await app.fillFields({ Title: "Ran the workshop" });
    await app.getControl("checkbox", "Teamwork").click();
    await app.pressButton("Save");
    await expect(app.getText("1st achievement")).toBeVisible();

    await app.openRoute("/achievements");
    await app.pressButton("Export for my review");

    await expect(app.getText("Teamwork - Ran the workshop (12 Mar 2027)")).toBeVisible();
});
