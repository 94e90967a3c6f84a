import { router } from "expo-router";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useCountdownSeconds } from "@/hooks/useCountdownSeconds";
import { useCurrentSession, useSessionAction } from "@/hooks/usePomodoro";
import { formatTimer } from "@/utils/formatter";
import { type Countdown, getFocusCountdown } from "@/utils/pomodoroTimer";

/** Leaves room for the title beside the time. */
const MAX_TIME_FONT_SCALE = 1.3;

function RemainingTime({ countdown }: { countdown: Countdown }): ReactElement {
    return (
        <AppText variant="figure" color="onAccent" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
            {formatTimer(useCountdownSeconds(countdown))}
        </AppText>
    );
}

/** Shows the running or paused session and opens the timer. Renders nothing if there is none. */
export function ActiveSessionBar(): ReactElement | null {
    const { t } = useTranslation();
    const colors = useColors();
    const { data: session } = useCurrentSession();
    const sessionAction = useSessionAction();
    if (session?.state !== "running" && session?.state !== "paused") return null;

    const title = session.title || t("pomodoro.title");
    const state = t(`pomodoro.states.${session.state}`);
    const action = session.state === "running" ? "pause" : "resume";
    return (
        <Row gap="xs" style={[styles.bar, { backgroundColor: colors.accent }]}>
            <Touchable
                aria-label={t("pomodoro.openTimer", { title, state })}
                onPress={() => router.navigate("/pomodoro")}
                style={styles.link}>
                <Row gap="md">
                    <TimerIcon size={ICON_SIZE.lg} color={colors.onAccent} />
                    <Column grows>
                        <AppText variant="title" color="onAccent" numberOfLines={2}>
                            {title}
                        </AppText>
                        <AppText variant="footnote" color="onAccent">
                            {state}
                        </AppText>
                    </Column>
                    <RemainingTime countdown={getFocusCountdown(session)} />
                </Row>
            </Touchable>
            <IconButton
                variant="accent"
                icon={action === "pause" ? PauseIcon : PlayIcon}
                label={t(`pomodoro.${action}`)}
                onPress={() => sessionAction.mutate(action)}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    bar: { paddingRight: SPACING.xs, borderRadius: RADIUS.card },
    link: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
});
