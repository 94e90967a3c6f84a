import { defineScenes } from "@/e2e/support/scenes";

defineScenes("salary", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/salary");
    await captureScene("salary-empty");

    await app.pressButton(t("salary.presets.create"));
    await captureScene("salary-preset-new");
    await app.pressButton(t("common.close"));

    await app.loadSampleData();
    await app.fillFields({ [t("salary.grossPay")]: "10000" });
    await app.getControl("radio", "Current job").click();
    await captureScene("salary");

    await app.pressButton(t("salary.presets.edit", { name: "Current job" }));
    await app.fillFields({ [t("salary.presets.name")]: "" });
    await captureScene("salary-preset");

    await app.pressButton(t("common.close"));
    await captureScene("salary-discard");

    await app.pressButton(t("common.discard.cancel"));
    await app.pressButton(t("common.delete"));
    await app.fillFields({ [t("salary.rates.taxPct")]: "90" });
    await captureScene("salary-invalid");
});
