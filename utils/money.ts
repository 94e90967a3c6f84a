import { memoize } from "./memoize";

/** Returns the number of decimal digits of the minor unit of `currency`: 2 for EUR, 0 for JPY. */
export const getMinorUnitDigits = memoize(
    (currency: string): number =>
        new Intl.NumberFormat("en-US", { style: "currency", currency }).resolvedOptions().maximumFractionDigits ?? 2,
);

/** Removes binary floating-point error, so that 0.2 + 83.9 + 15.9 is 100 and 1.005 × 100 is 100.5. */
export function removeFloatError(value: number): number {
    return Number(value.toPrecision(15));
}

/** Rounds `value` to `digitCount` fraction digits, halves away from zero. The result is never negative zero. */
export function roundToDigits(value: number, digitCount: number): number {
    const scale = 10 ** digitCount;
    const magnitude = Math.round(removeFloatError(Math.abs(value) * scale)) / scale;
    return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function roundToMinorUnit(amount: number, currency: string): number {
    return roundToDigits(amount, getMinorUnitDigits(currency));
}
