import { and, desc, eq, or } from "drizzle-orm";

import { type CachedRate, type CurrencyPair, invertRate } from "@/utils/rates";

import type { Executor } from "./database/database";
import { rateCache } from "./database/schema/rateCache";
import type { Services } from "./services";

/** Returns the newest rate of the pair, whichever direction it was stored in. */
export async function selectCachedRate(db: Executor, { base, quote }: CurrencyPair): Promise<CachedRate | null> {
    const isDirect = and(eq(rateCache.base, base), eq(rateCache.quote, quote));
    const isInverse = and(eq(rateCache.base, quote), eq(rateCache.quote, base));
    const cachedRate = await db
        .select()
        .from(rateCache)
        .where(or(isDirect, isInverse))
        .orderBy(desc(rateCache.fetchedAt))
        .get();
    if (!cachedRate) return null;
    return cachedRate.base === base ? cachedRate : invertRate(cachedRate);
}

export function getCachedRate({ database }: Services, pair: CurrencyPair): Promise<CachedRate | null> {
    return database.read((db) => selectCachedRate(db, pair));
}

export async function upsertCachedRate(db: Executor, cachedRate: CachedRate): Promise<void> {
    await db
        .insert(rateCache)
        .values(cachedRate)
        .onConflictDoUpdate({ target: [rateCache.base, rateCache.quote], set: cachedRate });
}
