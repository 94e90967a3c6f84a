import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { useFormatter } from "@/hooks/useFormatter";
import { MISSING_VALUE } from "@/utils/formatter";

import { EmptyChart } from "./EmptyChart";
import { type MetricProps, MetricSection } from "./MetricSection";

export function CompletionMetric({ statistics, changeFormatter }: MetricProps): ReactElement {
    const { t } = useTranslation();
    const { formatNumber, formatPercent } = useFormatter();
    const { current, previous } = statistics.taskCompletion;
    const { completedCount, totalCount, rate } = current;
    const title = t("statistics.completion.title");

    if (rate === null) {
        return (
            <MetricSection title={title} totals={[{ value: MISSING_VALUE, note: t("statistics.completion.noEvents") }]}>
                <EmptyChart metric="completion" />
            </MetricSection>
        );
    }

    const note = changeFormatter.formatRatioChange(rate, previous.rate, formatPercent);
    return (
        <MetricSection
            title={title}
            caption={t("common.fraction", { part: formatNumber(completedCount), total: formatNumber(totalCount) })}
            totals={[{ value: formatPercent(rate), note }]}>
            <ProgressBar progress={rate} />
        </MetricSection>
    );
}
