import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { getInitialScrollHour, getMonthGridRange } from "@/utils/calendarViews";
import { getDayKey, getPeriodRange, listDays, parseDayKey } from "@/utils/periods";

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    test.each([
        ["2027-02-10", "2027-02-01", "2027-02-28"],
        ["2027-03-12", "2027-03-01", "2027-04-04"],
        ["2027-05-31", "2027-04-26", "2027-06-06"],
    ])("the month grid of %s runs from %s to %s", (dayKey, ...expected) => {
        setTimeZone(timeZone);

        const dayKeys = listDays(getMonthGridRange(parseDayKey(dayKey))).map(getDayKey);

        expect([dayKeys[0], dayKeys.at(-1)]).toEqual(expected);
    });
});

test.each([
    ["2027-03-12T05:30", 5],
    ["2027-03-12T09:50", 8],
    ["2027-03-12T18:10", 16],
    ["2027-03-20T18:10", 8],
])("at %s the timeline of 12 March opens at hour %d", (now, expectedHour) => {
    expect(getInitialScrollHour(getPeriodRange("day", parseDayKey("2027-03-12")), new Date(now))).toBe(expectedHour);
});
