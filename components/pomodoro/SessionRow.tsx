import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { TimeColumn } from "@/components/ui/TimeColumn";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { PomodoroSession } from "@/utils/pomodoro";

interface SessionRowProps {
    session: PomodoroSession;
    onOpen: (session: PomodoroSession) => void;
}

export const SessionRow = memo(function SessionRow({ session, onOpen }: SessionRowProps): ReactElement {
    const { t } = useTranslation();
    const { formatTime, formatDuration } = useFormatter();
    const hasLargeText = useHasLargeText();
    const isCompleted = session.state === "completed";
    const startTime = formatTime(new Date(session.start));
    const title = session.title || t("pomodoro.focus");
    const result = isCompleted ? formatDuration(session.actualMin) : t("pomodoro.states.abandoned");
    const distractions =
        session.distractions === 0
            ? t("pomodoro.history.noDistractions")
            : t("pomodoro.history.distractionCount", { count: session.distractions });
    const resultText = <AppText variant={isCompleted ? "figure" : "caption"}>{result}</AppText>;

    return (
        <Touchable aria-label={[startTime, title, result, distractions].join(", ")} onPress={() => onOpen(session)}>
            <Row gap="md" style={styles.row}>
                <TimeColumn>{startTime}</TimeColumn>
                <Column grows>
                    <AppText numberOfLines={2}>{title}</AppText>
                    <AppText variant="caption">{distractions}</AppText>
                    {hasLargeText && resultText}
                </Column>
                {!hasLargeText && resultText}
            </Row>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.md },
});
