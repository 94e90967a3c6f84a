import { getTableName } from "drizzle-orm";
import * as z from "zod";

import { BYTES_PER_MEGABYTE, MAX_BACKUP_FILE_MEGABYTES } from "@/constants/limits";
import { instantSchema } from "@/utils/fieldSchemas";
import { processInBatches } from "@/utils/tasks";

import { findBrokenConstraint } from "./constraints";
import { BACKUP_TABLES, type BackupTable, type TableRow } from "./tables";

const APP_NAME = "worthwhile";
const BACKUP_VERSION = 1;

const headerSchema = z.object({ app: z.literal(APP_NAME), version: z.int().positive() });
const bodySchema = z.object({ exportedAt: instantSchema, tables: z.record(z.string(), z.array(z.unknown())) });

export interface Backup {
    exportedAt: string;
    /** Rows by table name. */
    tables: Record<string, TableRow[]>;
}

export type BackupProblem = "tooLarge" | "foreign" | "newer" | "damaged";

export class BackupError extends Error {
    constructor(
        readonly problem: BackupProblem,
        message: string,
    ) {
        super(message);
        this.name = "BackupError";
    }
}

export function assertBackupSize(sizeBytes: number): void {
    if (sizeBytes > MAX_BACKUP_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new BackupError(
            "tooLarge",
            `sizeBytes must be at most ${MAX_BACKUP_FILE_MEGABYTES} MB, received ${sizeBytes}`,
        );
    }
}

/** Refuses a backup that would be too large to restore. */
export function serializeBackup(backup: Backup): string {
    const text = JSON.stringify({ app: APP_NAME, version: BACKUP_VERSION, ...backup });
    assertBackupSize(new TextEncoder().encode(text).length);
    return text;
}

function parseJson(text: string): unknown {
    try {
        // trimStart also removes a byte-order mark.
        return JSON.parse(text.trimStart());
    } catch {
        throw new BackupError(text.includes(`"${APP_NAME}"`) ? "damaged" : "foreign", "text is not valid JSON");
    }
}

async function parseRows({ table, rowSchema }: BackupTable, rawRows: unknown[] | undefined): Promise<TableRow[]> {
    if (!rawRows) throw new BackupError("damaged", `tables.${getTableName(table)} is missing`);
    const rows: TableRow[] = [];
    await processInBatches(rawRows, async (batch) => {
        for (const rawRow of batch) {
            const { data, error } = rowSchema.safeParse(rawRow);
            if (error) {
                throw new BackupError(
                    "damaged",
                    `tables.${getTableName(table)}[${rows.length}] is invalid: ${error.message}`,
                );
            }
            rows.push(data);
        }
    });
    return rows;
}

/** Validates the whole file. Rejects with BackupError if any part of it cannot be restored. */
export async function parseBackup(text: string): Promise<Backup> {
    const document = parseJson(text);
    const header = headerSchema.safeParse(document).data;
    if (!header) throw new BackupError("foreign", `app must be "${APP_NAME}" and version a positive integer`);
    if (header.version > BACKUP_VERSION) {
        throw new BackupError("newer", `version must be at most ${BACKUP_VERSION}, received ${header.version}`);
    }
    const { data: body, error } = bodySchema.safeParse(document);
    if (error) throw new BackupError("damaged", error.message);

    const tables: Backup["tables"] = {};
    for (const backupTable of BACKUP_TABLES) {
        const tableName = getTableName(backupTable.table);
        tables[tableName] = await parseRows(backupTable, body.tables[tableName]);
        const constraintName = findBrokenConstraint(backupTable.table, tables);
        if (constraintName) throw new BackupError("damaged", `tables.${tableName} violates ${constraintName}`);
    }
    return { exportedAt: body.exportedAt, tables };
}
