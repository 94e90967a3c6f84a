import * as z from "zod";

import { MONTHS_PER_YEAR } from "@/constants/time";

import { idSchema, percentSchema, positiveAmountSchema, reportIssue, titleSchema } from "./fieldSchemas";
import { removeFloatError, roundToMinorUnit } from "./money";

export const RATE_NAMES = ["taxPct", "socialPct", "housingPct"] as const;

export type RateName = (typeof RATE_NAMES)[number];
export type SalaryRates = Record<RateName, number>;

export function sumRates({ taxPct, socialPct, housingPct }: SalaryRates): number {
    return removeFloatError(taxPct + socialPct + housingPct);
}

export function isRateTotalExceeded(rates: SalaryRates): boolean {
    return sumRates(rates) > 100;
}

export const salaryRatesSchema = z
    .object({ taxPct: percentSchema, socialPct: percentSchema, housingPct: percentSchema })
    .refine((rates) => !isRateTotalExceeded(rates), reportIssue("salary.totalExceeded"));
export const salaryInputSchema = salaryRatesSchema.safeExtend({ grossPay: positiveAmountSchema });
export const salaryPresetSchema = salaryRatesSchema.safeExtend({ id: idSchema, name: titleSchema });

export type SalaryInput = z.infer<typeof salaryInputSchema>;
export type SalaryPreset = z.infer<typeof salaryPresetSchema>;

export interface SalaryBreakdown {
    grossPay: number;
    deductions: Record<RateName, number>;
    netMonthly: number;
    netAnnual: number;
}

/** Rounds each deduction to the minor unit of `currency`; net pay is the remainder, and never below 0. */
export function calculateSalary(input: SalaryInput, currency: string): SalaryBreakdown {
    const { grossPay } = input;
    const calculateDeduction = (ratePct: number): number => roundToMinorUnit((grossPay * ratePct) / 100, currency);
    const deductions = {
        taxPct: calculateDeduction(input.taxPct),
        socialPct: calculateDeduction(input.socialPct),
        housingPct: calculateDeduction(input.housingPct),
    };
    const remainder = grossPay - deductions.taxPct - deductions.socialPct - deductions.housingPct;
    const netMonthly = Math.max(0, roundToMinorUnit(remainder, currency));
    return { grossPay, deductions, netMonthly, netAnnual: roundToMinorUnit(netMonthly * MONTHS_PER_YEAR, currency) };
}
