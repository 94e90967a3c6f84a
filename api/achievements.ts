import { and, desc, eq, gte, inArray, lt, sql, type SQL } from "drizzle-orm";

import {
    type Achievement,
    achievementSchema,
    type AchievementTag,
    type Milestone,
    MILESTONES,
    type ReachedMilestone,
    type TimelineEntry,
} from "@/utils/achievements";
import { type DateRange, getDayKey } from "@/utils/periods";

import type { Executor } from "./database/database";
import { type Page, prepareQuery } from "./database/queries";
import { achievements } from "./database/schema/achievements";
import type { Services } from "./services";

export interface CompletedFrog {
    frogId: string;
    title: string;
    /** Day key. */
    date: string;
}

/** Matches the achievements dated in `range`, whose bounds are the first instants of local days. */
export function isAchievedInRange(range: DateRange): SQL | undefined {
    return and(gte(achievements.date, getDayKey(range.start)), lt(achievements.date, getDayKey(range.end)));
}

/** Achievements with the same date count in creation order. */
const getMilestonesQuery = prepareQuery((db) => {
    const { id, title, date } = achievements;
    const position = sql<Milestone>`row_number() over (order by ${date}, rowid)`.as("milestone");
    const earliestAchievements = db
        .select({ id, title, date, milestone: position })
        .from(achievements)
        .orderBy(date, sql`rowid`)
        .limit(Math.max(...MILESTONES))
        .as("earliest");
    return db
        .select()
        .from(earliestAchievements)
        .where(inArray(earliestAchievements.milestone, [...MILESTONES]))
        .orderBy(sql`milestone`);
});

export function selectReachedMilestones(db: Executor): Promise<ReachedMilestone[]> {
    return getMilestonesQuery(db).all();
}

/** Returns one page of the achievements that have `tag`, or of all if it is null, newest first. */
export function listTimelineEntries(
    { database }: Services,
    tag: AchievementTag | null,
    page: Page,
): Promise<TimelineEntry[]> {
    return database.read(async (db) => {
        const milestones = await selectReachedMilestones(db);
        const rows = await db
            .select()
            .from(achievements)
            .where(tag ? sql`${tag} in (select value from json_each(${achievements.tags}))` : undefined)
            .orderBy(desc(achievements.date), desc(sql`rowid`))
            .limit(page.limit)
            .offset(page.offset);
        return rows.map((achievement) => ({
            achievement,
            milestone: milestones.find(({ id }) => id === achievement.id)?.milestone,
        }));
    });
}

export async function getAchievement({ database }: Services, id: string): Promise<Achievement | null> {
    return (await database.read((db) => db.select().from(achievements).where(eq(achievements.id, id)).get())) ?? null;
}

/** Counts the achievements dated in `range`, or all of them. */
export function countAchievements({ database }: Services, range?: DateRange): Promise<number> {
    return database.read((db) => db.$count(achievements, range && isAchievedInRange(range)));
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
