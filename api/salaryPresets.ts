import { eq, sql } from "drizzle-orm";

import { type SalaryPreset, salaryPresetSchema } from "@/utils/salary";

import { salaryPresets } from "./database/schema/salaryPresets";
import type { Services } from "./services";

/** Returns the presets in creation order. */
export function listSalaryPresets({ database }: Services): Promise<SalaryPreset[]> {
    return database.read((db) =>
        db
            .select()
            .from(salaryPresets)
            .orderBy(sql`rowid`),
    );
}

/** Inserts the preset, or replaces the one with the same id. */
export async function saveSalaryPreset({ database }: Services, input: SalaryPreset): Promise<SalaryPreset> {
    const preset = salaryPresetSchema.parse(input);
    await database.write((db) =>
        db.insert(salaryPresets).values(preset).onConflictDoUpdate({ target: salaryPresets.id, set: preset }),
    );
    return preset;
}

/** Returns the deleted preset, which `saveSalaryPreset` restores. */
export function deleteSalaryPreset({ database }: Services, id: string): Promise<SalaryPreset | undefined> {
    return database.write((db) => db.delete(salaryPresets).where(eq(salaryPresets.id, id)).returning().get());
}
