import {
    countAchievements,
    deleteAchievement,
    getAchievement,
    listTimelineEntries,
    saveAchievement,
    saveFrogAchievement,
} from "@/api/achievements";
import { buildAchievement } from "@/test/builders/achievements";
import { createServicesWithRecords } from "@/test/records";

const FIRST_PAGE = { offset: 0, limit: 200 };
const FROG = { frogId: "frog", title: "Send the budget draft", date: "2027-03-12" };

describe("timeline", () => {
    test("the newest date comes first, and within a date the last one added", async () => {
        const services = await createServicesWithRecords({
            achievements: [
                { id: "b", date: "2027-03-10" },
                { id: "c", date: "2027-01-05" },
                { id: "a", date: "2027-03-10" },
            ],
        });

        const entries = await listTimelineEntries(services, null, FIRST_PAGE);

        expect(entries.map(({ achievement }) => achievement.id)).toEqual(["a", "b", "c"]);
    });

    test("a tag matches every achievement that has it", async () => {
        const services = await createServicesWithRecords({
            achievements: [{ id: "both", tags: ["teamwork", "innovation"] }, { tags: ["teamwork"] }, { tags: [] }],
        });

        expect(await listTimelineEntries(services, "innovation", FIRST_PAGE)).toMatchObject([
            { achievement: { id: "both" } },
        ]);
    });

    test("the 1st, 5th, 10th, 25th, 50th and 100th achievements are milestones", async () => {
        const services = await createServicesWithRecords({
            achievements: Array.from({ length: 120 }, (_, index) => ({ id: String(index + 1) })),
        });

        const entries = await listTimelineEntries(services, null, FIRST_PAGE);

        const milestoneIds = entries.filter(({ milestone }) => milestone).map(({ achievement }) => achievement.id);
        expect(milestoneIds).toEqual(["100", "50", "25", "10", "5", "1"]);
    });

    test("a backdated achievement takes over the first milestone", async () => {
        const services = await createServicesWithRecords({
            achievements: [{ date: "2027-03-10" }, { date: "2027-01-05" }],
        });

        expect(await listTimelineEntries(services, null, FIRST_PAGE)).toMatchObject([
            { milestone: undefined },
            { milestone: 1, achievement: { date: "2027-01-05" } },
        ]);
    });
});

test("the count of a year includes its first and last day only", async () => {
    const dates = ["2026-12-31", "2027-01-01", "2027-12-31", "2028-01-01"];
    const services = await createServicesWithRecords({ achievements: dates.map((date) => ({ date })) });

    expect(await countAchievements(services, { start: new Date(2027, 0), end: new Date(2028, 0) })).toBe(2);
});

test("deleting returns the whole achievement", async () => {
    const achievement = buildAchievement({ tags: ["teamwork"], detail: "Two weeks early" });
    const services = await createServicesWithRecords({ achievements: [achievement] });

    expect(await deleteAchievement(services, achievement.id)).toEqual(achievement);
});

describe("frogs", () => {
    test("saving a frog twice gives one achievement", async () => {
        const services = await createServicesWithRecords({});

        await Promise.all([saveFrogAchievement(services, FROG), saveFrogAchievement(services, FROG)]);

        expect(await countAchievements(services)).toBe(1);
    });

    test("saving a frog again keeps the edits of its achievement", async () => {
        const services = await createServicesWithRecords({});
        await saveFrogAchievement(services, FROG);
        await saveAchievement(services, buildAchievement({ id: "frog", title: "Budget approved" }));

        await saveFrogAchievement(services, FROG);

        expect(await getAchievement(services, "frog")).toMatchObject({ title: "Budget approved" });
    });
});
