import * as z from "zod";

import { UnsupportedCurrencyError } from "@/api/rateErrors";
import type { Clock, RateSource } from "@/api/services";
import { RATE_TIMEOUT_MS } from "@/constants/limits";

const FRANKFURTER_URL = "https://api.frankfurter.dev";
/** 404: no data for the pair. 422: unknown currency code. */
const UNSUPPORTED_PAIR_STATUSES = [404, 422];

export function createFrankfurterRateSource(clock: Clock, baseUrl = FRANKFURTER_URL): RateSource {
    return {
        async getRate(base, quote) {
            const controller = new AbortController();
            const timeout = setTimeout(() => controller.abort(), RATE_TIMEOUT_MS);
            try {
                const url = `${baseUrl}/v2/rate/${base}/${quote}`;
                const response = await fetch(url, { signal: controller.signal, credentials: "omit" });
                if (UNSUPPORTED_PAIR_STATUSES.includes(response.status)) {
                    throw new UnsupportedCurrencyError(base, quote);
                }
                if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);

                const bodySchema = z.object({
                    base: z.literal(base),
                    quote: z.literal(quote),
                    rate: z.number().positive(),
                });
                const { rate } = bodySchema.parse(await response.json());
                return { rate, fetchedAt: clock.getCurrentTime().toISOString() };
            } finally {
                clearTimeout(timeout);
            }
        },
    };
}
