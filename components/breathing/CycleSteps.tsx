import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { applyOpacity } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { BREATHING_CYCLES, type BreathingPattern, type BreathingPhase } from "@/utils/breathing";

interface CycleStepsProps {
    pattern: BreathingPattern;
    activePhase?: BreathingPhase;
}

/** The phases of one breath with their lengths. */
export const CycleSteps = memo(function CycleSteps({ pattern, activePhase }: CycleStepsProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <Row gap="sm" align="stretch">
            {BREATHING_CYCLES[pattern].map((phase, index) => {
                const isActive = phase === activePhase;
                const textColor = isActive ? "accentText" : undefined;
                const backgroundColor = isActive ? applyOpacity(colors.accent, 0.12) : colors.surface;
                return (
                    <Column key={index} accessible grows align="center" style={[styles.step, { backgroundColor }]}>
                        <AppText variant="figure" color={textColor}>
                            {t("breathing.seconds", { seconds: phase.durationSec })}
                        </AppText>
                        <AppText variant="caption" color={textColor} align="center">
                            {t(`breathing.steps.${phase.name}`)}
                        </AppText>
                    </Column>
                );
            })}
        </Row>
    );
});

const styles = StyleSheet.create({
    step: { paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
});
