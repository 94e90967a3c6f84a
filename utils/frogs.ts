import * as z from "zod";

import { dayKeySchema, idSchema, titleSchema } from "./fieldSchemas";
import { createId } from "./ids";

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
export type EventLink = Pick<Frog, "eventId" | "occurrenceKey">;

export function createEmptyFrog(period: FrogPeriod, periodKey: string, slot: number): Frog {
    return { id: createId(), period, periodKey, slot, text: "", eventId: null, occurrenceKey: null, done: false };
}

/** Returns the lowest slot that none of `frogs` occupies, or undefined if all are taken. */
export function findFreeSlot(frogs: Frog[]): number | undefined {
    return FROG_SLOTS.find((slot) => frogs.every((frog) => frog.slot !== slot));
}

/** Returns the unfinished `previousFrogs` that can still be added to `currentFrogs`. */
export function listCarryOverCandidates(previousFrogs: Frog[], currentFrogs: Frog[]): Frog[] {
    if (findFreeSlot(currentFrogs) === undefined) return [];
    return previousFrogs.filter(({ done, text }) => !done && currentFrogs.every((frog) => frog.text !== text));
}
