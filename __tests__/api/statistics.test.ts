import { setBookmarkDone } from "@/api/bookmarks";
import { breakLogs } from "@/api/database/schema/breakLogs";
import { logMeeting } from "@/api/meetingLogs";
import { getStatistics } from "@/api/statistics/summary";
import { updateSettings } from "@/api/updateSettings";
import { createServicesWithRecords, type TestRecords } from "@/test/records";
import { changeTimeZone, createTestServices } from "@/test/services";
import { TIME_ZONES } from "@/test/timeZones";
import { parseDayKey, type Period } from "@/utils/periods";

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    async function summarizeRecords(period: Period, dayKey: string, records: TestRecords) {
        return getStatistics(await createServicesWithRecords(records, { timeZone }), period, parseDayKey(dayKey));
    }

    test("a session from 23:50 to 00:15 gives its minutes to the first day", async () => {
        const { focusMin } = await summarizeRecords("week", "2027-03-12", {
            sessions: [{ start: "2027-03-09T23:50" }],
        });

        expect(focusMin.bucketValues).toEqual([0, 25, 0, 0, 0, 0, 0]);
    });

    test("a session belongs to the local hour in which it started", async () => {
        const { focusMin } = await summarizeRecords("day", "2027-03-11", { sessions: [{ start: "2027-03-11T18:50" }] });

        expect(focusMin.bucketValues.indexOf(25)).toBe(18);
    });

    test("a week includes Monday 00:00 and excludes the next", async () => {
        const { focusMin } = await summarizeRecords("week", "2027-03-12", {
            sessions: [
                { start: "2027-03-07T23:59", actualMin: 1 },
                { start: "2027-03-08T00:00", actualMin: 2 },
                { start: "2027-03-14T23:59", actualMin: 4 },
                { start: "2027-03-15T00:00", actualMin: 8 },
            ],
        });

        expect(focusMin).toMatchObject({ current: 6, previous: 1 });
    });

    test("the ISO week before 2027-01-04 spans the new year", async () => {
        const starts = ["2026-12-31T10:00", "2027-01-03T10:00", "2027-01-04T10:00"];

        const { focusMin } = await summarizeRecords("week", "2027-01-04", {
            sessions: starts.map((start) => ({ start })),
        });

        expect(focusMin).toMatchObject({ current: 25, previous: 50 });
    });

    test("on 31 March the previous month is the whole of February", async () => {
        const starts = ["2027-01-31T23:00", "2027-02-01T00:00", "2027-02-28T23:00"];

        const { focusMin } = await summarizeRecords("month", "2027-03-31", {
            sessions: starts.map((start) => ({ start })),
        });

        expect(focusMin).toMatchObject({ current: 0, previous: 50 });
    });

    test("an abandoned session adds its distractions but not its minutes", async () => {
        const statistics = await summarizeRecords("day", "2027-03-12", {
            sessions: [{ state: "abandoned", actualMin: 10, distractions: 3 }],
        });

        expect(statistics).toMatchObject({ focusMin: { current: 0 }, distractions: { current: 3 } });
    });

    test("a bookmark counts on the local day of its doneAt", async () => {
        const { learnedBookmarks } = await summarizeRecords("week", "2027-03-12", {
            bookmarks: [{ doneAt: "2027-03-08T00:00" }, { doneAt: "2027-03-10T23:59" }, { doneAt: null }],
        });

        expect(learnedBookmarks.bucketValues).toEqual([1, 0, 1, 0, 0, 0, 0]);
    });

    test("an achievement saved in Shanghai keeps its date", async () => {
        const services = await createServicesWithRecords(
            { achievements: [{ date: "2027-03-10" }] },
            { timeZone: "Asia/Shanghai" },
        );
        changeTimeZone(services, timeZone);

        const { achievements } = await getStatistics(services, "week", parseDayKey("2027-03-12"));

        expect(achievements.bucketValues).toEqual([0, 0, 1, 0, 0, 0, 0]);
    });

    test("a break counts on its local day", async () => {
        const services = await createTestServices({ timeZone });
        const at = new Date("2027-03-11T23:30").toISOString();
        await services.database.write((db) => db.insert(breakLogs).values({ id: "log", exercise: "neckRotation", at }));

        const { breaks } = await getStatistics(services, "week", parseDayKey("2027-03-12"));

        expect(breaks.bucketValues).toEqual([0, 0, 0, 1, 0, 0, 0]);
    });
});

test.each([
    ["Europe/Berlin", "2027-03-28", 23],
    ["Europe/Berlin", "2027-10-31", 25],
    ["America/Los_Angeles", "2027-03-14", 23],
    ["Asia/Shanghai", "2027-03-28", 24],
])("in %s, %s has %i hourly buckets", async (timeZone, dayKey, expectedCount) => {
    const services = await createTestServices({ timeZone });

    expect((await getStatistics(services, "day", parseDayKey(dayKey))).buckets).toHaveLength(expectedCount);
});

test("an unticked bookmark no longer counts as learned", async () => {
    const services = await createServicesWithRecords({ bookmarks: [{ id: "sql", doneAt: "2027-03-10T12:00" }] });

    await setBookmarkDone(services, { id: "sql", done: false });

    expect((await getStatistics(services, "week", parseDayKey("2027-03-12"))).learnedBookmarks.current).toBe(0);
});

describe("milestones", () => {
    const dates = ["2027-01-05", "2027-01-06", "2027-02-01", "2027-02-02", "2027-02-28", "2027-03-01"];

    async function getFebruaryStatistics() {
        const services = await createServicesWithRecords({ achievements: dates.map((date) => ({ date })) });
        return getStatistics(services, "month", parseDayKey("2027-02-10"));
    }

    test("a period lists only the milestones reached in it", async () => {
        expect((await getFebruaryStatistics()).milestones).toMatchObject([{ milestone: 5, date: "2027-02-28" }]);
    });

    test("progress counts the achievements up to the end of the period", async () => {
        expect((await getFebruaryStatistics()).cumulativeAchievementCount).toBe(5);
    });
});

test("meeting costs in different currencies are never added", async () => {
    const services = await createTestServices({ now: "2027-03-05T09:00" });
    const meeting = { title: "", attendees: 6, hourlyRate: 50, minutes: 90, timesPerYear: 1 };
    await logMeeting(services, meeting);
    await services.clock.setTime("2027-03-12T09:00");
    await logMeeting(services, { ...meeting, minutes: 30 });
    await updateSettings(services, { currency: "EUR" });
    await logMeeting(services, { ...meeting, minutes: 60 });

    const { meetingCosts } = await getStatistics(services, "week", parseDayKey("2027-03-12"));

    expect(meetingCosts).toEqual([
        { currency: "EUR", current: 300, previous: 0 },
        { currency: "USD", current: 150, previous: 450 },
    ]);
});
