import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { HandoverType, TemplateItem } from "@/utils/handover";

export const handoverTemplates = sqliteTable("handover_templates", {
    id: text().primaryKey(),
    type: text().$type<HandoverType>().notNull(),
    title: text().notNull(),
    items: text({ mode: "json" }).$type<TemplateItem[]>().notNull(),
    createdAt: text().notNull(),
});
