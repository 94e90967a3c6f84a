import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { G } from "react-native-svg";

import { createRequiredContext } from "@/contexts/createRequiredContext";

/** Every coordinate and distance in an illustration is relative to a square of this size. */
const VIEW_BOX_SIZE = 200;

interface Illustration {
    size: number;
    /** Alternates between 0 and 1. A still illustration stays at 1. */
    progress: SharedValue<number>;
}

export const [IllustrationContext, useIllustration] = createRequiredContext<Illustration>("IllustrationContext");

/** The values at progress 0 and 1. */
type Keyframes = [number, number];

interface LayerProps {
    origin?: [x: number, y: number];
    translateX?: Keyframes;
    translateY?: Keyframes;
    /** In degrees, clockwise. */
    rotate?: Keyframes;
    scale?: Keyframes;
    /** SVG shapes. */
    children: ReactNode;
}

/** A part of an illustration. It moves as a view on the UI thread, so its SVG is never redrawn. */
export function Layer({
    origin: [originX, originY] = [VIEW_BOX_SIZE / 2, VIEW_BOX_SIZE / 2],
    translateX = [0, 0],
    translateY = [0, 0],
    rotate = [0, 0],
    scale = [1, 1],
    children,
}: LayerProps): ReactElement {
    const { size, progress } = useIllustration();
    const unit = size / VIEW_BOX_SIZE;
    const motionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: interpolate(progress.get(), [0, 1], translateX) * unit },
            { translateY: interpolate(progress.get(), [0, 1], translateY) * unit },
            { rotate: `${interpolate(progress.get(), [0, 1], rotate)}deg` },
            { scale: interpolate(progress.get(), [0, 1], scale) },
        ],
    }));
    return (
        <Animated.View
            style={[StyleSheet.absoluteFill, { transformOrigin: [originX * unit, originY * unit, 0] }, motionStyle]}>
            <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
                <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                    {children}
                </G>
            </Svg>
        </Animated.View>
    );
}
