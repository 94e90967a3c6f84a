import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "./Chip";
import { ChipGroup } from "./ChipGroup";

interface ChipFilterProps<Value> {
    values: readonly Value[];
    /** Null selects the first chip, which clears the filter. */
    selectedValue: Value | null;
    getLabel: (value: Value) => string;
    onChange: (value: Value | null) => void;
    allLabel?: string;
}

export function ChipFilter<Value extends string>({
    values,
    selectedValue,
    getLabel,
    onChange,
    allLabel,
}: ChipFilterProps<Value>): ReactElement {
    const { t } = useTranslation();
    return (
        <ChipGroup scrolls>
            {[null, ...values].map((value) => (
                <Chip
                    key={String(value)}
                    role="radio"
                    label={value === null ? (allLabel ?? t("common.all")) : getLabel(value)}
                    isSelected={value === selectedValue}
                    onPress={() => onChange(value)}
                />
            ))}
        </ChipGroup>
    );
}
