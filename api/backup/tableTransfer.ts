// A backup moves over a million values, and Drizzle's query builder takes several times as long per value as SQLite.
import { type Column, getTableColumns, getTableName, type Table } from "drizzle-orm";

import type { SqlConnection, SqlValue } from "@/api/database/connection";
import { processInBatches, yieldToEventLoop } from "@/utils/tasks";

import type { TableRow } from "./tables";

const READ_BATCH_SIZE = 500;

function listColumns(table: Table): Column[] {
    return Object.values(getTableColumns(table));
}

function joinColumnNames(columns: Column[]): string {
    return columns.map(({ name }) => `"${name}"`).join();
}

function decodeRow(columns: Column[], values: SqlValue[]): TableRow {
    const row: TableRow = {};
    columns.forEach((column, index) => {
        row[column.name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
}

function encodeRow(columns: Column[], row: TableRow): SqlValue[] {
    return columns.map((column) =>
        row[column.name] === null ? null : (column.mapToDriverValue(row[column.name]) as SqlValue),
    );
}

/** Returns every row of `table` in insertion order, and lets the interface run between batches. */
export async function readTable(connection: SqlConnection, table: Table): Promise<TableRow[]> {
    const columns = listColumns(table);
    const query = `select ${joinColumnNames(columns)}, rowid from "${getTableName(table)}" where rowid > ? order by rowid limit ?`;
    const rows: TableRow[] = [];
    let batch: SqlValue[][] = [];
    do {
        const lastRowId = batch.at(-1)?.at(-1) ?? 0;
        if (batch.length > 0) await yieldToEventLoop();
        batch = await connection.execute(query, [lastRowId, READ_BATCH_SIZE]);
        rows.push(...batch.map((values) => decodeRow(columns, values)));
    } while (batch.length === READ_BATCH_SIZE);
    return rows;
}

export function appendToTable(connection: SqlConnection, table: Table, rows: TableRow[]): Promise<void> {
    const columns = listColumns(table);
    const insertClause = `insert into "${getTableName(table)}" (${joinColumnNames(columns)})`;
    const rowPlaceholders = `(${columns.map(() => "?").join()})`;
    return processInBatches(rows, async (batch) => {
        await connection.execute(
            `${insertClause} values ${batch.map(() => rowPlaceholders).join()}`,
            batch.flatMap((row) => encodeRow(columns, row)),
        );
    });
}
