import fc from "fast-check";

import { HOUR_MS } from "@/constants/time";
import { EVENT_CATEGORIES } from "@/utils/events";
import { calculateTaskCompletion, calculateWorkLifeBalance } from "@/utils/eventStatistics";

const getHour = (hourOffset: number) => new Date(Date.parse("2027-03-12T00:00Z") + hourOffset * HOUR_MS);
const getDayRange = (dayOffset: number) => ({ start: getHour(24 * dayOffset), end: getHour(24 * (dayOffset + 1)) });

/** Whole-hour occurrences from the day before to the day after 2027-03-12. */
const occurrencesArbitrary = fc
    .array(
        fc.record({
            startHour: fc.integer({ min: -10, max: 30 }),
            hourCount: fc.nat(12),
            category: fc.constantFrom(...EVENT_CATEGORIES),
        }),
    )
    .map((items) =>
        items.map(({ startHour, hourCount, category }) => ({
            category,
            allDay: false,
            completed: false,
            start: getHour(startHour).getTime(),
            end: getHour(startHour + hourCount).getTime(),
        })),
    );

test("work time equals the hours of the day that a meeting or project covers", () => {
    const hours = Array.from({ length: 24 }, (_, index) => getHour(index).getTime());
    fc.assert(
        fc.property(occurrencesArbitrary, (occurrences) => {
            const work = occurrences.filter(({ category }) => category === "meeting" || category === "project");
            const coveredHours = hours.filter((hour) => work.some(({ start, end }) => start <= hour && hour < end));

            expect(calculateWorkLifeBalance(occurrences, getDayRange(0)).workMin).toBe(coveredHours.length * 60);
        }),
    );
});

test("the minutes of the categories add up to work and life", () => {
    fc.assert(
        fc.property(occurrencesArbitrary, (occurrences) => {
            const { minutesByCategory, workMin, lifeMin } = calculateWorkLifeBalance(occurrences, getDayRange(0));

            expect(Object.values(minutesByCategory).reduce((sum, minutes) => sum + minutes)).toBe(workMin + lifeMin);
        }),
    );
});

test("every occurrence counts towards the completion of exactly one day", () => {
    fc.assert(
        fc.property(occurrencesArbitrary, (occurrences) => {
            const counts = [-1, 0, 1].map(
                (dayOffset) => calculateTaskCompletion(occurrences, getDayRange(dayOffset)).totalCount,
            );

            expect(counts.reduce((sum, count) => sum + count)).toBe(occurrences.length);
        }),
    );
});
