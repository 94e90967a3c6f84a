import { expect } from "@playwright/test";

import { chooseCalendarFile } from "@/e2e/support/calendarFiles";
import { defineScenes } from "@/e2e/support/scenes";
import { buildCalendar, buildLargeCalendar, readCalendarFixture } from "@/test/builders/calendarFiles";

defineScenes("calendar import", async (app, captureScene) => {
    const { t } = app;
    const chooseAnother = t("calendarFile.chooseAnother");
    await app.openRoute("/calendar-import");
    await captureScene("calendar-import");

    await chooseCalendarFile(app, t("calendarFile.chooseFile"), "PK", "Calendars.zip");
    await expect(app.getText("Calendars.zip")).toBeVisible();
    await captureScene("calendar-import-refused");

    await chooseCalendarFile(app, chooseAnother, buildCalendar());
    await expect(app.getText(t("calendarFile.preview.empty"))).toBeVisible();
    await captureScene("calendar-import-empty");

    await chooseCalendarFile(app, chooseAnother, readCalendarFixture("outlook"));
    await app.pressButton(t("calendarFile.preview.confirm", { count: 3, total: 3 }));
    await expect(app.getText(t("calendarFile.result.title"))).toBeVisible();
    await captureScene("calendar-import-result");

    await chooseCalendarFile(app, chooseAnother, readCalendarFixture("outlook") + buildLargeCalendar(245));
    await expect(app.getText(t("calendarFile.preview.existing"))).toBeVisible();
    await captureScene("calendar-import-preview");

    await chooseCalendarFile(app, chooseAnother, buildLargeCalendar(50_000));
    await app.pressButton(t("calendarFile.preview.confirm", { count: 50_000, total: "50,000" }));
    await expect(app.page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", /\d\d/);
    await captureScene("calendar-import-progress");
});
