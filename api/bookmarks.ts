import { count, sql } from "drizzle-orm";

import { type Bookmark, bookmarkSchema, type LearningProgress } from "@/utils/bookmarks";

import { bookmarks } from "./database/schema/bookmarks";
import type { Services } from "./services";

const PROGRESS_COLUMNS = { doneCount: sql<number>`total(${bookmarks.done})`, totalCount: count() };

export async function getLearningProgress({ database }: Services): Promise<LearningProgress> {
    const progress = await database.read((db) => db.select(PROGRESS_COLUMNS).from(bookmarks).get());
    return progress ?? { doneCount: 0, totalCount: 0 };
}

/** Inserts the bookmark, or replaces the one with the same id. */
export async function saveBookmark({ database }: Services, input: Bookmark): Promise<Bookmark> {
    const bookmark = bookmarkSchema.parse(input);
    await database.write((db) =>
        db.insert(bookmarks).values(bookmark).onConflictDoUpdate({ target: bookmarks.id, set: bookmark }),
    );
    return bookmark;
}
