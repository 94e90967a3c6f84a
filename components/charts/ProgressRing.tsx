import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TRACK_OPACITY = 0.12;
/** An empty ring keeps a dot at its starting point. */
const MIN_PROGRESS = 0.001;

interface ProgressRingProps {
    /** Between 0 and 1, animated on the UI thread. */
    progress: SharedValue<number>;
    color: string;
    diameter: number;
    strokeWidth: number;
    /** Centred inside the ring. */
    children?: ReactNode;
}

export function ProgressRing({ progress, color, diameter, strokeWidth, children }: ProgressRingProps): ReactElement {
    const radius = (diameter - strokeWidth) / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = { cx: diameter / 2, cy: diameter / 2, r: radius, stroke: color, strokeWidth, fill: "none" };
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - Math.max(MIN_PROGRESS, progress.get())),
    }));
    return (
        <View style={[styles.container, { width: diameter, height: diameter }]}>
            <View aria-hidden style={styles.ring}>
                <Svg width={diameter} height={diameter}>
                    <Circle {...circleProps} strokeOpacity={TRACK_OPACITY} />
                    <AnimatedCircle
                        {...circleProps}
                        strokeLinecap="round"
                        strokeDasharray={[circumference, circumference]}
                        animatedProps={animatedProps}
                    />
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: "center", justifyContent: "center" },
    // An SVG circle starts at three o'clock.
    ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
