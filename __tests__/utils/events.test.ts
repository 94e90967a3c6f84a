import { MINUTE_MS } from "@/constants/time";
import { buildEvent } from "@/test/builders/events";
import { setTimeZone } from "@/test/timeZones";
import { eventRowSchema } from "@/utils/eventRows";
import { duplicateEvent, eventSchema, getOccurrenceRange } from "@/utils/events";
import { findRuleProblem } from "@/utils/recurrenceRule";

test("01:30 to 03:30 on 2027-10-31 lasts 180 minutes in Berlin", () => {
    setTimeZone("Europe/Berlin");

    const { start, end } = getOccurrenceRange(buildEvent({ start: "2027-10-31T01:30", end: "2027-10-31T03:30" }));

    expect((end.getTime() - start.getTime()) / MINUTE_MS).toBe(180);
});

test("an event may end when it starts", () => {
    expect(eventSchema.safeParse(buildEvent({ start: "2027-03-12T10:00", end: "2027-03-12T10:00" })).success).toBe(
        true,
    );
});

test.each([
    ["an end before the start", { end: "2027-03-12T09:59:00.000Z" }, "end"],
    ["a blank title", { title: "  " }, "title"],
    ["an all-day event with instants", { allDay: true }, "start"],
    ["a year past the calendar", { end: "2200-01-01T00:00:00.000Z" }, "end"],
    ["an unknown zone", { timeZone: "Mars/Olympus_Mons" }, "timeZone"],
    ["a reminder after the start", { reminderMin: -5 }, "reminderMin"],
    ["an unbounded rule", { recurrenceRule: "FREQ=SECONDLY" }, "recurrenceRule"],
    ["an override without an occurrence key", { seriesId: "series" }, "seriesId"],
])("the row schema refuses %s", (_name, fields, expectedField) => {
    const { error } = eventRowSchema.safeParse({ ...buildEvent(), ...fields });

    expect(error?.issues.map(({ path }) => path[0])).toEqual([expectedField]);
});

test("the row schema replaces the indexed columns of its input", () => {
    const row = { ...buildEvent({ reminderMin: 5 }), durationClass: 9, lastStart: "invalid", remindAt: null };

    expect(eventRowSchema.parse(row)).toMatchObject({
        durationClass: 0,
        lastStart: null,
        remindAt: "2027-03-12T09:55:00.000Z",
    });
});

test("a duplicate is open and has no UID", () => {
    const event = buildEvent({ completed: true, uid: "imported" });

    expect(duplicateEvent(event, "copy")).toEqual({ ...event, id: "copy", completed: false, uid: null });
});

test.each([
    ["FREQ=WEEKLY;BYDAY=MO,WE", null],
    ["freq=weekly; byday=mo, we;", null],
    ["FREQ=HOURLY", null],
    ["FREQ=YEARLY;UNTIL=45001231T235959Z", null],
    ["", "invalid"],
    ["BYDAY=MO", "invalid"],
    ["FREQ=DAILY;INTERVAL=0", "invalid"],
    ["FREQ=DAILY;COUNT=-1", "invalid"],
    ["FREQ=DAILY;COUNT", "invalid"],
    ["FREQ=DAILY;UNTIL=tomorrow", "invalid"],
    ["FREQ=WEEKLY;BYDAY=\nMO", "invalid"],
    ["FREQ=WEEKLY;BYDAY=XX", "invalid"],
    ["FREQ=MONTHLY;BYMONTHDAY=0", "invalid"],
    ["FREQ=YEARLY;RSCALE=CHINESE", "invalid"],
    ["FREQ=MINUTELY", "tooFrequent"],
    ["FREQ=HOURLY;BYMINUTE=0,30", "tooFrequent"],
    ["FREQ=HOURLY;BYMONTH=3", "tooFrequent"],
    ["FREQ=DAILY;COUNT=10001", "tooFrequent"],
])("the problem of rule %j is %s", (ruleText, expected) => {
    expect(findRuleProblem(ruleText)).toBe(expected);
});
