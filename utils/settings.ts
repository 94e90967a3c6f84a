import * as z from "zod";

import { LANGUAGES } from "@/constants/translations";

import { COUNTRY_CODES, getCountry, getPrimaryCountry } from "./countries";
import { countryCodeSchema, currencySchema, instantSchema } from "./fieldSchemas";

const FALLBACK_COUNTRY_CODE = "US";

export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;
export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export const coolMinSchema = z.number().min(1).max(1440).int();

export const settingsSchema = z.object({
    currency: currencySchema,
    homeCountryCode: countryCodeSchema,
    language: z.enum(LANGUAGE_PREFERENCES),
    theme: z.enum(THEME_PREFERENCES),
    focusMin: z.number().min(1).max(180).int(),
    breakMin: z.number().min(1).max(60).int(),
    longBreakMin: z.number().min(1).max(120).int(),
    focusGoalMin: z.number().min(1).max(960).int(),
    defaultCoolMin: coolMinSchema,
    lastExportAt: instantSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(regionCode: string | null): Settings {
    const homeCountryCode = COUNTRY_CODES.find((code) => code === regionCode) ?? FALLBACK_COUNTRY_CODE;
    return {
        currency: getCountry(homeCountryCode).currency,
        homeCountryCode,
        language: "system",
        theme: "system",
        focusMin: 25,
        breakMin: 5,
        longBreakMin: 15,
        focusGoalMin: 120,
        defaultCoolMin: 10,
        lastExportAt: null,
    };
}

/** Applies `changes` and keeps the invariant that the home country uses the default currency. */
export function mergeSettings(settings: Settings, changes: Partial<Settings>): Settings {
    const merged = settingsSchema.parse({ ...settings, ...changes });
    const homeCurrency = getCountry(merged.homeCountryCode).currency;
    if (homeCurrency === merged.currency) return merged;
    if (changes.homeCountryCode) return { ...merged, currency: homeCurrency };
    return { ...merged, homeCountryCode: getPrimaryCountry(merged.currency).countryCode };
}
