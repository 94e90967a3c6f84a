import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { applyOpacity } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";
import { useColors } from "@/hooks/useColors";

interface ProgressBarProps {
    /** Between 0 and 1. */
    progress: number;
    color?: string;
}

/** Hidden from screen readers: the text beside it must state the value. */
export function ProgressBar({ progress, color }: ProgressBarProps): ReactElement {
    const colors = useColors();
    const fillColor = color ?? colors.accent;
    const animatedProgress = useAnimatedProgress(progress);
    const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
    return (
        <View aria-hidden style={[styles.bar, { backgroundColor: applyOpacity(fillColor, 0.12) }]}>
            <Animated.View style={[styles.bar, { backgroundColor: fillColor }, fillStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: RADIUS.full, overflow: "hidden" },
});
