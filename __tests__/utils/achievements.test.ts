import { buildAchievement } from "@/test/builders/achievements";
import { achievementSchema, getNextMilestone } from "@/utils/achievements";

test.each([
    [0, 1],
    [1, 5],
    [4, 5],
    [5, 10],
    [10, 25],
    [25, 50],
    [99, 100],
    [100, undefined],
])("after %i achievements the next milestone is %s", (achievementCount, expectedMilestone) => {
    expect(getNextMilestone(achievementCount)).toBe(expectedMilestone);
});

test.each([
    { title: "  " },
    { date: "2027-02-30" },
    { date: "2027-03-12T09:00:00.000Z" },
    { tags: ["teamwork", "teamwork"] },
    { tags: ["leadership"] },
])("an achievement with %j is refused", (fields) => {
    expect(achievementSchema.safeParse({ ...buildAchievement(), ...fields }).success).toBe(false);
});
