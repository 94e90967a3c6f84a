import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import * as z from "zod";

import {
    dayKeySchema,
    idSchema,
    instantSchema,
    longTextSchema,
    reportIssue,
    shortTextSchema,
    titleSchema,
} from "./fieldSchemas";
import { parseDayKey } from "./periods";

const MAX_VACATION_DAY_COUNT = 366;

export const HANDOVER_TYPES = ["vacation", "resignation", "project"] as const;
export const MAX_HANDOVER_ITEM_COUNT = 200;

/** The first and the last day of a vacation. Both are null for the other types. */
export interface VacationDates {
    startDate: string | null;
    endDate: string | null;
}

function countVacationDays({ startDate, endDate }: VacationDates): number {
    if (startDate === null || endDate === null) return 1;
    return differenceInCalendarDays(parseDayKey(endDate), parseDayKey(startDate)) + 1;
}

function hasUniqueIds(items: { id: string }[]): boolean {
    return new Set(items.map(({ id }) => id)).size === items.length;
}

export const templateItemSchema = z.object({ id: idSchema, text: titleSchema, note: longTextSchema });
export const checklistItemSchema = templateItemSchema.extend({
    done: z.boolean(),
    owner: shortTextSchema,
    dueDate: dayKeySchema.nullable(),
    /** The calendar event that the item was made from. The item outlives it. */
    eventId: idSchema.nullable(),
});

export const vacationDatesSchema = z
    .object({ startDate: dayKeySchema.nullable(), endDate: dayKeySchema.nullable() })
    .refine((dates) => countVacationDays(dates) >= 1, reportIssue("handover.errors.endBeforeStart", "endDate"))
    .refine(
        (dates) => countVacationDays(dates) <= MAX_VACATION_DAY_COUNT,
        reportIssue("handover.errors.tooManyDays", "endDate"),
    );

export const handoverTemplateSchema = z.object({
    id: idSchema,
    type: z.enum(HANDOVER_TYPES),
    title: titleSchema,
    items: z.array(templateItemSchema).max(MAX_HANDOVER_ITEM_COUNT).refine(hasUniqueIds),
    createdAt: instantSchema,
});

export const handoverChecklistSchema = vacationDatesSchema.safeExtend({
    ...handoverTemplateSchema.shape,
    items: z.array(checklistItemSchema).max(MAX_HANDOVER_ITEM_COUNT).refine(hasUniqueIds),
});

/** Adds the calendar events that the user has picked to become items. */
export const checklistFormSchema = handoverChecklistSchema
    .safeExtend({ eventIds: z.array(idSchema) })
    .refine(
        ({ items, eventIds }) => items.length + eventIds.length <= MAX_HANDOVER_ITEM_COUNT,
        reportIssue("handover.errors.tooManyItems", "eventIds"),
    );

export type HandoverType = (typeof HANDOVER_TYPES)[number];
export type TemplateItem = z.infer<typeof templateItemSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type HandoverTemplate = z.infer<typeof handoverTemplateSchema>;
export type HandoverChecklist = z.infer<typeof handoverChecklistSchema>;
export type ChecklistFormValues = z.infer<typeof checklistFormSchema>;

export interface ChecklistProgress {
    doneCount: number;
    itemCount: number;
}

export type ChecklistSummary = Pick<HandoverChecklist, "id" | "type" | "title"> & VacationDates & ChecklistProgress;

export function createChecklistItem(item: TemplateItem): ChecklistItem {
    return { ...item, done: false, owner: "", dueDate: null, eventId: null };
}

export function calculateProgress(items: ChecklistItem[]): ChecklistProgress {
    return { doneCount: items.filter(({ done }) => done).length, itemCount: items.length };
}

export function removeItem<Item extends TemplateItem>(items: Item[], itemId: string): Item[] {
    return items.filter(({ id }) => id !== itemId);
}

/** Returns `items` with `item` at `index`. That adds it, or edits and moves the item that has the same id. */
export function upsertItem<Item extends TemplateItem>(items: Item[], item: Item, index: number): Item[] {
    const otherItems = removeItem(items, item.id);
    return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}
