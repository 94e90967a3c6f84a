import { defineScenes } from "@/e2e/support/scenes";

defineScenes("phrases", async (app, captureScene) => {
    const { t } = app;
    const searchBox = app.getControl("searchbox", t("common.search"));
    await app.openRoute("/phrases");
    await captureScene("phrases-empty");

    await app.loadSampleData();
    await captureScene("phrases");

    await searchBox.fill("xylophone");
    await captureScene("phrases-no-matches");

    await searchBox.clear();
    await app.getControl("radio", t("phrases.categories.decline")).click();
    await captureScene("phrases-category");

    await app.pressRow("(No room for more work|手头已经排满)");
    await app.getControl("textbox", /Current work|当前工作/).fill("Q2 planning");
    await captureScene("phrases-fill");

    await app.pressButton(t("phrases.fill.duplicate"));
    await app.pressButton(t("common.discard.confirm"));
    await captureScene("phrases-editor");
});
