import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import fc from "fast-check";

import { buildEvent } from "@/test/builders/events";
import { DAY_CODES, listOracleStarts, type OracleRule } from "@/test/recurrenceOracle";
import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { expandOccurrences } from "@/utils/recurrence";

function makeOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
    return fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, { arbitrary, weight: 1 });
}

const ruleArbitrary: fc.Arbitrary<OracleRule> = fc.constantFrom("DAILY", "WEEKLY", "MONTHLY", "YEARLY").chain((FREQ) =>
    fc.record({
        FREQ: fc.constant(FREQ),
        INTERVAL: fc.integer({ min: 1, max: 3 }),
        WKST: fc.constantFrom("SU", "MO"),
        COUNT: makeOptional(fc.integer({ min: 1, max: 100 })),
        BYMONTH: makeOptional(fc.subarray([1, 2, 3, 4, 10, 11, 12], { minLength: 1 })),
        BYMONTHDAY: makeOptional(fc.subarray([1, 13, 28, 29, 30, 31, -1, -31], { minLength: 1 })),
        BYDAY: makeOptional(
            fc.subarray(FREQ === "MONTHLY" ? ["WE", "1MO", "2TU", "5FR", "-1SU"] : DAY_CODES, { minLength: 1 }),
        ),
        BYSETPOS: makeOptional(fc.constantFrom(1, 2, -1)),
    }),
);

const caseArbitrary = fc.record({
    rule: ruleArbitrary,
    startDay: fc.integer({ min: 1, max: 730 }),
    // 01:30 and 02:30 are repeated or skipped by daylight saving time.
    startMinute: fc.constantFrom(0, 90, 150, 540, 1410),
    durationMin: fc.constantFrom(0, 30, 1440, 6000),
    rangeOffsetDays: fc.integer({ min: -30, max: 500 }),
    rangeDays: fc.integer({ min: 1, max: 400 }),
});

test.each(TIME_ZONES)("a series in %s expands as a day-by-day walk from its start does", (timeZone) => {
    setTimeZone(timeZone);
    fc.assert(
        fc.property(caseArbitrary, ({ rule, startDay, startMinute, durationMin, rangeOffsetDays, rangeDays }) => {
            const start = new Date(2026, 0, startDay, 0, startMinute);
            const rangeStart = new Date(2026, 0, startDay + rangeOffsetDays);
            const rangeEnd = addDays(rangeStart, rangeDays);
            const recurrenceRule = Object.entries(rule)
                .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`))
                .join(";");
            const end = addMinutes(start, durationMin).toISOString();
            const expected = listOracleStarts(rule, start, rangeEnd)
                .filter((time) => time >= rangeStart || addMinutes(time, durationMin) > rangeStart)
                .map((time) => time.toISOString());

            const occurrences = expandOccurrences(
                [buildEvent({ start: start.toISOString(), end, recurrenceRule })],
                rangeStart,
                rangeEnd,
            );

            expect(occurrences.map((occurrence) => occurrence.start)).toEqual(expected);
        }),
        { numRuns: 200 },
    );
});
