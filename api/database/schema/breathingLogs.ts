import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { BreathingPattern } from "@/utils/breathing";

export const breathingLogs = sqliteTable(
    "breathing_logs",
    {
        id: text().primaryKey(),
        pattern: text().$type<BreathingPattern>().notNull(),
        at: text().notNull(),
    },
    (table) => [index("breathing_logs_at").on(table.at)],
);
