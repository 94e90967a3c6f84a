import type { TFunction } from "i18next";

import type { Language } from "@/constants/translations";
import { createFormatter, type Formatter } from "@/utils/formatter";
import { I18N_INSTANCES } from "@/utils/i18n";
import { resolveLanguage } from "@/utils/locale";
import { createDefaultSettings, type Settings } from "@/utils/settings";

import type { Executor } from "./database/database";
import { prepareQuery } from "./database/queries";
import { settings } from "./database/schema/settings";
import type { Device, Services } from "./services";

export interface Localization {
    language: Language;
    t: TFunction;
    formatter: Formatter;
}

const getSettingsQuery = prepareQuery((db) => db.select().from(settings));

export async function selectSettings(db: Executor, device: Device): Promise<Settings> {
    return (await getSettingsQuery(db).get()) ?? createDefaultSettings(device.getLocale().regionCode);
}

export function getSettings({ database, device }: Services): Promise<Settings> {
    return database.read((db) => selectSettings(db, device));
}

/** Returns what an operation needs to write text for the user outside a component. */
export async function selectLocalization(db: Executor, { device, clock }: Services): Promise<Localization> {
    const locale = device.getLocale();
    const language = resolveLanguage((await selectSettings(db, device)).language, locale);
    return {
        language,
        t: I18N_INSTANCES[language].t,
        formatter: createFormatter(language, locale, clock.getTimeZone()),
    };
}
