import { type FieldPath, type UseFormReturn, useWatch } from "react-hook-form";

import type { CalendarEvent, OccurrenceReference } from "@/utils/events";

type EventForm = UseFormReturn<CalendarEvent>;

/** What the Event Editor is open on. */
export interface EditorTarget {
    event: CalendarEvent;
    /** Null while `event` is a draft that has never been saved. */
    reference: OccurrenceReference | null;
}

export interface EditorPartProps {
    form: EventForm;
    target: EditorTarget;
}

const ROW_FIELDS = [
    "allDay",
    "start",
    "end",
    "recurrenceRule",
    "category",
    "priority",
    "reminderMin",
    "sound",
    "vibrate",
] as const;

/** Returns the form's values. Typing the title or the notes does not re-render the caller. */
export function useRowValues(form: EventForm): CalendarEvent {
    useWatch({ control: form.control, name: ROW_FIELDS });
    return form.getValues();
}

/** Validates after all of `changes` are applied, because `allDay`, `start` and `end` are only valid together. */
export function updateFields(form: EventForm, changes: Partial<CalendarEvent>): void {
    for (const [name, value] of Object.entries(changes)) {
        form.setValue(name as FieldPath<CalendarEvent>, value, { shouldDirty: true });
    }
    void form.trigger(ROW_FIELDS);
}
