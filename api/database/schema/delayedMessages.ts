import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DelayedMessage } from "@/utils/delayedMessages";

export const delayedMessages = sqliteTable(
    "delayed_messages",
    {
        id: text().primaryKey(),
        recipientLabel: text().notNull(),
        body: text().notNull(),
        coolMin: integer().notNull(),
        createdAt: text().notNull(),
        dueAt: text().notNull(),
        state: text().$type<DelayedMessage["state"]>().notNull(),
        closedAt: text(),
    },
    (table) => [
        index("delayed_messages_state_due_at").on(table.state, table.dueAt),
        index("delayed_messages_closed_at").on(table.closedAt),
        check("delayed_messages_cool_min", sql`${table.coolMin} between 1 and 1440`),
    ],
);
