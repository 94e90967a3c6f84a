import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/inputs/FormScreen";
import { TextField } from "@/components/inputs/TextField";
import { QueryView } from "@/components/ui/QueryView";
import { useFormatter } from "@/hooks/useFormatter";
import { useSaveChecklist, useVacationEvents } from "@/hooks/useHandoverChecklists";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { checklistFormSchema, type ChecklistFormValues, type HandoverChecklist } from "@/utils/handover";
import { createEventItem } from "@/utils/handoverEvents";

import { VacationDateRows } from "./VacationDateRows";
import { VacationEventPicker } from "./VacationEventPicker";

interface ChecklistFormProps {
    title: string;
    hint?: string;
    initialChecklist: HandoverChecklist;
    onSaved: (checklistId: string) => void;
}

/** Edits the title of a checklist and, for a vacation, its dates and the calendar events that become items. */
export function ChecklistForm({ title, hint, initialChecklist, onSaved }: ChecklistFormProps): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const form = useSchemaForm(checklistFormSchema, { ...initialChecklist, eventIds: [] });
    const [startDate, endDate] = useWatch({ control: form.control, name: ["startDate", "endDate"] });
    const eventsQuery = useVacationEvents({ startDate, endDate });
    const saveChecklist = useSaveChecklist();

    const listedEventIds = new Set(initialChecklist.items.map(({ eventId }) => eventId));
    const offeredEvents = (eventsQuery.data ?? []).filter(({ eventId }) => !listedEventIds.has(eventId));

    async function submitChecklist({ eventIds, ...checklist }: ChecklistFormValues): Promise<void> {
        const eventItems = offeredEvents
            .filter(({ eventId }) => eventIds.includes(eventId))
            .map((event) => createEventItem(event, t, formatter));
        await saveChecklist.mutateAsync({ ...checklist, items: [...eventItems, ...checklist.items] });
        onSaved(checklist.id);
    }

    return (
        <FormScreen title={title} form={form} onSubmit={submitChecklist}>
            <TextField control={form.control} name="title" label={t("handover.form.name")} hint={hint} />
            {startDate !== null && endDate !== null && (
                <>
                    <VacationDateRows form={form} startDate={startDate} endDate={endDate} />
                    <QueryView query={eventsQuery}>
                        {() => <VacationEventPicker control={form.control} events={offeredEvents} />}
                    </QueryView>
                </>
            )}
        </FormScreen>
    );
}
