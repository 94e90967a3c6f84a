import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/constants/time";
import { advanceTime, closeApp, renderApp } from "@/test/renderApp";
import { fillFields, pressButton, pressControl, selectPickerOption } from "@/test/userActions";

async function renderFilledForm(url = "/meeting-cost?minutes=90") {
    const services = await renderApp(url);
    await fillFields({ Attendees: "6", "Average hourly rate": "50" });
    return services;
}

async function renderTimerAtTenMinutes() {
    const services = await renderFilledForm();
    await pressControl("tab", "Live timer");
    await pressButton("Start timer");
    await advanceTime(services, 10 * MINUTE_MS);
    return services;
}

test("the cost is zero while the form is empty", async () => {
    await renderApp("/meeting-cost");

    expect(screen.getByLabelText("Per person, $0")).toBeOnTheScreen();
});

test("the cost is a dash while a value is out of range", async () => {
    await renderFilledForm();

    await fillFields({ Attendees: "501" });

    expect(screen.getByLabelText("Per person, –")).toBeOnTheScreen();
});

test("the cost is broken down by minute and by person", async () => {
    await renderFilledForm();

    expect(screen.getByLabelText("Per minute, $5")).toBeOnTheScreen();
    expect(screen.getByLabelText("Per person, $75")).toBeOnTheScreen();
});

test("a weekly meeting shows its yearly cost", async () => {
    await renderFilledForm();

    await selectPickerOption("Repeats", "Every week");

    expect(screen.getByLabelText("Per year, $23,400")).toBeOnTheScreen();
});

test("a calendar series brings its own frequency", async () => {
    await renderFilledForm("/meeting-cost?minutes=30&timesPerYear=17");

    expect(screen.getByLabelText("Per year, $2,550")).toBeOnTheScreen();
});

test("501 attendees are refused", async () => {
    await renderFilledForm();

    await fillFields({ Attendees: "501" });

    expect(screen.getByRole("alert")).toHaveTextContent("Must be at most 500");
});

test("a saved meeting cannot be saved again unchanged", async () => {
    await renderFilledForm();

    await pressButton("Save to log");

    expect(screen.getByRole("button", { name: "Saved to log" })).toBeDisabled();
});

test("the log totals the saved meetings", async () => {
    await renderFilledForm();
    await pressButton("Save to log");

    await fillFields({ Duration: "30" });
    await pressButton("Save to log");

    expect(screen.getByLabelText("2 meetings · 2 h, $600")).toBeOnTheScreen();
});

test("undo restores a deleted log entry", async () => {
    await renderFilledForm();
    await pressButton("Save to log");
    await pressButton("See all");
    await pressButton(/^Meeting, \$450, Today/);
    await pressButton("Delete");
    await screen.findByText("No meetings logged");

    await pressButton("Undo");

    expect(screen.getByRole("button", { name: /^Meeting, \$450, Today/ })).toBeOnTheScreen();
});

test("the timer keeps counting while the app is closed", async () => {
    const services = await renderTimerAtTenMinutes();
    closeApp();
    await services.clock.advanceTime(20 * MINUTE_MS);

    await renderApp("/meeting-cost", services);

    expect(screen.getByText("$150.00")).toBeOnTheScreen();
});

test("a paused timer stands still", async () => {
    const services = await renderTimerAtTenMinutes();

    await pressButton("Pause");
    await advanceTime(services, 20 * MINUTE_MS);

    expect(screen.getByText("Paused at 10:00")).toBeOnTheScreen();
});

test("a timed meeting is logged with the attendees as last changed", async () => {
    await renderTimerAtTenMinutes();
    await fillFields({ Attendees: "12" });

    await pressButton("Save to log");

    expect(screen.getByLabelText("1 meeting · 10 min, $100")).toBeOnTheScreen();
});

test("undo restores a timer that was reset", async () => {
    await renderTimerAtTenMinutes();
    await pressButton("Reset timer");

    await pressButton("Undo");

    expect(screen.getByText("Cost so far · 10:00")).toBeOnTheScreen();
});
