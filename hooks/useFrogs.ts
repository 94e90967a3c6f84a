import type { UseQueryResult } from "@tanstack/react-query";

import {
    carryOverFrog,
    deleteFrog,
    type FrogCarryOver,
    getLinkedOccurrence,
    listFrogs,
    restoreFrog,
    saveFrog,
    setFrogDone,
} from "@/api/frogs";
import type { Occurrence } from "@/utils/events";
import type { EventLink, Frog, FrogPeriod } from "@/utils/frogs";

import { createQueryKey } from "./queryKeys";
import { useRead } from "./useRead";
import { type Toggle, useToggle } from "./useToggle";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

/** Depends on "events" because completing or deleting an event changes the frogs linked to it. */
export function useFrogs(period: FrogPeriod, periodKey: string): UseQueryResult<Frog[]> {
    return useRead(createQueryKey(["frogs", "events"], "list", period, periodKey), (services) =>
        listFrogs(services, period, periodKey),
    );
}

export function useLinkedOccurrence(link: EventLink): UseQueryResult<Occurrence | null> {
    return useRead(createQueryKey(["events"], "linkedOccurrence", link.eventId, link.occurrenceKey), (services) =>
        getLinkedOccurrence(services, link),
    );
}

export function useSaveFrog(): Write<Frog, Frog> {
    return useWrite(saveFrog, ["frogs"]);
}

export function useFrogToggle({ id, done: isChecked }: Frog): Toggle {
    return useToggle({ recordId: id, isChecked, saveState: (services, done) => setFrogDone(services, { id, done }) }, [
        "frogs",
        "events",
    ]);
}

export function useCarryOverFrog(): Write<FrogCarryOver> {
    return useWrite(carryOverFrog, ["frogs"]);
}

export function useDeleteFrog(): Write<string, Frog | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteFrog,
        restoreRecord: restoreFrog,
        changedResources: ["frogs"],
        messageKey: "frogs.deleted",
    });
}
