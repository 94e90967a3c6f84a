import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { PhraseCategory } from "@/utils/phrases";

export const phraseTemplates = sqliteTable("phrase_templates", {
    id: text().primaryKey(),
    category: text().$type<PhraseCategory>().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    createdAt: text().notNull(),
});
