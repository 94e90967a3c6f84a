import type { ReactElement } from "react";

import { Chip } from "./Chip";
import { ChipGroup } from "./ChipGroup";

interface SingleSelectChipsProps<Value> {
    values: readonly Value[];
    /** No chip is selected if this is not one of `values`. */
    selectedValue: Value | undefined;
    getLabel: (value: Value) => string;
    onChange: (value: Value) => void;
    scrolls?: boolean;
}

export function SingleSelectChips<Value>({
    values,
    selectedValue,
    getLabel,
    onChange,
    scrolls,
}: SingleSelectChipsProps<Value>): ReactElement {
    return (
        <ChipGroup scrolls={scrolls}>
            {values.map((value, index) => (
                <Chip
                    key={index}
                    role="radio"
                    label={getLabel(value)}
                    isSelected={value === selectedValue}
                    onPress={() => onChange(value)}
                />
            ))}
        </ChipGroup>
    );
}
