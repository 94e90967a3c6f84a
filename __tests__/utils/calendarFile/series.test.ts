import { buildCalendar, buildVevent } from "@/test/builders/calendarFiles";
import { expandCalendarText, listStarts } from "@/test/calendarFiles";

const WEEKLY_RULE = "RRULE:FREQ=WEEKLY;COUNT=3";
const SERIES = buildVevent(WEEKLY_RULE);
const MOVED_OCCURRENCE = buildVevent("RECURRENCE-ID:20270308T090000Z", "DTSTART:20270309T090000Z");

test.each([
    ["FREQ=WEEKLY;COUNT=2;", ["03-01T09:00", "03-08T09:00"]],
    ["FREQ=DAILY;UNTIL=20270302", ["03-01T09:00", "03-02T09:00"]],
    ["FREQ=MONTHLY;BYDAY=MO;BYSETPOS=1;COUNT=2", ["03-01T09:00", "04-05T09:00"]],
    ["FREQ=DAILY;COUNT=1;X-VENDOR=1", ["03-01T09:00"]],
    ["FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30", ["03-01T09:00"]],
])("the rule %s gives %j", (rule, starts) => {
    expect(listStarts(buildVevent(`RRULE:${rule}`))).toEqual(starts);
});

test("a monthly rule from the 30th omits February, as RFC 5545 says", () => {
    expect(listStarts(buildVevent("DTSTART:20270130", "RRULE:FREQ=MONTHLY;COUNT=2"))).toEqual(["01-30", "03-30"]);
});

test.each([
    "EXDATE;TZID=Europe/Berlin:20270308T100000",
    "EXDATE:20270308T090000Z",
    "EXDATE:20270308T100000",
    "EXDATE;VALUE=DATE:20270308",
])("%s removes an occurrence of a timed series", (exdate) => {
    const series = buildVevent("DTSTART;TZID=Europe/Berlin:20270301T100000", WEEKLY_RULE, exdate);

    expect(listStarts(series)).toEqual(["03-01T09:00", "03-15T09:00"]);
});

test.each(["EXDATE;VALUE=DATE:20270308", "EXDATE;TZID=Asia/Shanghai:20270308T000000", "EXDATE:20270307T160000Z"])(
    "%s removes an occurrence of an all-day series",
    (exdate) => {
        expect(listStarts(buildVevent("DTSTART;VALUE=DATE:20270301", WEEKLY_RULE, exdate))).toEqual(["03-01", "03-15"]);
    },
);

test.each([
    [["RDATE:20270303T120000Z,20270305T120000Z"], ["03-01T09:00", "03-03T12:00", "03-05T12:00"]],
    [
        ["RRULE:FREQ=DAILY;COUNT=2", "RDATE:20270220T090000Z"],
        ["02-20T09:00", "03-01T09:00", "03-02T09:00"],
    ],
    [["RDATE:20270301T090000Z", "RDATE:20270301T090000Z"], ["03-01T09:00"]],
    [["RDATE:20270303T120000Z", "EXDATE:20270303T120000Z"], ["03-01T09:00"]],
])("%j gives %j", (lines, starts) => {
    expect(listStarts(buildVevent(...lines))).toEqual(starts);
});

test.each([
    ["RDATE:20270303T120000Z", "2027-03-03T13:00:00.000Z"],
    ["RDATE;VALUE=PERIOD:20270303T120000Z/PT2H", "2027-03-03T14:00:00.000Z"],
    ["RDATE;VALUE=PERIOD:20270303T120000Z/20270303T150000Z", "2027-03-03T15:00:00.000Z"],
])("the occurrence of %s ends at %s", (rdate, end) => {
    expect(expandCalendarText(buildCalendar(buildVevent("DURATION:PT1H", rdate)))[1].end).toBe(end);
});

test.each([
    ["after its series", [SERIES, MOVED_OCCURRENCE]],
    ["before its series", [MOVED_OCCURRENCE, SERIES]],
    ["before a series with an empty RECURRENCE-ID", [MOVED_OCCURRENCE, buildVevent(WEEKLY_RULE, "RECURRENCE-ID:")]],
    ["that is also an EXDATE", [buildVevent(WEEKLY_RULE, "EXDATE:20270308T090000Z"), MOVED_OCCURRENCE]],
])("an override %s moves the occurrence", (_position, components) => {
    expect(listStarts(...components)).toEqual(["03-01T09:00", "03-09T09:00", "03-15T09:00"]);
});

test("a cancelled override removes the occurrence", () => {
    const cancellation = buildVevent("RECURRENCE-ID:20270308T090000Z", "DTSTART:", "STATUS:CANCELLED");

    expect(listStarts(SERIES, cancellation)).toEqual(["03-01T09:00", "03-15T09:00"]);
});

test("a cancelled series takes its overrides with it", () => {
    expect(listStarts(buildVevent(WEEKLY_RULE, "STATUS:CANCELLED"), MOVED_OCCURRENCE)).toEqual([]);
});

test("overrides without their series become single events", () => {
    const otherOccurrence = buildVevent("RECURRENCE-ID:20270315T090000Z", "DTSTART:20270315T090000Z");

    expect(listStarts(MOVED_OCCURRENCE, otherOccurrence)).toEqual(["03-09T09:00", "03-15T09:00"]);
});

test("the revision with the highest SEQUENCE counts", () => {
    expect(listStarts(buildVevent("SEQUENCE:2", "DTSTART:20270305T090000Z"), buildVevent("SEQUENCE:1"))).toEqual([
        "03-05T09:00",
    ]);
});
