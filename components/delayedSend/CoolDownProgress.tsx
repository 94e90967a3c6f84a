import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { HOUR_MS, SECOND_MS } from "@/constants/time";
import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";
import { useRemainingSeconds } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import type { DelayedMessage } from "@/utils/delayedMessages";
import { formatTimer } from "@/utils/formatter";

function useCoolDownProgress({ dueAt, coolMin }: DelayedMessage): { remainingSeconds: number; progress: number } {
    const remainingSeconds = useRemainingSeconds(dueAt);
    return { remainingSeconds, progress: 1 - remainingSeconds / (coolMin * 60) };
}

export function CoolDownBar({ message }: { message: DelayedMessage }): ReactElement {
    const { t } = useTranslation();
    const { remainingSeconds, progress } = useCoolDownProgress(message);
    return (
        <Row gap="md">
            <Column grows>
                <ProgressBar progress={progress} />
            </Column>
            <AppText variant="figure" color="accentText">
                {t("delayedSend.timeLeft", { time: formatTimer(remainingSeconds) })}
            </AppText>
        </Row>
    );
}

export function CoolDownRing({ message }: { message: DelayedMessage }): ReactElement {
    const colors = useColors();
    const { remainingSeconds, progress } = useCoolDownProgress(message);
    const animatedProgress = useAnimatedProgress(progress);
    const showsHours = remainingSeconds * SECOND_MS >= HOUR_MS;
    return (
        <ProgressRing progress={animatedProgress} color={colors.accent} diameter={224} strokeWidth={11}>
            {remainingSeconds > 0 ? (
                <AppText role="timer" variant={showsHours ? "largeFigure" : "heroFigure"}>
                    {formatTimer(remainingSeconds)}
                </AppText>
            ) : (
                <PaperPlaneTiltIcon size={56} weight="light" color={colors.accentText} />
            )}
        </ProgressRing>
    );
}
