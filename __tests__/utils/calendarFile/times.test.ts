import windowsZones from "@/assets/data/windowsZones.json";
import { buildCalendar, buildComponent, buildVevent } from "@/test/builders/calendarFiles";
import { listStarts, parseVevent } from "@/test/calendarFiles";
import { setTimeZone } from "@/test/timeZones";
import { parseCalendarFile } from "@/utils/calendarFile";

function buildObservance(name, offsetFrom, offsetTo, ...lines) {
    return buildComponent(
        name,
        ...lines,
        "DTSTART:16010101T020000",
        `TZOFFSETFROM:${offsetFrom}`,
        `TZOFFSETTO:${offsetTo}`,
    );
}

function buildCustomZone(standardOffset, daylightOffset, daylightRule, standardRule) {
    return buildComponent(
        "VTIMEZONE",
        "TZID:Custom",
        buildObservance("DAYLIGHT", standardOffset, daylightOffset, `RRULE:FREQ=YEARLY;${daylightRule}`),
        buildObservance("STANDARD", daylightOffset, standardOffset, `RRULE:FREQ=YEARLY;${standardRule}`),
    );
}

const EASTERN_ZONE = buildCustomZone("-0500", "-0400", "BYMONTH=3;BYDAY=2SU", "BYMONTH=11;BYDAY=1SU");
const INVENTED_ZONE = buildCustomZone("+0120", "+0220", "BYMONTH=5;BYDAY=1MO", "BYMONTH=8;BYDAY=1MO");

describe("start and end", () => {
    test.each([
        [["DTEND:20270301T103000Z"], "2027-03-01T10:30:00.000Z"],
        [["DURATION:PT1H30M"], "2027-03-01T10:30:00.000Z"],
        [["DURATION:P1W"], "2027-03-08T09:00:00.000Z"],
        [[], "2027-03-01T09:00:00.000Z"],
        [["DTEND;TZID=America/New_York:20270301T120000"], "2027-03-01T17:00:00.000Z"],
        [["DTSTART;TZID=Europe/Berlin:20270327T090000", "DURATION:P1D"], "2027-03-28T07:00:00.000Z"],
        [["DTSTART;TZID=Europe/Berlin:20270327T090000", "DURATION:PT24H"], "2027-03-28T08:00:00.000Z"],
    ])("a timed event with %j ends at %s", (lines, end) => {
        expect(parseVevent(...lines)).toMatchObject({ allDay: false, end });
    });

    test.each([
        [["DTSTART;VALUE=DATE:20270310", "DTEND;VALUE=DATE:20270311"], "2027-03-10"],
        [["DTSTART;VALUE=DATE:20270310", "DTEND;VALUE=DATE:20270313"], "2027-03-12"],
        [["DTSTART;VALUE=DATE:20270310", "DTEND;VALUE=DATE:20270310"], "2027-03-10"],
        [["DTSTART;VALUE=DATE:20270310", "DURATION:P2D"], "2027-03-11"],
        [["DTSTART:20270310"], "2027-03-10"],
        [["DTSTART:20270309T230000Z", "DTEND:20270310T230000Z", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"], "2027-03-10"],
    ])("an all-day event with %j has the last day %s", (lines, end) => {
        setTimeZone("America/Los_Angeles");

        expect(parseVevent(...lines)).toMatchObject({ allDay: true, start: "2027-03-10", end });
    });

    test("a floating time is read in the device's zone", () => {
        setTimeZone("Asia/Shanghai");

        expect(parseVevent("DTSTART:20270301T090000").start).toBe("2027-03-01T01:00:00.000Z");
    });
});

describe("a TZID without a VTIMEZONE", () => {
    test("14:00 in W. Europe Standard Time on 6 July is 20:00 in Shanghai", () => {
        setTimeZone("Asia/Shanghai");

        const { start } = parseVevent("DTSTART;TZID=W. Europe Standard Time:20270706T140000");

        expect(new Date(start)).toEqual(new Date("2027-07-06T20:00"));
    });

    test.each([
        ["America/New_York", "18:00"],
        ["America/Argentina/Buenos_Aires", "17:00"],
        ["China Standard Time", "06:00"],
        ['"India Standard Time"', "08:30"],
        ["/mozilla.org/20070129_1/Europe/Berlin", "12:00"],
        ["UTC", "14:00"],
        ["GMT+0800", "06:00"],
        ["GMT-03:00", "17:00"],
    ])("14:00 in %s is %s UTC", (tzid, time) => {
        expect(listStarts(buildVevent(`DTSTART;TZID=${tzid}:20270706T140000`))).toEqual([`07-06T${time}`]);
    });

    test("every Windows zone name is known", () => {
        const events = Object.keys(windowsZones).map((name) =>
            buildVevent(`UID:${name}`, `DTSTART;TZID=${name}:20270706T140000`),
        );

        expect(parseCalendarFile(buildCalendar(...events)).events).toHaveLength(139);
    });
});

describe("a TZID that only its VTIMEZONE defines", () => {
    test.each([
        ["winter", "20270115T090000", "01-15T14:00"],
        ["summer", "20270715T090000", "07-15T13:00"],
        ["the skipped hour", "20270314T023000", "03-14T07:30"],
        ["the repeated hour", "20271107T013000", "11-07T05:30"],
    ])("gives the instant of a time in %s", (_period, time, start) => {
        expect(listStarts(EASTERN_ZONE, buildVevent(`DTSTART;TZID=Custom:${time}`))).toEqual([start]);
    });

    test.each([2027, 2003])("a series from %i keeps its wall-clock time", (year) => {
        const series = buildVevent(
            `DTSTART;TZID=Custom:${year}0313T090000`,
            "RRULE:FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=13,14",
        );

        expect(listStarts(series, EASTERN_ZONE)).toEqual(["03-13T14:00", "03-14T13:00"]);
    });

    test("the definition decides what an abbreviation means", () => {
        const zone = buildComponent("VTIMEZONE", "TZID:CST", buildObservance("STANDARD", "+0800", "+0800"));
        const series = buildVevent("DTSTART;TZID=CST:20270115T090000", "RRULE:FREQ=MONTHLY;INTERVAL=6");

        expect(listStarts(zone, series)).toEqual(["01-15T01:00", "07-15T01:00"]);
    });

    test("an unquoted display name finds its definition", () => {
        const zone = EASTERN_ZONE.replace("Custom", "(UTC-05:00) Eastern Time\\, US");
        const event = buildVevent("DTSTART;TZID=(UTC-05:00) Eastern Time, US:20270715T090000");

        expect(listStarts(zone, event)).toEqual(["07-15T13:00"]);
    });

    test("a single event needs no equivalent IANA zone", () => {
        expect(listStarts(INVENTED_ZONE, buildVevent("DTSTART;TZID=Custom:20270715T090000"))).toEqual(["07-15T06:40"]);
    });

    test.each([
        ["has no equivalent IANA zone", INVENTED_ZONE],
        ["changes every second", EASTERN_ZONE.replace("YEARLY", "SECONDLY")],
        ["has no observance", buildComponent("VTIMEZONE", "TZID:Custom")],
    ])("a series is skipped if its zone %s", (_problem, zone) => {
        const text = buildCalendar(zone, buildVevent("DTSTART;TZID=Custom:20270715T090000", "RRULE:FREQ=DAILY"));

        expect(parseCalendarFile(text)).toEqual({
            events: [],
            skipped: [{ title: "Review", reason: "unknownTimeZone" }],
        });
    });
});
