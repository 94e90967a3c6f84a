import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import {
    cancelMessage,
    deleteMessage,
    editMessage,
    extendMessage,
    getMessage,
    listClosedMessages,
    listQueuedMessages,
    markMessageSent,
    type MessageExtension,
    queueMessage,
    saveMessage,
} from "@/api/delayedMessages";
import { type DelayedMessage, listReadyMessages, type MessageInput } from "@/utils/delayedMessages";

import { createQueryKey } from "./queryKeys";
import { showToast } from "./toasts";
import { useClockValue } from "./useClock";
import { type PagedQuery, usePagedRead, useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useQueuedMessages(): UseQueryResult<DelayedMessage[]> {
    return useRead(createQueryKey(["delayedMessages"], "queued"), listQueuedMessages);
}

/** Follows the clock. Both counts are 0 until the queue has loaded. */
export function useMessageCounts(): { cooling: number; ready: number } {
    const { data: messages = [] } = useQueuedMessages();
    const ready = useClockValue((now) => listReadyMessages(messages, now).length);
    return { cooling: messages.length - ready, ready };
}

export function useClosedMessages(): PagedQuery<DelayedMessage> {
    return usePagedRead(createQueryKey(["delayedMessages"], "closed"), listClosedMessages);
}

export function useMessage(id: string): UseQueryResult<DelayedMessage | null> {
    return useRead(createQueryKey(["delayedMessages"], "detail", id), (services) => getMessage(services, id));
}

export function useQueueMessage(): Write<MessageInput> {
    return useWrite(queueMessage, ["delayedMessages", "messageDraft"]);
}

export function useEditMessage(): Write<MessageInput> {
    return useWrite(editMessage, ["delayedMessages"]);
}

export function useExtendMessage(): Write<MessageExtension> {
    return useWrite(extendMessage, ["delayedMessages"]);
}

export function useMarkMessageSent(): Write<string> {
    const { t } = useTranslation();
    return useWrite(markMessageSent, ["delayedMessages"], () => showToast(t("delayedSend.toasts.sent")));
}

export function useCancelMessage(): Write<string, DelayedMessage | undefined> {
    return useUndoableDelete({
        deleteRecord: cancelMessage,
        restoreRecord: saveMessage,
        changedResources: ["delayedMessages"],
        messageKey: "delayedSend.toasts.cancelled",
    });
}

export function useDeleteMessage(): Write<string, DelayedMessage | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteMessage,
        restoreRecord: saveMessage,
        changedResources: ["delayedMessages"],
        messageKey: "delayedSend.toasts.deleted",
    });
}
