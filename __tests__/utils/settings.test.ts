import { COUNTRY_CODES, CURRENCY_CODES, getCountry, getCountryName, searchCountries } from "@/utils/countries";
import { createDefaultSettings, mergeSettings } from "@/utils/settings";

test("the PPP table has 197 countries and 139 currencies", () => {
    expect([COUNTRY_CODES.length, CURRENCY_CODES.length]).toEqual([197, 139]);
});

test.each(["en", "zh"])("every country is found by its %s name", (language) => {
    expect(COUNTRY_CODES.filter((code) => !searchCountries(getCountryName(code, language)).includes(code))).toEqual([]);
});

test.each([
    ["FR", "FR", "EUR"],
    ["AQ", "US", "USD"],
    [null, "US", "USD"],
])("region %s starts with home country %s and %s", (regionCode, homeCountryCode, currency) => {
    expect(createDefaultSettings(regionCode)).toMatchObject({ homeCountryCode, currency });
});

test("the home country uses the default currency after any currency change", () => {
    const homeCurrencies = CURRENCY_CODES.map(
        (currency) => getCountry(mergeSettings(createDefaultSettings("FR"), { currency }).homeCountryCode).currency,
    );

    expect(homeCurrencies).toEqual(CURRENCY_CODES);
});

test("changing the home country changes the default currency", () => {
    expect(mergeSettings(createDefaultSettings("FR"), { homeCountryCode: "JP" }).currency).toBe("JPY");
});
