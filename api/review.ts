import { sql } from "drizzle-orm";

import { getDaySpanRange } from "@/utils/periods";
import type { Review, ReviewDays } from "@/utils/review";

import { isAchievedInRange } from "./achievements";
import { isInRange } from "./database/queries";
import { achievements } from "./database/schema/achievements";
import { bookmarks } from "./database/schema/bookmarks";
import { selectFocusTotals } from "./pomodoro/history";
import type { Services } from "./services";

/** Returns the records of `days`, oldest first. */
export function getReview({ database }: Services, days: ReviewDays): Promise<Review> {
    const range = getDaySpanRange(days.firstDay, days.lastDay);
    return database.read(async (db) => ({
        ...days,
        achievements: await db
            .select()
            .from(achievements)
            .where(isAchievedInRange(range))
            .orderBy(achievements.date, sql`rowid`),
        focusMin: (await selectFocusTotals(db, range)).focusMin,
        learnedBookmarks: await db
            .select({ title: bookmarks.title, category: bookmarks.category })
            .from(bookmarks)
            .where(isInRange(bookmarks.doneAt, range))
            .orderBy(bookmarks.doneAt),
    }));
}
