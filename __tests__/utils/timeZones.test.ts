import fc from "fast-check";

import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { getZoneOffset, isValidTimeZone, toInstant } from "@/utils/timeZones";

test.each([
    ["an ordinary time", "2027-07-06T14:00", "2027-07-06T12:00:00.000Z"],
    ["a skipped time", "2027-03-28T02:30", "2027-03-28T01:30:00.000Z"],
    ["the first time after the skipped hour", "2027-03-28T03:00", "2027-03-28T01:00:00.000Z"],
    ["a repeated time", "2027-10-31T02:30", "2027-10-31T00:30:00.000Z"],
    ["the first time after the repeated hour", "2027-10-31T03:00", "2027-10-31T02:00:00.000Z"],
])("toInstant resolves %s in Berlin as RFC 5545 does", (_name, wallTime, expected) => {
    expect(new Date(toInstant(Date.parse(`${wallTime}Z`), "Europe/Berlin")).toISOString()).toBe(expected);
});

test("the offset changes at the exact instant of a transition", () => {
    const transition = Date.parse("2027-03-28T01:00Z");

    expect([transition - 1, transition].map((time) => getZoneOffset(time, "Europe/Berlin") / HOUR_MS)).toEqual([1, 2]);
});

test.each(["", "Mars/Olympus_Mons", "W. Europe Standard Time"])("%j is not a valid zone", (timeZone) => {
    expect(isValidTimeZone(timeZone)).toBe(false);
});

describe.each([...TIME_ZONES, "Australia/Lord_Howe", "America/Santiago", "Africa/Casablanca"])("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test("getZoneOffset agrees with Date", () => {
        fc.assert(
            fc.property(fc.date({ min: new Date("1990"), max: new Date("2060"), noInvalidDate: true }), (date) => {
                expect(getZoneOffset(date.getTime(), timeZone) + date.getTimezoneOffset() * MINUTE_MS).toBe(0);
            }),
        );
    });

    test("toInstant agrees with Date at every hour of a year", () => {
        const hours = Array.from({ length: 365 * 24 }, (_, hour) => hour);

        const differingHours = hours.filter(
            (hour) => toInstant(Date.UTC(2027, 0, 1, hour), timeZone) !== new Date(2027, 0, 1, hour).getTime(),
        );

        expect(differingHours).toEqual([]);
    });
});

test.each([
    ["Asia/Kolkata", 5.5],
    ["US/Pacific", -8],
    ["Europe/Kyiv", 2],
])("%s, which some systems do not list, is %d hours ahead of UTC in January", (timeZone, expected) => {
    expect(getZoneOffset(Date.parse("2027-01-15T12:00Z"), timeZone) / HOUR_MS).toBe(expected);
});
