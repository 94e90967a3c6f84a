import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MilestoneLabel } from "@/components/achievements/MilestoneLabel";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";
import { getNextMilestone } from "@/utils/achievements";

import type { MetricProps } from "./MetricSection";
import { SeriesMetric } from "./SeriesMetric";

export function AchievementMetric(metricProps: MetricProps): ReactElement {
    const { t } = useTranslation();
    const { period, milestones, cumulativeAchievementCount: total } = metricProps.statistics;
    const nextMilestone = getNextMilestone(total);
    return (
        <SeriesMetric metric="achievements" hasBars={period !== "day"} {...metricProps}>
            {milestones.map(({ milestone, title }) => (
                <MilestoneLabel key={milestone} milestone={milestone} achievementTitle={title} />
            ))}
            {total > 0 && nextMilestone && (
                <Column gap="sm">
                    <ProgressBar progress={total / nextMilestone} />
                    <AppText variant="footnote">
                        {t("statistics.achievements.progress", { total, milestone: nextMilestone })}
                    </AppText>
                </Column>
            )}
        </SeriesMetric>
    );
}
