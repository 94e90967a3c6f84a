import { buildComponent } from "@/test/builders/calendarFiles";
import { parseVevent } from "@/test/calendarFiles";

function buildAlarm(trigger, action = "DISPLAY") {
    return buildComponent("VALARM", `ACTION:${action}`, "DESCRIPTION:Reminder", trigger);
}

describe("text", () => {
    test.each([
        ["SUMMARY:Road\r\n map\r\n\t review", "Roadmap review"],
        ["SUMMARY:Costs\\, risks\\; C:\\\\new", "Costs, risks; C:\\new"],
        ["SUMMARY;LANGUAGE=zh-CN:季度评审 Обзор مراجعة 🎉", "季度评审 Обзор مراجعة 🎉"],
        ["SUMMARY: Two\\nlines ", "Two lines"],
        ["SUMMARY:Road\0map", "Road map"],
        ["SUMMARY:", "Untitled event"],
    ])("%j gives the title %j", (line, title) => {
        expect(parseVevent(line).title).toBe(title);
    });

    test.each([
        [["DESCRIPTION:First\\nSecond\\NThird"], "First\nSecond\nThird"],
        [["DESCRIPTION:First\r\nA raw line\r\nhttps://example.com"], "First\nA raw line\nhttps://example.com"],
        [
            ["LOCATION:Room 4", "URL:https://example.com", "DESCRIPTION:Agenda"],
            "Room 4\n\nhttps://example.com\n\nAgenda",
        ],
        [["LOCATION:Room 4", "DESCRIPTION:We meet in Room 4"], "We meet in Room 4"],
        [[buildAlarm("TRIGGER:-PT5M")], ""],
    ])("%j gives the notes %j", (lines, notes) => {
        expect(parseVevent(...lines).notes).toBe(notes);
    });

    test("a title over 200 characters stays whole in the notes", () => {
        const summary = "a".repeat(201);

        expect(parseVevent(`SUMMARY:${summary}`)).toMatchObject({ title: `${"a".repeat(199)}…`, notes: summary });
    });

    test("shortening a title does not split an emoji", () => {
        expect(parseVevent(`SUMMARY:${"🎉".repeat(101)}`).title).toBe(`${"🎉".repeat(99)}…`);
    });
});

test.each([
    [0, "medium"],
    [1, "veryHigh"],
    [5, "medium"],
    [9, "veryLow"],
    [42, "medium"],
])("PRIORITY:%i is %s", (level, priority) => {
    expect(parseVevent(`PRIORITY:${level}`).priority).toBe(priority);
});

describe("alarms", () => {
    test.each([
        ["TRIGGER:-PT15M", 15],
        ["TRIGGER:-P0DT1H30M0S", 90],
        ["TRIGGER:-P15M", 15],
        ["TRIGGER:-PT1D", 1440],
        ["TRIGGER:PT0S", 0],
        ["TRIGGER:PT5M", 0],
        ["TRIGGER:-P8W", 40_320],
        ["TRIGGER;RELATED=END:-PT70M", 10],
        ["TRIGGER;VALUE=DATE-TIME:20270301T083000Z", 30],
    ])("%s gives a reminder of %i minutes", (trigger, reminderMin) => {
        expect(parseVevent("DURATION:PT1H", buildAlarm(trigger)).reminderMin).toBe(reminderMin);
    });

    test("15 hours before an all-day event is one day before 09:00", () => {
        expect(parseVevent("DTSTART;VALUE=DATE:20270310", buildAlarm("TRIGGER:-PT15H")).reminderMin).toBe(1440);
    });

    test("the last of several alarms before the start is kept", () => {
        const alarms = ["TRIGGER:-P1D", "TRIGGER:-PT10M", "TRIGGER:PT5M"].map((trigger) => buildAlarm(trigger));

        expect(parseVevent(...alarms).reminderMin).toBe(10);
    });

    test("an alarm that is switched off gives no reminder", () => {
        expect(parseVevent(buildAlarm("TRIGGER;VALUE=DATE-TIME:19760401T005545Z", "NONE")).reminderMin).toBeNull();
    });
});
