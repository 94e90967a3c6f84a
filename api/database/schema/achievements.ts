import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { AchievementTag } from "@/utils/achievements";

export const achievements = sqliteTable(
    "achievements",
    {
        /** An achievement that was saved from a frog has the id of that frog. */
        id: text().primaryKey(),
        title: text().notNull(),
        date: text().notNull(),
        tags: text({ mode: "json" }).$type<AchievementTag[]>().notNull(),
        detail: text().notNull(),
    },
    (table) => [index("achievements_date").on(table.date)],
);
