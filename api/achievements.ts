import { and, eq, gte, lt } from "drizzle-orm";

import { type Achievement, achievementSchema } from "@/utils/achievements";

import { achievements } from "./database/schema/achievements";
import type { Services } from "./services";

export interface CompletedFrog {
    frogId: string;
    title: string;
    /** Day key. */
    date: string;
}

export async function getAchievement({ database }: Services, id: string): Promise<Achievement | null> {
    return (await database.read((db) => db.select().from(achievements).where(eq(achievements.id, id)).get())) ?? null;
}

export function countYearAchievements({ database }: Services, year: number): Promise<number> {
    const isInYear = and(gte(achievements.date, `${year}-01-01`), lt(achievements.date, `${year + 1}-01-01`));
    return database.read((db) => db.$count(achievements, isInYear));
}

/** Inserts the achievement, or replaces the one with the same id. */
export async function saveAchievement({ database }: Services, input: Achievement): Promise<Achievement> {
    const achievement = achievementSchema.parse(input);
    await database.write((db) =>
        db.insert(achievements).values(achievement).onConflictDoUpdate({ target: achievements.id, set: achievement }),
    );
    return achievement;
}

/** Uses `frogId` as the id of the achievement, so a second call for the same frog changes nothing. */
export async function saveFrogAchievement(
    { database }: Services,
    { frogId, title, date }: CompletedFrog,
): Promise<void> {
    const achievement = achievementSchema.parse({ id: frogId, title, date, tags: [], detail: "" });
    await database.write((db) => db.insert(achievements).values(achievement).onConflictDoNothing());
}

/** Returns the deleted achievement, which `saveAchievement` restores. */
export function deleteAchievement({ database }: Services, id: string): Promise<Achievement | undefined> {
    return database.write((db) => db.delete(achievements).where(eq(achievements.id, id)).returning().get());
}
