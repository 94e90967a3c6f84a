import { and, desc, eq } from "drizzle-orm";

import {
    listBuiltInPhrases,
    type Phrase,
    type PhraseFilter,
    type PhraseTemplate,
    phraseTemplateSchema,
} from "@/utils/phrases";

import type { Page } from "./database/queries";
import { phraseTemplates } from "./database/schema/phraseTemplates";
import { matchWords } from "./database/textMatch";
import type { Services } from "./services";
import { selectLocalization } from "./settings";

/** Returns the user's own phrases, newest first. */
export function listOwnPhrases(
    { database }: Services,
    filter: PhraseFilter,
    { offset, limit }: Page,
): Promise<PhraseTemplate[]> {
    const { category, title, text, createdAt } = phraseTemplates;
    const condition = and(
        filter.category === null ? undefined : eq(category, filter.category),
        matchWords(filter.searchText, title, text),
    );
    return database.read((db) =>
        db.select().from(phraseTemplates).where(condition).orderBy(desc(createdAt)).limit(limit).offset(offset),
    );
}

export function countOwnPhrases({ database }: Services): Promise<number> {
    return database.read((db) => db.$count(phraseTemplates));
}

/** Finds one of the user's own phrases, or a built-in phrase in the selected language. */
export function getPhrase(services: Services, id: string): Promise<Phrase | null> {
    return services.database.read(async (db) => {
        const ownPhrase = await db.select().from(phraseTemplates).where(eq(phraseTemplates.id, id)).get();
        const { language } = await selectLocalization(db, services);
        return ownPhrase ?? listBuiltInPhrases(language).find((phrase) => phrase.id === id) ?? null;
    });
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
