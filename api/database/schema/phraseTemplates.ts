import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { PhraseCategory } from "@/utils/phrases";

export const phraseTemplates = sqliteTable(
    "phrase_templates",
    {
        id: text().primaryKey(),
        category: text().$type<PhraseCategory>().notNull(),
        title: text().notNull(),
        text: text().notNull(),
        createdAt: text().notNull(),
    },
    (table) => [index("phrase_templates_created_at").on(table.createdAt)],
);
