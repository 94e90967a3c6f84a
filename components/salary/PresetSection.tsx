import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { SingleSelectChips } from "@/components/ui/SingleSelectChips";
import { useSalaryPresets } from "@/hooks/useSalaryPresets";
import { RATE_NAMES, type SalaryPreset, type SalaryRates } from "@/utils/salary";

interface PresetSectionProps {
    rates: SalaryRates;
    onApply: (preset: SalaryPreset) => void;
    onEdit: (preset: SalaryPreset) => void;
}

export function PresetSection({ rates, onApply, onEdit }: PresetSectionProps): ReactElement {
    const { t } = useTranslation();
    const presetsQuery = useSalaryPresets();
    // Several presets can have the same rates; the one applied last is the selected one.
    const [appliedId, setAppliedId] = useState<string>();
    const matchingPresets = presetsQuery.data?.filter((preset) =>
        RATE_NAMES.every((name) => preset[name] === rates[name]),
    );
    const selectedPreset = matchingPresets?.find(({ id }) => id === appliedId) ?? matchingPresets?.at(-1);

    function applyPreset(preset: SalaryPreset): void {
        setAppliedId(preset.id);
        onApply(preset);
    }

    const editButton = selectedPreset && (
        <IconButton
            icon={PencilSimpleIcon}
            label={t("salary.presets.edit", { name: selectedPreset.name })}
            onPress={() => onEdit(selectedPreset)}
        />
    );

    return (
        <Section title={t("salary.presets.title")} action={editButton}>
            <QueryView query={presetsQuery}>
                {(presets) =>
                    presets.length === 0 ? (
                        <AppText variant="caption">{t("salary.presets.empty")}</AppText>
                    ) : (
                        <SingleSelectChips
                            values={presets}
                            selectedValue={selectedPreset}
                            getLabel={({ name }) => name}
                            onChange={applyPreset}
                        />
                    )
                }
            </QueryView>
        </Section>
    );
}
