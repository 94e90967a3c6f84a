import fc from "fast-check";

import { LOCALES } from "@/test/fakeDevice";
import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { listBreakTimes } from "@/utils/breakSchedule";
import { createFormatter } from "@/utils/formatter";
import { I18N_INSTANCES } from "@/utils/i18n";
import { breakSettingsSchema, createDefaultBreakSettings } from "@/utils/microBreaks";
import { getDayKey, padNumber } from "@/utils/periods";
import { getTimeOfDay } from "@/utils/timeOfDay";
import { describeWeekdays } from "@/utils/weekdays";

const DEFAULT_SETTINGS = createDefaultBreakSettings(new Date("2027-03-01"));
const OVERNIGHT = { fromTime: "22:00", toTime: "02:00" };

function listLocalTimes(fields, after, count) {
    const times = listBreakTimes({ ...DEFAULT_SETTINGS, ...fields }, { after: new Date(after), count });
    return times.map((time) => `${getDayKey(time).slice(5)} ${getTimeOfDay(time)}`);
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test("the first break is one interval after the window opens", () => {
        expect(listLocalTimes({ intervalMin: 45 }, "2027-03-05T06:00", 2)).toEqual(["03-05 09:45", "03-05 10:30"]);
    });

    test("no break is at the end of the window", () => {
        expect(listLocalTimes({}, "2027-03-04T16:30", 2)).toEqual(["03-04 17:00", "03-05 10:00"]);
    });

    test("Friday's overnight window runs into Saturday, and the next opens on Monday", () => {
        expect(listLocalTimes(OVERNIGHT, "2027-03-05T12:00", 4)).toEqual([
            "03-05 23:00",
            "03-06 00:00",
            "03-06 01:00",
            "03-08 23:00",
        ]);
    });

    test("after midnight, the previous day's window still applies", () => {
        expect(listLocalTimes(OVERNIGHT, "2027-03-06T00:30", 1)).toEqual(["03-06 01:00"]);
    });

    test("a pause covers the part of an overnight window after midnight", () => {
        const pausedUntil = new Date("2027-03-05T00:00").toISOString();

        expect(listLocalTimes({ ...OVERNIGHT, pausedUntil }, "2027-03-04T22:30", 1)).toEqual(["03-05 23:00"]);
    });
});

test("the window keeps its wall-clock time across a daylight-saving change", () => {
    setTimeZone("Europe/Berlin");

    const times = listBreakTimes(
        { ...DEFAULT_SETTINGS, toTime: "10:30", weekdays: [6, 7] },
        { after: new Date("2027-03-27T00:00"), count: 2 },
    );

    expect(times).toEqual([new Date("2027-03-27T09:00Z"), new Date("2027-03-28T08:00Z")]);
});

test("every valid schedule yields distinct, ascending breaks strictly inside its window", () => {
    const timesOfDay = fc.nat(1439).map((minute) => `${padNumber(Math.floor(minute / 60))}:${padNumber(minute % 60)}`);
    const schedules = fc
        .record({
            intervalMin: fc.integer({ min: 5, max: 240 }),
            fromTime: timesOfDay,
            toTime: timesOfDay,
            weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        })
        .map((fields) => ({ ...DEFAULT_SETTINGS, ...fields }))
        .filter((settings) => breakSettingsSchema.safeParse(settings).success);

    fc.assert(
        fc.property(schedules, (settings) => {
            const { fromTime, toTime } = settings;
            const isInsideWindow = (time) =>
                fromTime < toTime ? time > fromTime && time < toTime : time > fromTime || time < toTime;

            const times = listBreakTimes(settings, { after: new Date("2027-03-05T12:00"), count: 51 });

            expect(times.map(getTimeOfDay).filter(isInsideWindow)).toHaveLength(51);
            expect(times.slice(1).every((time, index) => time > times[index])).toBe(true);
        }),
    );
});

test.each([
    [{ intervalMin: 5 }, []],
    [{ intervalMin: 240 }, []],
    [{ intervalMin: 4 }, ["intervalMin"]],
    [{ intervalMin: 241 }, ["intervalMin"]],
    [{ toTime: "10:00" }, ["intervalMin"]],
    [{ toTime: "09:00" }, ["toTime"]],
    [{ toTime: "24:00" }, ["toTime"]],
    [{ weekdays: [] }, ["weekdays"]],
])("the settings %j have errors on %j", (fields, expected) => {
    const issues = breakSettingsSchema.safeParse({ ...DEFAULT_SETTINGS, ...fields }).error?.issues ?? [];

    expect(issues.flatMap(({ path }) => path)).toEqual(expected);
});

test.each([
    [[1, 2, 3, 4, 5, 6, 7], "Every day"],
    [[1, 2, 3, 4, 5], "Mon – Fri"],
    [[6, 7], "Sat, Sun"],
    [[5, 1, 3], "Mon, Wed, Fri"],
])("the weekdays %j read as %s", (weekdays, expected) => {
    const formatter = createFormatter("en", LOCALES["en-US"], "UTC");

    expect(describeWeekdays(weekdays, formatter, I18N_INSTANCES.en.t)).toBe(expected);
});
