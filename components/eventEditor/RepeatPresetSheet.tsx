import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionRow } from "@/components/inputs/OptionRow";
import { DividedGroup } from "@/components/ui/Divider";
import { Sheet } from "@/components/ui/Sheet";
import { useFormatter } from "@/hooks/useFormatter";
import type { RepeatableEvent } from "@/utils/events";
import { describeRepeat } from "@/utils/repeatDescriptions";
import { listPresetRules } from "@/utils/repeatPresets";

export interface RepeatProps {
    event: RepeatableEvent;
    onChange: (recurrenceRule: string | null) => void;
}

interface RepeatPresetSheetProps extends RepeatProps {
    onCustomize: () => void;
    onClose: () => void;
}

export function RepeatPresetSheet({ event, onChange, onCustomize, onClose }: RepeatPresetSheetProps): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    // Descriptions are compared because one schedule can be written as several different rules.
    const selectedLabel = describeRepeat(event, t, formatter);
    const options = [null, ...listPresetRules(event)].map((recurrenceRule) => {
        const label = describeRepeat({ ...event, recurrenceRule }, t, formatter);
        return { recurrenceRule, label, isSelected: label === selectedLabel };
    });

    return (
        <Sheet title={t("eventEditor.fields.repeat")} onClose={onClose}>
            <DividedGroup>
                {options.map(({ recurrenceRule, label, isSelected }) => (
                    <OptionRow
                        key={label}
                        label={label}
                        isSelected={isSelected}
                        onPress={() => {
                            if (!isSelected) onChange(recurrenceRule);
                            onClose();
                        }}
                    />
                ))}
                <OptionRow
                    label={t("eventEditor.repeat.custom")}
                    isSelected={!options.some(({ isSelected }) => isSelected)}
                    onPress={onCustomize}
                />
            </DividedGroup>
        </Sheet>
    );
}
