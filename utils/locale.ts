import type { Language } from "@/constants/translations";

import type { NumberSeparators } from "./numberInput";

export interface DeviceLocale extends NumberSeparators {
    /** BCP 47 tag, such as "de-DE". */
    languageTag: string;
    regionCode: string | null;
    uses24HourClock: boolean | null;
}

export function resolveLanguage(preference: Language | "system", locale: DeviceLocale): Language {
    if (preference !== "system") return preference;
    return locale.languageTag.startsWith("zh") ? "zh" : "en";
}

/** Dates take their words from the app's language and their field order from the device's region. */
export function getDateLocaleTag(language: Language, { regionCode }: DeviceLocale): string {
    const subtags = [language === "zh" ? "zh-Hans" : language, regionCode, "u-ca-gregory"];
    return subtags.filter(Boolean).join("-");
}
