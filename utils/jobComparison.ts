import type { ScoredEvaluation } from "./jobEvaluations";
import { removeFloatError } from "./money";
import { calculateBreakEvenSalary } from "./workValue";

export type JobPair = readonly [ScoredEvaluation, ScoredEvaluation];

export interface JobComparison {
    higher: ScoredEvaluation;
    lower: ScoredEvaluation;
    isTie: boolean;
    /** The higher score divided by the lower; null unless both are positive. */
    ratio: number | null;
    /** The monthly salary at which `lower` reaches `higher`, in the currency of `lower`. */
    breakEvenSalary: number | null;
}

export function compareJobs([first, second]: JobPair): JobComparison {
    const [higher, lower] = first.score >= second.score ? [first, second] : [second, first];
    const isTie = removeFloatError(higher.score) === removeFloatError(lower.score);
    return {
        higher,
        lower,
        isTie,
        ratio: lower.score > 0 ? higher.score / lower.score : null,
        breakEvenSalary: isTie ? null : calculateBreakEvenSalary(lower, higher.score),
    };
}

/** Returns the two currencies of `jobs`. Wages are shown in `base`, which is the default currency if a job pays in it. */
export function getComparisonCurrencies(
    [first, second]: JobPair,
    defaultCurrency: string,
): { base: string; quote: string } {
    return second.currency === defaultCurrency
        ? { base: second.currency, quote: first.currency }
        : { base: first.currency, quote: second.currency };
}
