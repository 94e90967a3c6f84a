import { integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const rateCache = sqliteTable(
    "rate_cache",
    {
        base: text().notNull(),
        quote: text().notNull(),
        rate: real().notNull(),
        fetchedAt: text().notNull(),
        isManual: integer({ mode: "boolean" }).notNull(),
    },
    (table) => [primaryKey({ columns: [table.base, table.quote] })],
);
