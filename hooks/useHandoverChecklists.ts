import type { UseQueryResult } from "@tanstack/react-query";

import {
    deleteChecklist,
    deleteChecklistItem,
    getChecklist,
    getLatestChecklistProgress,
    type IndexedItem,
    type ItemReference,
    listChecklists,
    saveChecklist,
    saveChecklistItem,
} from "@/api/handover/checklists";
import { listVacationEvents } from "@/api/handover/vacationEvents";
import type { ChecklistProgress, ChecklistSummary, HandoverChecklist, VacationDates } from "@/utils/handover";
import type { VacationEvent } from "@/utils/handoverEvents";

import { createQueryKey } from "./queryKeys";
import { type PagedQuery, usePagedRead, useRead } from "./useRead";
import { type Toggle, useToggle } from "./useToggle";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useChecklists(): PagedQuery<ChecklistSummary> {
    return usePagedRead(createQueryKey(["handoverChecklists"], "list"), listChecklists);
}

/** The data is null if there is no checklist. */
export function useLatestChecklistProgress(): UseQueryResult<ChecklistProgress | null> {
    return useRead(createQueryKey(["handoverChecklists"], "latestProgress"), getLatestChecklistProgress);
}

export function useChecklist(id: string): UseQueryResult<HandoverChecklist | null> {
    return useRead(createQueryKey(["handoverChecklists"], "detail", id), (services) => getChecklist(services, id));
}

export function useVacationEvents(dates: VacationDates): UseQueryResult<VacationEvent[]> {
    return useRead(createQueryKey(["events"], "vacation", dates), (services) => listVacationEvents(services, dates), {
        keepsPreviousData: true,
    });
}

export function useSaveChecklist(): Write<HandoverChecklist> {
    return useWrite(saveChecklist, ["handoverChecklists"]);
}

export function useDeleteChecklist(): Write<string, HandoverChecklist | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteChecklist,
        restoreRecord: saveChecklist,
        changedResources: ["handoverChecklists"],
        messageKey: "handover.toasts.checklistDeleted",
    });
}

export function useSaveChecklistItem(): Write<IndexedItem> {
    return useWrite(saveChecklistItem, ["handoverChecklists"]);
}

export function useChecklistItemToggle({ checklistId, item, index }: IndexedItem): Toggle {
    return useToggle(
        {
            recordId: item.id,
            isChecked: item.done,
            saveState: (services, done) => saveChecklistItem(services, { checklistId, item: { ...item, done }, index }),
        },
        ["handoverChecklists"],
    );
}

export function useDeleteChecklistItem(): Write<ItemReference, IndexedItem | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteChecklistItem,
        restoreRecord: saveChecklistItem,
        changedResources: ["handoverChecklists"],
        messageKey: "handover.toasts.itemDeleted",
    });
}
