import type { ReactElement } from "react";

import { List } from "@/components/ui/List";
import { usePreferences } from "@/contexts/preferences";
import { getCurrencyName, searchCurrencies } from "@/utils/countries";

import { type CodeListProps, CodePickerRow, type CodeRowProps } from "./CodePickerRow";
import { OptionRow } from "./OptionRow";

function CurrencyOptions({ codes, selectedCode, onSelect }: CodeListProps): ReactElement {
    const { language } = usePreferences();
    return (
        <List
            data={codes}
            keyExtractor={(code) => code}
            renderItem={({ item: code }) => (
                <OptionRow
                    label={getCurrencyName(code, language)}
                    detail={code}
                    isSelected={code === selectedCode}
                    onPress={() => onSelect(code)}
                />
            )}
        />
    );
}

export function CurrencyRow(rowProps: CodeRowProps): ReactElement {
    return (
        <CodePickerRow
            {...rowProps}
            selectedLabel={rowProps.selectedCode}
            findCodes={searchCurrencies}
            listComponent={CurrencyOptions}
        />
    );
}
