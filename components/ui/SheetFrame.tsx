import {
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetFooter,
    type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, RADIUS, SPACING } from "@/constants/layout";
import { createRequiredContext } from "@/contexts/createRequiredContext";
import { useColors } from "@/hooks/useColors";

import { Header } from "./Header";
import { IconButton } from "./IconButton";

const BACKDROP_OPACITY = 0.6;

interface SheetFrame {
    title: string;
    actions: ReactNode;
    footer: ReactNode;
    onClose: () => void;
    onFooterLayout: (height: number) => void;
}

/** BottomSheet takes its parts as component types, which must keep their identity, so their props come from here. */
export const [SheetFrameContext, useSheetFrame] = createRequiredContext<SheetFrame>("SheetFrameContext");

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
    const colors = useColors();
    const { onClose } = useSheetFrame();
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], "clamp"),
    }));
    return (
        <Animated.View aria-hidden style={[style, { backgroundColor: colors.shadow }, fadeStyle]}>
            <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        </Animated.View>
    );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
    const colors = useColors();
    return (
        <View
            style={[
                style,
                styles.background,
                { backgroundColor: colors.page, boxShadow: `0 -1px 0 ${colors.divider}` },
            ]}
        />
    );
}

export function SheetHandle(): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { title, actions, onClose } = useSheetFrame();
    return (
        <View>
            <View style={[styles.indicator, { backgroundColor: colors.divider }]} />
            <Header title={title}>
                {actions}
                <IconButton icon={XIcon} label={t("common.close")} onPress={onClose} />
            </Header>
        </View>
    );
}

export function SheetFooter(footerProps: BottomSheetFooterProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const { footer, onFooterLayout } = useSheetFrame();
    return (
        <BottomSheetFooter {...footerProps}>
            <View
                onLayout={(event) => onFooterLayout(event.nativeEvent.layout.height)}
                style={[styles.footer, { backgroundColor: colors.page, paddingBottom: insets.bottom + SPACING.lg }]}>
                {footer}
            </View>
        </BottomSheetFooter>
    );
}

const styles = StyleSheet.create({
    background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, pointerEvents: "none" },
    indicator: { alignSelf: "center", width: 40, height: 4, marginTop: SPACING.sm, borderRadius: RADIUS.full },
    footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
