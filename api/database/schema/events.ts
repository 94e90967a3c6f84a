import { sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { EventCategory, EventPriority, OccurrenceStatus } from "@/utils/events";

/** Single events, series and overrides. `toEventRow` derives the last three columns. */
export const events = sqliteTable(
    "events",
    {
        id: text().primaryKey(),
        title: text().notNull(),
        category: text().$type<EventCategory>().notNull(),
        priority: text().$type<EventPriority>().notNull(),
        allDay: integer({ mode: "boolean" }).notNull(),
        start: text().notNull(),
        end: text().notNull(),
        timeZone: text().notNull(),
        reminderMin: integer(),
        sound: integer({ mode: "boolean" }).notNull(),
        vibrate: integer({ mode: "boolean" }).notNull(),
        notes: text().notNull(),
        completed: integer({ mode: "boolean" }).notNull(),
        recurrenceRule: text(),
        uid: text(),
        seriesId: text(),
        recurrenceId: text(),
        importedNotes: text().notNull(),
        durationClass: integer().notNull(),
        lastStart: text(),
        remindAt: text(),
    },
    (table) => [
        index("events_start")
            .on(table.durationClass, table.start)
            .where(sql`"lastStart" is null`),
        index("events_last_start")
            .on(table.durationClass, table.lastStart)
            .where(sql`"lastStart" is not null`),
        index("events_remind_at")
            .on(table.allDay, table.remindAt)
            .where(sql`"remindAt" is not null`),
        index("events_override")
            .on(table.seriesId, table.recurrenceId)
            .where(sql`"seriesId" is not null`),
        index("events_uid")
            .on(table.uid)
            .where(sql`"uid" is not null`),
    ],
);

export const occurrenceStatuses = sqliteTable(
    "occurrence_statuses",
    {
        eventId: text()
            .notNull()
            .references(() => events.id, { onDelete: "cascade" }),
        occurrenceKey: text().notNull(),
        status: text().$type<OccurrenceStatus>().notNull(),
    },
    (table) => [primaryKey({ columns: [table.eventId, table.occurrenceKey] })],
);

/** Snoozed reminders. A row is obsolete once `fireAt` has passed. */
export const eventSnoozes = sqliteTable("event_snoozes", {
    eventId: text()
        .notNull()
        .references(() => events.id, { onDelete: "cascade" }),
    occurrenceKey: text(),
    /** The start of the occurrence when it was snoozed. Moving the occurrence voids the snooze. */
    start: text().notNull(),
    fireAt: text().notNull(),
});
