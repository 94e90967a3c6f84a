import { desc, eq } from "drizzle-orm";

import { type PhraseTemplate, phraseTemplateSchema } from "@/utils/phrases";

import { phraseTemplates } from "./database/schema/phraseTemplates";
import type { Services } from "./services";

/** Returns the user's own phrases, newest first. */
export function listOwnPhrases({ database }: Services): Promise<PhraseTemplate[]> {
    return database.read((db) => db.select().from(phraseTemplates).orderBy(desc(phraseTemplates.createdAt)));
}

export function countOwnPhrases({ database }: Services): Promise<number> {
    return database.read((db) => db.$count(phraseTemplates));
}

export async function savePhrase({ database }: Services, input: PhraseTemplate): Promise<void> {
    const phrase = phraseTemplateSchema.parse(input);
    await database.write((db) =>
        db.insert(phraseTemplates).values(phrase).onConflictDoUpdate({ target: phraseTemplates.id, set: phrase }),
    );
}

/** Returns the deleted phrase, which `savePhrase` restores. */
export function deletePhrase({ database }: Services, id: string): Promise<PhraseTemplate | undefined> {
    return database.write((db) => db.delete(phraseTemplates).where(eq(phraseTemplates.id, id)).returning().get());
}
