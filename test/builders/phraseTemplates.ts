import { createId } from "@/utils/ids";
import type { PhraseTemplate } from "@/utils/phrases";

export function buildPhrase(fields: Partial<PhraseTemplate> = {}): PhraseTemplate {
    return {
        id: createId(),
        category: "request",
        title: "Chase an invoice",
        text: "Hi [name], could you approve the invoice by [date]?",
        createdAt: "2027-03-01T09:00:00.000Z",
        ...fields,
    };
}
