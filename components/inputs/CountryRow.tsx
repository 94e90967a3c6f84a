import { Fragment, type ReactElement } from "react";
import { countryCodes, CountryList } from "react-native-country-codes-picker";

import { usePreferences } from "@/contexts/preferences";
import { getCountry, getCountryName, searchCountries } from "@/utils/countries";

import { type CodeListProps, CodePickerRow, type CodeRowProps } from "./CodePickerRow";

const LIBRARY_COUNTRY_CODES = new Set(countryCodes.map(({ code }) => code));

function CountryOptions({ codes, renderOption }: CodeListProps): ReactElement {
    // The library lacks Curaçao and Kosovo.
    const unlistedCodes = codes.filter((code) => !LIBRARY_COUNTRY_CODES.has(code));
    return (
        <CountryList
            // CountryList ignores changes of showOnly, so a new key remounts it.
            key={codes.join()}
            lang="en"
            showOnly={codes}
            itemTemplate={({ item }) => renderOption(item.code)}
            ListFooterComponent={
                <>
                    {unlistedCodes.map((code) => (
                        <Fragment key={code}>{renderOption(code)}</Fragment>
                    ))}
                </>
            }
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
            describeCode={(code) => ({ label: getCountryName(code, language), detail: getCountry(code).currency })}
            listComponent={CountryOptions}
        />
    );
}
