import * as z from "zod";

import { DAY_MS } from "@/constants/time";

import { currencySchema, instantSchema } from "./fieldSchemas";

const MAX_RATE = 1e9;

/** One unit of `base` buys `rate` units of `quote`. */
export const rateInputSchema = z.object({
    base: currencySchema,
    quote: currencySchema,
    rate: z
        .number()
        .positive()
        .min(1 / MAX_RATE)
        .max(MAX_RATE),
});
export const cachedRateSchema = rateInputSchema.extend({ fetchedAt: instantSchema, isManual: z.boolean() });

export type RateInput = z.infer<typeof rateInputSchema>;
export type CachedRate = z.infer<typeof cachedRateSchema>;
export type CurrencyPair = Pick<RateInput, "base" | "quote">;

/** A rate dated in the future is stale too, because the clock has been set back since. */
export function isRateStale({ fetchedAt }: CachedRate, now: Date): boolean {
    return Math.abs(now.getTime() - Date.parse(fetchedAt)) > DAY_MS;
}

export function invertRate(cachedRate: CachedRate): CachedRate {
    return { ...cachedRate, base: cachedRate.quote, quote: cachedRate.base, rate: 1 / cachedRate.rate };
}
