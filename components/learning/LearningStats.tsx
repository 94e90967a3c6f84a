import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LegendRow } from "@/components/charts/LegendRow";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { applyOpacity } from "@/constants/colors";
import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";
import { useCategoryProgress } from "@/hooks/useBookmarks";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { calculateLearningRate, type CategoryProgress, type LearningProgress } from "@/utils/bookmarks";
import { MISSING_VALUE } from "@/utils/formatter";

function CategoryProgressRow({ progress }: { progress: CategoryProgress }): ReactElement {
    const { t } = useTranslation();
    const { formatPercent } = useFormatter();
    const rate = calculateLearningRate(progress);
    const label = t(`learning.categories.${progress.category}`);
    const rateText = rate === null ? MISSING_VALUE : formatPercent(rate);
    const countText =
        rate === null
            ? t("learning.noBookmarks")
            : t("common.fraction", { part: progress.doneCount, total: progress.totalCount });
    return (
        <Column accessible role="group" aria-label={`${label}, ${countText}, ${rateText}`} gap="sm">
            <Row gap="md">
                <Column grows>
                    <AppText>
                        {label}
                        <AppText variant="caption">{` · ${countText}`}</AppText>
                    </AppText>
                </Column>
                <AppText variant="figure" color={rate === null ? "secondaryText" : "text"}>
                    {rateText}
                </AppText>
            </Row>
            <ProgressBar progress={rate ?? 0} />
        </Column>
    );
}

export function LearningStats({ overallProgress }: { overallProgress: LearningProgress }): ReactElement {
    const { t } = useTranslation();
    const { accent } = useColors();
    const { formatNumber, formatPercent } = useFormatter();
    const categoriesQuery = useCategoryProgress();
    const { doneCount, totalCount } = overallProgress;
    const rate = calculateLearningRate(overallProgress) ?? 0;
    const animatedRate = useAnimatedProgress(rate);
    return (
        <>
            <Row gap="xl">
                <ProgressRing progress={animatedRate} color={accent} diameter={120} strokeWidth={11}>
                    <AppText variant="largeFigure">{formatPercent(rate)}</AppText>
                </ProgressRing>
                <Column grows>
                    <Section title={t("learning.overall")}>
                        <LegendRow color={accent} label={t("learning.statuses.done")} value={formatNumber(doneCount)} />
                        <LegendRow
                            color={applyOpacity(accent, 0.25)}
                            label={t("learning.statuses.open")}
                            value={formatNumber(totalCount - doneCount)}
                        />
                    </Section>
                </Column>
            </Row>
            <Section title={t("learning.byCategory")}>
                <Column gap="lg">
                    <QueryView query={categoriesQuery}>
                        {(categories) =>
                            categories.map((progress) => (
                                <CategoryProgressRow key={progress.category} progress={progress} />
                            ))
                        }
                    </QueryView>
                </Column>
            </Section>
        </>
    );
}
