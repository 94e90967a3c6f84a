import { useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";

import { getOccurrenceEvent } from "@/api/events/occurrences";
import type { Services } from "@/api/services";
import { useLinkedRecord } from "@/hooks/useLinkedRecord";
import { useOpenRecord } from "@/hooks/useOpenRecord";
import { type CalendarEvent, getOccurrenceId, type OccurrenceReference } from "@/utils/events";

import type { EditorTarget } from "./eventForm";

interface EditorStack {
    targets: EditorTarget[];
    openOccurrence: (reference: OccurrenceReference) => void;
    openDraft: (draft: CalendarEvent) => void;
    closeEditor: (target: EditorTarget) => void;
}

export function getTargetId({ event, reference }: EditorTarget): string {
    return reference ? getOccurrenceId(reference) : event.id;
}

async function loadTarget(
    services: Services,
    { eventId, occurrenceKey }: OccurrenceReference,
): Promise<EditorTarget | null> {
    const reference = { eventId, occurrenceKey };
    const event = await getOccurrenceEvent(services, reference);
    return event && { event, reference };
}

/**
 * Tracks the open Event Editors. A pressed notification opens its event above an editor that is already open, so that
 * nothing typed there is lost. `onLinkOpened` receives the event of each such link.
 */
export function useEditorStack(onLinkOpened: (event: CalendarEvent) => void): EditorStack {
    const { occurrenceKey: keyParameter } = useLocalSearchParams();
    const occurrenceKey = typeof keyParameter === "string" ? keyParameter : null;
    const [targets, setTargets] = useState<EditorTarget[]>([]);

    const pushTarget = useCallback((target: EditorTarget) => {
        setTargets((openTargets) =>
            openTargets.map(getTargetId).includes(getTargetId(target)) ? openTargets : [...openTargets, target],
        );
    }, []);

    useLinkedRecord(
        "eventId",
        (services, eventId) => loadTarget(services, { eventId, occurrenceKey }),
        (target) => {
            pushTarget(target);
            onLinkOpened(target.event);
        },
    );

    return {
        targets,
        openOccurrence: useOpenRecord(loadTarget, pushTarget),
        // A duplicate takes the place of the editor that it was made in.
        openDraft: (event) => setTargets((openTargets) => [...openTargets.slice(0, -1), { event, reference: null }]),
        closeEditor: (target) => setTargets((openTargets) => openTargets.filter((openTarget) => openTarget !== target)),
    };
}
