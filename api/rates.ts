import { RATE_TIMEOUT_MS } from "@/constants/limits";
import { type CachedRate, cachedRateSchema, type CurrencyPair, type RateInput } from "@/utils/rates";

import { updateMissingScores } from "./jobEvaluations";
import { upsertCachedRate } from "./rateCache";
import type { RateQuote, RateSource, Services } from "./services";

function requestRate(rateSource: RateSource, { base, quote }: CurrencyPair): Promise<RateQuote> {
    return new Promise((resolve, reject) => {
        const timeout = setTimeout(
            () => reject(new Error(`getRate("${base}", "${quote}") exceeded the ${RATE_TIMEOUT_MS} ms timeout`)),
            RATE_TIMEOUT_MS,
        );
        rateSource
            .getRate(base, quote)
            .then(resolve, reject)
            .finally(() => clearTimeout(timeout));
    });
}

/** Caches the rate, and scores the evaluations that were waiting for it. */
async function storeRate({ database }: Services, input: CachedRate): Promise<CachedRate> {
    const cachedRate = cachedRateSchema.parse(input);
    await database.write(async (db) => {
        await upsertCachedRate(db, cachedRate);
        await updateMissingScores(db);
    });
    return cachedRate;
}

/** The app's only network call. */
export async function fetchRate(services: Services, pair: CurrencyPair): Promise<CachedRate> {
    return storeRate(services, { ...pair, ...(await requestRate(services.rateSource, pair)), isManual: false });
}

export function saveManualRate(services: Services, input: RateInput): Promise<CachedRate> {
    return storeRate(services, { ...input, fetchedAt: services.clock.getCurrentTime().toISOString(), isManual: true });
}
