import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/inputs/FormSheet";
import { TextField } from "@/components/inputs/TextField";
import { Button } from "@/components/ui/Button";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { DividedGroup } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Flex";
import { usePreferences } from "@/contexts/preferences";
import { useDeleteOccurrence, useSaveEvent, useSaveOccurrence, useSetOccurrenceCompleted } from "@/hooks/useEvents";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type CalendarEvent, EDIT_SCOPES, eventSchema, type OccurrenceReference } from "@/utils/events";

import { DetailRows } from "./DetailRows";
import type { EditorTarget } from "./eventForm";
import { EventMenu } from "./EventMenu";
import { ScheduleRows } from "./ScheduleRows";
import { useScopePrompt } from "./useScopePrompt";

/** One occurrence cannot have a rule of its own. */
const RULE_CHANGE_SCOPES = ["following", "all"] as const;

interface EventEditorProps {
    target: EditorTarget;
    onSaved: (event: CalendarEvent) => void;
    onDuplicate: (copy: CalendarEvent) => void;
    onClose: () => void;
}

export function EventEditor({ target, onSaved, onDuplicate, onClose }: EventEditorProps): ReactElement {
    const { t } = useTranslation();
    const { timeZone } = usePreferences();
    const { event: loaded, reference } = target;
    // An event that starts repeating here does so in the zone whose times the editor shows.
    const form = useSchemaForm(eventSchema, loaded.recurrenceRule === null ? { ...loaded, timeZone } : loaded);
    const { isDirty } = useFormState({ control: form.control });
    const { requestScope, scopeSheet } = useScopePrompt();
    const saveEvent = useSaveEvent();
    const saveOccurrence = useSaveOccurrence();
    const setCompleted = useSetOccurrenceCompleted();
    const deleteOccurrence = useDeleteOccurrence();

    async function saveChanges(event: CalendarEvent, { occurrenceKey }: OccurrenceReference): Promise<void> {
        const scopes = event.recurrenceRule === loaded.recurrenceRule ? EDIT_SCOPES : RULE_CHANGE_SCOPES;
        const scope = occurrenceKey === null ? "all" : await requestScope("save", scopes);
        // A rejection keeps the form open with its values.
        if (scope === null) throw new Error("The scope prompt was dismissed");
        const keepsCompletion = event.completed === loaded.completed;
        await saveOccurrence.mutateAsync({ event, occurrenceKey, scope, keepsCompletion });
    }

    async function submitEvent(event: CalendarEvent): Promise<void> {
        if (reference === null) await saveEvent.mutateAsync(event);
        else if (isDirty) await saveChanges(event, reference);
        else if (event.completed !== loaded.completed) {
            await setCompleted.mutateAsync({ ...reference, completed: event.completed });
        }
        onSaved(event);
    }

    async function deleteTarget(storedReference: OccurrenceReference): Promise<void> {
        const scope = storedReference.occurrenceKey === null ? "all" : await requestScope("delete", EDIT_SCOPES);
        if (scope !== null) deleteOccurrence.mutate({ ...storedReference, scope }, { onSuccess: onClose });
    }

    const completion = useFormSubmit(form, (event) =>
        submitEvent({ ...event, completed: !loaded.completed }).then(onClose),
    );

    return (
        <>
            <FormSheet
                title={t(reference ? "eventEditor.title" : "eventEditor.createTitle")}
                actions={
                    reference && (
                        <>
                            <EventMenu form={form} target={target} reference={reference} onDuplicate={onDuplicate} />
                            <DeleteButton onPress={() => deleteTarget(reference)} />
                        </>
                    )
                }
                secondaryButton={
                    reference && (
                        <Button
                            grows
                            variant="secondary"
                            label={t(loaded.completed ? "eventEditor.markIncomplete" : "eventEditor.markComplete")}
                            onPress={completion.submitForm}
                        />
                    )
                }
                form={form}
                onSubmit={submitEvent}
                onClose={onClose}>
                <Column gap="sm">
                    <TextField
                        control={form.control}
                        name="title"
                        label={t("eventEditor.fields.title")}
                        placeholder={t("eventEditor.fields.title")}
                        hidesLabel
                    />
                    <DividedGroup>
                        <ScheduleRows form={form} target={target} />
                        <DetailRows form={form} target={target} />
                    </DividedGroup>
                    <TextField
                        control={form.control}
                        name="notes"
                        label={t("eventEditor.fields.notes")}
                        placeholder={t("eventEditor.fields.notes")}
                        hidesLabel
                        multiline
                    />
                </Column>
            </FormSheet>
            {scopeSheet}
        </>
    );
}
