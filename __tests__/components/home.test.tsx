import { screen } from "@testing-library/react-native";

import { saveEvent } from "@/api/events/save";
import { saveFrog } from "@/api/frogs";
import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { buildEvent } from "@/test/builders/events";
import { buildFrog } from "@/test/builders/frogs";
import { advanceTime, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton, pressControl } from "@/test/userActions";

async function renderPlannedDay() {
    const services = await createTestServices({ now: "2027-03-12T09:50" });
    await saveFrog(services, buildFrog({ period: "day", periodKey: "2027-03-12", text: "Send the budget draft" }));
    await saveEvent(
        services,
        buildEvent({ title: "Roadmap review", start: "2027-03-12T10:30:00.000Z", end: "2027-03-12T11:30:00.000Z" }),
    );
    return renderApp("/", services);
}

test("without frogs, the prompt opens Frogs", async () => {
    await renderApp();

    await pressButton("Pick up to three tasks that matter most");

    expect(screen.getByRole("heading", { name: "Frogs" })).toBeOnTheScreen();
});

test("ticking a frog fills its ring", async () => {
    await renderPlannedDay();

    await pressControl("checkbox", "Send the budget draft");

    expect(screen.getByLabelText("Frogs, 1 of 1")).toBeOnTheScreen();
});

test("completing the next event fills its ring", async () => {
    await renderPlannedDay();

    await pressControl("checkbox", /Roadmap review/);

    expect(screen.getByLabelText("Events, 1 of 1")).toBeOnTheScreen();
});

test("the time to the next event counts down", async () => {
    const services = await renderPlannedDay();

    await advanceTime(services, 15 * MINUTE_MS);

    expect(screen.getByText("Up next · in 25 min")).toBeOnTheScreen();
});

test("pressing the next event opens it", async () => {
    await renderPlannedDay();

    await pressButton(/^Roadmap review/);

    expect(await screen.findByDisplayValue("Roadmap review")).toBeOnTheScreen();
});

test("the frogs of the previous day disappear at midnight", async () => {
    const services = await renderPlannedDay();

    await advanceTime(services, 15 * HOUR_MS);

    expect(screen.getByText("Saturday, March 13")).toBeOnTheScreen();
    expect(screen.queryByText("Send the budget draft")).not.toBeOnTheScreen();
});

test("Home shows the new day after it was covered at midnight", async () => {
    const services = await renderPlannedDay();
    await saveFrog(services, buildFrog({ period: "day", periodKey: "2027-03-13", text: "Book the venue" }));
    await pressButton("Settings");
    await advanceTime(services, 15 * HOUR_MS);

    await pressButton("Back");

    expect(screen.getByText("Book the venue")).toBeOnTheScreen();
});

test("a tile's caption shows a change after going back", async () => {
    await renderApp();
    await pressButton("Meeting cost");
    await fillFields({ Attendees: "6", "Average hourly rate": "50" });
    await pressButton("Save to log");

    await pressButton("Back");

    expect(screen.getByText("$300 logged")).toBeOnTheScreen();
});
