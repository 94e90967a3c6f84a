import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { BookmarkCategory } from "@/utils/bookmarks";

export const bookmarks = sqliteTable(
    "bookmarks",
    {
        id: text().primaryKey(),
        title: text().notNull(),
        url: text(),
        category: text().$type<BookmarkCategory>().notNull(),
        notes: text().notNull(),
        done: integer({ mode: "boolean" }).notNull(),
        doneAt: text(),
        createdAt: text().notNull(),
    },
    (table) => [
        index("bookmarks_category_done").on(table.category, table.done),
        index("bookmarks_done_at").on(table.doneAt),
        index("bookmarks_created_at").on(table.createdAt),
        check("bookmarks_done_matches_done_at", sql`${table.done} = (${table.doneAt} is not null)`),
    ],
);
