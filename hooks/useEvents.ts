import type { UseQueryResult } from "@tanstack/react-query";

import { getCategoriesByDay } from "@/api/events/categoriesByDay";
import { type OccurrenceCompletion, setOccurrenceCompleted } from "@/api/events/completion";
import { deleteOccurrence, type DeletionTarget, type EventDeletion, restoreDeletion } from "@/api/events/delete";
import { getNextOccurrence, listOccurrences } from "@/api/events/occurrences";
import { type OccurrenceEdit, saveEvent, saveOccurrence } from "@/api/events/save";
import type { CategoriesByDay } from "@/utils/categoriesByDay";
import { type CalendarEvent, getOccurrenceId, type Occurrence, type OccurrenceFilter } from "@/utils/events";
import type { DateRange } from "@/utils/periods";

import { createQueryKey, type Resource } from "./queryKeys";
import { hideToast } from "./toasts";
import { useCurrentMinute } from "./useClock";
import { useRead } from "./useRead";
import { type Toggle, useToggle } from "./useToggle";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

/** A write to an event also changes the records that are linked to it. */
const CHANGED_RESOURCES: Resource[] = ["events", "frogs", "pomodoroSessions"];

export function useOccurrences(range: DateRange, filter?: OccurrenceFilter): UseQueryResult<Occurrence[]> {
    return useRead(
        createQueryKey(["events"], "occurrences", range, filter),
        (services) => listOccurrences(services, range, filter),
        { keepsPreviousData: true },
    );
}

export function useCategoriesByDay(range: DateRange, filter?: OccurrenceFilter): UseQueryResult<CategoriesByDay> {
    return useRead(
        createQueryKey(["events"], "categoriesByDay", range, filter),
        (services) => getCategoriesByDay(services, range, filter),
        { keepsPreviousData: true },
    );
}

export function useNextOccurrence(): UseQueryResult<Occurrence | null> {
    return useRead(createQueryKey(["events"], "next", useCurrentMinute()), getNextOccurrence, {
        keepsPreviousData: true,
    });
}

export function useSaveEvent(): Write<CalendarEvent, CalendarEvent> {
    return useWrite(saveEvent, CHANGED_RESOURCES);
}

/** An edit can move or split a series, after which undoing an earlier deletion from it is no longer valid. */
export function useSaveOccurrence(): Write<OccurrenceEdit> {
    return useWrite(saveOccurrence, CHANGED_RESOURCES, hideToast);
}

export function useSetOccurrenceCompleted(): Write<OccurrenceCompletion> {
    return useWrite(setOccurrenceCompleted, CHANGED_RESOURCES);
}

export function useOccurrenceToggle(occurrence: Occurrence): Toggle {
    const { eventId, occurrenceKey } = occurrence;
    return useToggle(
        {
            recordId: getOccurrenceId(occurrence),
            isChecked: occurrence.completed,
            saveState: (services, completed) => setOccurrenceCompleted(services, { eventId, occurrenceKey, completed }),
        },
        CHANGED_RESOURCES,
    );
}

export function useDeleteOccurrence(): Write<DeletionTarget, EventDeletion | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteOccurrence,
        restoreRecord: restoreDeletion,
        changedResources: CHANGED_RESOURCES,
        messageKey: "events.deleted",
    });
}
