import { defineScenes } from "@/e2e/support/scenes";

defineScenes("frogs", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/frogs");
    await captureScene("frogs-empty");

    await app.pressButton(t("common.previousPeriod.day"));
    await captureScene("frogs-past-empty");

    await app.pressButton(t("frogs.past.action.day"));
    await app.pressButton(t("frogs.addToSlot", { slot: 1 }));
    await app.pressButton(t("common.save"));
    await captureScene("frogs-invalid");

    await app.pressRow(t("frogs.link.label"));
    await captureScene("frogs-link-empty");

    await app.openRoute("/frogs");
    await app.loadSampleData();
    await captureScene("frogs");

    await app.pressButton(t("common.previousPeriod.day"));
    await captureScene("frogs-past");

    await app.getControl("tab", t("common.period.week")).click();
    await app.pressButton(t("frogs.addToSlot", { slot: 2 }));
    await app.pressRow(t("frogs.link.label"));
    await captureScene("frogs-link");

    await app
        .getControl("button", new RegExp(`, ${t("events.categories.project")}, `))
        .first()
        .click();
    await captureScene("frogs-editor");

    await app.pressButton(t("common.save"));
    await captureScene("frogs-week");
});
