import { FunnelSimpleIcon } from "phosphor-react-native/src/icons/FunnelSimple";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { MultiSelectChips } from "@/components/ui/MultiSelectChips";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { type CalendarFilter, EMPTY_FILTER } from "@/utils/calendarViews";
import { EVENT_CATEGORIES, EVENT_PRIORITIES } from "@/utils/events";

interface FilterProps {
    filter: CalendarFilter;
    onChange: (filter: CalendarFilter) => void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterProps & { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet
            title={t("calendar.filter.title")}
            onClose={onClose}
            footer={<Button label={t("common.done")} onPress={onClose} />}>
            <Section title={t("eventEditor.fields.category")}>
                <MultiSelectChips
                    values={EVENT_CATEGORIES}
                    selectedValues={filter.categories}
                    getLabel={(category) => t(`events.categories.${category}`)}
                    onChange={(categories) => onChange({ ...filter, categories })}
                />
            </Section>
            <Section title={t("eventEditor.fields.priority")}>
                <MultiSelectChips
                    values={EVENT_PRIORITIES}
                    selectedValues={filter.priorities}
                    getLabel={(priority) => t(`events.priorities.${priority}`)}
                    onChange={(priorities) => onChange({ ...filter, priorities })}
                />
            </Section>
        </Sheet>
    );
}

/** Shows that a filter hides events, and what it selects. */
export function FilterSummary({ filter, onChange, onEdit }: FilterProps & { onEdit: () => void }): ReactElement {
    const { t } = useTranslation();
    const labels = [
        ...filter.categories.map((category) => t(`events.categories.${category}`)),
        ...filter.priorities.map((priority) => t(`events.priorities.${priority}`)),
    ];
    return (
        <ChipGroup scrolls>
            <Chip isSelected icon={FunnelSimpleIcon} label={labels.join(" · ")} onPress={onEdit} />
            <Chip icon={XIcon} label={t("calendar.filter.clear")} onPress={() => onChange(EMPTY_FILTER)} />
        </ChipGroup>
    );
}
