import initSqlJs, { type Database } from "sql.js";

import type { SqlConnection, SqlValue } from "@/api/database/connection";
import { createStatementCache } from "@/api/database/statementCache";

const sqlJsModule = initSqlJs();

function createSqlJsCache(sqlite: Database) {
    return createStatementCache(async (sql) => {
        const statement = sqlite.prepare(sql);
        return {
            async execute(parameters) {
                statement.bind(parameters);
                const rows: SqlValue[][] = [];
                while (statement.step()) rows.push(statement.get() as SqlValue[]);
                return rows;
            },
            finalize: async () => void statement.free(),
        };
    });
}

/** Real SQLite in memory. Closing it keeps the data, as closing a file does. */
export class SqlJsConnection implements SqlConnection {
    /** While set, each statement that matches fails as it would on a full disk. */
    failingStatements: RegExp | undefined;
    /** The number of INSERT, UPDATE and DELETE statements so far. */
    writeCount = 0;
    /** Later write statements fail as they would on a full disk. */
    maxWriteCount = Infinity;

    private executeStatement: SqlConnection["execute"];

    constructor(private readonly sqlite: Database) {
        this.executeStatement = createSqlJsCache(sqlite);
    }

    async execute(sql: string, parameters: SqlValue[] = []) {
        const isWrite = /^\s*(insert|update|delete)\b/i.test(sql);
        if (this.failingStatements?.test(sql) || (isWrite && this.writeCount >= this.maxWriteCount)) {
            throw new Error("database or disk is full");
        }
        if (isWrite) this.writeCount += 1;
        return this.executeStatement(sql, parameters);
    }

    /** Returns the bytes of the database file. sql.js frees every statement when it exports. */
    exportFile() {
        this.executeStatement = createSqlJsCache(this.sqlite);
        return this.sqlite.export();
    }

    async close() {}
}

export async function openSqlJsConnection(fileBytes?: Uint8Array) {
    const sqlJs = await sqlJsModule;
    return new SqlJsConnection(new sqlJs.Database(fileBytes));
}
