import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { LegendRow } from "@/components/charts/LegendRow";
import { ProgressRing } from "@/components/charts/ProgressRing";
import { Column, Row } from "@/components/ui/Flex";
import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";
import { useToday } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useDayFocusTotals } from "@/hooks/usePomodoro";
import { useSettings } from "@/hooks/useSettings";

import { type Fraction, useEventProgress, useFrogProgress } from "./todayProgress";

const STROKE_WIDTH = 11;
/** At the default text size. With less room the legend moves below the rings. */
const MIN_LEGEND_WIDTH = 136;

interface RingProps {
    fraction: Fraction;
    color: string;
    diameter: number;
    children?: ReactNode;
}

function Ring({ fraction: { part, total }, ...ringProps }: RingProps): ReactElement {
    const progress = useAnimatedProgress(total > 0 ? part / total : 0);
    return <ProgressRing progress={progress} strokeWidth={STROKE_WIDTH} {...ringProps} />;
}

export function DayRings(): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { fontScale } = useWindowDimensions();
    const { focusGoalMin } = useSettings();
    const focusMin = useDayFocusTotals(useToday()).data?.focusMin ?? 0;
    const frogProgress = useFrogProgress();
    const eventProgress = useEventProgress();

    function formatFraction({ part, total }: Fraction): string {
        return total > 0 ? t("common.fraction", { part, total }) : t("home.rings.none");
    }

    return (
        <Row gap="xl" wraps>
            <Ring fraction={{ part: focusMin, total: focusGoalMin }} color={colors.accent} diameter={120}>
                <Ring fraction={frogProgress} color={colors.secondSeries} diameter={90}>
                    <Ring fraction={eventProgress} color={colors.thirdSeries} diameter={60} />
                </Ring>
            </Ring>
            <Column gap="lg" style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
                <LegendRow
                    color={colors.accent}
                    label={t("home.rings.focus")}
                    value={t("common.duration.minutes", { minutes: Math.round(focusMin) })}
                />
                <LegendRow
                    color={colors.secondSeries}
                    label={t("home.rings.frogs")}
                    value={formatFraction(frogProgress)}
                />
                <LegendRow
                    color={colors.thirdSeries}
                    label={t("home.rings.events")}
                    value={formatFraction(eventProgress)}
                />
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create({
    legend: { flexGrow: 1, flexShrink: 1 },
});
