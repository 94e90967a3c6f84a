import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, SPACING } from "@/constants/layout";
import { navigateBack } from "@/hooks/navigation";
import { useColors } from "@/hooks/useColors";

import { Glow } from "./Glow";
import { Header } from "./Header";
import { IconButton } from "./IconButton";

export interface ScreenProps {
    /** Without a title there is no header. */
    title?: string;
    /** IconButtons on the right of the header. */
    actions?: ReactNode;
    /** Pinned above the keyboard and the home indicator. */
    footer?: ReactNode;
    hasGlow?: boolean;
    /** Pass false if a child, such as a List, scrolls by itself. */
    scrolls?: boolean;
    children: ReactNode;
}

/** The frame of every screen. It owns the safe-area insets, the header, scrolling and the keyboard. */
export function Screen({ title, actions, footer, hasGlow, scrolls = true, children }: ScreenProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <View
            style={[
                styles.screen,
                { backgroundColor: colors.page, paddingTop: insets.top + SPACING.xs, paddingBottom: insets.bottom },
            ]}>
            {hasGlow && (
                <View style={styles.glowClip}>
                    <Glow diameter={760} opacity={0.22} style={styles.glow} />
                </View>
            )}
            {title !== undefined && (
                <Header
                    title={title}
                    leading={<IconButton icon={CaretLeftIcon} label={t("common.back")} onPress={navigateBack} />}>
                    {actions}
                </Header>
            )}
            {scrolls ? (
                <KeyboardAwareScrollView
                    bottomOffset={footerHeight + SPACING.xxxl}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.scrollingContent}>
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                <View style={styles.fixedContent}>{children}</View>
            )}
            {footer && (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <View
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                        style={[styles.footer, { backgroundColor: colors.page }]}>
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    glowClip: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
    glow: { top: -400, right: -300 },
    scrollingContent: {
        flexGrow: 1,
        gap: SPACING.xl,
        paddingHorizontal: GUTTER,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.xl,
    },
    fixedContent: { flex: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
    footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
