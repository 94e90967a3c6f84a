import * as z from "zod";

import englishPhrases from "@/assets/data/phrases.en.json";
import chinesePhrases from "@/assets/data/phrases.zh.json";
import type { Language } from "@/constants/translations";

import { fillBlanks, listBlankNames } from "./blanks";
import { idSchema, instantSchema, longTextSchema, reportIssue, shortTextSchema } from "./fieldSchemas";
import { matchesSearch } from "./textSearch";

const PHRASE_ASSETS = { en: englishPhrases, zh: chinesePhrases };
const COUNTER_OFFER_ID = "request-counter-offer";
const MAX_BLANK_COUNT = 20;

export const PHRASE_CATEGORIES = [
    "request",
    "decline",
    "report",
    "gratitude",
    "feedback",
    "meeting",
    "email",
    "apology",
] as const;

/** One of the user's own phrases. Built-in phrases are assets and are never stored. */
export const phraseTemplateSchema = z.object({
    id: idSchema,
    category: z.enum(PHRASE_CATEGORIES),
    title: shortTextSchema,
    text: longTextSchema
        .trim()
        .min(1)
        .refine((text) => listBlankNames(text).length <= MAX_BLANK_COUNT, reportIssue("phrases.editor.tooManyBlanks")),
    createdAt: instantSchema,
});

/** The form that fills a phrase: one value for each entry of `listBlankNames`. */
export const blankValuesSchema = z.object({ values: z.array(longTextSchema) });

export type PhraseCategory = (typeof PHRASE_CATEGORIES)[number];
export type PhraseTemplate = z.infer<typeof phraseTemplateSchema>;
/** What built-in phrases and the user's own have in common. */
export type Phrase = Omit<PhraseTemplate, "createdAt">;

export interface PhraseFilter {
    category: PhraseCategory | null;
    searchText: string;
}

export function isOwnPhrase(phrase: Phrase): phrase is PhraseTemplate {
    return "createdAt" in phrase;
}

/** Returns the phrases in category order. A phrase has the same id in every language. */
export function listBuiltInPhrases(language: Language): Phrase[] {
    return PHRASE_CATEGORIES.flatMap((category) =>
        PHRASE_ASSETS[language][category].map((phrase) => ({ ...phrase, category })),
    );
}

export function filterPhrases(phrases: Phrase[], { category, searchText }: PhraseFilter): Phrase[] {
    return phrases
        .filter((phrase) => category === null || phrase.category === category)
        .filter(({ title, text }) => searchText === "" || matchesSearch(`${title} ${text}`, searchText));
}

/** Returns the built-in negotiation phrase with `salaryText` in its only blank. */
export function createCounterOffer(language: Language, salaryText: string): string {
    const phrase = PHRASE_ASSETS[language].request.find(({ id }) => id === COUNTER_OFFER_ID);
    if (!phrase) throw new Error(`The phrases of language "${language}" have no id "${COUNTER_OFFER_ID}"`);
    return fillBlanks(phrase.text, new Map(listBlankNames(phrase.text).map((name) => [name, salaryText])));
}
