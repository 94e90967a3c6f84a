import { getScoringPair, isScored, type JobEvaluation, type ScoredEvaluation } from "./jobEvaluations";
import { removeFloatError } from "./money";
import type { CurrencyPair } from "./rates";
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

/**
 * Returns the next rate that a comparison needs: one that a job's score is waiting for, or else the rate between the
 * two salary currencies. Wages are shown in the base currency, which is the default currency if a job pays in it.
 */
export function getRequiredPair(first: JobEvaluation, second: JobEvaluation, defaultCurrency: string): CurrencyPair {
    const unscoredJob = [first, second].find((job) => !isScored(job));
    if (unscoredJob) return getScoringPair(unscoredJob);
    const [baseJob, quoteJob] = second.currency === defaultCurrency ? [second, first] : [first, second];
    return { base: baseJob.currency, quote: quoteJob.currency };
}

/** Returns the length of a score's bar, between 0 and 1. */
export function getScoreShare(score: number, highestScore: number): number {
    return score > 0 ? score / highestScore : 0;
}
