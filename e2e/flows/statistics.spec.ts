import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test.use({ viewport: { width: 320, height: 568 } });

test("the last of 31 bars can be tapped on a narrow phone", async ({ app }) => {
    await app.openRoute("/statistics");
    await app.loadSampleData();
    await app.getControl("tab", "Month").click();
    const chart = app.getControl("slider", /^Focus/);
    await expect(chart).toHaveAttribute("aria-valuemax", "30");

    await chart.click({ position: { x: 276, y: 60 } });

    await expect(chart).toContainText(/31 Mar · 0 min/);
});

test("a chart fits its screen in a window that is wider than the app", async ({ app, page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await app.openRoute("/statistics");

    await app.loadSampleData();

    await expect(app.getControl("slider", /^Focus/).getByText("Sun")).toBeInViewport();
});
