import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { HOUR_MS } from "@/constants/time";
import { listMarchOccurrences, renderCalendar } from "@/test/calendar";
import { advanceTime, flushUpdates } from "@/test/renderApp";
import { changeTimeZone } from "@/test/services";
import { fillFields, pressButton, pressControl, selectDateTime, selectPickerOption } from "@/test/userActions";

const CLIMBING = { title: "Climbing", category: "personal", priority: "low", start: "2027-03-12T18:30" };

function queryButton(name) {
    return screen.queryByRole("button", { name });
}

async function selectFilter(label) {
    await pressButton("More");
    await pressButton("Filter");
    await pressControl("checkbox", label);
    await pressButton("Done");
}

describe("month view", () => {
    test("an empty calendar offers the import", async () => {
        await renderCalendar();

        await pressButton("Import");

        expect(screen).toHavePathname("/calendar-import");
    });

    test("a day states the categories of its events", async () => {
        await renderCalendar({ start: "2027-03-16T10:00" }, { ...CLIMBING, start: "2027-03-16T18:30" });

        expect(queryButton("Tuesday, March 16, Meeting, Personal")).toBeOnTheScreen();
    });

    test("pressing a day lists its events", async () => {
        await renderCalendar({ start: "2027-03-16T10:00" });

        await pressButton(/^Tuesday, March 16/);

        expect(queryButton("Roadmap review, 10:00, Meeting, Medium")).toBeOnTheScreen();
    });

    test("ticking an event counts it as done", async () => {
        await renderCalendar({}, CLIMBING);

        await pressControl("checkbox", "Climbing");

        expect(screen.getByRole("heading", { name: "Today · 1 of 2 done" })).toBeOnTheScreen();
    });
});

describe("changing the period", () => {
    test("the next button shows the next month", async () => {
        await renderCalendar();

        await pressButton("Next month");

        expect(screen.getByRole("heading", { name: "April 2027" })).toBeOnTheScreen();
    });

    test.each([
        [-120, "April 2027"],
        [120, "February 2027"],
        [-30, "March 2027"],
    ])("a swipe by %d points shows %s", async (translationX, expectedTitle) => {
        await renderCalendar();

        await act(async () => fireGestureHandler(getByGestureTestId("periodSwipe"), [{ translationX, velocityX: 0 }]));
        await flushUpdates();

        expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    });

    test("the Today button returns to today", async () => {
        await renderCalendar();
        await pressButton("Previous month");

        await pressButton("Today");

        expect(queryButton("Friday, March 12, Today, Selected")).toBeOnTheScreen();
    });

    test("a distant date can be picked", async () => {
        await renderCalendar();

        await pressButton("More");
        await selectDateTime("Go to date", "2029-08-01T00:00");

        expect(screen.getByRole("heading", { name: "August 2029" })).toBeOnTheScreen();
    });

    test("the selection of today moves on at midnight", async () => {
        const services = await renderCalendar({ start: "2027-03-13T10:00" });

        await advanceTime(services, 15 * HOUR_MS);

        expect(queryButton(/^Roadmap review, 10:00/)).toBeOnTheScreen();
    });

    test("the selection of another day stays at midnight", async () => {
        const services = await renderCalendar();
        await pressButton("Tuesday, March 16");

        await advanceTime(services, 15 * HOUR_MS);

        expect(queryButton("Tuesday, March 16, Selected")).toBeOnTheScreen();
    });

    test("a change of zone moves an event to its new local day and time", async () => {
        const services = await renderCalendar({ start: "2027-03-11T20:00" });

        changeTimeZone(services, "Asia/Shanghai");
        await advanceTime(services, 0);

        expect(queryButton(/^Roadmap review, 04:00/)).toBeOnTheScreen();
    });
});

