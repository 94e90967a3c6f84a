import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { List } from "@/components/ui/List";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { type Metric, METRICS, type Statistics } from "@/utils/statistics";
import { createChangeFormatter } from "@/utils/statisticsChange";

import { AchievementMetric } from "./AchievementMetric";
import { BalanceMetric } from "./BalanceMetric";
import { CompletionMetric } from "./CompletionMetric";
import { MeetingCostMetric } from "./MeetingCostMetric";
import type { MetricProps } from "./MetricSection";
import { SeriesMetric } from "./SeriesMetric";

/** At FlashList's default of 250, nearly every chart is mounted. */
const DRAW_DISTANCE = 50;

function MetricItem({ metric, ...metricProps }: MetricProps & { metric: Metric }): ReactElement {
    const { t } = useTranslation();
    switch (metric) {
        case "balance":
            return <BalanceMetric {...metricProps} />;
        case "completion":
            return <CompletionMetric {...metricProps} />;
        case "achievements":
            return <AchievementMetric {...metricProps} />;
        case "meetingCost":
            return <MeetingCostMetric {...metricProps} />;
        case "distractions": {
            const dayPart = metricProps.statistics.leastDistractedDayPart;
            const caption = dayPart ? t(`pomodoro.fewestDistractions.${dayPart}`) : undefined;
            return <SeriesMetric metric={metric} caption={caption} {...metricProps} />;
        }
        default:
            return <SeriesMetric metric={metric} {...metricProps} />;
    }
}

function MetricGap(): ReactElement {
    return <View style={styles.gap} />;
}

/** Virtualized, so only charts near the viewport mount; memoized, so they do not render while another period loads. */
export const MetricList = memo(function MetricList({ statistics }: { statistics: Statistics }): ReactElement {
    const { t } = useTranslation();
    const isCurrentPeriod = useToday() < statistics.range.end;
    const previousPeriodName = t(`statistics.${isCurrentPeriod ? "lastPeriod" : "periodBefore"}.${statistics.period}`);
    const changeFormatter = createChangeFormatter(t, previousPeriodName);
    return (
        <List
            data={METRICS}
            drawDistance={DRAW_DISTANCE}
            keyExtractor={(metric) => metric}
            getItemType={(metric) => metric}
            renderItem={({ item }) => (
                <MetricItem metric={item} statistics={statistics} changeFormatter={changeFormatter} />
            )}
            ItemSeparatorComponent={MetricGap}
        />
    );
});

const styles = StyleSheet.create({
    gap: { height: SPACING.xxl },
});
