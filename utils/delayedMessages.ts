import * as z from "zod";

import { MINUTE_MS } from "@/constants/time";

import { idSchema, instantSchema, longTextSchema, shortTextSchema } from "./fieldSchemas";
import { coolMinSchema } from "./settings";

/** A queued message is cooling before `dueAt` and ready from then on, so neither of those two states is stored. */
const STORED_MESSAGE_STATES = ["queued", "sent", "cancelled"] as const;

export const messageInputSchema = z.object({
    id: idSchema,
    recipientLabel: shortTextSchema,
    body: longTextSchema.trim().min(1),
    coolMin: coolMinSchema,
});

export const delayedMessageSchema = messageInputSchema
    .extend({
        /** The start of the cool-down. */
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
export type MessageState = "cooling" | "ready" | "sent" | "cancelled";

function calculateDueAt(createdAt: string, coolMin: number): string {
    return new Date(Date.parse(createdAt) + coolMin * MINUTE_MS).toISOString();
}

export function getMessageState({ state, dueAt }: DelayedMessage, now: Date): MessageState {
    if (state !== "queued") return state;
    return Date.parse(dueAt) <= now.getTime() ? "ready" : "cooling";
}

export function listReadyMessages(messages: DelayedMessage[], now: Date): DelayedMessage[] {
    return messages.filter((message) => getMessageState(message, now) === "ready");
}

export function createQueuedMessage(input: MessageInput, now: Date): DelayedMessage {
    const createdAt = now.toISOString();
    return { ...input, createdAt, dueAt: calculateDueAt(createdAt, input.coolMin), state: "queued", closedAt: null };
}

/** The cool-down still counts from `createdAt`, so `dueAt` moves only if `coolMin` changes. */
export function applyMessageEdit(message: DelayedMessage, input: MessageInput): DelayedMessage {
    return { ...message, ...input, dueAt: calculateDueAt(message.createdAt, input.coolMin) };
}

/** Adds `extraMin` to a running cool-down. A ready message starts a new cool-down of `extraMin` at `now`. */
export function extendCoolDown(message: DelayedMessage, extraMin: number, now: Date): DelayedMessage {
    if (getMessageState(message, now) === "ready") return createQueuedMessage({ ...message, coolMin: extraMin }, now);
    return applyMessageEdit(message, { ...message, coolMin: message.coolMin + extraMin });
}

/** Puts `incomingBody`, which may be empty, into `draft`. Returns null if that would overwrite other text. */
export function mergeIntoDraft(draft: MessageDraft, incomingBody: string): MessageDraft | null {
    if (incomingBody === "" || incomingBody === draft.body) return draft;
    return draft.body.trim() === "" ? { ...draft, body: incomingBody } : null;
}
