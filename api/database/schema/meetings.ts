import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

const setupColumns = {
    title: text().notNull(),
    attendees: integer().notNull(),
    hourlyRate: real().notNull(),
    timesPerYear: real().notNull(),
};

export const meetingLogs = sqliteTable(
    "meeting_logs",
    {
        id: text().primaryKey(),
        ...setupColumns,
        currency: text().notNull(),
        minutes: real().notNull(),
        cost: real().notNull(),
        date: text().notNull(),
    },
    (table) => [
        index("meeting_logs_date").on(table.date),
        index("meeting_logs_totals").on(table.currency, table.cost, table.minutes),
    ],
);

/** Has one row while a timer is running or paused. */
export const meetingTimer = sqliteTable("meeting_timer", {
    id: integer().primaryKey(),
    ...setupColumns,
    currency: text().notNull(),
    elapsedMs: integer().notNull(),
    runningSince: text(),
});
