import * as z from "zod";

import { dayKeySchema, idSchema, longTextSchema, titleSchema } from "./fieldSchemas";

export const ACHIEVEMENT_TAGS = [
    "skillImprovement",
    "projectCompletion",
    "teamwork",
    "innovation",
    "problemSolving",
] as const;

/** The ordinals, in date order, of the achievements that are milestones. */
export const MILESTONES = [1, 5, 10, 25, 50, 100] as const;

export type AchievementTag = (typeof ACHIEVEMENT_TAGS)[number];
export type Milestone = (typeof MILESTONES)[number];

export const achievementSchema = z.object({
    id: idSchema,
    title: titleSchema,
    date: dayKeySchema,
    tags: z.array(z.enum(ACHIEVEMENT_TAGS)).refine((tags) => new Set(tags).size === tags.length),
    detail: longTextSchema,
});

export type Achievement = z.infer<typeof achievementSchema>;

/** Returns undefined once `achievementCount` has reached the last milestone. */
export function getNextMilestone(achievementCount: number): Milestone | undefined {
    return MILESTONES.find((milestone) => milestone > achievementCount);
}

/** Adds or removes `toggledTag`. The result is in the order of ACHIEVEMENT_TAGS. */
export function toggleTag(tags: AchievementTag[], toggledTag: AchievementTag): AchievementTag[] {
    if (tags.includes(toggledTag)) return tags.filter((tag) => tag !== toggledTag);
    return ACHIEVEMENT_TAGS.filter((tag) => tag === toggledTag || tags.includes(tag));
}
