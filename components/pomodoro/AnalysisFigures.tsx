import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { MISSING_VALUE } from "@/utils/formatter";
import { type DayPartRate, MIN_SESSIONS_PER_DAY_PART, type SessionAnalysis } from "@/utils/pomodoroAnalysis";

interface FigureProps {
    label: string;
    value: string;
    caption?: string;
}

function Figure({ label, value, caption }: FigureProps): ReactElement {
    return (
        <Column accessible role="group" aria-label={`${label}, ${value}`} accessibilityHint={caption}>
            <AppText variant="title">{label}</AppText>
            <Row gap="md" align="baseline" wraps>
                <AppText variant="largeFigure">{value}</AppText>
                {caption ? <AppText variant="caption">{caption}</AppText> : null}
            </Row>
        </Column>
    );
}

function DayPartBars({ rates }: { rates: DayPartRate[] }): ReactElement[] {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatNumber } = useFormatter();
    const highestRate = Math.max(1, ...rates.map((rate) => rate.distractionsPerHour));
    return rates.map(({ dayPart, distractionsPerHour }) => (
        <Column key={dayPart} gap="xs" accessible>
            <Row justify="space-between" wraps>
                <AppText variant="label">{t(`pomodoro.dayParts.${dayPart}`)}</AppText>
                <AppText variant="caption">
                    {t("pomodoro.analysis.perHour", { rate: formatNumber(distractionsPerHour, 1) })}
                </AppText>
            </Row>
            <ProgressBar progress={distractionsPerHour / highestRate} color={colors.thirdSeries} />
        </Column>
    ));
}

/** `analysis` must cover at least one session. */
export function AnalysisFigures({ analysis }: { analysis: SessionAnalysis }): ReactElement {
    const { t } = useTranslation();
    const { formatNumber, formatPercent } = useFormatter();
    const { sessionCount, completedCount, distractionCount, dayPartRates, leastDistractedDayPart } = analysis;
    const missingDayPartReason =
        dayPartRates.length < 2
            ? t("pomodoro.analysis.notEnoughData", { count: MIN_SESSIONS_PER_DAY_PART })
            : t("pomodoro.analysis.noDifference");

    return (
        <Column gap="xl" style={{ paddingBottom: SPACING.lg }}>
            <Column gap="sm">
                <Figure
                    label={t("pomodoro.analysis.completionRate")}
                    value={formatPercent(completedCount / sessionCount)}
                    caption={t("common.fraction", { part: completedCount, total: sessionCount })}
                />
                <ProgressBar progress={completedCount / sessionCount} />
            </Column>
            <Figure
                label={t("pomodoro.analysis.distractionsPerSession")}
                value={formatNumber(distractionCount / sessionCount, 1)}
                caption={t("pomodoro.analysis.distractionTotal", { count: distractionCount })}
            />
            <Column gap="md">
                <Figure
                    label={t("pomodoro.analysis.bestTime")}
                    value={leastDistractedDayPart ? t(`pomodoro.dayParts.${leastDistractedDayPart}`) : MISSING_VALUE}
                />
                {!leastDistractedDayPart && <AppText variant="caption">{missingDayPartReason}</AppText>}
                {dayPartRates.length >= 2 && <DayPartBars rates={dayPartRates} />}
            </Column>
        </Column>
    );
}
