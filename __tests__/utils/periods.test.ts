import fc from "fast-check";

import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { getDayKey, getPeriodKey, getPeriodRange, listDays, parseDayKey, PERIODS } from "@/utils/periods";

const dateArbitrary = fc.date({ min: new Date("2015-01-01"), max: new Date("2040-01-01"), noInvalidDate: true });

describe.each([...TIME_ZONES, "America/Santiago"])("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
        ["2026-12-31", "2026-W53"],
        ["2027-01-03", "2026-W53"],
        ["2027-01-04", "2027-W01"],
    ])("%s is in ISO week %s", (dayKey, expectedKey) => {
        expect(getPeriodKey("week", parseDayKey(dayKey))).toBe(expectedKey);
    });

    test("a period ends where the next one starts", () => {
        fc.assert(
            fc.property(fc.constantFrom(...PERIODS), dateArbitrary, (period, date) => {
                const { end } = getPeriodRange(period, date);
                expect(getPeriodRange(period, end).start).toEqual(end);
            }),
        );
    });

    test("a day key parses to the start of its day", () => {
        fc.assert(
            fc.property(dateArbitrary, (date) => {
                expect(parseDayKey(getDayKey(date))).toEqual(getPeriodRange("day", date).start);
            }),
        );
    });

    test.each([
        ["2027-03-15", 31],
        ["2027-09-15", 30],
        ["2027-10-15", 31],
    ])("the month of %s has %d days", (dayKey, expectedCount) => {
        expect(listDays(getPeriodRange("month", parseDayKey(dayKey)))).toHaveLength(expectedCount);
    });
});

test("the day key at 18:00 in Los Angeles is the local date", () => {
    setTimeZone("America/Los_Angeles");

    expect(getPeriodKey("day", new Date("2027-03-02T02:00:00Z"))).toBe("2027-03-01");
});
