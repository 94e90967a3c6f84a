import { type MessageDraft, messageDraftSchema } from "@/utils/delayedMessages";

import { SINGLETON_ID } from "./database/queries";
import { messageDraft } from "./database/schema/messageDraft";
import type { Services } from "./services";

const EMPTY_DRAFT: MessageDraft = { recipientLabel: "", body: "", coolMin: null };

export async function getMessageDraft({ database }: Services): Promise<MessageDraft> {
    const { recipientLabel, body, coolMin } = messageDraft;
    const draft = await database.read((db) => db.select({ recipientLabel, body, coolMin }).from(messageDraft).get());
    return draft ?? EMPTY_DRAFT;
}

/** Replaces the draft. One without any text is not kept. */
export function saveMessageDraft({ database }: Services, input: MessageDraft): Promise<void> {
    return database.write(async (db) => {
        const draft = messageDraftSchema.parse(input);
        const hasText = (draft.recipientLabel + draft.body).trim() !== "";
        await db.delete(messageDraft);
        if (hasText) await db.insert(messageDraft).values({ ...draft, id: SINGLETON_ID });
    });
}

/** Returns the deleted draft, which `saveMessageDraft` restores. */
export function deleteMessageDraft({ database }: Services): Promise<MessageDraft | undefined> {
    return database.write((db) => db.delete(messageDraft).returning().get());
}
