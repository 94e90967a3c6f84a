import { setOccurrenceCompleted } from "@/api/events/completion";
import { getStatistics } from "@/api/statistics/summary";
import { createServicesWithRecords, type TestRecords } from "@/test/records";
import { changeTimeZone } from "@/test/services";
import { TIME_ZONES } from "@/test/timeZones";
import { parseDayKey } from "@/utils/periods";

async function summarizeDay(timeZone: string, dayKey: string, events: TestRecords["events"]) {
    return getStatistics(await createServicesWithRecords({ events }, { timeZone }), "day", parseDayKey(dayKey));
}

describe.each(TIME_ZONES)("task completion in %s", (timeZone) => {
    test("is the completed share of the events that end in the period", async () => {
        const { taskCompletion } = await summarizeDay(timeZone, "2027-03-12", [
            { start: "2027-03-11T23:00", end: "2027-03-12T01:00", completed: true },
            { start: "2027-03-12T10:00" },
            { start: "2027-03-12T23:00", end: "2027-03-13T01:00", completed: true },
        ]);

        expect(taskCompletion.current).toEqual({ completedCount: 1, totalCount: 2, rate: 0.5 });
    });

    test("has no rate without events", async () => {
        expect((await summarizeDay(timeZone, "2027-03-12", [])).taskCompletion.current.rate).toBeNull();
    });

    test("counts an event that ends at 00:00 on 04-01 on 03-31 only", async () => {
        const { taskCompletion } = await summarizeDay(timeZone, "2027-04-01", [
            { start: "2027-03-31T22:00", end: "2027-04-01T00:00" },
        ]);

        expect(taskCompletion).toMatchObject({ current: { totalCount: 0 }, previous: { totalCount: 1 } });
    });

    test.each([
        ["an event without duration at 00:00 on that day", { start: "2027-04-01T00:00", end: "2027-04-01T00:00" }],
        ["an all-day event on its last day", { allDay: true, start: "2027-03-30", end: "2027-04-01" }],
    ])("counts %s", async (_title, event) => {
        const { taskCompletion } = await summarizeDay(timeZone, "2027-04-01", [event]);

        expect(taskCompletion).toMatchObject({ current: { totalCount: 1 }, previous: { totalCount: 0 } });
    });

    test("counts an all-day event saved in Shanghai on its date", async () => {
        const services = await createServicesWithRecords(
            { events: [{ allDay: true, start: "2027-03-10" }] },
            { timeZone: "Asia/Shanghai" },
        );
        changeTimeZone(services, timeZone);

        const { taskCompletion } = await getStatistics(services, "day", parseDayKey("2027-03-10"));

        expect(taskCompletion).toMatchObject({ current: { totalCount: 1 }, previous: { totalCount: 0 } });
    });

    test("counts each occurrence of a series separately", async () => {
        const services = await createServicesWithRecords(
            { events: [{ id: "series", start: "2027-03-08T09:00", recurrenceRule: "FREQ=DAILY;COUNT=4" }] },
            { timeZone },
        );
        const occurrenceKey = new Date("2027-03-09T09:00").toISOString();
        await setOccurrenceCompleted(services, { eventId: "series", occurrenceKey, completed: true });

        const { taskCompletion } = await getStatistics(services, "week", parseDayKey("2027-03-12"));

        expect(taskCompletion.current).toEqual({ completedCount: 1, totalCount: 4, rate: 0.25 });
    });
});

describe.each(TIME_ZONES)("work-life balance in %s", (timeZone) => {
    async function getBalance(events: TestRecords["events"]) {
        return (await summarizeDay(timeZone, "2027-03-12", events)).workLifeBalance.current;
    }

    test("divides meeting and project time by personal, learning and break time", async () => {
        const balance = await getBalance([
            { category: "meeting", start: "2027-03-12T08:00", end: "2027-03-12T10:00" },
            { category: "project", start: "2027-03-12T10:00", end: "2027-03-12T14:00" },
            { category: "break", start: "2027-03-12T14:00" },
            { category: "learning", start: "2027-03-12T15:00" },
            { category: "personal", start: "2027-03-12T18:00" },
        ]);

        expect(balance).toMatchObject({ workMin: 360, lifeMin: 180, ratio: 2 });
    });

    test("clips events to the period", async () => {
        const balance = await getBalance([
            { start: "2027-03-11T22:00", end: "2027-03-12T01:00" },
            { start: "2027-03-12T23:30", end: "2027-03-13T05:00" },
        ]);

        expect(balance.workMin).toBe(90);
    });

    test("counts an overlap on the same side once", async () => {
        const balance = await getBalance([
            { category: "meeting", start: "2027-03-12T10:30", end: "2027-03-12T12:00" },
            { category: "project", start: "2027-03-01T09:00", end: "2027-03-01T11:00", recurrenceRule: "FREQ=DAILY" },
        ]);

        expect(balance.workMin).toBe(180);
    });

    test("counts an overlap between the sides on both", async () => {
        expect(await getBalance([{ category: "meeting" }, { category: "break" }])).toMatchObject({
            workMin: 60,
            lifeMin: 60,
        });
    });

    test("leaves out all-day events", async () => {
        expect((await getBalance([{ category: "personal", allDay: true }])).lifeMin).toBe(0);
    });

    test.each([
        ["meeting", null],
        ["personal", 0],
    ] as const)("with only %s time has the ratio %s", async (category, expectedRatio) => {
        expect((await getBalance([{ category }])).ratio).toBe(expectedRatio);
    });
});

test("01:30 to 03:30 in Berlin on 2027-10-31 counts as 180 minutes", async () => {
    const { workLifeBalance } = await summarizeDay("Europe/Berlin", "2027-10-31", [
        { start: "2027-10-31T01:30", end: "2027-10-31T03:30" },
    ]);

    expect(workLifeBalance.current.workMin).toBe(180);
});
