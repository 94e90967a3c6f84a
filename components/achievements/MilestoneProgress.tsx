import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { HeroFigure } from "@/components/ui/HeroFigure";
import { applyOpacity } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { getNextMilestone, type Milestone, MILESTONES } from "@/utils/achievements";

function MilestoneMarker({ milestone, isReached }: { milestone: Milestone; isReached: boolean }): ReactElement {
    const { accent } = useColors();
    const backgroundColor = isReached ? accent : applyOpacity(accent, 0.12);
    return (
        <Column align="center" justify="center" style={[styles.marker, { backgroundColor }]}>
            <AppText variant="footnote" color={isReached ? "onAccent" : "text"} maxFontSizeMultiplier={1.2}>
                {milestone}
            </AppText>
        </Column>
    );
}

export function MilestoneProgress({ achievementCount }: { achievementCount: number }): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatter();
    const nextMilestone = getNextMilestone(achievementCount);
    const progressText = nextMilestone
        ? t("achievements.nextMilestone", { remaining: nextMilestone - achievementCount, milestone: nextMilestone })
        : t("achievements.allMilestones");

    return (
        <Column gap="lg">
            <HeroFigure
                value={formatNumber(achievementCount)}
                caption={`${t("achievements.unit", { count: achievementCount })} · ${progressText}`}
            />
            <Row aria-hidden gap="xs">
                {MILESTONES.map((milestone, index) => {
                    const following = MILESTONES[index + 1];
                    return (
                        <Fragment key={milestone}>
                            <MilestoneMarker milestone={milestone} isReached={achievementCount >= milestone} />
                            {following && (
                                <Column style={following === nextMilestone ? styles.currentInterval : styles.interval}>
                                    <ProgressBar progress={(achievementCount - milestone) / (following - milestone)} />
                                </Column>
                            )}
                        </Fragment>
                    );
                })}
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    marker: { width: 28, height: 28, borderRadius: RADIUS.full },
    interval: { flex: 1 },
    currentInterval: { flex: 5 },
});
