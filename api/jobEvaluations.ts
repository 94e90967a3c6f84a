import { desc, eq, gt, isNull } from "drizzle-orm";

import {
    getScoringPair,
    type JobEvaluation,
    type JobInput,
    jobInputSchema,
    type JobTerms,
    scoreJob,
} from "@/utils/jobEvaluations";

import type { Executor } from "./database/database";
import type { Page } from "./database/queries";
import { jobEvaluations } from "./database/schema/jobEvaluations";
import { selectCachedRate } from "./rateCache";
import type { Services } from "./services";

export interface RankedEvaluation extends JobEvaluation {
    /** 1 for the highest score; equal scores share a rank. */
    rank: number;
}

/** Returns evaluations by descending score. SQLite sorts those without one last. */
export function listJobEvaluations({ database }: Services, { offset, limit }: Page): Promise<JobEvaluation[]> {
    return database.read((db) =>
        db.select().from(jobEvaluations).orderBy(desc(jobEvaluations.score)).limit(limit).offset(offset),
    );
}

export function countJobEvaluations({ database }: Services): Promise<number> {
    return database.read((db) => db.$count(jobEvaluations));
}

export function getJobEvaluation({ database }: Services, id: string): Promise<RankedEvaluation | null> {
    return database.read(async (db) => {
        const evaluation = await db.select().from(jobEvaluations).where(eq(jobEvaluations.id, id)).get();
        if (!evaluation) return null;
        const higherCount = await db.$count(
            jobEvaluations,
            gt(jobEvaluations.score, evaluation.score ?? -Number.MAX_VALUE),
        );
        return { ...evaluation, rank: higherCount + 1 };
    });
}

async function scoreFromCachedRate(db: Executor, terms: JobTerms): Promise<ReturnType<typeof scoreJob>> {
    const cachedRate = await selectCachedRate(db, getScoringPair(terms));
    return scoreJob(terms, cachedRate?.rate);
}

/** Never waits for the network: without a cached rate the score stays null until `updateMissingScores` runs. */
export async function saveJobEvaluation({ database, clock }: Services, input: JobInput): Promise<JobEvaluation> {
    const job = jobInputSchema.parse(input);
    return database.write(async (db) => {
        const scoredJob = { ...job, ...(await scoreFromCachedRate(db, job)) };
        return db
            .insert(jobEvaluations)
            .values({ ...scoredJob, createdAt: clock.getCurrentTime().toISOString() })
            .onConflictDoUpdate({ target: jobEvaluations.id, set: scoredJob })
            .returning()
            .get();
    });
}

export async function updateMissingScores(db: Executor): Promise<void> {
    for (const evaluation of await db.select().from(jobEvaluations).where(isNull(jobEvaluations.score))) {
        await db
            .update(jobEvaluations)
            .set(await scoreFromCachedRate(db, evaluation))
            .where(eq(jobEvaluations.id, evaluation.id));
    }
}

/** Returns the deleted evaluation, which `restoreJobEvaluation` restores. */
export function deleteJobEvaluation({ database }: Services, id: string): Promise<JobEvaluation | undefined> {
    return database.write((db) => db.delete(jobEvaluations).where(eq(jobEvaluations.id, id)).returning().get());
}

export function restoreJobEvaluation({ database }: Services, evaluation: JobEvaluation): Promise<void> {
    return database.write(async (db) => {
        await db.insert(jobEvaluations).values(evaluation).onConflictDoNothing();
        await updateMissingScores(db);
    });
}
