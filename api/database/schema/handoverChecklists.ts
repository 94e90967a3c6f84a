import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ChecklistItem, HandoverType } from "@/utils/handover";

export const handoverChecklists = sqliteTable(
    "handover_checklists",
    {
        id: text().primaryKey(),
        type: text().$type<HandoverType>().notNull(),
        title: text().notNull(),
        items: text({ mode: "json" }).$type<ChecklistItem[]>().notNull(),
        startDate: text(),
        endDate: text(),
        createdAt: text().notNull(),
    },
    (table) => [index("handover_checklists_created_at").on(table.createdAt)],
);
