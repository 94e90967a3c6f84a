import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Exercise } from "@/utils/microBreaks";

export const breakLogs = sqliteTable(
    "break_logs",
    {
        id: text().primaryKey(),
        exercise: text().$type<Exercise>().notNull(),
        at: text().notNull(),
    },
    (table) => [index("break_logs_at").on(table.at)],
);
