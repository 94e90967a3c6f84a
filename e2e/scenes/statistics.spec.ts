import { defineScenes } from "@/e2e/support/scenes";

const SCROLL_DISTANCE = 3000;

defineScenes("statistics", async (app, captureScene) => {
    const { t, page } = app;

    async function captureTopAndBottom(name: string, period: "day" | "week" | "month") {
        await app
            .getText(t(`statistics.lastPeriod.${period}`))
            .first()
            .waitFor();
        await captureScene(name);
        await page.mouse.move(160, 400);
        await page.mouse.wheel(0, SCROLL_DISTANCE);
        await captureScene(`${name}-scrolled`);
        await page.mouse.wheel(0, -SCROLL_DISTANCE);
    }

    await app.openRoute("/statistics");
    await captureTopAndBottom("statistics-empty", "week");

    await app.loadSampleData();
    await captureTopAndBottom("statistics", "week");

    await app.getControl("tab", t("common.period.month")).click();
    await captureTopAndBottom("statistics-month", "month");

    await app.getControl("tab", t("common.period.day")).click();
    await captureTopAndBottom("statistics-day", "day");
});
