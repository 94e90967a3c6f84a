import { getTableColumns, gte, lt, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { DateRange } from "@/utils/periods";

import type { Executor } from "./database";

/** Far below SQLite's limit of 32,766, so that building one statement does not block the interface. */
const MAX_PARAMETERS_PER_INSERT = 2000;

/** The primary key of a table that has at most one row. */
export const SINGLETON_ID = 1;

export interface Page {
    offset: number;
    limit: number;
}

/** Matches rows whose ISO instant `column` is in the half-open `range`. */
export function isInRange(column: SQLiteColumn, range: DateRange): SQL {
    return sql`(${gte(column, range.start.toISOString())} and ${lt(column, range.end.toISOString())})`;
}

/** Inserts any number of rows in batches. */
export async function insertRows<Table extends SQLiteTable>(
    db: Executor,
    table: Table,
    rows: SQLiteInsertValue<Table>[],
): Promise<void> {
    const batchSize = Math.floor(MAX_PARAMETERS_PER_INSERT / Object.keys(getTableColumns(table)).length);
    for (let offset = 0; offset < rows.length; offset += batchSize) {
        const batch = rows.slice(offset, offset + batchSize);
        await db.insert(table).values(batch);
    }
}
