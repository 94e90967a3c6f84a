import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";

import { type Preferences, PreferencesContext } from "@/contexts/preferences";
import { useServices } from "@/contexts/services";
import { useSettingsQuery } from "@/hooks/useSettings";
import { useTimeZone } from "@/hooks/useTimeZone";
import { createFormatter } from "@/utils/formatter";
import { I18N_INSTANCES } from "@/utils/i18n";
import { resolveLanguage } from "@/utils/locale";

/** Follows the device until the settings have loaded, so that the database error screen is themed and translated. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
    const { device } = useServices();
    const { data: settings } = useSettingsQuery();
    const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
    const timeZone = useTimeZone();
    const [locale, setLocale] = useState(device.getLocale);
    const theme = settings?.theme ?? "system";
    const colorScheme = theme === "system" ? systemScheme : theme;
    const language = resolveLanguage(settings?.language ?? "system", locale);

    useEffect(() => device.subscribeToForeground(() => setLocale(device.getLocale())), [device]);
    useEffect(() => device.setTheme(theme), [device, theme]);

    const preferences = useMemo<Preferences>(
        () => ({ colorScheme, language, locale, timeZone, formatter: createFormatter(language, locale, timeZone) }),
        [colorScheme, language, locale, timeZone],
    );

    return (
        <PreferencesContext value={preferences}>
            <I18nextProvider i18n={I18N_INSTANCES[language]}>{children}</I18nextProvider>
        </PreferencesContext>
    );
}
