import displayNames from "@/assets/data/displayNames.json";
import pppTable from "@/assets/data/ppp.json";
import type { Language } from "@/constants/translations";

import { matchesSearch } from "./textSearch";

export interface Country {
    countryCode: string;
    currency: string;
    /** Units of `currency` per international dollar (World Bank indicator PA.NUS.PPP). */
    factor: number;
    year: number;
}

type NamesByCode = Record<string, Record<Language, string>>;

const COUNTRY_NAMES: NamesByCode = displayNames.countries;
const CURRENCY_NAMES: NamesByCode = displayNames.currencies;
const COUNTRIES_BY_CODE = new Map<string, Country>(pppTable.map((country) => [country.countryCode, country]));

/** The largest economy of each currency that several countries use. */
const PRIMARY_COUNTRY_CODES = ["US", "DE", "AU", "DK", "CM", "CI", "LC", "CW"];

export const COUNTRY_CODES = [...COUNTRIES_BY_CODE.keys()];
export const CURRENCY_CODES = Object.keys(CURRENCY_NAMES);

export function getCountry(countryCode: string): Country {
    const country = COUNTRIES_BY_CODE.get(countryCode);
    if (!country) throw new RangeError(`countryCode must be in the PPP table, received "${countryCode}"`);
    return country;
}

export function getPrimaryCountry(currency: string): Country {
    const countries = pppTable.filter((country) => country.currency === currency);
    const country = countries.find(({ countryCode }) => PRIMARY_COUNTRY_CODES.includes(countryCode)) ?? countries[0];
    if (!country) throw new RangeError(`currency must be in the PPP table, received "${currency}"`);
    return country;
}

export function getCountryName(countryCode: string, language: Language): string {
    return COUNTRY_NAMES[countryCode]?.[language] ?? countryCode;
}

export function getCurrencyName(currency: string, language: Language): string {
    return CURRENCY_NAMES[currency]?.[language] ?? currency;
}

function searchCodes(namesByCode: NamesByCode, searchText: string): string[] {
    return Object.entries(namesByCode)
        .filter(([code, names]) => matchesSearch(`${code} ${names.en} ${names.zh}`, searchText))
        .map(([code]) => code);
}

/** Returns the codes of the countries whose code, English name or Chinese name matches `searchText`. */
export function searchCountries(searchText: string): string[] {
    return searchCodes(COUNTRY_NAMES, searchText);
}

/** Returns the codes of the currencies whose code, English name or Chinese name matches `searchText`. */
export function searchCurrencies(searchText: string): string[] {
    return searchCodes(CURRENCY_NAMES, searchText);
}
