import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Settings } from "@/utils/settings";

/** Has no row until the user changes a setting, and one row from then on. */
export const settings = sqliteTable("settings", {
    id: integer().primaryKey(),
    currency: text().notNull(),
    homeCountryCode: text().notNull(),
    language: text().$type<Settings["language"]>().notNull(),
    theme: text().$type<Settings["theme"]>().notNull(),
    focusMin: integer().notNull(),
    breakMin: integer().notNull(),
    longBreakMin: integer().notNull(),
    focusGoalMin: integer().notNull(),
    defaultCoolMin: integer().notNull(),
    lastExportAt: text(),
});
