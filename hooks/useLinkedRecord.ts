import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { Services } from "@/api/services";

import { useOpenRecord } from "./useOpenRecord";

/** Calls `onOpen` with the record whose id is in the route parameter `parameterName`. */
export function useLinkedRecord<Row>(
    parameterName: string,
    getRecord: (services: Services, id: string) => Promise<Row | null>,
    onOpen: (record: Row) => void,
): void {
    const linkedId = useLocalSearchParams()[parameterName];
    const openRecord = useOpenRecord(getRecord, onOpen);

    const followLink = useEffectEvent(async (id: string): Promise<void> => {
        await openRecord(id);
        // Removing the parameter lets the same link open the record again.
        router.setParams({ [parameterName]: undefined });
    });

    useEffect(() => {
        if (typeof linkedId === "string") void followLink(linkedId);
    }, [linkedId]);
}
