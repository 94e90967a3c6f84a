import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { MetricSection } from "@/components/statistics/MetricSection";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { MISSING_VALUE } from "@/utils/formatter";
import { type DayPartRate, MIN_SESSIONS_PER_DAY_PART, type SessionAnalysis } from "@/utils/pomodoroAnalysis";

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
    const completion = {
        value: formatPercent(completedCount / sessionCount),
        note: t("common.fraction", { part: completedCount, total: sessionCount }),
    };
    const distractions = {
        value: formatNumber(distractionCount / sessionCount, 1),
        note: t("pomodoro.analysis.distractionTotal", { count: distractionCount }),
    };
    const canCompare = dayPartRates.length >= 2;
    const missingReason = canCompare
        ? t("pomodoro.analysis.noDifference")
        : t("pomodoro.analysis.notEnoughData", { count: MIN_SESSIONS_PER_DAY_PART });
    const bestTime = leastDistractedDayPart
        ? { value: t(`pomodoro.dayParts.${leastDistractedDayPart}`), note: t("pomodoro.analysis.bestTimeNote") }
        : { value: MISSING_VALUE, note: missingReason };

    return (
        <Column gap="xl" style={{ paddingBottom: SPACING.lg }}>
            <MetricSection title={t("pomodoro.analysis.completionRate")} totals={[completion]}>
                <ProgressBar progress={completedCount / sessionCount} />
            </MetricSection>
            <MetricSection title={t("pomodoro.analysis.distractionsPerSession")} totals={[distractions]} />
            <MetricSection title={t("pomodoro.analysis.bestTime")} totals={[bestTime]}>
                {canCompare && <DayPartBars rates={dayPartRates} />}
            </MetricSection>
        </Column>
    );
}
