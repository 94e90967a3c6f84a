import { addDays } from "date-fns/addDays";

import englishItems from "@/assets/data/handoverTemplates.en.json";
import chineseItems from "@/assets/data/handoverTemplates.zh.json";
import type { Language } from "@/constants/translations";

import { createChecklistItem, HANDOVER_TYPES, type HandoverChecklist, type HandoverTemplate } from "./handover";
import { I18N_INSTANCES } from "./i18n";
import { createId } from "./ids";
import { getDayKey, getPeriodRange } from "./periods";

const ITEM_ASSETS = { en: englishItems, zh: chineseItems };

/** What a built-in template, one of the user's templates and a checklist have in common. */
export type TemplateContent = Pick<HandoverTemplate, "id" | "type" | "title" | "items">;

export function isOwnTemplate(template: TemplateContent): template is HandoverTemplate {
    return "createdAt" in template;
}

/** The id of a built-in template is its type. */
export function listBuiltInTemplates(language: Language): TemplateContent[] {
    return HANDOVER_TYPES.map((type) => ({
        id: type,
        type,
        title: I18N_INSTANCES[language].t(`handover.builtInTitles.${type}`),
        items: ITEM_ASSETS[language][type].map((text, index) => ({ id: `${type}-${index}`, text, note: "" })),
    }));
}

/** Copies the texts and notes of `source`. Ticks, owners and dates belong to one handover, so they are left out. */
export function createTemplate({ type, title, items }: TemplateContent, now: Date): HandoverTemplate {
    return {
        id: createId(),
        type,
        title,
        items: items.map(({ id, text, note }) => ({ id, text, note })),
        createdAt: now.toISOString(),
    };
}

/** Leaves out the items that were made from calendar events, which belong to one vacation. */
export function convertToTemplate(checklist: HandoverChecklist, now: Date): HandoverTemplate {
    return createTemplate({ ...checklist, items: checklist.items.filter(({ eventId }) => eventId === null) }, now);
}

/** A vacation initially runs from Monday to Friday of the week after `now`. */
export function createChecklist({ type, title, items }: TemplateContent, now: Date): HandoverChecklist {
    const nextMonday = getPeriodRange("week", now).end;
    const isVacation = type === "vacation";
    return {
        id: createId(),
        type,
        title,
        items: items.map(createChecklistItem),
        startDate: isVacation ? getDayKey(nextMonday) : null,
        endDate: isVacation ? getDayKey(addDays(nextMonday, 4)) : null,
        createdAt: now.toISOString(),
    };
}
