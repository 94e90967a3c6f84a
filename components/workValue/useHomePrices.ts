import { useTranslation } from "react-i18next";

import { usePreferences } from "@/contexts/preferences";
import { useSettings } from "@/hooks/useSettings";
import { getCountry } from "@/utils/countries";
import { MISSING_VALUE } from "@/utils/formatter";

import { describeCountry } from "./describeCountry";

interface HomePrices {
    countryName: string;
    currency: string;
    /** Units of `currency` per international dollar. */
    factor: number;
    formatScore: (score: number | null) => string;
}

/** Scores are stored in international dollars and shown as what they buy in the user's home country. */
export function useHomePrices(): HomePrices {
    const { t } = useTranslation();
    const { language, formatter } = usePreferences();
    const homeCountry = getCountry(useSettings().homeCountryCode);
    return {
        ...homeCountry,
        countryName: describeCountry(homeCountry.countryCode, language, t),
        formatScore: (score) =>
            score === null ? MISSING_VALUE : formatter.formatNumber(score * homeCountry.factor, 1),
    };
}
