import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { BreakSettings, Exercise } from "@/utils/microBreaks";

/** Has no row until the user changes a setting, and one row from then on. */
export const breakSettings = sqliteTable("break_settings", {
    id: integer().primaryKey(),
    enabled: integer({ mode: "boolean" }).notNull(),
    intervalMin: integer().notNull(),
    fromTime: text().notNull(),
    toTime: text().notNull(),
    weekdays: text({ mode: "json" }).$type<BreakSettings["weekdays"]>().notNull(),
    pausedUntil: text(),
    snooze: text({ mode: "json" }).$type<BreakSettings["snooze"]>(),
    nextExercise: text().$type<Exercise>().notNull(),
    rotatedAt: text().notNull(),
});
