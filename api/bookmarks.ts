import { and, count, desc, eq, sql } from "drizzle-orm";

import {
    type Bookmark,
    BOOKMARK_CATEGORIES,
    type BookmarkFilter,
    bookmarkSchema,
    type CategoryProgress,
    type LearningProgress,
} from "@/utils/bookmarks";

import type { Page } from "./database/queries";
import { bookmarks } from "./database/schema/bookmarks";
import type { Services } from "./services";

const PROGRESS_COLUMNS = { doneCount: sql<number>`total(${bookmarks.done})`, totalCount: count() };
const ZERO_PROGRESS: LearningProgress = { doneCount: 0, totalCount: 0 };

export async function getBookmark({ database }: Services, id: string): Promise<Bookmark | null> {
    return (await database.read((db) => db.select().from(bookmarks).where(eq(bookmarks.id, id)).get())) ?? null;
}

/** Returns one page of the matching bookmarks, newest first. */
export function listBookmarks(
    { database }: Services,
    { category, status }: BookmarkFilter,
    page: Page,
): Promise<Bookmark[]> {
    const matchesCategory = category ? eq(bookmarks.category, category) : undefined;
    const matchesStatus = status ? eq(bookmarks.done, status === "done") : undefined;
    return database.read((db) =>
        db
            .select()
            .from(bookmarks)
            .where(and(matchesCategory, matchesStatus))
            .orderBy(desc(bookmarks.createdAt), desc(sql`rowid`))
            .limit(page.limit)
            .offset(page.offset),
    );
}

export async function getLearningProgress({ database }: Services): Promise<LearningProgress> {
    return (await database.read((db) => db.select(PROGRESS_COLUMNS).from(bookmarks).get())) ?? ZERO_PROGRESS;
}

/** Returns every category, those with the most bookmarks first. */
export async function listCategoryProgress({ database }: Services): Promise<CategoryProgress[]> {
    const rows = await database.read((db) =>
        db
            .select({ category: bookmarks.category, ...PROGRESS_COLUMNS })
            .from(bookmarks)
            .groupBy(bookmarks.category)
            .orderBy(desc(count()), bookmarks.category),
    );
    const emptyCategories = BOOKMARK_CATEGORIES.filter((category) => rows.every((row) => row.category !== category));
    return [...rows, ...emptyCategories.map((category) => ({ category, ...ZERO_PROGRESS }))];
}

/** Inserts the bookmark, or replaces the one with the same id. */
export async function saveBookmark({ database }: Services, input: Bookmark): Promise<Bookmark> {
    const bookmark = bookmarkSchema.parse(input);
    await database.write((db) =>
        db.insert(bookmarks).values(bookmark).onConflictDoUpdate({ target: bookmarks.id, set: bookmark }),
    );
    return bookmark;
}

/** A bookmark that is already done keeps its `doneAt`. */
export async function setBookmarkDone(
    { database, clock }: Services,
    { id, done }: Pick<Bookmark, "id" | "done">,
): Promise<void> {
    const doneAt = done ? clock.getCurrentTime().toISOString() : null;
    await database.write((db) =>
        db
            .update(bookmarks)
            .set({ done, doneAt })
            .where(and(eq(bookmarks.id, id), eq(bookmarks.done, !done))),
    );
}

/** Returns the deleted bookmark, which `saveBookmark` restores. */
export function deleteBookmark({ database }: Services, id: string): Promise<Bookmark | undefined> {
    return database.write((db) => db.delete(bookmarks).where(eq(bookmarks.id, id)).returning().get());
}
