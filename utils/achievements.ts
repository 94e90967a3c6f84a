import * as z from "zod";

import { dayKeySchema, idSchema, longTextSchema, titleSchema } from "./fieldSchemas";
import { getPeriodKey, parseDayKey } from "./periods";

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

export interface TimelineEntry {
    achievement: Achievement;
    milestone: Milestone | undefined;
}

export interface ReachedMilestone extends Pick<Achievement, "id" | "title" | "date"> {
    milestone: Milestone;
}

/** Returns undefined once `achievementCount` has reached the last milestone. */
export function getNextMilestone(achievementCount: number): Milestone | undefined {
    return MILESTONES.find((milestone) => milestone > achievementCount);
}

export function startsMonth(entry: TimelineEntry, precedingEntry: TimelineEntry | undefined): boolean {
    const getMonthKey = ({ achievement }: TimelineEntry): string =>
        getPeriodKey("month", parseDayKey(achievement.date));
    return !precedingEntry || getMonthKey(precedingEntry) !== getMonthKey(entry);
}
