import { act, fireEvent, screen } from "@testing-library/react-native";

import { selectEvents } from "@/api/events/rows";
import { saveEvent } from "@/api/events/save";
import { buildCalendar, buildLargeCalendar, buildVevent, readCalendarFixture } from "@/test/builders/calendarFiles";
import { buildEvent } from "@/test/builders/events";
import { closeApp, flushUpdates, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { pressButton, pressControl, selectPickerOption } from "@/test/userActions";

const SINGLE_EVENT_FILE = buildCalendar(buildVevent());

function listEvents({ database }) {
    return database.read((db) => selectEvents(db));
}

async function chooseFile(text, sizeBytes?) {
    const services = await renderApp("/calendar-import");
    services.filePicker.setNextFile("work.ics", text, sizeBytes);
    await pressButton("Choose a file");
    await flushUpdates(100);
    return services;
}

/** Returns while the import waits for the timer after its first batch. */
async function startLargeImport() {
    const services = await chooseFile(buildLargeCalendar(200));
    await act(async () => void fireEvent.press(screen.getByRole("button", { name: "Import 200 events" })));
    return services;
}

test("the guide explains the export of the selected program", async () => {
    await renderApp("/calendar-import");

    await pressControl("tab", "Google");

    expect(screen.getByText("Choose Export and unzip the download.")).toBeOnTheScreen();
});

test("dismissing the file picker stays on the first step", async () => {
    await renderApp("/calendar-import");

    await pressButton("Choose a file");

    expect(screen.getByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
});

test("the preview names a skipped item and the reason", async () => {
    await chooseFile(readCalendarFixture("outlook"));

    expect(screen.getByText("File expenses")).toBeOnTheScreen();
    expect(screen.getByText("It’s a task or another entry that isn’t an event.")).toBeOnTheScreen();
});

test("confirming stores the events in the chosen category", async () => {
    const services = await chooseFile(SINGLE_EVENT_FILE);
    await selectPickerOption("Category", "Personal");

    await pressButton("Import 1 event");

    expect(screen.getByText("1 added")).toBeOnTheScreen();
    expect(await listEvents(services)).toMatchObject([{ title: "Review", category: "personal" }]);
});

test("the preview of a second import says that events are updated", async () => {
    await chooseFile(SINGLE_EVENT_FILE);
    await pressButton("Import 1 event");

    await pressButton("Choose another file");

    expect(screen.getByText("Already in your calendar")).toBeOnTheScreen();
});

test("an import shows its progress", async () => {
    await startLargeImport();

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 25 });
    await flushUpdates(100);
});

test("cancelling an import stores nothing", async () => {
    const services = await startLargeImport();

    fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
    await flushUpdates(100);

    expect(screen.getByText("Import cancelled. Nothing was changed.")).toBeOnTheScreen();
    expect(await listEvents(services)).toEqual([]);
});

test("leaving during an import stores nothing", async () => {
    const services = await startLargeImport();

    closeApp();
    await flushUpdates(100);

    expect(await listEvents(services)).toEqual([]);
});

test("a failed import shows an error and keeps the preview", async () => {
    const services = await chooseFile(SINGLE_EVENT_FILE);
    services.connection.failingStatements = /^insert/;

    await pressButton("Import 1 event");

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import 1 event" })).toBeOnTheScreen();
});

test.each([
    ["is not a calendar", "Subject,Start Date", undefined, /^work.ics isn’t a calendar file/],
    ["is too large", SINGLE_EVENT_FILE, 26 * 1024 * 1024, /^work.ics is over the 25 MB limit/],
    [
        "has an unbounded rule",
        buildCalendar(buildVevent("RRULE:FREQ=SECONDLY")),
        undefined,
        /^“Review” in work.ics repeats/,
    ],
    ["has no events", buildCalendar(), undefined, /^No events to import/],
])("a file that %s gets a message", async (_problem, text, sizeBytes, message) => {
    await chooseFile(text, sizeBytes);

    expect(screen.getByText(message)).toBeOnTheScreen();
});

test("a file that cannot be read gets a message", async () => {
    const { filePicker } = await renderApp("/calendar-import");
    filePicker.pickFile = () => Promise.reject(new Error("The file provider is offline"));

    await pressButton("Choose a file");

    expect(screen.getByText(/^Couldn’t read that file/)).toBeOnTheScreen();
});

describe("export", () => {
    async function exportCalendar(services) {
        await renderApp("/calendar", services);
        await pressButton("More");
        await pressButton("Export the calendar");
        await flushUpdates(100);
    }

    test("the calendar's menu shares an .ics file", async () => {
        const services = await createTestServices();
        await saveEvent(services, buildEvent());

        await exportCalendar(services);

        expect(services.sharing.sharedFiles).toMatchObject([
            { content: expect.stringContaining("SUMMARY:Roadmap review") },
        ]);
    });

    test("an empty calendar gets a message", async () => {
        await exportCalendar(await createTestServices());

        expect(screen.getByText("There are no events to export yet")).toBeOnTheScreen();
    });
});
