import { Column, getTableName, is } from "drizzle-orm";
import { getTableConfig, type SQLiteTable } from "drizzle-orm/sqlite-core";

import type { TableRow } from "./tables";

type RowsByTableName = Record<string, TableRow[]>;

function listKeys(table: SQLiteTable, columns: Column[], tables: RowsByTableName): string[] {
    return (tables[getTableName(table)] ?? []).map((row) => JSON.stringify(columns.map(({ name }) => row[name])));
}

function listUniqueColumnSets(table: SQLiteTable): Column[][] {
    const { columns, primaryKeys, indexes } = getTableConfig(table);
    return [
        ...columns.filter(({ primary }) => primary).map((column) => [column]),
        ...primaryKeys.map((primaryKey) => primaryKey.columns),
        ...indexes
            .filter(({ config }) => config.unique)
            .map(({ config }) => config.columns.filter((column) => is(column, Column))),
    ];
}

/** Describes a unique or foreign key of `table` that the rows in `tables` violate, or returns undefined. */
export function findBrokenConstraint(table: SQLiteTable, tables: RowsByTableName): string | undefined {
    for (const columns of listUniqueColumnSets(table)) {
        const keys = listKeys(table, columns, tables);
        if (new Set(keys).size < keys.length) return `unique (${columns.map(({ name }) => name).join()})`;
    }
    return getTableConfig(table)
        .foreignKeys.find((foreignKey) => {
            const { columns, foreignTable, foreignColumns } = foreignKey.reference();
            const parentKeys = new Set(listKeys(foreignTable, foreignColumns, tables));
            return listKeys(table, columns, tables).some((key) => !parentKeys.has(key));
        })
        ?.getName();
}
