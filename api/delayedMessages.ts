import { and, desc, eq, isNotNull } from "drizzle-orm";

import {
    applyMessageEdit,
    createQueuedMessage,
    type DelayedMessage,
    delayedMessageSchema,
    extendCoolDown,
    type MessageInput,
    messageInputSchema,
} from "@/utils/delayedMessages";

import type { Executor } from "./database/database";
import type { Page } from "./database/queries";
import { delayedMessages } from "./database/schema/delayedMessages";
import { messageDraft } from "./database/schema/messageDraft";
import { writeAndReconcile } from "./notifications/reconcile";
import type { Services } from "./services";

const IS_QUEUED = eq(delayedMessages.state, "queued");

export interface MessageExtension {
    id: string;
    extraMin: number;
}

async function upsertMessage(db: Executor, input: DelayedMessage): Promise<void> {
    const message = delayedMessageSchema.parse(input);
    await db.insert(delayedMessages).values(message).onConflictDoUpdate({ target: delayedMessages.id, set: message });
}

/** Returns the message as it was before the change. One that is not queued is left alone, and gives undefined. */
function changeQueuedMessage(
    services: Services,
    id: string,
    applyChange: (message: DelayedMessage, now: Date) => DelayedMessage,
): Promise<DelayedMessage | undefined> {
    return writeAndReconcile(services, async (db) => {
        const message = await db
            .select()
            .from(delayedMessages)
            .where(and(eq(delayedMessages.id, id), IS_QUEUED))
            .get();
        if (message) await upsertMessage(db, applyChange(message, services.clock.getCurrentTime()));
        return message;
    });
}

/** Returns the ready messages and then the cooling ones, each in order of due time. */
export function listQueuedMessages({ database }: Services): Promise<DelayedMessage[]> {
    return database.read((db) => db.select().from(delayedMessages).where(IS_QUEUED).orderBy(delayedMessages.dueAt));
}

/** Returns sent and cancelled messages, most recent first. */
export function listClosedMessages({ database }: Services, { offset, limit }: Page): Promise<DelayedMessage[]> {
    return database.read((db) =>
        db
            .select()
            .from(delayedMessages)
            .where(isNotNull(delayedMessages.closedAt))
            .orderBy(desc(delayedMessages.closedAt))
            .limit(limit)
            .offset(offset),
    );
}

export async function getMessage({ database }: Services, id: string): Promise<DelayedMessage | null> {
    const message = await database.read((db) =>
        db.select().from(delayedMessages).where(eq(delayedMessages.id, id)).get(),
    );
    return message ?? null;
}

/** Starts the cool-down, and deletes the composer's draft in the same transaction. */
export function queueMessage(services: Services, input: MessageInput): Promise<void> {
    return writeAndReconcile(services, async (db) => {
        await upsertMessage(db, createQueuedMessage(messageInputSchema.parse(input), services.clock.getCurrentTime()));
        await db.delete(messageDraft);
    });
}

export async function editMessage(services: Services, input: MessageInput): Promise<void> {
    await changeQueuedMessage(services, input.id, (message) =>
        applyMessageEdit(message, messageInputSchema.parse(input)),
    );
}

export async function extendMessage(services: Services, { id, extraMin }: MessageExtension): Promise<void> {
    await changeQueuedMessage(services, id, (message, now) => extendCoolDown(message, extraMin, now));
}

export async function markMessageSent(services: Services, id: string): Promise<void> {
    await changeQueuedMessage(services, id, (message, now) => ({
        ...message,
        state: "sent",
        closedAt: now.toISOString(),
    }));
}

/** Returns the message as it was in the queue, which `saveMessage` restores. */
export function cancelMessage(services: Services, id: string): Promise<DelayedMessage | undefined> {
    return changeQueuedMessage(services, id, (message, now) => ({
        ...message,
        state: "cancelled",
        closedAt: now.toISOString(),
    }));
}

/** Returns the deleted message, which `saveMessage` restores. */
export function deleteMessage(services: Services, id: string): Promise<DelayedMessage | undefined> {
    return writeAndReconcile(services, (db) =>
        db.delete(delayedMessages).where(eq(delayedMessages.id, id)).returning().get(),
    );
}

/** Stores `message` with its state and times as given. */
export function saveMessage(services: Services, message: DelayedMessage): Promise<void> {
    return writeAndReconcile(services, (db) => upsertMessage(db, message));
}
