import { useEffect } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { FILL_DURATION_MS } from "@/constants/motion";

/** Follows `progress`, clamped to 0–1, on the UI thread. Reanimated skips the animation under reduced motion. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
    const animatedProgress = useSharedValue(0);
    useEffect(() => {
        const clampedProgress = Math.min(1, Math.max(0, progress));
        animatedProgress.set(
            withTiming(clampedProgress, { duration: FILL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
        );
    }, [animatedProgress, progress]);
    return animatedProgress;
}
