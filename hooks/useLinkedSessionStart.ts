import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { idSchema } from "@/utils/fieldSchemas";

import { useStartSession } from "./usePomodoro";

const idParameterSchema = idSchema.nullable().catch(null);

/** Starts a session on the frog or occurrence that the route parameters name, then clears them. */
export function useLinkedSessionStart(): void {
    const parameters = useLocalSearchParams();
    const frogId = idParameterSchema.parse(parameters.frogId);
    const eventId = idParameterSchema.parse(parameters.eventId);
    const occurrenceKey = idParameterSchema.parse(parameters.occurrenceKey);
    const { mutate: startSession } = useStartSession();

    useEffect(() => {
        if (frogId === null && eventId === null) return;
        startSession(
            { frogId, eventId, occurrenceKey },
            { onSettled: () => router.setParams({ frogId: undefined, eventId: undefined, occurrenceKey: undefined }) },
        );
    }, [frogId, eventId, occurrenceKey, startSession]);
}
