import type { ColorScheme } from "@/constants/colors";
import type { Language } from "@/constants/translations";
import type { Formatter } from "@/utils/formatter";
import type { DeviceLocale } from "@/utils/locale";

import { createRequiredContext } from "./createRequiredContext";

/** The user's settings resolved against the device's. */
export interface Preferences {
    colorScheme: ColorScheme;
    language: Language;
    locale: DeviceLocale;
    timeZone: string;
    formatter: Formatter;
}

export const [PreferencesContext, usePreferences] = createRequiredContext<Preferences>("PreferencesContext");
