import * as z from "zod";

import { idSchema, instantSchema, longTextSchema } from "./fieldSchemas";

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
    text: z.string().trim().min(1).pipe(longTextSchema),
    createdAt: instantSchema,
});

export type PhraseCategory = (typeof PHRASE_CATEGORIES)[number];
export type PhraseTemplate = z.infer<typeof phraseTemplateSchema>;
