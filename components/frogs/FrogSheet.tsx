import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/inputs/Field";
import { FormSheet } from "@/components/inputs/FormSheet";
import { TextField } from "@/components/inputs/TextField";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { ListRow } from "@/components/ui/ListRow";
import { useDeleteFrog, useLinkedOccurrence, useSaveFrog } from "@/hooks/useFrogs";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import type { Occurrence } from "@/utils/events";
import { type Frog, frogSchema } from "@/utils/frogs";
import type { DateRange } from "@/utils/periods";

import { EventLinkSheet } from "./EventLinkSheet";

interface FrogSheetProps {
    /** A stored frog, or a new one whose text is still empty. */
    frog: Frog;
    /** The frog's period, whose events can be linked. */
    range: DateRange;
    onClose: () => void;
}

export function FrogSheet({ frog, range, onClose }: FrogSheetProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(frogSchema, frog);
    const [eventId, occurrenceKey] = useWatch({ control: form.control, name: ["eventId", "occurrenceKey"] });
    const { data: linkedOccurrence } = useLinkedOccurrence({ eventId, occurrenceKey });
    const saveFrog = useSaveFrog();
    const deleteFrog = useDeleteFrog();
    const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
    const isStored = frog.text !== "";

    /** The event's title becomes the frog's text, unless the user has typed their own. */
    function linkOccurrence(occurrence: Occurrence | null): void {
        const text = form.getValues("text").trim();
        form.setValue("eventId", occurrence?.eventId ?? null, { shouldDirty: true });
        form.setValue("occurrenceKey", occurrence?.occurrenceKey ?? null, { shouldDirty: true });
        if (occurrence && (text === "" || text === linkedOccurrence?.title)) {
            form.setValue("text", occurrence.title, { shouldDirty: true, shouldValidate: true });
        }
        setIsLinkSheetOpen(false);
    }

    return (
        <>
            <FormSheet
                title={t(isStored ? "frogs.editTitle" : "frogs.createTitle")}
                actions={
                    isStored && <DeleteButton onPress={() => deleteFrog.mutate(frog.id, { onSuccess: onClose })} />
                }
                form={form}
                onSubmit={saveFrog.mutateAsync}
                onClose={onClose}>
                <TextField
                    control={form.control}
                    name="text"
                    label={t("frogs.text")}
                    placeholder={t(`frogs.placeholder.${frog.period}`)}
                />
                <Field hint={t("frogs.link.hint")}>
                    <ListRow
                        icon={CalendarBlankIcon}
                        label={t("frogs.link.label")}
                        value={linkedOccurrence?.title ?? t("frogs.link.none")}
                        onPress={() => setIsLinkSheetOpen(true)}
                    />
                </Field>
            </FormSheet>
            {isLinkSheetOpen && (
                <EventLinkSheet
                    period={frog.period}
                    range={range}
                    isLinked={eventId !== null}
                    onSelect={linkOccurrence}
                    onClose={() => setIsLinkSheetOpen(false)}
                />
            )}
        </>
    );
}
