import { desc, eq } from "drizzle-orm";

import { handoverTemplates } from "@/api/database/schema/handoverTemplates";
import type { Services } from "@/api/services";
import { type HandoverTemplate, handoverTemplateSchema } from "@/utils/handover";

/** Returns the user's own templates, newest first. */
export function listOwnTemplates({ database }: Services): Promise<HandoverTemplate[]> {
    return database.read((db) => db.select().from(handoverTemplates).orderBy(desc(handoverTemplates.createdAt)));
}

export async function saveTemplate({ database }: Services, input: HandoverTemplate): Promise<void> {
    const row = handoverTemplateSchema.parse(input);
    await database.write((db) =>
        db.insert(handoverTemplates).values(row).onConflictDoUpdate({ target: handoverTemplates.id, set: row }),
    );
}

/** Returns the deleted template, which `saveTemplate` restores. */
export function deleteTemplate({ database }: Services, id: string): Promise<HandoverTemplate | undefined> {
    return database.write((db) => db.delete(handoverTemplates).where(eq(handoverTemplates.id, id)).returning().get());
}
