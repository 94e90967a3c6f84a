import type { ReactElement } from "react";

import { Checkbox } from "@/components/ui/Checkbox";
import { useSetOccurrenceCompleted } from "@/hooks/useEvents";
import type { Occurrence } from "@/utils/events";

export function EventCheckbox({ occurrence }: { occurrence: Occurrence }): ReactElement {
    const setCompleted = useSetOccurrenceCompleted();
    const { eventId, occurrenceKey } = occurrence;
    return (
        <Checkbox
            label={occurrence.title}
            isChecked={occurrence.completed}
            onChange={(completed) => setCompleted.mutate({ eventId, occurrenceKey, completed })}
        />
    );
}
