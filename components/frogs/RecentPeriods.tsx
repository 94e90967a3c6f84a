import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { Section } from "@/components/ui/Section";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";
import { useToday } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useFrogs } from "@/hooks/useFrogs";
import { useIsCompact } from "@/hooks/useIsCompact";
import type { FrogPeriod } from "@/utils/frogs";
import { getPeriodKey, getPeriodRange, shiftPeriod } from "@/utils/periods";

const OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const COMPACT_OFFSETS = OFFSETS.slice(2);

interface PeriodRingProps {
    period: FrogPeriod;
    offset: number;
    isSelected: boolean;
    onPress: () => void;
}

function PeriodRing({ period, offset, isSelected, onPress }: PeriodRingProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatDate, formatPeriod } = useFormatter();
    const today = useToday();
    const { start } = getPeriodRange(period, shiftPeriod(period, today, offset));
    const { data: frogs = [] } = useFrogs(period, getPeriodKey(period, start));
    const doneCount = frogs.filter(({ done }) => done).length;
    const doneRatio = doneCount / Math.max(1, frogs.length);
    const progress = useAnimatedProgress(doneRatio);
    const fraction = t("common.fraction", { part: doneCount, total: frogs.length });
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatPeriod(period, start, today)}, ${fraction}`}
            onPress={() => onPress()}
            style={[styles.ring, isSelected && { backgroundColor: colors.surface }]}>
            <ProgressRing
                progress={progress}
                color={frogs.length > 0 ? colors.secondSeries : colors.outline}
                diameter={32}
                strokeWidth={4}>
                {doneRatio === 1 && <CheckIcon size={14} weight="bold" color={colors.secondSeries} />}
            </ProgressRing>
            <AppText variant="footnote" align="center" color={isSelected ? "text" : "secondaryText"}>
                {formatDate(start, period === "day" ? "weekday" : "dayMonth")}
            </AppText>
        </Touchable>
    );
}

interface RecentPeriodsProps {
    period: FrogPeriod;
    selectedOffset: number;
    onSelect: (offset: number) => void;
}

/** Shows the share of finished frogs in each of the latest periods. */
export function RecentPeriods({ period, selectedOffset, onSelect }: RecentPeriodsProps): ReactElement {
    const { t } = useTranslation();
    // The label of a week is wider than that of a day.
    const offsets = useIsCompact() || period === "week" ? COMPACT_OFFSETS : OFFSETS;
    return (
        <Section title={t(`frogs.recent.${period}`)}>
            <Row align="stretch">
                {offsets.map((offset) => (
                    <PeriodRing
                        key={offset}
                        period={period}
                        offset={offset}
                        isSelected={offset === selectedOffset}
                        onPress={() => onSelect(offset)}
                    />
                ))}
            </Row>
        </Section>
    );
}

const styles = StyleSheet.create({
    ring: {
        flex: 1,
        alignItems: "center",
        justifyContent: "flex-start",
        gap: SPACING.xs,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.control,
    },
});
