import { expect } from "@playwright/test";

import { defineScenes } from "@/e2e/support/scenes";

defineScenes("settings", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/settings");
    await captureScene("settings");

    await app.pressRow(t("settings.currency"));
    await expect(app.page.getByRole("radio").first()).toBeInViewport();
    await captureScene("settings-currency");
    await app.pressButton(t("common.close"));

    await app.pressRow(t("settings.homeCountry"));
    await expect(app.page.getByRole("radio").first()).toBeInViewport();
    await captureScene("settings-country");
    await app.pressButton(t("common.close"));

    await app.pressRow(t("settings.durations.focusMin"));
    await captureScene("settings-duration");
});

defineScenes("backup and about", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/settings");
    await app.loadSampleData();
    await app.setFakeMode("denied");
    await captureScene("settings-notifications-denied");

    const backupPath = await app.downloadFile(t("backup.export.action"));
    await app.uploadFile(t("backup.restore.action"), "package.json");
    await captureScene("settings-restore-refused");

    await app.uploadFile(t("backup.restore.action"), backupPath);
    await app.getControl("button", t("backup.restore.confirm")).waitFor();
    await captureScene("settings-restore");
    await app.pressButton(t("common.close"));

    await app.pressButton(t("backup.erase.action"));
    await captureScene("settings-erase");
    await app.pressButton(t("common.cancel"));

    await app.pressButton(t("about.title"));
    await captureScene("about");
});
