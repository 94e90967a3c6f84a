import type { UseQueryResult } from "@tanstack/react-query";

import { countOwnPhrases, deletePhrase, listOwnPhrases, savePhrase } from "@/api/phraseTemplates";
import type { PhraseTemplate } from "@/utils/phrases";

import { createQueryKey } from "./queryKeys";
import { useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useOwnPhrases(): UseQueryResult<PhraseTemplate[]> {
    return useRead(createQueryKey(["phraseTemplates"], "list"), listOwnPhrases);
}

export function useOwnPhraseCount(): UseQueryResult<number> {
    return useRead(createQueryKey(["phraseTemplates"], "count"), countOwnPhrases);
}

export function useSavePhrase(): Write<PhraseTemplate> {
    return useWrite(savePhrase, ["phraseTemplates"]);
}

export function useDeletePhrase(): Write<string, PhraseTemplate | undefined> {
    return useUndoableDelete({
        deleteRecord: deletePhrase,
        restoreRecord: savePhrase,
        changedResources: ["phraseTemplates"],
        messageKey: "phrases.deleted",
    });
}
