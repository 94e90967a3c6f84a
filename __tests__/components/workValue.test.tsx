import { fireEvent, screen } from "@testing-library/react-native";

import { countJobEvaluations } from "@/api/jobEvaluations";
import { fetchRate, saveManualRate } from "@/api/rates";
import { saveSalaryPreset } from "@/api/salaryPresets";
import { BERLIN_OFFER, buildJob, SHANGHAI_OFFER, USD_JOB_IN_GERMANY } from "@/test/builders/jobs";
import { createServicesWithJobs } from "@/test/jobServices";
import { flushUpdates, renderApp } from "@/test/renderApp";
import { fillFields, pressButton, pressControl } from "@/test/userActions";

const OPTIONAL_TERMS = "Bonus, remote days, leave and tax";

test.each([
    ["DE", "EUR", "Prices in Germany"],
    ["US", "USD", "Prices in the United States"],
])("a job in %s paid in %s lists %p", async (countryCode, currency, expectedLabel) => {
    const job = buildJob({ countryCode, currency });

    await renderApp(`/work-value/${job.id}`, await createServicesWithJobs(job));

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

describe("the form", () => {
    let services;

    beforeEach(async () => {
        services = await renderApp("/work-value");
        await saveSalaryPreset(services, {
            id: "preset",
            name: "Current job",
            taxPct: 10,
            socialPct: 8,
            housingPct: 7,
        });
        await pressButton("Add a job");
        await fillFields({
            Title: "Austin",
            "Monthly salary": "8,000",
            "Daily commute, both ways": "60",
            "Monthly work costs": "500",
        });
    });

    test("shows the score while the user types", () => {
        expect(screen.getByLabelText("Work value score, 46.6")).toBeOnTheScreen();
    });

    test("presets the currency of the selected country", async () => {
        await pressButton(/^Country/);
        await fillFields({ Search: "japan" });
        await pressControl("radio", "Japan");

        expect(screen.getByRole("button", { name: "Currency, JPY" })).toBeOnTheScreen();
    });

    test("takes the deductions from a salary preset", async () => {
        await pressButton(OPTIONAL_TERMS);
        await pressControl("radio", "Current job");

        expect(screen.getByLabelText("Tax and other deductions")).toHaveDisplayValue("25");
    });

    test("refuses 101 hours a week and keeps the other fields", async () => {
        await fillFields({ "Hours a week": "101" });

        await pressButton("Save");

        expect(screen.getByRole("alert")).toHaveTextContent("Must be at most 100");
        expect(screen.getByLabelText("Monthly salary")).toHaveDisplayValue("8,000");
    });

    test("saves one job when Save is pressed twice", async () => {
        const saveButton = screen.getByRole("button", { name: "Save" });

        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
        await flushUpdates();

        expect(await countJobEvaluations(services)).toBe(1);
    });

    test("can be saved again after a failed write", async () => {
        services.connection.failingStatements = /^insert/;
        await pressButton("Save");
        services.connection.failingStatements = undefined;

        await pressButton("Save");

        expect(screen.getByRole("heading", { name: "Austin" })).toBeOnTheScreen();
    });

    test("asks before going back discards it", async () => {
        await pressButton("Back");
        await pressButton("Discard");

        expect(screen.getByText("No jobs rated yet")).toBeOnTheScreen();
    });
});

describe("the result", () => {
    test.each([
        "56.4",
        "€39.16",
        "€6,300",
        "÷ 160.9",
        "× 1.00",
        "4 of 5 · Pleasant",
        "Work value score · highest of your 2 jobs",
    ])("of the Berlin offer shows %s", async (text) => {
        await renderApp("/work-value/berlin", await createServicesWithJobs(BERLIN_OFFER, SHANGHAI_OFFER));

        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    test("shows a negative wage in red with a warning", async () => {
        await renderApp(
            "/work-value/austin",
            await createServicesWithJobs(buildJob({ salary: 1000, monthlyCosts: 2000, commuteMinDaily: 0 })),
        );

        expect(screen.getByText("-$5.77")).toHaveStyle({ color: "#D3303C" });
        expect(screen.getByText(/costs you at least as much as it pays/)).toBeOnTheScreen();
    });

    test("shows the new score after an edit", async () => {
        await renderApp("/work-value/shanghai", await createServicesWithJobs(SHANGHAI_OFFER));

        await pressButton("Edit");
        await fillFields({ "Monthly salary": "42,491" });
        await pressButton("Save");

        expect(screen.getByRole("heading", { name: "Shanghai offer" })).toBeOnTheScreen();
        expect(screen.getByText("56.4")).toBeOnTheScreen();
    });

    test("gets its score on Retry once the rate is reachable", async () => {
        const services = await createServicesWithJobs(USD_JOB_IN_GERMANY);
        services.rateSource.mode = "unreachable";
        await renderApp("/work-value/remote", services);
        await screen.findByText("Rate unavailable offline");
        services.rateSource.mode = "normal";

        await pressButton("Retry");

        expect(await screen.findByText("45.3")).toBeOnTheScreen();
    });

    test("undoing a deletion returns the job to the list", async () => {
        await renderApp("/work-value", await createServicesWithJobs(BERLIN_OFFER));
        await pressButton(/Berlin offer/);
        await pressButton("More");
        await pressButton("Delete");
        await screen.findByText("No jobs rated yet");

        await pressButton("Undo");

        expect(screen.getByRole("button", { name: /Berlin offer/ })).toBeOnTheScreen();
    });
});

describe("the comparison", () => {
    let services;

    async function renderComparison(secondId = "shanghai") {
        await renderApp(`/work-value/compare?firstId=berlin&secondId=${secondId}`, services);
        await flushUpdates();
    }

    beforeEach(async () => {
        services = await createServicesWithJobs(
            BERLIN_OFFER,
            SHANGHAI_OFFER,
            buildJob({ id: "paris", title: "Paris offer", countryCode: "FR", currency: "EUR" }),
            buildJob({ id: "lima", title: "Lima offer", countryCode: "PE", currency: "PEN" }),
        );
    });

    test("is shared as text", async () => {
        await renderComparison();

        await pressButton("Share");

        expect(services.sharing.sharedTexts[0].split("\n")).toEqual([
            "Berlin offer is worth 1.22× Shanghai offer",
            "",
            "Berlin offer | Shanghai offer",
            "Work value score: 56.4 | 46.1",
            "Real hourly wage: €39.16 | €19.29",
            "At home prices: €39.16 | €32.24",
            "Hours a month: 161 | 236",
            "Environment: 4 | 3",
            "Team: 4 | 5",
            "",
            "€1 = CN¥8.00 · Mar 12",
            "",
            "Shanghai offer would have to pay CN¥42,491 a month, 21% more.",
        ]);
    });

    test.each([
        "Hours a month, Berlin offer 161 (better), Shanghai offer 236",
        "Team, Berlin offer 4, Shanghai offer 5 (better)",
    ])("marks the better value: %s", async (label) => {
        await renderComparison();

        expect(screen.getByLabelText(label)).toBeOnTheScreen();
    });

    test("replaces a job with the one that the user picks", async () => {
        await renderComparison("paris");

        await pressButton(/^Paris offer/);
        await pressButton(/^Shanghai offer/);

        expect(await screen.findByText("Berlin offer is worth 1.22× Shanghai offer")).toBeOnTheScreen();
    });

    test("drafts a counter-offer with the break-even salary", async () => {
        await renderComparison();

        await pressButton("Draft a counter-offer");

        expect(await screen.findByDisplayValue(/CN¥42,491/)).toBeOnTheScreen();
    });

    test("of jobs in one currency requests no rate", async () => {
        await renderComparison("paris");

        expect(screen.getByText(/is worth/)).toBeOnTheScreen();
        expect(services.rateSource.requestCount).toBe(0);
    });

    test("requests no rate while the cached one is fresh", async () => {
        await saveManualRate(services, { base: "EUR", quote: "CNY", rate: 7 });
        await services.clock.setTime("2027-03-13T08:59");

        await renderComparison();

        expect(services.rateSource.requestCount).toBe(0);
    });

    test("shows a stale rate with its date until the refresh arrives", async () => {
        await fetchRate(services, { base: "EUR", quote: "CNY" });
        await services.clock.setTime("2027-03-20T09:00");
        services.rateSource.mode = "slow";

        await renderComparison();

        expect(screen.getByText("€1 = CN¥8.00 · Mar 12")).toBeOnTheScreen();
    });

    test("refreshes a stale rate in the background", async () => {
        await saveManualRate(services, { base: "EUR", quote: "CNY", rate: 7 });
        await services.clock.setTime("2027-03-20T09:00");

        await renderComparison();

        expect(screen.getByText("€1 = CN¥8.00 · Mar 20")).toBeOnTheScreen();
    });

    test.each([
        [7900, "Getting the exchange rate…"],
        [8000, "Rate unavailable offline"],
    ])("after waiting %d ms for a slow provider shows %j", async (durationMs, expectedText) => {
        services.rateSource.mode = "slow";
        await renderComparison();

        await flushUpdates(durationMs);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test("names a currency pair that has no published rate", async () => {
        await renderComparison("lima");

        expect(screen.getByText("No rate is published for EUR to PEN")).toBeOnTheScreen();
    });

    test("uses a rate entered by hand when the provider refuses", async () => {
        services.rateSource.mode = "refuses";
        await renderComparison();

        await pressButton("Enter rate");
        await fillFields({ "CNY for 1 EUR": "7.5" });
        await pressButton("Save");

        expect(screen.getByText("€1 = CN¥7.50 · entered by you, Mar 12")).toBeOnTheScreen();
    });
});
