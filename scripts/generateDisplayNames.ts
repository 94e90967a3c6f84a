// Hermes has no Intl.DisplayNames, so country and currency names are generated from Node's CLDR data.
import { writeFileSync } from "node:fs";

import pppTable from "@/assets/data/ppp.json";

const OUTPUT_PATH = "assets/data/displayNames.json";

function getDisplayNames(type: "region" | "currency", codes: string[]): Record<string, unknown> {
    const english = new Intl.DisplayNames("en", { type });
    const chinese = new Intl.DisplayNames("zh-Hans", { type });
    return Object.fromEntries(codes.sort().map((code) => [code, { en: english.of(code), zh: chinese.of(code) }]));
}

const countryCodes = pppTable.map((entry) => entry.countryCode);
const currencyCodes = pppTable.map((entry) => entry.currency);
const displayNames = {
    countries: getDisplayNames("region", countryCodes),
    currencies: getDisplayNames("currency", currencyCodes),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(displayNames, null, 4)}\n`);
