import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/Flex";
import { KeepAwake } from "@/components/ui/KeepAwake";
import { NotificationBanner } from "@/components/ui/NotificationBanner";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useClockValue } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useSettings } from "@/hooks/useSettings";
import { NO_TASK, type PomodoroSession } from "@/utils/pomodoro";
import { getTimerCountdown, getTimerPhase, type TimerPhase } from "@/utils/pomodoroTimer";

import { CountdownRing } from "./CountdownRing";
import { SessionControls } from "./SessionControls";
import { StartControls } from "./StartControls";

function getCaption(session: PomodoroSession | null, phase: TimerPhase, t: TFunction): string {
    if (session === null || phase === "idle") return t("pomodoro.ready");
    if (phase === "break") return t(session.longBreak ? "pomodoro.longBreak" : "pomodoro.shortBreak");
    return phase === "running" && session.title ? session.title : t(`pomodoro.states.${phase}`);
}

export function TimerPanel({ session }: { session: PomodoroSession | null }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { focusMin } = useSettings();
    const phase = useClockValue((now) => getTimerPhase(session, now));
    const caption = getCaption(session, phase, t);
    const ringColors = {
        idle: colors.accent,
        running: colors.accent,
        paused: colors.outline,
        break: colors.secondSeries,
    };
    useAnnouncement(caption);

    return (
        <Column gap="xl">
            {(phase === "running" || phase === "break") && <KeepAwake />}
            <CountdownRing
                countdown={getTimerCountdown(session, phase, focusMin)}
                color={ringColors[phase]}
                caption={caption}
            />
            {session && (phase === "running" || phase === "paused") ? (
                <SessionControls session={session} />
            ) : (
                <StartControls previousTask={session ?? NO_TASK} isOnBreak={phase === "break"} />
            )}
            <NotificationBanner />
        </Column>
    );
}
