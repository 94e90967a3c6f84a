import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle, useReducedMotion } from "react-native-reanimated";

import { ProgressRing } from "@/components/charts/ProgressRing";
import { applyOpacity } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

const MAX_DIAMETER = 320;
const MAX_WINDOW_HEIGHT_RATIO = 0.38;
const RING_WIDTH = 4;
/** Diameters as fractions of the dial's. A halo grows from the core's diameter to its own. */
const CORE_SCALE = 0.42;
const HALO_SCALES = [0.92, 0.76, 0.6];
/** The fraction of its growth that a halo keeps at volume 0. */
const MIN_HALO_EXTENT = 0.2;

interface HaloProps {
    volume: SharedValue<number>;
    fullScale: number;
}

/** Under reduced motion the halo keeps its size and follows the breath with its opacity. */
function Halo({ volume, fullScale }: HaloProps): ReactElement {
    const { accent } = useColors();
    const isMotionReduced = useReducedMotion();
    const animatedStyle = useAnimatedStyle(() => {
        const extent = MIN_HALO_EXTENT + (1 - MIN_HALO_EXTENT) * volume.get();
        return isMotionReduced
            ? { opacity: extent, transform: [{ scale: fullScale }] }
            : { opacity: 1, transform: [{ scale: CORE_SCALE + (fullScale - CORE_SCALE) * extent }] };
    });
    return <Animated.View style={[styles.circle, { backgroundColor: applyOpacity(accent, 0.16) }, animatedStyle]} />;
}

interface BreathingDialProps {
    /** Lung volume, between 0 and 1. */
    volume: SharedValue<number>;
    /** The elapsed fraction of the minute. */
    progress: SharedValue<number>;
    /** Centred on the accent-coloured core. */
    children: ReactNode;
}

export function BreathingDial({ volume, progress, children }: BreathingDialProps): ReactElement {
    const { accent } = useColors();
    const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
    return (
        <ProgressRing progress={progress} color={accent} diameter={diameter} strokeWidth={RING_WIDTH}>
            {HALO_SCALES.map((fullScale) => (
                <Halo key={fullScale} volume={volume} fullScale={fullScale} />
            ))}
            <View style={[styles.core, { backgroundColor: accent, width: diameter * CORE_SCALE }]}>{children}</View>
        </ProgressRing>
    );
}

const styles = StyleSheet.create({
    circle: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.full },
    core: { aspectRatio: 1, borderRadius: RADIUS.full, alignItems: "center", justifyContent: "center" },
});
