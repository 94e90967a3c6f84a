import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SingleSelectChips } from "./SingleSelectChips";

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
        <SingleSelectChips
            scrolls
            values={[null, ...values]}
            selectedValue={selectedValue}
            getLabel={(value) => (value === null ? (allLabel ?? t("common.all")) : getLabel(value))}
            onChange={onChange}
        />
    );
}
