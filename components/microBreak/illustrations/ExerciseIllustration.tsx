import { type ComponentType, type ReactElement, useDeferredValue, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Easing, useReducedMotion, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { ILLUSTRATION_BACKGROUNDS } from "@/constants/illustrationColors";
import { RADIUS } from "@/constants/layout";
import type { Exercise } from "@/utils/microBreaks";

import { DeepBreathing, EyeRelaxation, NeckRotation, ShoulderShrug, WaistTwist, WristMovement } from "./drawings";
import { IllustrationContext } from "./Layer";

interface IllustrationSpec {
    Drawing: ComponentType;
    backgroundColor: string;
    /** The duration of one movement from one extreme to the other. */
    durationMs: number;
}

const { violet, blue, pink } = ILLUSTRATION_BACKGROUNDS;

const ILLUSTRATIONS: Record<Exercise, IllustrationSpec> = {
    neckRotation: { Drawing: NeckRotation, backgroundColor: violet, durationMs: 3000 },
    shoulderShrug: { Drawing: ShoulderShrug, backgroundColor: blue, durationMs: 1800 },
    eyeRelaxation: { Drawing: EyeRelaxation, backgroundColor: pink, durationMs: 2000 },
    deepBreathing: { Drawing: DeepBreathing, backgroundColor: blue, durationMs: 5000 },
    waistTwist: { Drawing: WaistTwist, backgroundColor: pink, durationMs: 2600 },
    wristMovement: { Drawing: WristMovement, backgroundColor: violet, durationMs: 1400 },
};

interface ExerciseIllustrationProps {
    exercise: Exercise;
    size: number;
    isAnimated?: boolean;
}

export function ExerciseIllustration({ exercise, size, isAnimated }: ExerciseIllustrationProps): ReactElement {
    const { Drawing, backgroundColor, durationMs } = ILLUSTRATIONS[exercise];
    const progress = useSharedValue(1);
    // The drawings have more views than the rest of their screen, so they mount after it.
    const isDrawn = useDeferredValue(true, false);
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        if (!isAnimated || isMotionReduced) return;
        progress.set(withRepeat(withTiming(0, { duration: durationMs, easing: Easing.inOut(Easing.sin) }), -1, true));
        return () => progress.set(1);
    }, [isAnimated, isMotionReduced, durationMs, progress]);

    return (
        <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor }]}>
            <IllustrationContext value={{ size, progress }}>{isDrawn && <Drawing />}</IllustrationContext>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: RADIUS.full, overflow: "hidden", pointerEvents: "none" },
});
