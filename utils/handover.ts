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

export const HANDOVER_TYPES = ["vacation", "resignation", "project"] as const;
export const MAX_HANDOVER_ITEM_COUNT = 200;

export const templateItemSchema = z.object({ id: idSchema, text: titleSchema, note: longTextSchema });
export const checklistItemSchema = templateItemSchema.extend({
    done: z.boolean(),
    owner: shortTextSchema,
    dueDate: dayKeySchema.nullable(),
    /** The calendar event that the item was made from. The item outlives it. */
    eventId: idSchema.nullable(),
});

export const handoverTemplateSchema = z.object({
    id: idSchema,
    type: z.enum(HANDOVER_TYPES),
    title: titleSchema,
    items: z.array(templateItemSchema).max(MAX_HANDOVER_ITEM_COUNT),
    createdAt: instantSchema,
});

export const handoverChecklistSchema = handoverTemplateSchema
    .extend({
        items: z.array(checklistItemSchema).max(MAX_HANDOVER_ITEM_COUNT),
        /** The first and the last day of a vacation; null for the other types. */
        startDate: dayKeySchema.nullable(),
        endDate: dayKeySchema.nullable(),
    })
    .refine(
        ({ startDate, endDate }) => startDate === null || endDate === null || startDate <= endDate,
        reportIssue("errors.invalid", "endDate"),
    );

export type HandoverType = (typeof HANDOVER_TYPES)[number];
export type TemplateItem = z.infer<typeof templateItemSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type HandoverTemplate = z.infer<typeof handoverTemplateSchema>;
export type HandoverChecklist = z.infer<typeof handoverChecklistSchema>;
