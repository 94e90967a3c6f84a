import { desc, eq } from "drizzle-orm";

import { handoverTemplates } from "@/api/database/schema/handoverTemplates";
import type { Services } from "@/api/services";
import { selectLocalization } from "@/api/settings";
import { type HandoverTemplate, handoverTemplateSchema } from "@/utils/handover";
import { listBuiltInTemplates, type TemplateContent } from "@/utils/handoverTemplates";

/** Returns the user's own templates, newest first. */
export function listOwnTemplates({ database }: Services): Promise<HandoverTemplate[]> {
    return database.read((db) => db.select().from(handoverTemplates).orderBy(desc(handoverTemplates.createdAt)));
}

/** Finds one of the user's own templates, or a built-in template in the selected language. */
export function getTemplate(services: Services, id: string): Promise<TemplateContent | null> {
    return services.database.read(async (db) => {
        const ownTemplate = await db.select().from(handoverTemplates).where(eq(handoverTemplates.id, id)).get();
        const { language } = await selectLocalization(db, services);
        return ownTemplate ?? listBuiltInTemplates(language).find((template) => template.id === id) ?? null;
    });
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
