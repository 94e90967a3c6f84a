// react-native-country-codes-picker publishes TSX source that fails the type check, so tsconfig.json points tsc here.
import type { ComponentType, ReactElement } from "react";

interface CountryItem {
    code: string;
}

interface CountryListProps {
    lang: "en";
    showOnly: string[];
    itemTemplate: ComponentType<{ item: CountryItem }>;
    ListFooterComponent?: ReactElement;
}

export const countryCodes: CountryItem[];
export const CountryList: ComponentType<CountryListProps>;
