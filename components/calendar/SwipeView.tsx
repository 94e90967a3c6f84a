import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { FADE_DURATION_MS } from "@/constants/motion";

const ACTIVATION_DISTANCE = 20;
const VERTICAL_TOLERANCE = 16;
const SWIPE_DISTANCE = 60;
/** A flick counts as far as it would travel in this time. */
const PROJECTION_SECONDS = 0.1;
/** The content follows the finger by this fraction, since no neighbouring page is rendered beside it. */
const DRAG_RATIO = 0.3;
const FADE = { duration: FADE_DURATION_MS };

interface SwipeViewProps {
    /** The content fades in whenever this changes. */
    pageKey: string;
    /** Receives 1 for the next page and -1 for the previous one. */
    onStep: (direction: number) => void;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function SwipeView({ pageKey, onStep, style, children }: SwipeViewProps): ReactElement {
    const translation = useSharedValue(0);
    const opacity = useSharedValue(1);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: opacity.get(),
        transform: [{ translateX: translation.get() }],
    }));

    useLayoutEffect(() => {
        opacity.set(withSequence(withTiming(0.2, { duration: 0 }), withTiming(1, FADE)));
    }, [opacity, pageKey]);

    const pan = Gesture.Pan()
        .withTestId("periodSwipe")
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
        .onUpdate(({ translationX }) => translation.set(translationX * DRAG_RATIO))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            const distance = translationX + velocityX * PROJECTION_SECONDS;
            translation.set(withTiming(0, FADE));
            if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) scheduleOnRN(onStep, -Math.sign(distance));
        });

    return (
        <GestureDetector gesture={pan} touchAction="pan-y">
            <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
        </GestureDetector>
    );
}
