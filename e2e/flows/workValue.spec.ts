import { expect } from "@playwright/test";

import { type AppDriver, test } from "@/e2e/support/app";

async function selectFromSearch(app: AppDriver, rowLabel: string, optionLabel: string) {
    await app.pressRow(rowLabel);
    await app.getControl("searchbox", "Search").fill(optionLabel);
    await app.getControl("radio", optionLabel).click();
}

async function enterOffer(app: AppDriver, country: string, ratings: string[], fields: Record<string, string>) {
    await app.pressButton("Add a job");
    await selectFromSearch(app, "Country", country);
    await app.pressButton("Bonus, remote days, leave and tax");
    await app.fillFields(fields);
    for (const rating of ratings) await app.getControl("radio", new RegExp(`^${rating}`)).click();
    await app.pressButton("Save");
    await app.getControl("heading", fields.Title).waitFor();
    await app.pressButton("Back");
}

test("a new user compares offers in Berlin and Shanghai, and the result survives a reload", async ({ app, page }) => {
    await app.openRoute("/");
    await app.pressButton("Settings");
    await selectFromSearch(app, "Default currency", "Euro");
    await selectFromSearch(app, "Home country", "Germany");
    await app.pressButton("Back");
    await app.pressRow("Work value");
    await enterOffer(app, "Germany", ["Environment 4", "Team 4"], {
        Title: "Berlin",
        "Monthly salary": "6,500",
        "Daily commute, both ways": "60",
        "Monthly work costs": "200",
        "Remote days a week": "3",
        "Leave days a year": "30",
    });
    await enterOffer(app, "China", ["Environment 3", "Team 5"], {
        Title: "Shanghai",
        "Monthly salary": "35,000",
        "Hours a week": "50",
        "Daily commute, both ways": "80",
        "Monthly work costs": "1,500",
        "Salaries a year": "13",
        "Leave days a year": "10",
    });
    await app.pressButton("Compare");
    await app.getText("To break even").waitFor();

    await page.reload();

    await expect(app.getControl("button", "Berlin, 56.4")).toBeVisible();
    await expect(app.getControl("button", "Shanghai, 46.1")).toBeVisible();
    await expect(app.getText("42,491")).toBeVisible();
});
