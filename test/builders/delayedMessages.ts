import { createQueuedMessage, type DelayedMessage } from "@/utils/delayedMessages";
import { createId } from "@/utils/ids";

/** Returns a message that was queued for ten minutes at the tests' default time. */
export function buildMessage(fields: Partial<DelayedMessage> = {}): DelayedMessage {
    const { coolMin = 10, createdAt = "2027-03-12T09:00:00.000Z" } = fields;
    const input = { id: createId(), recipientLabel: "Team lead", body: "Can we talk about the deadline?", coolMin };
    return { ...createQueuedMessage(input, new Date(createdAt)), ...fields };
}
