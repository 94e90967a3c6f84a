import { defineScenes } from "@/e2e/support/scenes";

defineScenes("calendar", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/calendar");
    await captureScene("calendar-empty");

    await app.loadSampleData();
    await captureScene("calendar");

    await app.fillFields({ [t("quickAdd.title")]: t("quickAdd.placeholder") });
    await captureScene("calendar-quick-add");

    await app.fillFields({ [t("quickAdd.title")]: "Team offsite today to Sunday" });
    await app.pressButton(t("common.add"));
    const toast = app.getText(t("quickAdd.added", { times: "" }));
    await toast.waitFor();
    await app.getControl("tab", t("common.period.week")).click();
    await toast.waitFor({ state: "hidden" });
    await captureScene("calendar-week");

    await app.getControl("tab", t("common.period.day")).click();
    await captureScene("calendar-day");

    await app.pressButton(t("common.previousPeriod.day"));
    await app.pressButton(t("common.previousPeriod.day"));
    await captureScene("calendar-overlap");

    await app.getControl("tab", t("common.period.month")).click();
    await app.pressButton(t("common.more"));
    await captureScene("calendar-menu");

    await app.pressButton(t("calendar.goToDate"));
    await captureScene("calendar-date-picker");

    await app.pressButton(t("common.close"));
    await app.pressButton(t("common.more"));
    await app.pressButton(t("calendar.filter.title"));
    await app.getControl("checkbox", t("events.categories.learning")).click();
    await captureScene("calendar-filter");

    await app.pressButton(t("common.done"));
    await captureScene("calendar-filtered");

    await app.pressButton(t("calendar.filter.clear"));
    await app.setFakeMode("denied");
    await captureScene("calendar-denied");
});

defineScenes("event editor", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/calendar");
    await app.pressButton(t("eventEditor.createTitle"));
    await app.pressButton(t("common.save"));
    await captureScene("event-invalid");

    await app.pressButton(t("common.close"));
    await app.loadSampleData();
    await app.pressRow("Roadmap review");
    await captureScene("event-editor");

    await app.pressRow(t("common.timeOf", { label: t("eventEditor.fields.start") }));
    await captureScene("event-time-picker");
    await app.pressButton(t("common.close"));

    await app.pressButton(t("common.more"));
    await captureScene("event-menu");

    await app.pressButton(t("common.close"));
    await app.pressRow(t("eventEditor.fields.repeat"));
    await captureScene("event-repeat");

    await app.getControl("radio", t("eventEditor.repeat.custom")).click();
    await app.getControl("tab", t("eventEditor.repeat.endTypes.date")).click();
    await captureScene("event-repeat-custom");

    await app.pressButton(t("common.done"));
    await app.pressButton(t("common.delete"));
    await captureScene("event-scope");
});
