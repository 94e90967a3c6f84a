import { getTableColumns, gte, lt, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { DateRange } from "@/utils/periods";

import type { Executor } from "./database";

/** Far below SQLite's limit of 32,766, so that building one statement does not block the interface. */
const MAX_PARAMETERS_PER_INSERT = 2000;

/** The primary key of a table that has at most one row. */
export const SINGLETON_ID = 1;

export type RangeValues = Record<"rangeStart" | "rangeEnd", string>;

export interface Page {
    offset: number;
    limit: number;
}

/**
 * Returns a function that builds a query on its first call and then reuses it. Drizzle takes longer to build a query
 * than SQLite takes to run it, so the large queries of Home, the calendar, statistics and reconciliation are prepared.
 */
export function prepareQuery<Query>(buildQuery: (db: Executor) => { prepare(): Query }): (db: Executor) => Query {
    const queries = new WeakMap<Executor, Query>();
    return (db) => {
        const query = queries.get(db) ?? buildQuery(db).prepare();
        queries.set(db, query);
        return query;
    };
}

/** Matches rows whose ISO instant `column` is in the half-open `range`. */
export function isInRange(column: SQLiteColumn, range: DateRange): SQL {
    return sql`(${gte(column, range.start.toISOString())} and ${lt(column, range.end.toISOString())})`;
}

/** `isInRange` for a prepared query, which is run with the result of `toRangeValues`. */
export function isInBoundRange(column: SQLiteColumn): SQL {
    return sql`(${gte(column, sql.placeholder("rangeStart"))} and ${lt(column, sql.placeholder("rangeEnd"))})`;
}

export function toRangeValues({ start, end }: DateRange): RangeValues {
    return { rangeStart: start.toISOString(), rangeEnd: end.toISOString() };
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
