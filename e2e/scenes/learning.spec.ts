import { defineScenes } from "@/e2e/support/scenes";

defineScenes("learning", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/learning");
    await captureScene("learning-empty");

    await app.getControl("tab", t("learning.tabs.stats")).click();
    await captureScene("learning-stats-empty");

    await app.loadSampleData();
    await captureScene("learning-stats");

    await app.getControl("tab", t("learning.tabs.bookmarks")).click();
    await captureScene("learning");

    await app.pressButton("SQL window functions");
    await captureScene("learning-edit");

    await app.pressButton(t("common.close"));
    await app.getControl("radio", t("learning.categories.marketing")).click();
    await captureScene("learning-no-matches");

    await app.pressButton(t("learning.add"));
    await app.fillFields({ [t("learning.fields.url")]: "file:///notes.txt" });
    await app.pressButton(t("common.save"));
    await captureScene("learning-invalid");
});
