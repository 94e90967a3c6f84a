import type { ReactElement } from "react";

import { Checkbox } from "@/components/ui/Checkbox";
import { useOccurrenceToggle } from "@/hooks/useEvents";
import type { Occurrence } from "@/utils/events";

export function EventCheckbox({ occurrence }: { occurrence: Occurrence }): ReactElement {
    const toggle = useOccurrenceToggle(occurrence);
    return <Checkbox label={occurrence.title} {...toggle} />;
}
