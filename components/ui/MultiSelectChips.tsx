import type { ReactElement } from "react";

import { Chip } from "./Chip";
import { ChipGroup } from "./ChipGroup";

interface MultiSelectChipsProps<Value> {
    values: readonly Value[];
    selectedValues: readonly Value[];
    getLabel: (value: Value) => string;
    /** Receives the selection in the order of `values`. */
    onChange: (selectedValues: Value[]) => void;
}

export function MultiSelectChips<Value extends string | number>({
    values,
    selectedValues,
    getLabel,
    onChange,
}: MultiSelectChipsProps<Value>): ReactElement {
    function toggleValue(toggledValue: Value): void {
        onChange(values.filter((value) => selectedValues.includes(value) !== (value === toggledValue)));
    }

    return (
        <ChipGroup>
            {values.map((value) => (
                <Chip
                    key={value}
                    role="checkbox"
                    label={getLabel(value)}
                    isSelected={selectedValues.includes(value)}
                    onPress={() => toggleValue(value)}
                />
            ))}
        </ChipGroup>
    );
}
