import { getReview } from "@/api/review";
import { createServicesWithRecords, type TestRecords } from "@/test/records";
import { TIME_ZONES } from "@/test/timeZones";

const BOUNDARY_TIMES = ["2027-02-28T23:59", "2027-03-01T00:00", "2027-03-31T23:59", "2027-04-01T00:00"];

describe.each(TIME_ZONES)("a review of March in %s", (timeZone) => {
    async function getMarchReview(records: TestRecords) {
        return getReview(await createServicesWithRecords(records, { timeZone }), {
            firstDay: "2027-03-01",
            lastDay: "2027-03-31",
        });
    }

    test("has the achievements from its first to its last day", async () => {
        const review = await getMarchReview({
            achievements: BOUNDARY_TIMES.map((time) => ({ date: time.slice(0, 10) })),
        });

        expect(review.achievements.map(({ date }) => date)).toEqual(["2027-03-01", "2027-03-31"]);
    });

    test("has the bookmarks finished from its first to its last day", async () => {
        const review = await getMarchReview({ bookmarks: BOUNDARY_TIMES.map((doneAt) => ({ title: doneAt, doneAt })) });

        expect(review.learnedBookmarks.map(({ title }) => title)).toEqual(["2027-03-01T00:00", "2027-03-31T23:59"]);
    });

    test("sums the completed sessions that started in it", async () => {
        const review = await getMarchReview({
            sessions: [...BOUNDARY_TIMES.map((start) => ({ start })), { state: "abandoned", actualMin: 10 }],
        });

        expect(review.focusMin).toBe(50);
    });
});
