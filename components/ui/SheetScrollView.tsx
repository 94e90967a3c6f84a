import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";

import { GUTTER, SPACING } from "@/constants/layout";

/** Leaves the label of the focused field visible above it. */
const FOCUSED_FIELD_OFFSET = SPACING.xxxl;
/** The sheet cannot scroll until its own keyboard animation has ended. */
const SCROLL_DELAY_MS = 300;

interface SheetScrollViewProps {
    isTopSheet: boolean;
    bottomInset: number;
    children: ReactNode;
}

/** BottomSheet shrinks above the keyboard but does not scroll to the focused field; this view does. */
export function SheetScrollView({ isTopSheet, bottomInset, children }: SheetScrollViewProps): ReactElement {
    const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
    const contentRef = useRef<View>(null);

    const scrollToFocusedField = useCallback((): void => {
        if (!isTopSheet || !Keyboard.isVisible() || !contentRef.current) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
            scrollRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_OFFSET) }),
        );
    }, [isTopSheet]);

    useEffect(() => {
        const subscription = Keyboard.addListener("keyboardDidShow", () =>
            setTimeout(scrollToFocusedField, SCROLL_DELAY_MS),
        );
        return () => subscription.remove();
    }, [scrollToFocusedField]);

    return (
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View
                ref={contentRef}
                collapsable={false}
                // A multiline field grows as lines are added, which would move its caret behind the footer.
                onLayout={scrollToFocusedField}
                style={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}>
                {children}
            </View>
        </BottomSheetScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