describe("timeline", () => {
    test("the week view shows timed and all-day events of the whole week", async () => {
        await renderCalendar(
            { start: "2027-03-08T10:00" },
            { title: "Offsite", allDay: true, start: "2027-03-09", end: "2027-03-10" },
        );

        await pressControl("tab", "Week");

        expect(queryButton(/^Roadmap review, Mon, Mar 8 · 10:00 – 11:00/)).toBeOnTheScreen();
        expect(queryButton(/^Offsite, Tue, Mar 9 – Wed, Mar 10 · All day/)).toBeOnTheScreen();
    });

    test("pressing a day of the week view opens the day view", async () => {
        await renderCalendar();
        await pressControl("tab", "Week");

        await pressButton("Tuesday, March 9");

        expect(screen.getByRole("tab", { name: "Day" })).toBeSelected();
        expect(queryButton("Tuesday, March 9, Selected")).toBeOnTheScreen();
    });

    test("pressing a free slot starts an event at its half hour", async () => {
        await renderCalendar();
        await pressControl("tab", "Week");

        fireEvent(queryButton("Add an event on Tuesday, March 9"), "pressIn", {
            nativeEvent: { locationY: 14 * 60 + 40 },
        });
        await pressButton("Add an event on Tuesday, March 9");

        expect(queryButton("Starts, date, Tue, Mar 9")).toBeOnTheScreen();
        expect(queryButton("Starts, time, 14:30")).toBeOnTheScreen();
    });

    test("an event can be completed in the day view", async () => {
        const services = await renderCalendar(CLIMBING);
        await pressControl("tab", "Day");

        await pressControl("checkbox", "Climbing");

        expect(await listMarchOccurrences(services)).toEqual(["03-12T18:30 Climbing (completed)"]);
    });

    test("the current-time line follows the clock", async () => {
        const services = await renderCalendar();
        await pressControl("tab", "Day");

        await advanceTime(services, 1.5 * HOUR_MS);

        expect(screen.getByTestId("currentTimeLine")).toHaveStyle({ top: 630 });
    });
});

describe("filter", () => {
    test.each(["Personal", "Low"])("selecting %s hides the other events", async (label) => {
        await renderCalendar({}, CLIMBING);

        await selectFilter(label);

        expect(queryButton(/^Climbing/)).toBeOnTheScreen();
        expect(queryButton(/^Roadmap review/)).toBeNull();
    });

    test("clearing it shows every event again", async () => {
        await renderCalendar({});
        await selectFilter("Personal");

        await pressButton("Clear filter");

        expect(queryButton(/^Roadmap review/)).toBeOnTheScreen();
    });

    test("it never hides an event that was just saved", async () => {
        await renderCalendar();
        await selectFilter("Break");

        await fillFields({ "Quick add": "Supplier call 14:00" });
        await pressButton("Add");

        expect(queryButton(/^Supplier call, 14:00/)).toBeOnTheScreen();
    });
});

describe("quick add", () => {
    test.each([
        ["Lunch tomorrow 12:30", "Tomorrow · 12:30 – 13:30"],
        ["明天下午3点 周会", "Tomorrow · 15:00 – 16:00"],
        ["Sync every Monday 10am", "Every Monday"],
        ["tomorrow 12:30", "Type a title too"],
    ])("typing %j previews %j", async (text, expectedText) => {
        await renderCalendar();

        await fillFields({ "Quick add": text });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test("Add saves the event in the chosen category and shows its day", async () => {
        await renderCalendar();

        await fillFields({ "Quick add": "Lunch tomorrow 12:30" });
        await selectPickerOption("Category", "Personal");
        await pressButton("Add");

        expect(queryButton("Lunch, 12:30, Personal, Medium")).toBeOnTheScreen();
    });

    test("submitting twice saves one event", async () => {
        const services = await renderCalendar();
        await fillFields({ "Quick add": "Lunch tomorrow 12:30" });

        fireEvent(screen.getByLabelText("Quick add"), "submitEditing");
        fireEvent(screen.getByLabelText("Quick add"), "submitEditing");
        await flushUpdates();

        expect(await listMarchOccurrences(services)).toEqual(["03-13T12:30 Lunch"]);
    });

    test("a title over the limit is refused with the limit", async () => {
        await renderCalendar();

        await fillFields({ "Quick add": "x".repeat(201) });

        expect(screen.getByText("Use at most 200 characters")).toBeOnTheScreen();
        expect(queryButton("Add")).toBeDisabled();
    });

    test("the plus button opens the editor on the typed event", async () => {
        await renderCalendar();

        await fillFields({ "Quick add": "Lunch tomorrow 12:30" });
        await pressButton("New event");

        expect(screen.getByLabelText("Title")).toHaveDisplayValue("Lunch");
        expect(queryButton("Starts, time, 12:30")).toBeOnTheScreen();
    });

    test.each([
        ["Save", ""],
        ["Close", "Lunch tomorrow 12:30"],
    ])("after %s in that editor the dock contains %j", async (buttonName, expectedText) => {
        await renderCalendar();
        await fillFields({ "Quick add": "Lunch tomorrow 12:30" });
        await pressButton("New event");

        await pressButton(buttonName);

        expect(screen.getByLabelText("Quick add")).toHaveDisplayValue(expectedText);
    });
});
