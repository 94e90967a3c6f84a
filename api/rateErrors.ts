/** The rate provider answered, but has no rate for the currency pair. */
export class UnsupportedCurrencyError extends Error {
    constructor(base: string, quote: string) {
        super(`The rate provider has no rate for base "${base}" and quote "${quote}"`);
        this.name = "UnsupportedCurrencyError";
    }
}
