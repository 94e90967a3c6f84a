import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/api/database/connection";
import { createStatementCache } from "@/api/database/statementCache";

const DATABASE_NAME = "worthwhile.db";

export async function openExpoSqliteConnection(): Promise<SqlConnection> {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
        execute: createStatementCache(async (sql) => {
            const statement = await database.prepareAsync(sql);
            return {
                async execute(parameters) {
                    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
                    return result.getAllAsync();
                },
                finalize: () => statement.finalizeAsync(),
            };
        }),
        // Closing also finalizes the cached statements.
        close: () => database.closeAsync(),
    };
}
