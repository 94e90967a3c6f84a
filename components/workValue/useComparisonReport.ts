import { useTranslation } from "react-i18next";

import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { compareJobs, type JobPair } from "@/utils/jobComparison";
import { RATING_NAMES, type ScoredEvaluation } from "@/utils/jobEvaluations";
import { getMinorUnitDigits } from "@/utils/money";
import { type CachedRate, invertRate } from "@/utils/rates";
import { calculateWorkValue } from "@/utils/workValue";

import { useHomePrices } from "./useHomePrices";

/** A sentence, and the figure in it that the screen emphasizes. */
export interface Statement {
    text: string;
    figure?: string;
}

export interface ComparisonRow {
    label: string;
    cells: { text: string; isBetter: boolean }[];
}

/** The wording of a comparison, which the screen and the shared text both use. */
export interface ComparisonReport {
    verdict: Statement;
    scoreRow: ComparisonRow;
    rows: ComparisonRow[];
    rateNote?: string;
    breakEven?: Required<Statement>;
}

/** `cachedRate` converts the wage of the job that pays in its quote currency; jobs in one currency have none. */
export function useComparisonReport(jobs: JobPair, cachedRate: CachedRate | undefined): ComparisonReport {
    const { t } = useTranslation();
    const { formatMoney, formatNumber, formatPercent, formatDate } = useFormatter();
    const home = useHomePrices();
    const today = useToday();
    const { higher, lower, isTie, ratio, breakEvenSalary } = compareJobs(jobs);
    const titles = { higher: higher.title, lower: lower.title };

    function createRow(
        label: string,
        getValue: (job: ScoredEvaluation) => number,
        formatValue: (value: number) => string,
        selectBest = Math.max,
    ): ComparisonRow {
        const values = jobs.map(getValue);
        const texts = values.map((value) => formatValue(value));
        const bestText = formatValue(selectBest(...values));
        return { label, cells: texts.map((text) => ({ text, isBetter: text === bestText && texts[0] !== texts[1] })) };
    }

    function createWageRow(label: string, getWage: (job: ScoredEvaluation) => number, currency: string): ComparisonRow {
        return createRow(label, getWage, (wage) => formatMoney(wage, currency, getMinorUnitDigits(currency)));
    }

    function getConvertedWage(job: ScoredEvaluation): number {
        return calculateWorkValue(job).realHourly / (job.currency === cachedRate?.quote ? cachedRate.rate : 1);
    }

    function describeVerdict(): Statement {
        if (isTie) return { text: t("workValue.compare.tie") };
        if (ratio === null) return { text: t("workValue.compare.higher", titles) };
        const figure = t("workValue.compare.multiple", { ratio: formatNumber(ratio, 2) });
        return { text: t("workValue.compare.ratio", { ...titles, figure }), figure };
    }

    function describeRate(storedRate: CachedRate): string {
        const { base, quote, rate, isManual, fetchedAt } = storedRate.rate < 1 ? invertRate(storedRate) : storedRate;
        const date = new Date(fetchedAt);
        return t(isManual ? "workValue.rate.manual" : "workValue.rate.fetched", {
            baseAmount: formatMoney(1, base),
            quoteAmount: formatMoney(rate, quote, 2),
            date: formatDate(date, date.getFullYear() === today.getFullYear() ? "dayMonth" : "dayMonthYear"),
        });
    }

    function describeBreakEven(salary: number): Required<Statement> {
        const figure = formatMoney(salary, lower.currency);
        const increase = salary / lower.salary - 1;
        const percent = formatPercent(increase, increase < 0.1 ? 1 : 0);
        return { text: t("workValue.compare.breakEven", { ...titles, figure, percent }), figure };
    }

    return {
        verdict: describeVerdict(),
        scoreRow: createRow(t("workValue.score"), ({ score }) => score, home.formatScore),
        rows: [
            createWageRow(t("workValue.realHourly"), getConvertedWage, cachedRate?.base ?? higher.currency),
            createWageRow(
                t("workValue.compare.homePrices"),
                (job) => calculateWorkValue(job).pppHourly * home.factor,
                home.currency,
            ),
            createRow(
                t("workValue.monthlyHours"),
                (job) => calculateWorkValue(job).monthlyHours,
                (hours) => formatNumber(hours, 0),
                Math.min,
            ),
            ...RATING_NAMES.map((name) => createRow(t(`workValue.fields.${name}`), (job) => job[name], formatNumber)),
        ],
        rateNote: cachedRate && describeRate(cachedRate),
        breakEven: breakEvenSalary === null ? undefined : describeBreakEven(breakEvenSalary),
    };
}
