import * as z from "zod";

import { dayKeySchema, idSchema, titleSchema } from "./fieldSchemas";

export const FROG_PERIODS = ["day", "week"] as const;
export const FROG_SLOTS = [1, 2, 3];

const PERIOD_KEY_SCHEMAS = { day: dayKeySchema, week: z.string().regex(/^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/) };

export const frogSchema = z
    .object({
        id: idSchema,
        period: z.enum(FROG_PERIODS),
        periodKey: z.string(),
        slot: z.number().min(1).max(FROG_SLOTS.length).int(),
        text: titleSchema,
        eventId: idSchema.nullable(),
        occurrenceKey: idSchema.nullable(),
        done: z.boolean(),
    })
    .refine(({ period, periodKey }) => PERIOD_KEY_SCHEMAS[period].safeParse(periodKey).success, {
        path: ["periodKey"],
    });

export type Frog = z.infer<typeof frogSchema>;
export type FrogPeriod = Frog["period"];
