import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test("an event from quick add is still there after a reload", async ({ app, page }) => {
    await app.openRoute("/calendar");
    await app.getControl("textbox", "Quick add").fill("Supplier call 14:00 for 30 min");
    await page.keyboard.press("Enter");
    await expect(app.getText("Added: Today · 14:00 – 14:30")).toBeVisible();

    await page.reload();

    await expect(app.getControl("button", /^Supplier call, 14:00/)).toBeVisible();
});

test("tapping a free slot creates an event at that time", async ({ app }) => {
    await app.openRoute("/calendar");
    await app.getControl("tab", "Day").click();

    await app.getControl("button", /^Add an event on/).click({ position: { x: 100, y: 13 * 60 + 40 } });
    await app.fillFields({ Title: "Deep work" });
    await app.pressButton("Save");

    await expect(app.getControl("button", /^Deep work, Today · 13:30 – 14:30/)).toBeVisible();
});

for (const [view, expectedDay] of [
    ["Month", /12 April, Selected/],
    ["Day", /13 March, Selected/],
] as const) {
    test(`swiping left in the ${view} view shows the next period`, async ({ app, page }) => {
        await app.openRoute("/calendar");
        await app.getControl("tab", view).click();

        await page.mouse.move(320, 300);
        await page.mouse.down();
        await page.mouse.move(100, 300, { steps: 8 });
        await page.mouse.up();

        await expect(app.getControl("button", expectedDay)).toBeVisible();
    });
}
