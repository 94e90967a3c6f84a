import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { runInTransaction, type SqlConnection } from "./connection";
import { migrateDatabase } from "./migrate";

/** The query builder that `read` and `write` pass to their callback. */
export type Executor = SqliteRemoteDatabase;

/** `connection` is for bulk transfers, where the query builder's cost per value is too high. */
type Operation<Result> = (db: Executor, connection: SqlConnection) => PromiseLike<Result>;

/**
 * Operations run one at a time on one connection, so a read never sees an uncommitted write. They are not reentrant: a
 * callback passes its Executor on and never calls `read` or `write`. The first operation opens and migrates the
 * database; if that fails, the next one tries again.
 */
export interface Database {
    read<Result>(operation: Operation<Result>): Promise<Result>;
    /** Runs `operation` in one transaction. */
    write<Result>(operation: Operation<Result>): Promise<Result>;
    /** Rewrites the database file and truncates the write-ahead log, which still holds deleted text. */
    purgeDeletedData(): Promise<void>;
}

interface OpenDatabase {
    connection: SqlConnection;
    executor: Executor;
}

function createExecutor(connection: SqlConnection): Executor {
    return drizzle(async (sql, parameters, method) => {
        const rows = await connection.execute(sql, parameters);
        // For "get", Drizzle expects the single row, or undefined, in place of the row list.
        return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    });
}

async function initializeDatabase(connection: SqlConnection, migrations: readonly string[]): Promise<OpenDatabase> {
    try {
        await connection.execute("PRAGMA secure_delete = ON");
        // Migrating first leaves a newer database untouched, and lets a migration rebuild a table without cascades.
        await migrateDatabase(connection, migrations);
        await connection.execute("PRAGMA journal_mode = WAL");
        await connection.execute("PRAGMA foreign_keys = ON");
        return { connection, executor: createExecutor(connection) };
    } catch (error) {
        await connection.close();
        throw error;
    }
}

export function createDatabase(openConnection: () => Promise<SqlConnection>, migrations: readonly string[]): Database {
    const mutex = new Mutex();
    let openDatabase: OpenDatabase | undefined;

    function runExclusive<Result>(operation: (database: OpenDatabase) => PromiseLike<Result>): Promise<Result> {
        return mutex.runExclusive(async () => {
            openDatabase ??= await initializeDatabase(await openConnection(), migrations);
            return operation(openDatabase);
        });
    }

    return {
        read: (operation) => runExclusive(({ connection, executor }) => operation(executor, connection)),
        write: (operation) =>
            runExclusive(({ connection, executor }) =>
                runInTransaction(connection, async () => operation(executor, connection)),
            ),
        purgeDeletedData: () =>
            runExclusive(async ({ connection }) => {
                await connection.execute("VACUUM");
                await connection.execute("PRAGMA wal_checkpoint(TRUNCATE)");
            }),
    };
}
