import { defineScenes } from "@/e2e/support/scenes";

defineScenes("handover checklists", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/handover");
    await captureScene("handover-empty");

    await app.loadSampleData();
    await captureScene("handover");

    await app.pressButton(t("handover.start"));
    await captureScene("handover-start");

    await app.pressRow(t("handover.builtInTitles.vacation"));
    await captureScene("handover-vacation");

    await app.pressButton(t("common.back"));
    await app.pressRow("Week in Lisbon");
    await captureScene("handover-checklist");

    const buttonsByScene = {
        "handover-item": /The budget model/,
        "handover-reorder": t("handover.items.reorder"),
        "handover-export": t("handover.export.title"),
    };
    for (const [sceneName, buttonName] of Object.entries(buttonsByScene)) {
        await app.pressButton(buttonName);
        await captureScene(sceneName);
        await app.pressButton(t("common.close"));
    }

    await app.pressButton(t("common.more"));
    await captureScene("handover-menu");

    await app.pressButton(t("handover.menu.saveAsTemplate"));
    await captureScene("handover-save-template");

    await app.pressButton(t("common.close"));
    await app.pressButton(t("common.more"));
    await app.pressButton(t("handover.menu.editVacation"));
    await captureScene("handover-edit");
});

defineScenes("handover templates", async (app, captureScene) => {
    await app.openRoute("/handover/templates");
    await captureScene("handover-templates-empty");

    await app.loadSampleData();
    await captureScene("handover-templates");

    await app.pressButton(app.t("handover.templates.add"));
    await app.pressRow(app.t("handover.builtInTitles.project"));
    await captureScene("handover-template-new");
    await app.pressButton(app.t("common.back"));

    await app.pressRow("Small project");
    await captureScene("handover-template-editor");

    await app.pressButton(app.t("handover.items.add"));
    await captureScene("handover-template-item");
});
