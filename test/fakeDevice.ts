import type { Device } from "@/api/services";
import type { DeviceLocale } from "@/utils/locale";
import type { Settings } from "@/utils/settings";

export const LOCALES = {
    "en-US": {
        languageTag: "en-US",
        regionCode: "US",
        decimalSeparator: ".",
        groupSeparator: ",",
        uses24HourClock: true,
    },
    "de-DE": {
        languageTag: "de-DE",
        regionCode: "DE",
        decimalSeparator: ",",
        groupSeparator: ".",
        uses24HourClock: true,
    },
    "zh-CN": {
        languageTag: "zh-CN",
        regionCode: "CN",
        decimalSeparator: ".",
        groupSeparator: ",",
        uses24HourClock: true,
    },
    "fr-FR": {
        languageTag: "fr-FR",
        regionCode: "FR",
        decimalSeparator: ",",
        groupSeparator: "\u202f",
        uses24HourClock: true,
    },
    "en-IN": {
        languageTag: "en-IN",
        regionCode: "IN",
        decimalSeparator: ".",
        groupSeparator: ",",
        uses24HourClock: false,
    },
} satisfies Record<string, DeviceLocale>;

export class FakeDevice implements Device {
    theme: Settings["theme"] = "system";
    openedUrls: string[] = [];

    private isActive = true;
    private readonly listeners = new Set<() => void>();

    constructor(public locale: DeviceLocale) {}

    getLocale = () => this.locale;

    isInForeground = () => this.isActive;

    setTheme(theme: Settings["theme"]) {
        this.theme = theme;
    }

    subscribeToForeground(listener: () => void) {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }

    async openUrl(url: string) {
        this.openedUrls.push(url);
    }

    enterBackground() {
        this.isActive = false;
    }

    enterForeground() {
        this.isActive = true;
        for (const listener of [...this.listeners]) listener();
    }
}
