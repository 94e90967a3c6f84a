import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { DividedGroup } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { usePreferences } from "@/contexts/preferences";
import { getCountry } from "@/utils/countries";
import { MISSING_VALUE } from "@/utils/formatter";
import { type JobEvaluation, RATING_NAMES } from "@/utils/jobEvaluations";
import { calculateRealWage, DEFAULT_JOB_TERMS, getRatingFactor } from "@/utils/workValue";

import { describeCountry } from "./describeCountry";
import { useHomePrices } from "./useHomePrices";

interface StepProps {
    label: string;
    /** Entries that are false do not apply to this job. */
    details: (string | false)[];
    figure: string;
}

function Step({ label, details, figure }: StepProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ListRow
            label={label}
            caption={details.filter(Boolean).join(t("workValue.steps.separator"))}
            accessory={<AppText variant="figure">{figure}</AppText>}
        />
    );
}

function PricesStep({ evaluation: { countryCode, currency, pppFactor } }: { evaluation: JobEvaluation }): ReactElement {
    const { t } = useTranslation();
    const { language, formatter } = usePreferences();
    const home = useHomePrices();

    function formatFactor(factor: number): string {
        // Keeps three significant digits of a small factor, such as 0.000151 from rupiah to euros.
        const fractionDigits = Math.min(12, Math.max(2, 2 - Math.floor(Math.log10(factor))));
        return `× ${formatter.formatNumber(factor, fractionDigits)}`;
    }

    return (
        <Step
            label={t("workValue.steps.prices", { country: describeCountry(countryCode, language, t) })}
            details={[
                currency !== home.currency &&
                    t("workValue.steps.pricesConversion", { from: currency, to: home.currency }),
                t("workValue.steps.pricesSource", { year: getCountry(countryCode).year }),
            ]}
            figure={pppFactor === null ? MISSING_VALUE : formatFactor(home.factor / pppFactor)}
        />
    );
}

export function ScoreSteps({ evaluation }: { evaluation: JobEvaluation }): ReactElement {
    const { t } = useTranslation();
    const { formatMoney, formatNumber, formatPercent, formatDuration } = usePreferences().formatter;
    const {
        salary,
        payMonths,
        annualBonus,
        deductionPct,
        monthlyCosts,
        weeklyHours,
        commuteMinDaily,
        remoteDays,
        leaveDays,
    } = evaluation;
    const { monthlyIncome, monthlyHours, realHourly } = calculateRealWage(evaluation);
    const formatAmount = (amount: number): string => formatMoney(amount, evaluation.currency);
    const isPayAdjusted = payMonths !== DEFAULT_JOB_TERMS.payMonths || annualBonus > 0 || deductionPct > 0;

    return (
        <Section title={t("workValue.steps.title")}>
            <DividedGroup>
                {isPayAdjusted && (
                    <Step
                        label={t("workValue.steps.income")}
                        details={[
                            t("workValue.steps.salaries", {
                                months: formatNumber(payMonths),
                                salary: formatAmount(salary),
                            }),
                            annualBonus > 0 && t("workValue.steps.bonus", { bonus: formatAmount(annualBonus) }),
                            deductionPct > 0 &&
                                t("workValue.steps.deductions", { percent: formatPercent(deductionPct / 100, 2) }),
                        ]}
                        figure={formatAmount(monthlyIncome)}
                    />
                )}
                <Step
                    label={t("workValue.steps.payAfterCosts")}
                    details={[
                        t("workValue.steps.costs", {
                            income: formatAmount(monthlyIncome),
                            costs: formatAmount(monthlyCosts),
                        }),
                    ]}
                    figure={formatAmount(monthlyIncome - monthlyCosts)}
                />
                <Step
                    label={t("workValue.monthlyHours")}
                    details={[
                        t("workValue.steps.weeklyHours", { hours: formatNumber(weeklyHours) }),
                        commuteMinDaily > 0 &&
                            t("workValue.steps.commute", { duration: formatDuration(commuteMinDaily) }),
                        remoteDays > 0 &&
                            t("workValue.steps.remoteDays", { count: remoteDays, days: formatNumber(remoteDays) }),
                        leaveDays > 0 &&
                            t("workValue.steps.leaveDays", { count: leaveDays, days: formatNumber(leaveDays) }),
                    ]}
                    figure={`÷ ${formatNumber(monthlyHours, 1)}`}
                />
                <PricesStep evaluation={evaluation} />
                {realHourly > 0 &&
                    RATING_NAMES.map((name) => (
                        <Step
                            key={name}
                            label={t(`workValue.fields.${name}`)}
                            details={[
                                t("workValue.rating", {
                                    rating: evaluation[name],
                                    word: t(`workValue.ratings.${name}.${evaluation[name]}`),
                                }),
                            ]}
                            figure={`× ${formatNumber(getRatingFactor(evaluation[name]), 1)}`}
                        />
                    ))}
            </DividedGroup>
        </Section>
    );
}
