import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineLegend } from "@/components/charts/InlineLegend";
import { StackedBar } from "@/components/charts/StackedBar";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { EVENT_CATEGORIES } from "@/utils/events";
import { MISSING_VALUE } from "@/utils/formatter";

import { EmptyChart } from "./EmptyChart";
import { type MetricProps, MetricSection } from "./MetricSection";

/** Keeps one decimal, or two below 1, where one would hide most of the value. */
function roundForDisplay(value: number): number {
    return Number(value.toFixed(value < 1 ? 2 : 1));
}

export function BalanceMetric({ statistics, changeFormatter }: MetricProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatDuration, formatNumber } = useFormatter();
    const { current, previous } = statistics.workLifeBalance;
    const { workMin, lifeMin, ratio, minutesByCategory } = current;
    const title = t("statistics.balance.title");

    if (workMin + lifeMin === 0) {
        return (
            <MetricSection title={title} totals={[{ value: MISSING_VALUE, note: t("statistics.balance.noEvents") }]}>
                <EmptyChart metric="balance" />
            </MetricSection>
        );
    }

    const formatRatio = (value: number): string =>
        t("statistics.balance.ratio", { ratio: formatNumber(roundForDisplay(value)) });
    const formatHours = (durationMin: number): string =>
        t("common.duration.hours", { hours: formatNumber(roundForDisplay(durationMin / 60)) });
    const total =
        ratio === null
            ? { value: MISSING_VALUE, note: t("statistics.balance.noLife") }
            : {
                  value: formatRatio(ratio),
                  note: changeFormatter.formatRatioChange(ratio, previous.ratio, formatRatio),
              };
    const segments = EVENT_CATEGORIES.filter((category) => minutesByCategory[category] > 0).map((category) => ({
        value: minutesByCategory[category],
        color: colors.category[category],
        label: t(`events.categories.${category}`),
    }));
    return (
        <MetricSection
            title={title}
            caption={t("statistics.balance.hours", { work: formatHours(workMin), life: formatHours(lifeMin) })}
            totals={[total]}>
            <StackedBar
                segments={segments}
                summary={segments.map(({ label, value }) => `${label} ${formatDuration(value)}`).join(", ")}
            />
            <InlineLegend items={segments} />
        </MetricSection>
    );
}
