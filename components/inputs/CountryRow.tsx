import type { ReactElement } from "react";
import { countryCodes, CountryList } from "react-native-country-codes-picker";

import { usePreferences } from "@/contexts/preferences";
import { getCountry, getCountryName, searchCountries } from "@/utils/countries";

import { type CodeListProps, CodePickerRow, type CodeRowProps } from "./CodePickerRow";
import { OptionRow } from "./OptionRow";

const LIBRARY_COUNTRY_CODES = new Set(countryCodes.map(({ code }) => code));

function CountryOptions({ codes, selectedCode, onSelect }: CodeListProps): ReactElement {
    const { language } = usePreferences();

    function renderOption(code: string): ReactElement {
        return (
            <OptionRow
                key={code}
                label={getCountryName(code, language)}
                detail={getCountry(code).currency}
                isSelected={code === selectedCode}
                onPress={() => onSelect(code)}
            />
        );
    }

    return (
        <CountryList
            // CountryList ignores changes of showOnly, so a new key remounts it.
            key={codes.join()}
            lang="en"
            showOnly={codes}
            itemTemplate={({ item }) => renderOption(item.code)}
            // The library lacks Curaçao and Kosovo.
            ListFooterComponent={<>{codes.filter((code) => !LIBRARY_COUNTRY_CODES.has(code)).map(renderOption)}</>}
        />
    );
}

export function CountryRow(rowProps: CodeRowProps): ReactElement {
    const { language } = usePreferences();
    return (
        <CodePickerRow
            {...rowProps}
            selectedLabel={getCountryName(rowProps.selectedCode, language)}
            findCodes={searchCountries}
            listComponent={CountryOptions}
        />
    );
}
