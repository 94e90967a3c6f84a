import type { TFunction } from "i18next";

import type { Language } from "@/constants/translations";
import { getCountryName } from "@/utils/countries";

/** In an English sentence, the names of these countries follow "the". */
const CODES_WITH_ARTICLE = new Set("AE BS CF DO FO GB GM KM KY MH MV NL PH PS SB TC US VG VI".split(" "));

/** Returns the name of a country as it reads after "in". */
export function describeCountry(countryCode: string, language: Language, t: TFunction): string {
    const country = getCountryName(countryCode, language);
    return CODES_WITH_ARTICLE.has(countryCode) ? t("workValue.countryWithArticle", { country }) : country;
}
