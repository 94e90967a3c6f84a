import { defineScenes } from "@/e2e/support/scenes";

defineScenes("achievements", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/achievements");
    await captureScene("achievements-empty");

    await app.pressButton(t("achievements.review.title"));
    await captureScene("achievements-review-empty");

    await app.pressButton(t("common.close"));
    await app.pressButton(t("achievements.add"));
    await app.pressButton(t("common.save"));
    await captureScene("achievements-invalid");

    await app.fillFields({
        [t("achievements.fields.title")]:
            "Moved every regional report to the shared warehouse without a day of downtime",
    });
    await app.pressButton(t("common.save"));
    await captureScene("achievements-first");

    await app.getControl("radio", t("achievements.tags.skillImprovement")).click();
    await captureScene("achievements-no-matches");

    await app.getControl("radio", t("achievements.allTags")).click();
    await app.pressButton(/Moved every regional report/);
    await app.pressButton(t("common.delete"));
    await app.loadSampleData();
    await app.openRoute("/achievements");
    await captureScene("achievements");

    await app.pressButton(/Cut month-end close/);
    await captureScene("achievements-edit");

    await app.pressButton(t("common.close"));
    await app.pressButton(t("achievements.review.title"));
    await captureScene("achievements-review");
});
