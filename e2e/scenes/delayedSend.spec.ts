import { defineScenes } from "@/e2e/support/scenes";

defineScenes("delayed send queue", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/delayed-send");
    await captureScene("delayed-send-empty");

    await app.loadSampleData();
    await captureScene("delayed-send");

    await app.pressRow(t("delayedSend.to", { recipient: "Team lead" }));
    await captureScene("delayed-send-cooling");

    await app.pressButton(t("delayedSend.detail.extend"));
    await captureScene("delayed-send-extend");

    await app.pressButton(t("common.close"));
    await app.pressButton(t("common.edit"));
    await app.fillFields({ [t("delayedSend.composer.coolMin")]: "2000" });
    await captureScene("delayed-send-edit-invalid");

    await app.fillFields({ [t("delayedSend.composer.coolMin")]: "1440" });
    await app.pressButton(t("common.save"));
    await app.pressButton(t("delayedSend.detail.extend"));
    await captureScene("delayed-send-extend-limit");

    await app.openRoute("/delayed-send/sample-ready");
    await app.getControl("button", t("delayedSend.detail.share")).waitFor();
    await captureScene("delayed-send-ready");

    await app.openRoute("/delayed-send/sample-sent");
    await app.getControl("button", t("delayedSend.detail.reuse")).waitFor();
    await captureScene("delayed-send-sent");
});

defineScenes("delayed send composer", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/delayed-send/compose");
    await captureScene("delayed-send-compose");

    await app.fillFields({
        [t("delayedSend.composer.recipient")]: "Team lead",
        [t("delayedSend.composer.body")]: "Could we talk about the launch date?",
    });
    await captureScene("delayed-send-compose-filled");

    await app.openRoute(`/delayed-send/compose?body=${encodeURIComponent("Thank you for the offer.")}`);
    await captureScene("delayed-send-draft-conflict");
});
