import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { getOccurrenceEvent } from "@/api/events/occurrences";
import type { Services } from "@/api/services";
import { useLinkedRecord } from "@/hooks/useLinkedRecord";
import { type CalendarEvent, getOccurrenceId, type OccurrenceReference } from "@/utils/events";

import type { EditorTarget } from "./eventForm";

interface EditorStack {
    targets: EditorTarget[];
    openDraft: (draft: CalendarEvent) => void;
    closeEditor: (target: EditorTarget) => void;
}

export function getTargetId({ event, reference }: EditorTarget): string {
    return reference ? getOccurrenceId(reference) : event.id;
}

/** Opens the editor through the route parameters of the current screen, as a link to the occurrence does. */
export function openOccurrence({ eventId, occurrenceKey }: OccurrenceReference): void {
    router.setParams({ eventId, occurrenceKey: occurrenceKey ?? undefined });
}

/**
 * Tracks the open Event Editors. A pressed notification opens its event above an editor that is already open, so that
 * nothing typed there is lost. `onLoad` receives each stored event that is opened.
 */
export function useEditorStack(onLoad: (event: CalendarEvent) => void): EditorStack {
    const { occurrenceKey } = useLocalSearchParams();
    const [targets, setTargets] = useState<EditorTarget[]>([]);

    async function loadTarget(services: Services, eventId: string): Promise<EditorTarget | null> {
        const reference = { eventId, occurrenceKey: typeof occurrenceKey === "string" ? occurrenceKey : null };
        const event = await getOccurrenceEvent(services, reference);
        return event && { event, reference };
    }

    useLinkedRecord("eventId", loadTarget, (target) => {
        setTargets((openTargets) =>
            openTargets.map(getTargetId).includes(getTargetId(target)) ? openTargets : [...openTargets, target],
        );
        onLoad(target.event);
    });

    return {
        targets,
        // A duplicate takes the place of the editor that it was made in.
        openDraft: (event) => setTargets((openTargets) => [...openTargets.slice(0, -1), { event, reference: null }]),
        closeEditor: (target) => setTargets((openTargets) => openTargets.filter((openTarget) => openTarget !== target)),
    };
}
