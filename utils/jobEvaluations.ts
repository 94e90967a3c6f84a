import * as z from "zod";

import { getCountry } from "./countries";
import {
    amountSchema,
    countryCodeSchema,
    currencySchema,
    idSchema,
    instantSchema,
    percentSchema,
    positiveAmountSchema,
    titleSchema,
} from "./fieldSchemas";
import type { CurrencyPair } from "./rates";
import { calculateWorkValue } from "./workValue";

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const RATING_NAMES = ["envScore", "teamScore"] as const;

export type Rating = (typeof RATINGS)[number];
export type RatingName = (typeof RATING_NAMES)[number];

/** The fields that the score depends on. */
export const jobTermsSchema = z.object({
    salary: positiveAmountSchema,
    currency: currencySchema,
    countryCode: countryCodeSchema,
    weeklyHours: z.number().min(1).max(100),
    commuteMinDaily: z.number().min(0).max(720),
    monthlyCosts: amountSchema,
    envScore: z.literal(RATINGS),
    teamScore: z.literal(RATINGS),
    payMonths: z.number().min(12).max(24),
    annualBonus: amountSchema,
    deductionPct: percentSchema,
    remoteDays: z.number().min(0).max(5),
    leaveDays: z.number().min(0).max(120),
});
export const jobInputSchema = jobTermsSchema.extend({ id: idSchema, title: titleSchema });
export const jobEvaluationSchema = jobInputSchema.extend({
    /** Null, like `score`, while the rate from the country's currency to the salary currency is unknown. */
    pppFactor: z.number().positive().nullable(),
    score: z.number().nullable(),
    createdAt: instantSchema,
});

export type JobTerms = z.infer<typeof jobTermsSchema>;
export type JobInput = z.infer<typeof jobInputSchema>;
export type JobEvaluation = z.infer<typeof jobEvaluationSchema>;
export type ScoredEvaluation = JobEvaluation & { pppFactor: number; score: number };

export function isScored(evaluation: JobEvaluation): evaluation is ScoredEvaluation {
    return evaluation.pppFactor !== null && evaluation.score !== null;
}

/** Returns the pair whose rate converts the country's currency to the salary currency. */
export function getScoringPair({ countryCode, currency }: Pick<JobTerms, "countryCode" | "currency">): CurrencyPair {
    return { base: getCountry(countryCode).currency, quote: currency };
}

/** `rate` is that of `getScoringPair`, and is undefined while it is unknown. */
export function scoreJob(terms: JobTerms, rate: number | undefined): Pick<JobEvaluation, "pppFactor" | "score"> {
    const country = getCountry(terms.countryCode);
    const salaryUnitsPerLocalUnit = country.currency === terms.currency ? 1 : rate;
    if (salaryUnitsPerLocalUnit === undefined) return { pppFactor: null, score: null };
    const pppFactor = country.factor * salaryUnitsPerLocalUnit;
    return { pppFactor, score: calculateWorkValue({ ...terms, pppFactor }).score };
}
