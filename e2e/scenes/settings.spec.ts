import { defineScenes } from "@/e2e/support/scenes";

defineScenes("settings", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/settings");
    await captureScene("settings");

    await app.pressRow(t("settings.currency"));
    await captureScene("settings-currency");
    await app.pressButton(t("common.close"));

    await app.pressRow(t("settings.homeCountry"));
    await captureScene("settings-country");
    await app.pressButton(t("common.close"));

    await app.pressRow(t("settings.durations.focusMin"));
    await captureScene("settings-duration");
});
