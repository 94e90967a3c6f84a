import fc from "fast-check";

import { getCategoriesByDay } from "@/api/events/categoriesByDay";
import { setOccurrenceCompleted } from "@/api/events/completion";
import { deleteOccurrence } from "@/api/events/delete";
import { getNextOccurrence, getOccurrenceEvent, listOccurrences } from "@/api/events/occurrences";
import { upsertEvents } from "@/api/events/rows";
import { saveEvent } from "@/api/events/save";
import { buildEvent } from "@/test/builders/events";
import { editOccurrence, findReference, listDayOccurrences } from "@/test/eventQueries";
import { changeTimeZone, createTestServices, type TestServices } from "@/test/services";
import { TIME_ZONES } from "@/test/timeZones";
import { EVENT_CATEGORIES, getOccurrenceId, overlapsRange } from "@/utils/events";
import { getDayKey, getPeriodRange, listDays, parseDayKey } from "@/utils/periods";
import { expandOccurrences } from "@/utils/recurrence";

function getSpringRange() {
    return { start: parseDayKey("2027-03-01"), end: parseDayKey("2027-05-01") };
}

async function listMarkedDays(services: TestServices) {
    return Object.keys(await getCategoriesByDay(services, getSpringRange()));
}

const eventArbitrary = fc
    .record({
        category: fc.constantFrom(...EVENT_CATEGORIES),
        allDay: fc.boolean(),
        endHour: fc.integer({ min: -8, max: 24 }).map((step) => step * 6),
        durationHours: fc.constantFrom(0, 6, 24, 30, 384, 390, 6144, 20_000),
        recurrenceRule: fc.constantFrom(null, null, "FREQ=WEEKLY", "FREQ=DAILY;COUNT=2"),
    })
    .map(({ endHour, durationHours, ...fields }) => {
        const formatTime = (date: Date) => (fields.allDay ? getDayKey(date) : date.toISOString());
        const start = formatTime(new Date(2027, 2, 26, endHour - durationHours));
        return buildEvent({ ...fields, start, end: formatTime(new Date(2027, 2, 26, endHour)) });
    });

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    let services: TestServices;
    beforeEach(async () => {
        services = await createTestServices({ timeZone });
    });

    test("an event from 22:00 on 03-31 to midnight is listed on 03-31 only", async () => {
        await saveEvent(services, buildEvent({ start: "2027-03-31T22:00", end: "2027-04-01T00:00" }));

        expect(await listDayOccurrences(services, "2027-03-31")).toHaveLength(1);
        expect(await listDayOccurrences(services, "2027-04-01")).toEqual([]);
        expect(await listMarkedDays(services)).toEqual(["2027-03-31"]);
    });

    test("an event without duration at midnight is on the day that begins", async () => {
        await saveEvent(services, buildEvent({ start: "2027-04-01T00:00", end: "2027-04-01T00:00" }));

        expect(await listMarkedDays(services)).toEqual(["2027-04-01"]);
    });

    test("an all-day event saved in Shanghai stays on 03-10 however often it is saved here", async () => {
        changeTimeZone(services, "Asia/Shanghai");
        await saveEvent(services, buildEvent({ allDay: true, start: "2027-03-10" }));
        changeTimeZone(services, timeZone);

        await editOccurrence(services, "2027-03-10", "this", {});
        await editOccurrence(services, "2027-03-10", "this", {});

        expect(await listMarkedDays(services)).toEqual(["2027-03-10"]);
    });

    test("the dots follow moved and cancelled occurrences", async () => {
        await saveEvent(services, buildEvent({ start: "2027-03-01T10:00", recurrenceRule: "FREQ=WEEKLY;COUNT=3" }));

        await editOccurrence(services, "2027-03-08", "this", { start: "2027-03-09T10:00", category: "project" });
        await deleteOccurrence(services, { ...(await findReference(services, "2027-03-15")), scope: "this" });

        expect(await getCategoriesByDay(services, getSpringRange())).toEqual({
            "2027-03-01": ["meeting"],
            "2027-03-09": ["project"],
        });
    });

    test("the indexed queries agree with an expansion of every event", async () => {
        const range = { start: parseDayKey("2027-03-26"), end: parseDayKey("2027-03-30") };
        await fc.assert(
            fc.asyncProperty(fc.array(eventArbitrary, { minLength: 3 }), async (events) => {
                const store = await createTestServices({ timeZone });
                await store.database.write((db) => upsertEvents(db, events));
                const occurrences = expandOccurrences(events, parseDayKey("2027-03-01"), parseDayKey("2027-05-01"));
                const categoriesByDay = await getCategoriesByDay(store, range);

                for (const day of listDays(range)) {
                    const expected = occurrences.filter((entry) => overlapsRange(entry, getPeriodRange("day", day)));
                    const actual = await listDayOccurrences(store, getDayKey(day));
                    expect(actual.map(getOccurrenceId).sort()).toEqual(expected.map(getOccurrenceId).sort());
                    expect(new Set(categoriesByDay[getDayKey(day)])).toEqual(
                        new Set(expected.map(({ category }) => category)),
                    );
                }
            }),
            { numRuns: 25 },
        );
    });

    test("the next occurrence is the first open one that has not started", async () => {
        await saveEvent(services, buildEvent({ title: "Started", start: "2027-03-12T08:30" }));
        await saveEvent(services, buildEvent({ title: "Completed", start: "2027-03-12T10:00", completed: true }));
        await saveEvent(
            services,
            buildEvent({ title: "Weekly", start: "2026-03-13T11:00", recurrenceRule: "FREQ=WEEKLY" }),
        );
        await saveEvent(services, buildEvent({ title: "Later", start: "2027-03-12T12:00" }));

        expect((await getNextOccurrence(services))?.title).toBe("Weekly");
    });

    test("the next occurrence can be years away", async () => {
        await saveEvent(services, buildEvent({ allDay: true, start: "2035-06-01" }));

        expect((await getNextOccurrence(services))?.start).toBe("2035-06-01");
    });
});

