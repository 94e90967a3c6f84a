// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";

import { createInstance, type i18n, type ParseKeys } from "i18next";

import { type Language, MESSAGE_GROUPS } from "@/constants/translations";

export type MessageKey = ParseKeys;

function createI18n(language: Language): i18n {
    const groups = Object.entries(MESSAGE_GROUPS).map(([name, messages]) => [name, messages[language]]);
    const instance = createInstance({
        lng: language,
        resources: { [language]: { translation: Object.fromEntries(groups) } },
        initAsync: false,
        showSupportNotice: false,
        // Messages are rendered as plain text, never as HTML.
        interpolation: { escapeValue: false },
    });
    void instance.init();
    return instance;
}

export const I18N_INSTANCES: Record<Language, i18n> = { en: createI18n("en"), zh: createI18n("zh") };
