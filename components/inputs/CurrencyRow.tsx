import type { ReactElement } from "react";

import { List } from "@/components/ui/List";
import { usePreferences } from "@/contexts/preferences";
import { getCurrencyName, searchCurrencies } from "@/utils/countries";

import { type CodeListProps, CodePickerRow, type CodeRowProps } from "./CodePickerRow";

function CurrencyOptions({ codes, renderOption }: CodeListProps): ReactElement {
    return <List data={codes} keyExtractor={(code) => code} renderItem={({ item }) => renderOption(item)} />;
}

export function CurrencyRow(rowProps: CodeRowProps): ReactElement {
    const { language } = usePreferences();
    return (
        <CodePickerRow
            {...rowProps}
            selectedLabel={rowProps.selectedCode}
            findCodes={searchCurrencies}
            describeCode={(code) => ({ label: getCurrencyName(code, language), detail: code })}
            listComponent={CurrencyOptions}
        />
    );
}
