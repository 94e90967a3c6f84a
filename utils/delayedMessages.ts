import * as z from "zod";

import { idSchema, instantSchema, longTextSchema, shortTextSchema } from "./fieldSchemas";
import { coolMinSchema } from "./settings";

/** A queued message is cooling before `dueAt` and ready from then on, so neither of those two states is stored. */
export const STORED_MESSAGE_STATES = ["queued", "sent", "cancelled"] as const;

export const messageInputSchema = z.object({
    id: idSchema,
    recipientLabel: shortTextSchema,
    body: z.string().trim().min(1).pipe(longTextSchema),
    coolMin: coolMinSchema,
});

export const delayedMessageSchema = messageInputSchema
    .extend({
        createdAt: instantSchema,
        dueAt: instantSchema,
        state: z.enum(STORED_MESSAGE_STATES),
        /** When the message was sent or cancelled. */
        closedAt: instantSchema.nullable(),
    })
    .refine(({ state, closedAt }) => (state === "queued") === (closedAt === null));

/** The composer's unfinished input. Its text has no length limit, so that text which is too long survives as well. */
export const messageDraftSchema = z.object({
    recipientLabel: z.string(),
    body: z.string(),
    /** Null selects the default from Settings. */
    coolMin: coolMinSchema.nullable(),
});

export type MessageInput = z.infer<typeof messageInputSchema>;
export type DelayedMessage = z.infer<typeof delayedMessageSchema>;
export type MessageDraft = z.infer<typeof messageDraftSchema>;
