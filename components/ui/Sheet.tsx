import BottomSheet from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import Animated, { Easing, FadeOut } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, SPACING } from "@/constants/layout";
import { FADE_DURATION_MS } from "@/constants/motion";

import { SheetBackdrop, SheetBackground, SheetFooter, SheetFrameContext, SheetHandle } from "./SheetFrame";
import { useIsTopSheet } from "./SheetHost";
import { SheetScrollView } from "./SheetScrollView";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const SLIDE_ANIMATION = { duration: FADE_DURATION_MS, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = FadeOut.duration(FADE_DURATION_MS);

export interface SheetProps {
    title: string;
    /** Called by the close button, the backdrop, a downward swipe and Android's back button. */
    onClose: () => void;
    /** IconButtons before the close button. */
    actions?: ReactNode;
    footer?: ReactNode;
    /** Pass false for a full-height sheet whose child, such as a List, scrolls by itself. */
    scrolls?: boolean;
    /** Pass false while `onClose` may leave the sheet open, because a swipe cannot be reverted. */
    closesOnSwipe?: boolean;
    children: ReactNode;
}

function SheetPanel({
    title,
    onClose,
    actions,
    footer,
    scrolls = true,
    closesOnSwipe = true,
    children,
}: SheetProps): ReactElement {
    const insets = useSafeAreaInsets();
    const windowHeight = useSafeAreaFrame().height;
    const isTopSheet = useIsTopSheet();
    const [footerHeight, setFooterHeight] = useState(0);
    const topInset = insets.top + SPACING.lg;
    const bottomInset = footer ? footerHeight : insets.bottom;

    useEffect(() => {
        if (!isTopSheet) return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [isTopSheet, onClose]);

    return (
        <Animated.View
            role="dialog"
            aria-label={title}
            aria-hidden={!isTopSheet}
            exiting={EXIT_ANIMATION}
            style={StyleSheet.absoluteFill}>
            <SheetFrameContext value={{ title, actions, footer, onClose, onFooterLayout: setFooterHeight }}>
                <BottomSheet
                    // With the defaults, VoiceOver reads the whole sheet as one element.
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    topInset={topInset}
                    snapPoints={scrolls ? undefined : FULL_HEIGHT_SNAP_POINTS}
                    enableDynamicSizing={scrolls}
                    maxDynamicContentSize={windowHeight - topInset}
                    enableContentPanningGesture={false}
                    enableOverDrag={false}
                    overDragResistanceFactor={0}
                    enablePanDownToClose={closesOnSwipe}
                    animationConfigs={SLIDE_ANIMATION}
                    keyboardBehavior="interactive"
                    keyboardBlurBehavior="restore"
                    android_keyboardInputMode="adjustPan"
                    backdropComponent={SheetBackdrop}
                    backgroundComponent={SheetBackground}
                    handleComponent={SheetHandle}
                    footerComponent={footer ? SheetFooter : undefined}
                    onClose={onClose}>
                    {scrolls ? (
                        <SheetScrollView isTopSheet={isTopSheet} bottomInset={bottomInset}>
                            {children}
                        </SheetScrollView>
                    ) : (
                        // The sheet has no height until it is measured, and an unbounded List mounts every row.
                        <View style={[styles.fixedContent, { maxHeight: windowHeight, paddingBottom: bottomInset }]}>
                            {children}
                        </View>
                    )}
                </BottomSheet>
            </SheetFrameContext>
        </Animated.View>
    );
}

/**
 * A bottom sheet that is open while it is mounted and its screen is in front. Props reach the portal one render late,
 * so the state of a text input must live in a component inside the sheet, as it does for every form field.
 */
export function Sheet(sheetProps: SheetProps): ReactElement | null {
    const isScreenFocused = useIsFocused();
    useEffect(() => Keyboard.dismiss(), []);
    return isScreenFocused ? (
        <Portal>
            <SheetPanel {...sheetProps} />
        </Portal>
    ) : null;
}

const styles = StyleSheet.create({
    fixedContent: { flex: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
