import type { UseQueryResult } from "@tanstack/react-query";

import { countOwnPhrases, deletePhrase, listOwnPhrases, savePhrase } from "@/api/phraseTemplates";
import type { PhraseFilter, PhraseTemplate } from "@/utils/phrases";

import { createQueryKey } from "./queryKeys";
import { type PagedQuery, usePagedRead, useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useOwnPhrases(filter: PhraseFilter): PagedQuery<PhraseTemplate> {
    return usePagedRead(createQueryKey(["phraseTemplates"], "list", filter), (services, page) =>
        listOwnPhrases(services, filter, page),
    );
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
