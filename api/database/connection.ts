export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
    /** Runs one statement and returns its rows as arrays of column values. */
    execute(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
    close(): Promise<void>;
}

export async function runInTransaction<Result>(
    connection: SqlConnection,
    operation: () => Promise<Result>,
): Promise<Result> {
    await connection.execute("BEGIN IMMEDIATE");
    try {
        const result = await operation();
        await connection.execute("COMMIT");
        return result;
    } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already; ROLLBACK then fails too.
        await connection.execute("ROLLBACK").catch(() => undefined);
        throw error;
    }
}
