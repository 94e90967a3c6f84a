import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LegendRow } from "@/components/charts/LegendRow";
import { StackedBar } from "@/components/charts/StackedBar";
import { Column } from "@/components/ui/Flex";
import { HeroFigure } from "@/components/ui/HeroFigure";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { MISSING_VALUE } from "@/utils/formatter";
import { RATE_NAMES, type SalaryBreakdown } from "@/utils/salary";

interface SalarySummaryProps {
    /** Undefined while the input is incomplete or invalid. */
    breakdown: SalaryBreakdown | undefined;
    currency: string;
    /** Without a breakdown, the amounts are zero until a gross pay is entered and dashes from then on. */
    hasGrossPay: boolean;
}

export function SalarySummary({ breakdown, currency, hasGrossPay }: SalarySummaryProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatMoney, formatPercent } = useFormatter();
    const rateColors = { taxPct: colors.secondSeries, socialPct: colors.thirdSeries, housingPct: colors.fourthSeries };
    const placeholder = hasGrossPay ? MISSING_VALUE : formatMoney(0, currency);
    const prompt = t(hasGrossPay ? "salary.invalidPrompt" : "salary.prompt");
    const formatAmount = (amount: number | undefined): string =>
        amount === undefined ? placeholder : formatMoney(amount, currency);

    return (
        <Column gap="lg">
            <HeroFigure
                value={formatAmount(breakdown?.netMonthly)}
                color={breakdown ? "text" : "secondaryText"}
                caption={breakdown ? t("salary.summary", { annual: formatAmount(breakdown.netAnnual) }) : prompt}
            />
            <StackedBar
                summary={
                    breakdown
                        ? t("salary.chartSummary", {
                              percent: formatPercent(breakdown.netMonthly / breakdown.grossPay),
                          })
                        : t("salary.takeHome")
                }
                segments={[
                    { value: breakdown?.netMonthly ?? 0, color: colors.accent },
                    ...RATE_NAMES.map((name) => ({ value: breakdown?.deductions[name] ?? 0, color: rateColors[name] })),
                ]}
            />
            <Column gap="md">
                {RATE_NAMES.map((name) => (
                    <LegendRow
                        key={name}
                        color={rateColors[name]}
                        label={t(`salary.rates.${name}`)}
                        value={formatAmount(breakdown?.deductions[name])}
                    />
                ))}
            </Column>
        </Column>
    );
}
