import type { UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import { deleteMessageDraft, getMessageDraft, saveMessageDraft } from "@/api/messageDraft";
import type { MessageDraft } from "@/utils/delayedMessages";

import { createQueryKey } from "./queryKeys";
import { useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

/** Each caller has its own cache entry. A composer that started from a stale one would overwrite the newer draft. */
export function useMessageDraft(): UseQueryResult<MessageDraft> {
    return useRead(createQueryKey(["messageDraft"], "current", useId()), getMessageDraft);
}

export function useSaveMessageDraft(): Write<MessageDraft> {
    return useWrite(saveMessageDraft, ["messageDraft"]);
}

export function useDeleteMessageDraft(): Write<void, MessageDraft | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteMessageDraft,
        restoreRecord: saveMessageDraft,
        changedResources: ["messageDraft"],
        messageKey: "delayedSend.toasts.discarded",
    });
}
