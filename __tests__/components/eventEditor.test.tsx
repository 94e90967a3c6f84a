import { screen } from "@testing-library/react-native";

import { HOUR_MS } from "@/constants/time";
import { createServicesWithEvents, listMarchOccurrences, renderCalendar } from "@/test/calendar";
import { advanceTime, flushUpdates, renderApp, returnToForeground } from "@/test/renderApp";
import {
    fillFields,
    pressButton,
    pressControl,
    pressNotification,
    selectDateTime,
    selectPickerOption,
} from "@/test/userActions";

const DENIED_MESSAGE = "Notifications are off, so reminders won’t arrive.";

async function openStoredEvent(fields = {}) {
    const services = await renderCalendar(fields);
    await pressButton(/^Roadmap review/);
    return services;
}

async function renderWithDeniedPermission() {
    const services = await createServicesWithEvents();
    services.notifier.permissionStatus = "denied";
    return renderApp("/calendar", services);
}

describe("fields", () => {
    test("an event needs a title", async () => {
        await renderCalendar();
        await pressButton("Add an event");

        await pressButton("Save");

        expect(screen.getByText("Fill this in")).toBeOnTheScreen();
    });

    test("the category and the priority are saved", async () => {
        await openStoredEvent();

        await selectPickerOption("Category", "Project");
        await selectPickerOption("Priority", "Very high");
        await pressButton("Save");

        expect(screen.getByRole("button", { name: "Roadmap review, 10:00, Project, Very high" })).toBeOnTheScreen();
    });

    test("saved notes are there when the event is opened again", async () => {
        await openStoredEvent();
        await fillFields({ Notes: "Bring the forecast" });
        await pressButton("Save");

        await pressButton(/^Roadmap review/);

        expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Bring the forecast");
    });

    test.each([
        ["Sound", { sound: false, vibrate: true }],
        ["Vibration", { sound: true, vibrate: false }],
    ])("switching %s off changes the pending reminder", async (label, expected) => {
        const services = await openStoredEvent({ reminderMin: 5 });

        await pressControl("switch", label);
        await pressButton("Save");

        expect(services.notifier.getPendingNotifications()).toMatchObject([expected]);
    });

    test("moving the start keeps the duration", async () => {
        await openStoredEvent({ end: "2027-03-12T11:30" });

        await selectDateTime(/^Starts, time/, "2027-03-12T14:00");

        expect(screen.getByRole("button", { name: "Ends, time, 15:30" })).toBeOnTheScreen();
    });

    test("an end before the start is refused", async () => {
        await openStoredEvent();

        await selectDateTime(/^Ends, time/, "2027-03-12T09:30");
        await pressButton("Save");

        expect(screen.getByText("The end can’t be before the start")).toBeOnTheScreen();
    });

    test("switching All day on stores a calendar date", async () => {
        const services = await openStoredEvent();

        await pressControl("switch", "All day");
        await pressButton("Save");

        expect(await listMarchOccurrences(services)).toEqual(["03-12 Roadmap review"]);
    });

    test("closing after a change of a row asks before discarding it", async () => {
        await openStoredEvent();
        await selectPickerOption("Priority", "High");

        await pressButton("Close");

        expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
    });
});

describe("actions", () => {
    test("Mark complete also saves the edits", async () => {
        const services = await openStoredEvent();

        await fillFields({ Title: "Budget review" });
        await pressButton("Mark complete");

        expect(await listMarchOccurrences(services)).toEqual(["03-12T10:00 Budget review (completed)"]);
    });

    test("a completed event can be reopened", async () => {
        const services = await openStoredEvent({ completed: true });

        await pressButton("Mark incomplete");

        expect(await listMarchOccurrences(services)).toEqual(["03-12T10:00 Roadmap review"]);
    });

    test("a duplicate is saved beside the original", async () => {
        const services = await openStoredEvent();

        await pressButton("More");
        await pressButton("Duplicate");
        await selectDateTime(/^Starts, date/, "2027-03-15T10:00");
        await pressButton("Save");

        expect(await listMarchOccurrences(services)).toEqual([
            "03-12T10:00 Roadmap review",
            "03-15T10:00 Roadmap review",
        ]);
    });

    test("Undo restores a deleted event", async () => {
        await openStoredEvent();
        await pressButton("Delete");

        await pressButton("Undo");

        expect(screen.getByRole("button", { name: /^Roadmap review/ })).toBeOnTheScreen();
    });

    test("a meeting opens Meeting cost with its duration and repetition", async () => {
        await openStoredEvent({ end: "2027-03-12T11:30", recurrenceRule: "FREQ=WEEKLY" });

        await pressButton("More");
        await pressButton("See what this meeting costs");

        expect(screen).toHavePathname("/meeting-cost");
        expect(screen).toHaveSearchParams({ title: "Roadmap review", minutes: "90", timesPerYear: "52" });
    });
});

describe("notifications", () => {
    test("pressing a reminder opens its event", async () => {
        const services = await renderApp("/salary", await createServicesWithEvents({ reminderMin: 5 }));
        await advanceTime(services, HOUR_MS);

        await pressNotification(services);

        expect(screen.getByLabelText("Title")).toHaveDisplayValue("Roadmap review");
    });

    test("a reminder that starts the app opens its occurrence", async () => {
        const services = await createServicesWithEvents({ id: "series", recurrenceRule: "FREQ=WEEKLY" });
        const target = { kind: "event", eventId: "series", occurrenceKey: "2027-03-19T10:00:00.000Z" };
        services.notifier.launchEvent = { type: "pressed", target };

        await renderApp("/", services);
        await flushUpdates();

        expect(screen.getByRole("button", { name: "Starts, date, Fri, Mar 19" })).toBeOnTheScreen();
    });

    test("pressing a reminder keeps what was typed in the editor of a series", async () => {
        const services = await renderCalendar({ reminderMin: 5 }, { title: "Stand-up", recurrenceRule: "FREQ=DAILY" });
        await pressButton(/^Stand-up/);
        await fillFields({ Notes: "Unsaved" });
        await advanceTime(services, HOUR_MS);

        await pressNotification(services);
        await pressButton("Close");

        expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Unsaved");
    });

    test.each(["eventId=deleted", "eventId=series&occurrenceKey=nonsense"])(
        "a link with %s says that the event is gone",
        async (query) => {
            await renderApp(
                `/calendar?${query}`,
                await createServicesWithEvents({ id: "series", recurrenceRule: "FREQ=DAILY" }),
            );

            expect(screen.getByText("The link is out of date, or the item was deleted.")).toBeOnTheScreen();
        },
    );

    test("denied permission shows a banner that opens the system settings", async () => {
        const services = await renderWithDeniedPermission();

        await pressButton("Open settings");

        expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
        expect(services.notifier.openedSettings).toEqual(["permission"]);
    });

    test("an event with a reminder saves while permission is denied", async () => {
        const services = await renderWithDeniedPermission();

        await pressButton("New event");
        await fillFields({ Title: "Supplier call" });
        await selectPickerOption("Reminder", "5 min before");
        await pressButton("Save");

        expect(await listMarchOccurrences(services)).toEqual(["03-12T09:30 Supplier call"]);
    });

    test("the banner clears when the user returns with permission granted", async () => {
        const services = await renderWithDeniedPermission();

        services.notifier.permissionStatus = "granted";
        await returnToForeground(services);

        expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    });
});
