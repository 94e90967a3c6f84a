import { and, eq, gt, sql } from "drizzle-orm";

import { prepareQuery } from "@/api/database/queries";
import { delayedMessages } from "@/api/database/schema/delayedMessages";
import { MAX_PENDING_NOTIFICATIONS } from "@/constants/limits";
import type { PlannedNotification } from "@/utils/notifications";

import type { NotificationContext } from "./context";

const getCoolingMessagesQuery = prepareQuery((db) =>
    db
        .select({ id: delayedMessages.id, dueAt: delayedMessages.dueAt, recipient: delayedMessages.recipientLabel })
        .from(delayedMessages)
        .where(and(eq(delayedMessages.state, "queued"), gt(delayedMessages.dueAt, sql.placeholder("now"))))
        .orderBy(delayedMessages.dueAt)
        .limit(MAX_PENDING_NOTIFICATIONS + 1),
);

/** Returns a reminder for the end of each cool-down. It can appear on the lock screen, so it never has the body. */
export async function deriveDelayedMessageNotifications({
    db,
    now,
    t,
}: NotificationContext): Promise<PlannedNotification[]> {
    const coolingMessages = await getCoolingMessagesQuery(db).all({ now: now.toISOString() });
    return coolingMessages.map(({ id, dueAt, recipient }) => ({
        id: `delayedMessage:${id}`,
        fireAt: dueAt,
        title: recipient
            ? t("delayedSend.reminder.titleWithRecipient", { recipient })
            : t("delayedSend.reminder.title"),
        body: t("delayedSend.reminder.body"),
        sound: true,
        vibrate: true,
        target: { kind: "delayedMessage", messageId: id },
        hasActions: false,
    }));
}
