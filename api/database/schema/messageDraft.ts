import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Has one row while the composer holds unfinished text, and none otherwise. */
export const messageDraft = sqliteTable("message_draft", {
    id: integer().primaryKey(),
    recipientLabel: text().notNull(),
    body: text().notNull(),
    coolMin: integer(),
});
