import { real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const salaryPresets = sqliteTable("salary_presets", {
    id: text().primaryKey(),
    name: text().notNull(),
    taxPct: real().notNull(),
    socialPct: real().notNull(),
    housingPct: real().notNull(),
});
