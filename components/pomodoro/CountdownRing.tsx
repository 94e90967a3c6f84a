import { type ReactElement, useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";
import { FILL_DURATION_MS } from "@/constants/motion";
import { useCountdownSeconds } from "@/hooks/useCountdownSeconds";
import { formatTimer } from "@/utils/formatter";
import type { Countdown } from "@/utils/pomodoroTimer";

const DIAMETER = 270;
/** Leaves room for the controls on a screen shorter than MIN_REGULAR_HEIGHT. */
const COMPACT_DIAMETER = 236;
const MIN_REGULAR_HEIGHT = 660;
const CAPTION_WIDTH_RATIO = 0.68;

interface DigitsProps {
    countdown: Countdown;
    progress: SharedValue<number>;
}

/**
 * The only component that renders each second. It moves the ring one step at a time, so the ring is also right under
 * reduced motion, where Reanimated jumps to the target, and after the app was suspended.
 */
function Digits({ countdown, progress }: DigitsProps): ReactElement {
    const remainingSeconds = useCountdownSeconds(countdown);
    const remainingRatio = remainingSeconds / (countdown.durationMin * 60);
    useEffect(
        () => progress.set(withTiming(remainingRatio, { duration: FILL_DURATION_MS })),
        [progress, remainingRatio],
    );
    return (
        <AppText role="timer" variant="heroFigure">
            {formatTimer(remainingSeconds)}
        </AppText>
    );
}

interface CountdownRingProps {
    countdown: Countdown;
    color: string;
    caption: string;
}

export function CountdownRing({ countdown, color, caption }: CountdownRingProps): ReactElement {
    const progress = useSharedValue(1);
    const diameter = useWindowDimensions().height < MIN_REGULAR_HEIGHT ? COMPACT_DIAMETER : DIAMETER;
    return (
        <Column align="center">
            <ProgressRing progress={progress} color={color} diameter={diameter} strokeWidth={14}>
                <Digits countdown={countdown} progress={progress} />
                <AppText
                    variant="caption"
                    align="center"
                    numberOfLines={2}
                    style={{ maxWidth: diameter * CAPTION_WIDTH_RATIO }}>
                    {caption}
                </AppText>
            </ProgressRing>
        </Column>
    );
}
