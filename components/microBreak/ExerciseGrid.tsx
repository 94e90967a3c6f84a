import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Section } from "@/components/ui/Section";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useTodayBreakCount } from "@/hooks/useMicroBreaks";
import { type Exercise, EXERCISE_DURATIONS_SECONDS, EXERCISES } from "@/utils/microBreaks";

import { ExerciseIllustration } from "./illustrations/ExerciseIllustration";

export function ExerciseGrid({ onSelect }: { onSelect: (exercise: Exercise) => void }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const flexBasis = useIsCompact() ? "40%" : "30%";
    const { data: count } = useTodayBreakCount();
    return (
        <Section
            title={t("microBreak.exercisesTitle")}
            caption={count ? t("microBreak.doneToday", { count }) : t("microBreak.noneToday")}>
            <Row wraps gap="sm" align="stretch">
                {EXERCISES.map((exercise) => {
                    const name = t(`microBreak.exercises.${exercise}.name`);
                    const duration = t("microBreak.seconds", { count: EXERCISE_DURATIONS_SECONDS[exercise] });
                    return (
                        <Touchable
                            key={exercise}
                            aria-label={`${name}, ${duration}`}
                            onPress={() => onSelect(exercise)}
                            style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}>
                            <ExerciseIllustration exercise={exercise} size={76} />
                            <Column>
                                <AppText variant="label" align="center">
                                    {name}
                                </AppText>
                                <AppText variant="footnote" align="center">
                                    {duration}
                                </AppText>
                            </Column>
                        </Touchable>
                    );
                })}
            </Row>
        </Section>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "flex-start",
        gap: SPACING.sm,
        paddingVertical: SPACING.md,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADIUS.card,
    },
});
