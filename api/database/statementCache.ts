import type { SqlConnection, SqlValue } from "./connection";

/** More than the distinct statements of Home, the calendar and a reconciliation together. */
export const MAX_CACHED_STATEMENTS = 100;

export interface SqlStatement {
    /** Runs the statement to its end, and returns its rows as arrays of column values. */
    execute(parameters: SqlValue[]): Promise<SqlValue[][]>;
    finalize(): Promise<void>;
}

/**
 * Returns an `execute` function that reuses the most recently used statements. Preparing and finalizing one takes
 * longer than running most of them, and two more native calls.
 */
export function createStatementCache(
    prepareStatement: (sql: string) => Promise<SqlStatement>,
): SqlConnection["execute"] {
    /** In order of last use. A statement has one cursor, so it leaves this map while it runs. */
    const idleStatements = new Map<string, SqlStatement>();

    function takeStatement(sql: string): SqlStatement | undefined {
        const statement = idleStatements.get(sql);
        idleStatements.delete(sql);
        return statement;
    }

    async function releaseStatement(sql: string, statement: SqlStatement): Promise<void> {
        if (idleStatements.has(sql)) return statement.finalize();
        idleStatements.set(sql, statement);
        const [leastRecentSql = sql] = idleStatements.keys();
        if (idleStatements.size > MAX_CACHED_STATEMENTS) await takeStatement(leastRecentSql)?.finalize();
    }

    return async (sql, parameters = []) => {
        const statement = takeStatement(sql) ?? (await prepareStatement(sql));
        const rows = await statement.execute(parameters).catch(async (error: unknown) => {
            // A failed statement can still be in progress, which would block the rollback.
            await statement.finalize();
            throw error;
        });
        await releaseStatement(sql, statement);
        return rows;
    };
}
