import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldError } from "@/components/inputs/Field";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Checkbox } from "@/components/ui/Checkbox";
import { DividedGroup } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useFormatter } from "@/hooks/useFormatter";
import type { ChecklistFormValues } from "@/utils/handover";
import { describeVacationEvent, type VacationEvent } from "@/utils/handoverEvents";

const PAGE_SIZE = 20;

interface VacationEventPickerProps {
    control: Control<ChecklistFormValues>;
    events: VacationEvent[];
}

export function VacationEventPicker({ control, events }: VacationEventPickerProps): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const {
        field: { value: pickedIds, onChange: setPickedIds },
        fieldState,
    } = useController({ control, name: "eventIds" });
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    const eventIds = events.map(({ eventId }) => eventId);
    const areAllPicked = eventIds.every((id) => pickedIds.includes(id));

    function setEventPicked(eventId: string, isPicked: boolean): void {
        setPickedIds(eventIds.filter((id) => (id === eventId ? isPicked : pickedIds.includes(id))));
    }

    const selectAllButton = (
        <Button
            variant="link"
            label={t(areAllPicked ? "common.clear" : "handover.events.selectAll")}
            onPress={() => setPickedIds(areAllPicked ? [] : eventIds)}
        />
    );

    return (
        <Section title={t("handover.events.title")} action={events.length > 1 && selectAllButton}>
            <AppText variant="caption">
                {t(events.length > 0 ? "handover.events.hint" : "handover.events.empty")}
            </AppText>
            <FieldError message={fieldState.error?.message} />
            <DividedGroup>
                {events.slice(0, visibleCount).map((event) => (
                    <ListRow
                        key={event.eventId}
                        label={event.title}
                        caption={describeVacationEvent(event, t, formatter)}
                        accessory={
                            <Checkbox
                                label={event.title}
                                isChecked={pickedIds.includes(event.eventId)}
                                onChange={(isPicked) => setEventPicked(event.eventId, isPicked)}
                            />
                        }
                    />
                ))}
            </DividedGroup>
            {events.length > visibleCount && (
                <Button
                    variant="secondary"
                    label={t("handover.events.showMore")}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </Section>
    );
}
