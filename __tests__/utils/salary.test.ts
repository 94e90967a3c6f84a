import fc from "fast-check";

import { calculateSalary, salaryRatesSchema } from "@/utils/salary";

test("rates of 0.2, 83.9 and 15.9 total exactly 100 and are valid", () => {
    expect(salaryRatesSchema.safeParse({ taxPct: 0.2, socialPct: 83.9, housingPct: 15.9 }).success).toBe(true);
});

test("rates that total more than 100 are invalid", () => {
    expect(salaryRatesSchema.safeParse({ taxPct: 0.21, socialPct: 83.9, housingPct: 15.9 }).success).toBe(false);
});

test("half a cent rounds up", () => {
    expect(calculateSalary({ grossPay: 100.5, taxPct: 1, socialPct: 0, housingPct: 0 }, "EUR").deductions.taxPct).toBe(
        1.01,
    );
});

test("deductions in JPY are whole", () => {
    expect(calculateSalary({ grossPay: 333333, taxPct: 10, socialPct: 8, housingPct: 7 }, "JPY")).toMatchObject({
        deductions: { taxPct: 33333, socialPct: 26667, housingPct: 23333 },
        netMonthly: 250000,
    });
});

test("net pay is 0 when the rounded deductions exceed gross pay", () => {
    expect(calculateSalary({ grossPay: 1, taxPct: 50, socialPct: 50, housingPct: 0 }, "JPY").netMonthly).toBe(0);
});

test("net pay and the deductions add up to gross pay", () => {
    const rateArbitrary = fc.nat(3000).map((basisPoints) => basisPoints / 100);
    const grossPayArbitrary = fc.integer({ min: 100, max: 1e9 }).map((cents) => cents / 100);
    fc.assert(
        fc.property(
            fc.record({
                grossPay: grossPayArbitrary,
                taxPct: rateArbitrary,
                socialPct: rateArbitrary,
                housingPct: rateArbitrary,
            }),
            (input) => {
                const { netMonthly, deductions } = calculateSalary(input, "EUR");
                expect(netMonthly + deductions.taxPct + deductions.socialPct + deductions.housingPct).toBeCloseTo(
                    input.grossPay,
                    5,
                );
            },
        ),
    );
});