test("an empty calendar has no next occurrence", async () => {
    expect(await getNextOccurrence(await createTestServices())).toBeNull();
});

test.each([
    [{ categories: [], priorities: [] }, ["Series", "Override"]],
    [{ categories: ["meeting"] }, ["Series"]],
    [{ priorities: ["high"] }, ["Override"]],
    [{ categories: ["meeting"], priorities: ["high"] }, []],
] as const)("the filter %j applies to each occurrence's own values", async (filter, expectedTitles) => {
    const services = await createTestServices();
    await saveEvent(services, buildEvent({ title: "Series", recurrenceRule: "FREQ=DAILY;COUNT=2" }));
    await editOccurrence(services, "2027-03-13", "this", { title: "Override", category: "project", priority: "high" });

    expect((await listOccurrences(services, getSpringRange(), filter)).map(({ title }) => title)).toEqual(
        expectedTitles,
    );
});

test.each(["invalid", "", "2027-03-13", "2027-03-13T11:00:00.000Z", "+275760-09-13T00:00:00.000Z"])(
    "the occurrence key %j names no occurrence",
    async (occurrenceKey) => {
        const services = await createTestServices();
        const { id } = await saveEvent(services, buildEvent({ recurrenceRule: "FREQ=DAILY" }));

        expect(await getOccurrenceEvent(services, { eventId: id, occurrenceKey })).toBeNull();
    },
);

test("no operation scans a table that grows with history", async () => {
    const services = await createTestServices();
    await saveEvent(services, buildEvent({ recurrenceRule: "FREQ=DAILY", reminderMin: 5 }));
    const execute = jest.spyOn(services.connection, "execute");

    await getCategoriesByDay(services, getSpringRange(), { categories: ["meeting"] });
    await getNextOccurrence(services);
    await setOccurrenceCompleted(services, { ...(await findReference(services, "2027-03-20")), completed: true });
    await editOccurrence(services, "2027-03-15", "following", { start: "2027-03-15T11:00", title: "Moved" });
    await deleteOccurrence(services, { ...(await findReference(services, "2027-03-20")), scope: "all" });

    const plans = await Promise.all(
        [...execute.mock.calls].map(([sql, parameters]) =>
            services.connection.execute(`explain query plan ${sql}`, parameters),
        ),
    );
    const steps = plans.flat().map((row) => String(row[3]));
    expect(steps).toContainEqual(expect.stringContaining("SEARCH events USING INDEX events_start"));
    expect(steps.filter((step) => /^SCAN (events|occurrence_statuses|frogs)\b/.test(step))).toEqual([]);
});
