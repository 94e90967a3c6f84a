import { getCalendars, getLocales } from "expo-localization";
import { openBrowserAsync } from "expo-web-browser";
import { Appearance, AppState } from "react-native";

import type { Device } from "@/api/services";

export const systemDevice: Device = {
    getLocale() {
        const [locale] = getLocales();
        return {
            languageTag: locale.languageTag,
            regionCode: locale.regionCode,
            decimalSeparator: locale.decimalSeparator ?? ".",
            groupSeparator: locale.digitGroupingSeparator ?? "",
            uses24HourClock: getCalendars()[0].uses24hourClock,
        };
    },
    setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    isInForeground: () => AppState.currentState === "active",
    subscribeToForeground(listener) {
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "active") listener();
        });
        return () => subscription.remove();
    },
    async openUrl(url) {
        await openBrowserAsync(url);
    },
};
