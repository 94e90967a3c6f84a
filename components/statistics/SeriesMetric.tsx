import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";

import { EmptyChart } from "./EmptyChart";
import { type MetricProps, MetricSection } from "./MetricSection";
import { PeriodChart } from "./PeriodChart";

const SERIES_CHARTS = {
    focus: { seriesName: "focusMin", colorName: "accent", height: 104 },
    distractions: { seriesName: "distractions", colorName: "thirdSeries", height: 72 },
    achievements: { seriesName: "achievements", colorName: "accent", height: 48 },
    learning: { seriesName: "learnedBookmarks", colorName: "fourthSeries", height: 48 },
    breaks: { seriesName: "breaks", colorName: "secondSeries", height: 72 },
} as const;

interface SeriesMetricProps extends MetricProps {
    metric: keyof typeof SERIES_CHARTS;
    caption?: string;
    hasBars?: boolean;
    children?: ReactNode;
}

/** A total with its change and its bar chart. */
export function SeriesMetric({
    metric,
    statistics,
    changeFormatter,
    caption,
    hasBars = true,
    children,
}: SeriesMetricProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatDuration, formatNumber } = useFormatter();
    const { seriesName, colorName, height } = SERIES_CHARTS[metric];
    const series = statistics[seriesName];
    const isDuration = metric === "focus";
    const formatValue = isDuration ? formatDuration : formatNumber;
    const title = t(`statistics.${metric}.title`);
    const value = formatValue(series.current);
    const note = changeFormatter.formatDifference(series, formatValue, isDuration ? "less" : "fewer");
    return (
        <MetricSection title={title} caption={caption} totals={[{ value, note }]}>
            {series.current === 0 && <EmptyChart metric={metric} />}
            {series.current > 0 && hasBars && (
                <PeriodChart
                    statistics={statistics}
                    bucketValues={series.bucketValues}
                    color={colors[colorName]}
                    height={height}
                    summary={`${title}, ${value}`}
                    formatValue={formatValue}
                />
            )}
            {children}
        </MetricSection>
    );
}
