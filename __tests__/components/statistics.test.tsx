import { fireEvent, screen } from "@testing-library/react-native";

import { DAY_MS } from "@/constants/time";
import { createServicesWithRecords, type TestRecords } from "@/test/records";
import { advanceTime, renderApp, returnToForeground } from "@/test/renderApp";
import { changeTimeZone } from "@/test/services";
import { pressButton, pressControl } from "@/test/userActions";

const SESSIONS = [
    { start: "2027-03-03T09:00", actualMin: 20 },
    { start: "2027-03-11T09:00", actualMin: 50, distractions: 2 },
    { start: "2027-03-12T07:00", actualMin: 25 },
];

async function renderStatistics(records: TestRecords = { sessions: SESSIONS }) {
    return renderApp("/statistics", await createServicesWithRecords(records));
}

function getFocusChart() {
    return screen.getByRole("adjustable", { name: /^Focus/ });
}

describe("periods", () => {
    test.each([
        ["Day", "Focus, 25 min, 25 min less than yesterday"],
        ["Week", "Focus, 1 h 15 min, 55 min more than last week"],
        ["Month", "Focus, 1 h 35 min, 1 h 35 min more than last month"],
    ])("%s shows its total and its change", async (tab, expectedSummary) => {
        await renderStatistics();

        await pressControl("tab", tab);

        expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
    });

    test("an earlier week is compared with the week before it", async () => {
        await renderStatistics();

        await pressButton("Previous week");

        expect(screen.getByLabelText("Focus, 20 min, 20 min more than the week before")).toBeOnTheScreen();
    });

    test("the open day follows midnight", async () => {
        const services = await renderStatistics();
        await pressControl("tab", "Day");

        await advanceTime(services, DAY_MS);

        expect(screen.getByLabelText("Focus, 0 min, 25 min less than yesterday")).toBeOnTheScreen();
    });

    test("the open day follows a time-zone change", async () => {
        const services = await renderStatistics();
        await pressControl("tab", "Day");

        changeTimeZone(services, "America/Los_Angeles");
        await returnToForeground(services);

        expect(screen.getByLabelText("Focus, 0 min, 1 h 15 min less than yesterday")).toBeOnTheScreen();
    });
});

describe("bar chart", () => {
    test("today's bar is selected at first", async () => {
        await renderStatistics();

        expect(getFocusChart()).toHaveAccessibilityValue({ text: "Fri, Mar 12 · 25 min" });
    });

    test("a tap selects the nearest bar", async () => {
        await renderStatistics();

        fireEvent(getFocusChart(), "responderRelease", { nativeEvent: { locationX: 1 } });

        expect(getFocusChart()).toHaveAccessibilityValue({ text: "Mon, Mar 8 · 0 min" });
    });

    test("another week starts on its tallest bar, whatever was tapped before", async () => {
        await renderStatistics();
        fireEvent(getFocusChart(), "responderRelease", { nativeEvent: { locationX: 1 } });

        await pressButton("Previous week");

        expect(getFocusChart()).toHaveAccessibilityValue({ text: "Wed, Mar 3 · 20 min" });
    });

    test("a screen reader steps through the bars", async () => {
        await renderStatistics();

        fireEvent(getFocusChart(), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

        expect(getFocusChart()).toHaveAccessibilityValue({ text: "Thu, Mar 11 · 50 min" });
    });

    test("an empty chart opens the tool that records its data", async () => {
        await renderStatistics({});

        await pressButton("Open your bookmarks");

        expect(screen.getByText("No bookmarks yet")).toBeOnTheScreen();
    });
});

test.each<[string, TestRecords]>([
    ["Task completion, –, no events end in this period", {}],
    [
        "Task completion, 50%, up from 0% last week",
        { events: [{ completed: true }, {}, { start: "2027-03-05T10:00" }] },
    ],
    ["Work-life balance, –, no timed events in this period", {}],
    ["Work-life balance, –, no personal, learning or break time", { events: [{ category: "meeting" }] }],
    [
        "Work-life balance, 2.4 : 1, no figure for last week",
        { events: [{ end: "2027-03-12T12:24" }, { category: "break" }] },
    ],
    ["Distractions, 2, 2 more than last week", { sessions: SESSIONS }],
    ["Achievements, 0, 1 fewer than last week", { achievements: [{ date: "2027-03-05" }] }],
    ["Learning completed, 1, 1 more than last week", { bookmarks: [{ doneAt: "2027-03-10T09:00" }] }],
    ["Breaks taken, 0, same as last week", {}],
    ["Meeting cost, $0, same as last week", {}],
])("the summary reads %j", async (expectedSummary, records) => {
    await renderStatistics(records);

    expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
});

test("a milestone reached in the period names its achievement", async () => {
    await renderStatistics({ achievements: [{ title: "Closed the audit" }] });

    expect(screen.getByText("1st achievement · Closed the audit")).toBeOnTheScreen();
});
