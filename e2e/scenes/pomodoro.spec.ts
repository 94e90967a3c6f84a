import { defineScenes } from "@/e2e/support/scenes";

defineScenes("pomodoro", async (app, captureScene) => {
    const { t, page } = app;
    await app.openRoute("/pomodoro");
    await captureScene("pomodoro-empty");

    await app.pressButton(t("pomodoro.analysis.title"));
    await captureScene("pomodoro-analysis-empty");
    await app.pressButton(t("common.close"));

    await app.pressButton(t("pomodoro.task.choose"));
    await captureScene("pomodoro-task-empty");
    await app.pressButton(t("common.close"));

    await app.pressButton(t("pomodoro.settings"));
    await captureScene("pomodoro-settings");
    await app.pressButton(t("common.close"));

    await app.loadSampleData();
    await app.pressButton(t("pomodoro.analysis.title"));
    await captureScene("pomodoro-analysis");
    await app.pressButton(t("common.close"));

    await app.pressButton(t("pomodoro.task.choose"));
    await captureScene("pomodoro-task");

    await app.getControl("radio", "Review the Berlin contract").click();
    await app.pressButton(t("pomodoro.start"));
    await app.pressButton(`${t("pomodoro.distracted")}, 0`);
    await app.pressButton(`${t("pomodoro.distracted")}, 1`);
    await page.clock.fastForward("07:25");
    await page.clock.runFor("01");
    await captureScene("pomodoro");

    await app.pressButton(t("common.back"));
    await captureScene("pomodoro-home");
    await app.pressButton(
        t("pomodoro.openTimer", { title: "Review the Berlin contract", state: t("pomodoro.states.running") }),
    );

    await app.pressButton(t("pomodoro.pause"));
    await captureScene("pomodoro-paused");

    await app.pressButton(t("pomodoro.abandon.action"));
    await captureScene("pomodoro-abandon");
    await app.pressButton(t("pomodoro.abandon.cancel"));

    await app.setFakeMode("denied");
    await app.pressButton(t("pomodoro.resume"));
    await app.getControl("button", t("pomodoro.pause")).waitFor();
    await page.clock.fastForward("19:00");
    await page.clock.runFor("01");
    await captureScene("pomodoro-break");

    await app
        .getControl("button", /Send the budget draft/)
        .first()
        .click();
    await captureScene("pomodoro-session");
});
