import { screen } from "@testing-library/react-native";

import { listMarchOccurrences, renderCalendar } from "@/test/calendar";
import { fillFields, pressButton, pressControl, selectDateTime } from "@/test/userActions";

/** Opens the second of three weekly occurrences. */
async function openSecondOccurrence() {
    const services = await renderCalendar({
        title: "Sync",
        start: "2027-03-05T10:00",
        recurrenceRule: "FREQ=WEEKLY;BYDAY=FR;COUNT=3",
    });
    await pressButton(/^Sync/);
    return services;
}

async function openDraftWithRepeat(optionLabel) {
    const services = await renderCalendar();
    await pressButton("New event");
    await fillFields({ Title: "Sync" });
    await pressButton("Repeat, Never");
    await pressControl("radio", optionLabel);
    return services;
}

describe("repeat editor", () => {
    test("a preset repeats the event", async () => {
        const services = await openDraftWithRepeat("Every 2 weeks on Friday");

        await pressButton("Save");

        expect(await listMarchOccurrences(services)).toEqual(["03-12T09:30 Sync", "03-26T09:30 Sync"]);
    });

    test("a custom rule repeats on the chosen days until its count", async () => {
        const services = await openDraftWithRepeat("Custom");

        await pressControl("checkbox", "Tue");
        await pressControl("tab", "After");
        await fillFields({ "Number of events": "3" });
        await pressButton("Done");
        await pressButton("Save");

        expect(await listMarchOccurrences(services)).toEqual([
            "03-12T09:30 Sync",
            "03-16T09:30 Sync",
            "03-19T09:30 Sync",
        ]);
    });

    test("a custom rule includes its last day", async () => {
        const services = await openDraftWithRepeat("Custom");

        await pressControl("tab", "Daily");
        await fillFields({ Every: "3" });
        await pressControl("tab", "On a date");
        await selectDateTime(/^Last day/, "2027-03-15T00:00");
        await pressButton("Done");
        await pressButton("Save");

        expect(await listMarchOccurrences(services)).toEqual(["03-12T09:30 Sync", "03-15T09:30 Sync"]);
    });

    test("a last day before the start is refused", async () => {
        await openDraftWithRepeat("Custom");

        await pressControl("tab", "On a date");
        await selectDateTime(/^Last day/, "2027-03-01T00:00");

        expect(screen.getByText("The last day can’t be before the start")).toBeOnTheScreen();
    });

    test("an invalid count does not block a rule that no longer uses it", async () => {
        await openDraftWithRepeat("Custom");
        await pressControl("tab", "After");
        await fillFields({ "Number of events": "0" });

        await pressControl("tab", "Never");
        await pressButton("Done");

        expect(screen.getByRole("button", { name: "Repeat, Every Friday" })).toBeOnTheScreen();
    });

    test.each([
        ["a new event", () => openDraftWithRepeat("Every Friday"), "Repeat, Every Monday"],
        ["a stored series", openSecondOccurrence, "Repeat, Every Monday, 3 times"],
    ])("the rule of %s follows its start to another weekday", async (_subject, openEditor, expectedLabel) => {
        await openEditor();

        await selectDateTime(/^Starts, date/, "2027-03-15T10:00");

        expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
    });
});

describe("scope", () => {
    test.each([
        ["This event", ["03-05T10:00 Sync", "03-12T14:00 Sync", "03-19T10:00 Sync"]],
        ["This and following events", ["03-05T10:00 Sync", "03-12T14:00 Sync", "03-19T14:00 Sync"]],
        ["All events", ["03-05T14:00 Sync", "03-12T14:00 Sync", "03-19T14:00 Sync"]],
    ])("a move applies to %j", async (scopeLabel, expected) => {
        const services = await openSecondOccurrence();

        await selectDateTime(/^Starts, time/, "2027-03-12T14:00");
        await pressButton("Save");
        await pressButton(scopeLabel);

        expect(await listMarchOccurrences(services)).toEqual(expected);
    });

    test.each([
        ["This event", ["03-05T10:00 Sync", "03-19T10:00 Sync"]],
        ["This and following events", ["03-05T10:00 Sync"]],
        ["All events", []],
    ])("a deletion applies to %j", async (scopeLabel, expected) => {
        const services = await openSecondOccurrence();

        await pressButton("Delete");
        await pressButton(scopeLabel);

        expect(await listMarchOccurrences(services)).toEqual(expected);
    });

    test("dismissing the question returns to an editor that can still save", async () => {
        const services = await openSecondOccurrence();
        await fillFields({ Title: "Retro" });
        await pressButton("Save");

        await pressButton("Close");
        await pressButton("Save");
        await pressButton("This event");

        expect(await listMarchOccurrences(services)).toContain("03-12T10:00 Retro");
    });

    test("a changed rule cannot apply to one occurrence", async () => {
        await openSecondOccurrence();
        await pressButton(/^Repeat/);
        await pressControl("radio", "Every day, 3 times");

        await pressButton("Save");

        expect(screen.getByRole("button", { name: "All events" })).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "This event" })).toBeNull();
    });

    test("Mark complete completes one occurrence without a question", async () => {
        const services = await openSecondOccurrence();

        await pressButton("Mark complete");

        expect(await listMarchOccurrences(services)).toEqual([
            "03-05T10:00 Sync",
            "03-12T10:00 Sync (completed)",
            "03-19T10:00 Sync",
        ]);
    });
});
