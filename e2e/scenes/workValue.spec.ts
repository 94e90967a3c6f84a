import { defineScenes } from "@/e2e/support/scenes";

defineScenes("work value form", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/work-value");
    await captureScene("work-value-empty");

    await app.setFakeMode("unreachable");
    await app.pressButton(t("workValue.add"));
    await app.pressButton(t("common.save"));
    await captureScene("work-value-form-invalid");

    await app.fillFields({
        [t("workValue.fields.title")]: "Part-time internship at a very early-stage company",
        [t("workValue.fields.salary")]: "1000",
    });
    await captureScene("work-value-form");

    await app.pressRow(t("workValue.fields.currency"));
    await app.getControl("searchbox", t("common.search")).fill("CHF");
    await app.page.getByRole("radio").click();
    await app.pressButton(t("workValue.fields.optionalTerms"));
    await app.fillFields({ [t("workValue.fields.monthlyCosts")]: "2000", [t("workValue.fields.deductionPct")]: "10" });
    await captureScene("work-value-form-optional");

    await app.pressButton(t("common.save"));
    await app.getControl("button", t("workValue.rate.enter")).waitFor();
    await captureScene("work-value-result-offline");

    await app.pressButton(t("workValue.rate.enter"));
    await captureScene("work-value-rate");
});

defineScenes("work value results", async (app, captureScene) => {
    const { t } = app;
    await app.openRoute("/work-value");
    await app.loadSampleData();
    await captureScene("work-value");

    await app.pressRow("Berlin offer");
    await captureScene("work-value-result");

    await app.pressButton(t("common.edit"));
    await captureScene("work-value-edit");
    await app.pressButton(t("common.back"));

    await app.pressButton(t("common.more"));
    await captureScene("work-value-menu");
    await app.pressButton(t("common.close"));

    await app.setFakeMode("unreachable");
    await app.pressButton(t("workValue.result.compare"));
    await captureScene("work-value-picker");

    await app.pressRow("Shanghai offer");
    await captureScene("work-value-compare-offline");

    await app.setFakeMode("normal");
    await app.getControl("button", t("workValue.compare.counterOffer")).waitFor();
    await captureScene("work-value-compare");
});
