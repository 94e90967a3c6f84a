import { screen } from "@testing-library/react-native";

import { BERLIN_OFFER, buildJob } from "@/test/builders/jobs";
import { createServicesWithJobs } from "@/test/jobServices";
import { renderApp } from "@/test/renderApp";
import { fillFields, pressButton, pressControl } from "@/test/userActions";

test("check 2: gross pay of 10,000 at rates 10, 8 and 7 nets 7,500 a month and 90,000 a year", async () => {
    await renderApp("/salary");

    await fillFields({
        "Gross monthly pay": "10,000",
        "Income tax": "10",
        "Social insurance": "8",
        "Housing fund": "7",
    });

    expect(screen.getByText("$7,500")).toBeOnTheScreen();
    expect(screen.getByText(/\$90,000 a year/)).toBeOnTheScreen();
});

test("check 3: rates 60, 30 and 20 disable Save and show that the total exceeds 100%", async () => {
    await renderApp("/salary");

    await fillFields({ "Income tax": "60", "Social insurance": "30", "Housing fund": "20" });

    expect(screen.getByRole("button", { name: /^Save/ })).toBeDisabled();
    expect(screen.getByRole("alert")).toHaveTextContent(/total exceeds 100%/);
});

test("check 4: 6 attendees at 50 for 90 minutes cost 450", async () => {
    await renderApp("/meeting-cost");

    await fillFields({ Attendees: "6", "Average hourly rate": "50", Duration: "90" });

    expect(screen.getByText("$450")).toBeOnTheScreen();
});

test("check 5: an environment of 5 scores 13/9 times an environment of 1", async () => {
    await renderApp("/work-value");
    await pressButton("Add a job");
    await fillFields({ Title: "Loft", "Monthly salary": "8000" });
    await pressControl("radio", "Environment 5, Excellent");
    await pressButton("Save");
    await pressButton("More");
    await pressButton("Duplicate");
    await fillFields({ Title: "Cellar" });
    await pressControl("radio", "Environment 1, Draining");
    await pressButton("Save");

    await pressButton("Compare with another job");
    await pressButton(/^Loft/);

    expect(screen.getByText("Loft is worth 1.44× Cellar")).toBeOnTheScreen();
});

test("check 12: comparing EUR and USD jobs offline without a cached rate shows the banner", async () => {
    const services = await createServicesWithJobs(BERLIN_OFFER, buildJob());
    services.rateSource.mode = "unreachable";
    await renderApp("/work-value", services);

    await pressButton("Compare");

    expect(await screen.findByText("Rate unavailable offline")).toBeOnTheScreen();
    expect(screen.queryByText(/is worth/)).not.toBeOnTheScreen();
});
