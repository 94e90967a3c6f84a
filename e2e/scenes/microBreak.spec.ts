import { expect } from "@playwright/test";

import { defineScenes } from "@/e2e/support/scenes";
import { EXERCISES } from "@/utils/microBreaks";

defineScenes("micro break", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/micro-break?exercise=neckRotation");
    await expect(app.getControl("button", t("microBreak.skip"))).toBeInViewport();
    await captureScene("micro-break-reminder");

    await app.pressButton(t("microBreak.skip"));
    await captureScene("micro-break-off");

    await app.loadSampleData();
    await captureScene("micro-break");

    for (const exercise of EXERCISES.slice(1)) {
        await app.pressRow(t(`microBreak.exercises.${exercise}.name`));
        await captureScene(`micro-break-exercise-${exercise}`);
        await app.pressButton(t("common.close"));
    }

    await app.pressRow(t("microBreak.schedule.interval"));
    await captureScene("micro-break-schedule");

    await app.fillFields({ [t("microBreak.schedule.interval")]: "2" });
    await captureScene("micro-break-invalid");
});
