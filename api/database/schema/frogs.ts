import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import type { FrogPeriod } from "@/utils/frogs";

export const frogs = sqliteTable(
    "frogs",
    {
        id: text().primaryKey(),
        period: text().$type<FrogPeriod>().notNull(),
        periodKey: text().notNull(),
        slot: integer().notNull(),
        text: text().notNull(),
        /** Not a foreign key, because a frog outlives its event. */
        eventId: text(),
        occurrenceKey: text(),
        done: integer({ mode: "boolean" }).notNull(),
    },
    (table) => [
        uniqueIndex("frogs_period_slot").on(table.period, table.periodKey, table.slot),
        index("frogs_event_id").on(table.eventId),
        check("frogs_slot_range", sql`${table.slot} between 1 and 3`),
    ],
);
