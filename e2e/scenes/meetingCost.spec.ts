import { defineScenes } from "@/e2e/support/scenes";

defineScenes("meeting cost", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/meeting-cost/log");
    await captureScene("meeting-cost-log-empty");

    await app.openRoute("/meeting-cost");
    await captureScene("meeting-cost-empty");

    await app.loadSampleData();
    await app.fillFields({
        [t("meetingCost.fields.attendees")]: "6",
        [t("meetingCost.fields.hourlyRate")]: "50",
        [t("meetingCost.fields.minutes")]: "90",
    });
    await app.getControl("combobox", t("meetingCost.fields.timesPerYear")).selectOption("52");
    await captureScene("meeting-cost");

    await app.getControl("tab", t("meetingCost.modes.timer")).click();
    await app.pressButton(t("meetingCost.timer.start"));
    await app.getControl("button", t("meetingCost.timer.pause")).waitFor();
    await app.page.clock.fastForward("12:30");
    await captureScene("meeting-cost-timer");

    await app.pressButton(t("meetingCost.log.showAll"));
    await captureScene("meeting-cost-log");

    await app.pressRow("Sprint planning");
    await captureScene("meeting-cost-log-menu");
});
