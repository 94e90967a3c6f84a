import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/api/database/connection";

const DATABASE_NAME = "worthwhile.db";

export async function openExpoSqliteConnection(): Promise<SqlConnection> {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
        async execute(sql, parameters = []) {
            const statement = await database.prepareAsync(sql);
            try {
                const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
                return await result.getAllAsync();
            } finally {
                await statement.finalizeAsync();
            }
        },
        close: () => database.closeAsync(),
    };
}
