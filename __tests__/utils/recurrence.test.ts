import { buildEvent } from "@/test/builders/events";
import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import type { ExpandableEvent } from "@/utils/events";
import { parseDayKey } from "@/utils/periods";
import { countOccurrencesPerYear, expandOccurrences } from "@/utils/recurrence";

function expandStarts(events: ExpandableEvent[], firstDay = "1990-01-01", endDay = "2040-01-01") {
    return expandOccurrences(events, parseDayKey(firstDay), parseDayKey(endDay)).map(({ start }) => start);
}

describe.each(TIME_ZONES)("on a device in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test("a series keeps its wall-clock time in its own zone", () => {
        const series = buildEvent({
            start: "2027-03-27T08:00Z",
            timeZone: "Europe/Berlin",
            recurrenceRule: "FREQ=DAILY;COUNT=2",
        });

        expect(expandStarts([series])).toEqual(["2027-03-27T08:00:00.000Z", "2027-03-28T07:00:00.000Z"]);
    });

    test("an hourly series has one occurrence for a skipped hour and the hour after it", () => {
        const series = buildEvent({
            start: "2027-03-28T00:00Z",
            timeZone: "Europe/Berlin",
            recurrenceRule: "FREQ=HOURLY;UNTIL=20270328T020000Z",
        });

        expect(expandStarts([series]).map((start) => start.slice(11, 16))).toEqual(["00:00", "01:00", "02:00"]);
    });

    test.each([
        ["20270303T080000Z", 3],
        ["20270303T075959Z", 2],
        ["20270303T090000", 3],
        ["20270303T085959", 2],
        ["20270303", 3],
        ["20200101", 1],
    ])("a daily series from 03-01 at 09:00 in Berlin until %s has %i occurrences", (until, expectedCount) => {
        const series = buildEvent({
            start: "2027-03-01T08:00Z",
            timeZone: "Europe/Berlin",
            recurrenceRule: `FREQ=DAILY;UNTIL=${until}`,
        });

        expect(expandStarts([series])).toHaveLength(expectedCount);
    });

    test.each([
        ["FREQ=MONTHLY", "2027-01-30 2027-03-30 2027-04-30"],
        ["FREQ=YEARLY", "2024-02-29 2028-02-29 2032-02-29"],
        ["FREQ=WEEKLY;BYDAY=MO", "2027-03-12 2027-03-15 2027-03-22"],
        ["FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=MO", "1997-08-05 1997-08-10 1997-08-19 1997-08-24"],
        ["FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU", "1997-08-05 1997-08-17 1997-08-19 1997-08-31"],
        ["FREQ=MONTHLY;BYDAY=-2MO", "1997-09-22 1997-10-20 1997-11-17"],
        ["FREQ=MONTHLY;BYMONTHDAY=-3", "1997-09-28 1997-10-29 1997-11-28"],
        ["FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13", "1998-02-13 1998-03-13 1998-11-13 1999-08-13"],
        ["FREQ=MONTHLY;BYDAY=TU,WE,TH;BYSETPOS=3", "1997-09-04 1997-10-07 1997-11-06"],
        ["FREQ=YEARLY;BYDAY=20MO", "1997-05-19 1998-05-18 1999-05-17"],
        ["FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO", "1997-05-12 1998-05-11 1999-05-17"],
        ["FREQ=YEARLY;BYWEEKNO=53;BYDAY=SU", "2021-01-03 2027-01-03 2033-01-02"],
        ["FREQ=YEARLY;INTERVAL=3;BYYEARDAY=1,100,200", "1997-01-01 1997-04-10 1997-07-19 2000-01-01 2000-04-09"],
        ["FREQ=YEARLY;BYMONTH=11;BYDAY=4TH", "2026-11-26 2027-11-25 2028-11-23"],
    ])("%s gives %s", (rule, dates) => {
        const expected = dates.split(" ");
        const series = buildEvent({
            allDay: true,
            start: expected[0],
            recurrenceRule: `${rule};COUNT=${expected.length}`,
        });

        expect(expandStarts([series])).toEqual(expected);
    });

    test("an override replaces its occurrence", () => {
        const series = buildEvent({ allDay: true, start: "2027-03-01", recurrenceRule: "FREQ=WEEKLY;COUNT=3" });
        const override = buildEvent({
            allDay: true,
            start: "2027-03-09",
            seriesId: series.id,
            recurrenceId: "2027-03-08",
        });

        expect(expandStarts([override, series])).toEqual(["2027-03-01", "2027-03-09", "2027-03-15"]);
    });

    test("a cancelled occurrence still counts towards COUNT", () => {
        const series = buildEvent({ allDay: true, start: "2027-03-01", recurrenceRule: "FREQ=WEEKLY;COUNT=3" });

        expect(expandStarts([{ ...series, statuses: { "2027-03-01": "cancelled" } }])).toEqual([
            "2027-03-08",
            "2027-03-15",
        ]);
    });

    test("an occurrence that began before the range is included", () => {
        const series = buildEvent({
            allDay: true,
            start: "2027-03-01",
            end: "2027-03-03",
            recurrenceRule: "FREQ=WEEKLY",
        });

        expect(expandStarts([series], "2027-03-10", "2027-03-15")).toEqual(["2027-03-08"]);
    });

    test("an all-day occurrence is sorted before one that starts at midnight", () => {
        const events = [buildEvent({ start: "2027-03-12T00:00" }), buildEvent({ allDay: true, start: "2027-03-12" })];

        expect(expandStarts(events)[0]).toBe("2027-03-12");
    });
});

test.each([
    "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5",
    "FREQ=DAILY;INTERVAL=7;BYDAY=MO",
    "FREQ=HOURLY;INTERVAL=2;BYHOUR=11",
    "FREQ=WEEKLY;BYSETPOS=2",
])("%s never matches, so only the start occurs", (recurrenceRule) => {
    expect(expandStarts([buildEvent({ recurrenceRule })])).toEqual(["2027-03-12T10:00:00.000Z"]);
});

test("a birthday from the year 1604 still repeats", () => {
    const series = buildEvent({ allDay: true, start: "1604-05-17", recurrenceRule: "FREQ=YEARLY" });

    expect(expandStarts([series], "2027-01-01", "2028-01-01")).toEqual(["2027-05-17"]);
});

test.each([
    [null, 1],
    ["FREQ=DAILY", 365],
    ["FREQ=WEEKLY", 52],
    ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", 260],
    ["FREQ=WEEKLY;INTERVAL=2", 26],
    ["FREQ=WEEKLY;COUNT=6", 6],
    ["FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR", 260],
    ["FREQ=MONTHLY", 12],
    ["FREQ=MONTHLY;BYMONTHDAY=8,12", 24],
    ["FREQ=MONTHLY;BYDAY=2FR", 12],
    ["FREQ=MONTHLY;INTERVAL=3", 4],
    ["FREQ=YEARLY;BYMONTH=3;BYDAY=2FR", 1],
])("rule %s occurs %i times a year", (recurrenceRule, expectedCount) => {
    expect(countOccurrencesPerYear(buildEvent({ recurrenceRule }))).toBe(expectedCount);
});
