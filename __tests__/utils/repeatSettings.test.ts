import fc from "fast-check";

import { buildEvent } from "@/test/builders/events";
import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { getDayKey } from "@/utils/periods";
import { expandOccurrences } from "@/utils/recurrence";
import {
    adaptRecurrenceRule,
    buildRecurrenceRule,
    parseRepeatSettings,
    REPEAT_FREQUENCIES,
    type RepeatSettings,
} from "@/utils/repeatSettings";

function listDates(start: string, fields: Partial<RepeatSettings>) {
    const event = buildEvent({ start });
    const settings: RepeatSettings = {
        frequency: "daily",
        interval: 1,
        weekdays: [],
        end: { type: "count", count: 3 },
        ...fields,
    };
    const series = { ...event, recurrenceRule: buildRecurrenceRule(settings, event) };
    return expandOccurrences([series], new Date("2020"), new Date("2040")).map(({ start }) =>
        getDayKey(new Date(start)),
    );
}

const dateArbitrary = fc.date({ min: new Date("2024"), max: new Date("2030"), noInvalidDate: true });
const settingsArbitrary: fc.Arbitrary<RepeatSettings> = fc.constantFrom(...REPEAT_FREQUENCIES).chain((frequency) =>
    fc.record({
        frequency: fc.constant(frequency),
        interval: fc.integer({ min: 1, max: 4 }),
        weekdays: frequency === "weekly" ? fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }) : fc.constant([]),
        end: fc.oneof(
            fc.constant({ type: "never" }),
            fc.record({ type: fc.constant("date"), lastDay: dateArbitrary.map(getDayKey) }),
            fc.record({ type: fc.constant("count"), count: fc.integer({ min: 1, max: 500 }) }),
        ),
    }),
);

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
        ["monthly", "2027-01-30", "2027-02-28", "2027-03-30"],
        ["monthly", "2027-01-31", "2027-02-28", "2027-03-31"],
        ["monthly", "2028-01-30", "2028-02-29", "2028-03-30"],
        ["monthly", "2027-02-28", "2027-03-28", "2027-04-28"],
        ["yearly", "2028-02-29", "2029-02-28", "2030-02-28"],
        ["weekly", "2027-03-12", "2027-03-19", "2027-03-26"],
    ] as const)("%s from %s gives %s and then %s", (frequency, ...expected) => {
        expect(listDates(`${expected[0]}T00:30`, { frequency })).toEqual(expected);
    });

    test("the last day is included", () => {
        expect(listDates("2027-03-12T23:30", { end: { type: "date", lastDay: "2027-03-13" } })).toEqual([
            "2027-03-12",
            "2027-03-13",
        ]);
    });

    test("a built rule parses to the same settings", () => {
        fc.assert(
            fc.property(
                settingsArbitrary,
                dateArbitrary,
                fc.constantFrom("", "T00:00", "T02:30", "T23:59"),
                (settings, date, time) => {
                    const event = buildEvent({ allDay: time === "", start: getDayKey(date) + time });

                    expect(
                        parseRepeatSettings({ ...event, recurrenceRule: buildRecurrenceRule(settings, event) }),
                    ).toEqual(settings);
                },
            ),
        );
    });
});

test.each([
    ["FREQ=WEEKLY;INTERVAL=2;BYDAY=FR;WKST=SU", { frequency: "weekly", interval: 2, weekdays: [5] }],
    ["FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR", { frequency: "weekly", weekdays: [1, 2, 3, 4, 5] }],
    ["FREQ=MONTHLY", { frequency: "monthly" }],
    ["FREQ=YEARLY;BYMONTHDAY=12;BYMONTH=3", { frequency: "yearly" }],
    ["FREQ=DAILY;UNTIL=20270320T095959Z", { end: { type: "date", lastDay: "2027-03-19" } }],
])("the imported rule %s is expressible", (recurrenceRule, expected) => {
    expect(parseRepeatSettings(buildEvent({ recurrenceRule }))).toMatchObject(expected);
});

test.each([
    ["FREQ=MONTHLY;BYDAY=2FR", "2027-03-12"],
    ["FREQ=MONTHLY;BYMONTHDAY=12,26", "2027-03-12"],
    ["FREQ=MONTHLY", "2027-01-30"],
    ["FREQ=YEARLY;BYMONTHDAY=12", "2027-03-12"],
    ["FREQ=WEEKLY;INTERVAL=2;BYDAY=FR,SU;WKST=SU", "2027-03-12"],
    ["FREQ=WEEKLY;BYDAY=FR;BYMONTH=3", "2027-03-12"],
    ["FREQ=HOURLY;INTERVAL=8", "2027-03-12"],
])("the imported rule %s from %s is not expressible", (recurrenceRule, dayKey) => {
    expect(parseRepeatSettings(buildEvent({ start: `${dayKey}T10:00`, recurrenceRule }))).toBeNull();
});

test("a rule for the 30th is still monthly on its occurrence of February 28", () => {
    const occurrence = buildEvent({
        start: "2027-02-28T10:00",
        recurrenceRule: "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
    });

    expect(parseRepeatSettings(occurrence)?.frequency).toBe("monthly");
});

test.each([
    ["FREQ=WEEKLY;BYDAY=FR", "2027-03-15T10:00", "FREQ=WEEKLY;BYDAY=MO"],
    ["FREQ=WEEKLY;BYDAY=MO,FR", "2027-03-11T10:00", "FREQ=WEEKLY;BYDAY=MO,TH"],
    ["FREQ=WEEKLY;BYDAY=MO,FR", "2027-03-15T10:00", "FREQ=WEEKLY;BYDAY=MO,FR"],
    ["FREQ=MONTHLY;BYMONTHDAY=12;COUNT=4", "2027-03-31T10:00", "FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=4"],
    ["FREQ=MONTHLY;BYDAY=2FR", "2027-03-15T10:00", "FREQ=MONTHLY;BYDAY=2FR"],
    ["FREQ=DAILY;BYHOUR=10;BYMINUTE=0", "2027-03-12T15:00", "FREQ=DAILY"],
    ["FREQ=DAILY;UNTIL=20270320T100000Z", "2027-03-12T15:00", "FREQ=DAILY;UNTIL=20270320T235959Z"],
])("%s moved from Friday 03-12 to %s becomes %s", (recurrenceRule, start, expected) => {
    expect(adaptRecurrenceRule(buildEvent({ recurrenceRule }), buildEvent({ start }))).toBe(expected);
});
