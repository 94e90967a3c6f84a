import { runInTransaction, type SqlConnection } from "./connection";

const STATEMENT_SEPARATOR = "--> statement-breakpoint";

export class NewerDatabaseError extends Error {
    constructor(storedVersion: number, supportedVersion: number) {
        super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
        this.name = "NewerDatabaseError";
    }
}

/** Applies the pending `migrations` in one transaction. `user_version` stores how many have been applied. */
export async function migrateDatabase(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
    const [versionRow] = await connection.execute("PRAGMA user_version");
    const storedVersion = Number(versionRow?.[0]);
    if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
    if (storedVersion === migrations.length) return;

    const statements = migrations.slice(storedVersion).flatMap((migration) => migration.split(STATEMENT_SEPARATOR));
    await runInTransaction(connection, async () => {
        for (const statement of statements) await connection.execute(statement);
        await connection.execute(`PRAGMA user_version = ${migrations.length}`);
    });
}
