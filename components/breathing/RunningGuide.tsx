import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Easing, ReduceMotion, useSharedValue, withSequence, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { KeepAwake } from "@/components/ui/KeepAwake";
import { SECOND_MS } from "@/constants/time";
import { useRemainingSeconds } from "@/hooks/useClock";
import {
    BREATHING_DURATION_SEC,
    BREATHING_SEQUENCES,
    type BreathingPattern,
    getPhaseProgress,
} from "@/utils/breathing";
import { formatTimer } from "@/utils/formatter";

import { BreathingDial } from "./BreathingDial";
import { BreathingStage } from "./BreathingStage";
import { CycleSteps } from "./CycleSteps";

/** These animations carry the timing, so they must not be skipped. BreathingDial has its own reduced-motion form. */
const reduceMotion = ReduceMotion.Never;

interface RunningGuideProps {
    pattern: BreathingPattern;
    /** ISO instant. */
    endsAt: string;
}

function PhaseCountdown({ pattern, endsAt }: RunningGuideProps): ReactElement {
    const { remainingSec } = getPhaseProgress(pattern, useRemainingSeconds(endsAt));
    return (
        <AppText role="timer" variant="heroFigure" color="onAccent">
            {remainingSec}
        </AppText>
    );
}

function PhaseInstructions({
    pattern,
    endsAt,
    children,
}: RunningGuideProps & { children: ReactElement }): ReactElement {
    const { t } = useTranslation();
    const sessionRemainingSec = useRemainingSeconds(endsAt);
    const { phase } = getPhaseProgress(pattern, sessionRemainingSec);
    return (
        <>
            <BreathingStage
                title={t(`breathing.phases.${phase.name}`)}
                caption={t("breathing.remaining", { time: formatTimer(sessionRemainingSec) })}>
                {children}
            </BreathingStage>
            <CycleSteps pattern={pattern} activePhase={phase} />
        </>
    );
}

/** Mount it when the minute starts. The whole minute is one animation on the UI thread; only text re-renders. */
export function RunningGuide({ pattern, endsAt }: RunningGuideProps): ReactElement {
    const volume = useSharedValue(0);
    const progress = useSharedValue(0);

    useEffect(() => {
        const phaseAnimations = BREATHING_SEQUENCES[pattern].map(({ endVolume, durationSec }) =>
            withTiming<number>(endVolume, {
                duration: durationSec * SECOND_MS,
                easing: Easing.inOut(Easing.sin),
                reduceMotion,
            }),
        );
        volume.set(withSequence(reduceMotion, ...phaseAnimations));
        progress.set(
            withTiming(1, { duration: BREATHING_DURATION_SEC * SECOND_MS, easing: Easing.linear, reduceMotion }),
        );
    }, [pattern, progress, volume]);

    return (
        <PhaseInstructions pattern={pattern} endsAt={endsAt}>
            <BreathingDial volume={volume} progress={progress}>
                <PhaseCountdown pattern={pattern} endsAt={endsAt} />
                <KeepAwake />
            </BreathingDial>
        </PhaseInstructions>
    );
}
