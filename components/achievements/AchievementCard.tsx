import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { InlineLegend } from "@/components/charts/InlineLegend";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import type { Achievement, TimelineEntry } from "@/utils/achievements";
import { createExcerpt } from "@/utils/excerpt";
import { parseDayKey } from "@/utils/periods";

import { MilestoneLabel } from "./MilestoneLabel";

/** The date column has a fixed width, so that the cards align. */
const MAX_DATE_FONT_SCALE = 1.2;
const TAG_COLORS = {
    skillImprovement: "fourthSeries",
    projectCompletion: "secondSeries",
    teamwork: "thirdSeries",
    innovation: "accent",
    problemSolving: "warning",
} as const;

export const AchievementCard = memo(function AchievementCard({
    achievement,
    milestone,
    onEdit,
}: TimelineEntry & { onEdit: (achievement: Achievement) => void }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatDate } = useFormatter();
    const { title, tags } = achievement;
    const date = parseDayKey(achievement.date);
    const detail = createExcerpt(achievement.detail.trim());
    return (
        <Touchable onPress={() => onEdit(achievement)}>
            <Row gap="md" align="flex-start">
                <Column align="center" style={styles.date}>
                    <AppText variant="figure" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
                        {date.getDate()}
                    </AppText>
                    <AppText variant="footnote" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
                        {formatDate(date, "weekday")}
                    </AppText>
                </Column>
                <Card style={styles.card}>
                    <AppText variant="title" numberOfLines={3}>
                        {title}
                    </AppText>
                    {detail ? (
                        <AppText variant="caption" numberOfLines={2}>
                            {detail}
                        </AppText>
                    ) : null}
                    {tags.length > 0 && (
                        <InlineLegend
                            items={tags.map((tag) => ({
                                color: colors[TAG_COLORS[tag]],
                                label: t(`achievements.tags.${tag}`),
                            }))}
                        />
                    )}
                    {milestone && <MilestoneLabel milestone={milestone} />}
                </Card>
            </Row>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    date: { minWidth: SPACING.xxl, paddingTop: SPACING.md },
    card: { flex: 1, gap: SPACING.xs },
});
