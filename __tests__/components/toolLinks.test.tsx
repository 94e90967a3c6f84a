import { fireEvent, screen } from "@testing-library/react-native";

import { saveFrog } from "@/api/frogs";
import { startMeetingTimer } from "@/api/meetingTimer";
import { getCurrentSession } from "@/api/pomodoro/currentSession";
import { buildFrog } from "@/test/builders/frogs";
import { createServicesWithEvents, renderCalendar } from "@/test/calendar";
import { createFilledServices } from "@/test/filledDatabase";
import { flushUpdates, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton } from "@/test/userActions";

async function selectEventAction(label) {
    await pressButton("More");
    await pressButton(label);
}

describe("from an event", () => {
    test("a focus session starts on the open occurrence", async () => {
        const services = await renderCalendar({ start: "2027-03-05T10:00", recurrenceRule: "FREQ=WEEKLY" });
        await pressButton(/^Roadmap review/);

        await selectEventAction("Start a focus session");

        expect(await getCurrentSession(services)).toMatchObject({
            state: "running",
            title: "Roadmap review",
            occurrenceKey: "2027-03-12T10:00:00.000Z",
        });
    });

    test.each(["Start a focus session", "See what this meeting costs"])(
        "going back from %j returns to the unsaved notes",
        async (actionLabel) => {
            await renderCalendar({});
            await pressButton(/^Roadmap review/);
            await fillFields({ Notes: "Bring the budget" });
            await selectEventAction(actionLabel);

            await pressButton("Back");

            expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Bring the budget");
        },
    );

    test.each(["Q&A (100%) #2, 周会?", "wiki/Q3%20plan"])("Meeting cost receives the title %j", async (title) => {
        await renderApp("/calendar?eventId=review", await createServicesWithEvents({ id: "review", title }));

        await selectEventAction("See what this meeting costs");

        expect(screen.getByLabelText("Name (optional)")).toHaveDisplayValue(title);
    });

    test("Meeting cost shows an all-day meeting in place of a running timer", async () => {
        const services = await createServicesWithEvents({ id: "offsite", title: "Offsite", allDay: true });
        await startMeetingTimer(services, { title: "Stand-up", attendees: 6, hourlyRate: 50, timesPerYear: 0 });
        await renderApp("/calendar?eventId=offsite", services);

        await selectEventAction("See what this meeting costs");

        expect(screen.getByLabelText("Name (optional)")).toHaveDisplayValue("Offsite");
    });
});

test("the trophy of a saved frog opens its achievement", async () => {
    const services = await createTestServices();
    await saveFrog(services, buildFrog({ done: true }));
    await renderApp("/frogs", services);
    await pressButton(/achievement/);

    await pressButton(/achievement/);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Send the budget draft");
});

describe("a search result", () => {
    async function openFirstResult(searchText, kindLabel) {
        await renderApp("/search", await createFilledServices());
        await fillFields({ Search: searchText });
        fireEvent.press((await screen.findAllByHintText(kindLabel))[0]);
        await flushUpdates();
    }

    test.each([
        ["lisbon", "Checklists", "Week in Lisbon"],
        ["counter", "Phrases", /counter/i],
    ])("for %j under %s opens %s", async (searchText, kindLabel, expectedHeading) => {
        await openFirstResult(searchText, kindLabel);

        expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
    });

    test("disappears after its record is deleted", async () => {
        await openFirstResult("dentist", "Events");

        await pressButton("Delete");
        await pressButton("Back");

        expect(screen.getByText("No results")).toBeOnTheScreen();
    });
});
