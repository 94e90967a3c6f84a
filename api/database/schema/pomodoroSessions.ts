import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { PomodoroSession } from "@/utils/pomodoro";

/** SQLite uses a partial index only if the query repeats its condition with the same literals. */
export const IS_ACTIVE_SESSION = sql`state in ('running', 'paused')`;
export const IS_FINISHED_SESSION = sql`state in ('completed', 'abandoned')`;

export const pomodoroSessions = sqliteTable(
    "pomodoro_sessions",
    {
        id: text().primaryKey(),
        start: text().notNull(),
        plannedMin: integer().notNull(),
        actualMin: real().notNull(),
        distractions: integer().notNull(),
        state: text().$type<PomodoroSession["state"]>().notNull(),
        endsAt: text(),
        remainingMs: integer(),
        breakMin: integer().notNull(),
        longBreak: integer({ mode: "boolean" }).notNull(),
        title: text().notNull(),
        frogId: text(),
        eventId: text(),
        occurrenceKey: text(),
    },
    (table) => [
        index("pomodoro_sessions_start").on(table.start),
        index("pomodoro_sessions_active").on(table.start).where(IS_ACTIVE_SESSION),
    ],
);
