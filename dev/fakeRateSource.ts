import { UnsupportedCurrencyError } from "@/api/rateErrors";
import type { Clock, RateQuote, RateSource } from "@/api/services";

const SLOW_DELAY_MS = 10_000;
const UNITS_PER_EURO: Record<string, number> = {
    EUR: 1,
    USD: 1.08,
    CNY: 8,
    GBP: 0.85,
    JPY: 160,
    CHF: 0.95,
    INR: 90,
    CAD: 1.5,
    AUD: 1.65,
    SGD: 1.45,
    HKD: 8.4,
};

export const RATE_SOURCE_MODES = ["normal", "slow", "unreachable", "refuses"] as const;

export class FakeRateSource implements RateSource {
    mode: (typeof RATE_SOURCE_MODES)[number] = "normal";
    requestCount = 0;

    constructor(private readonly clock: Clock) {}

    async getRate(base: string, quote: string): Promise<RateQuote> {
        this.requestCount += 1;
        if (this.mode === "unreachable") throw new TypeError("Network request failed");
        if (this.mode === "refuses") throw new Error(`GET /v2/rate/${base}/${quote} returned status 503`);
        if (this.mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));

        const basePerEuro = UNITS_PER_EURO[base];
        const quotePerEuro = UNITS_PER_EURO[quote];
        if (!basePerEuro || !quotePerEuro) throw new UnsupportedCurrencyError(base, quote);
        return { rate: quotePerEuro / basePerEuro, fetchedAt: this.clock.getCurrentTime().toISOString() };
    }
}
