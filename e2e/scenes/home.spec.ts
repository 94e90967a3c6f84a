import { defineScenes } from "@/e2e/support/scenes";

defineScenes("home", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/");
    await captureScene("home-empty");

    await app.loadSampleData();
    await captureScene("home");

    await app.getControl("button", new RegExp(`^${t("learning.title")}`)).scrollIntoViewIfNeeded();
    await captureScene("home-tools");

    await app.pressButton(t("search.title"));
    await captureScene("search-empty");

    await app.getControl("searchbox", t("common.search")).fill("bu");
    await captureScene("search");

    await app.getControl("searchbox", t("common.search")).fill("zzzz");
    await captureScene("search-no-results");

    await app.openRoute("/no-such-tool");
    await captureScene("not-found");
});
