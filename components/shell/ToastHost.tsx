import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { applyOpacity } from "@/constants/colors";
import { CONTROL_HEIGHT, GUTTER, ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { usePreferences } from "@/contexts/preferences";
import { useColors } from "@/hooks/useColors";

function ToastBody({
    type,
    text1,
    isVisible,
    hide,
    props: { onUndo },
}: ToastConfigParams<{ onUndo?: () => void }>): ReactElement | null {
    const { t } = useTranslation();
    const colors = useColors();
    const { colorScheme } = usePreferences();
    // The library keeps a hidden toast mounted off screen, where a screen reader would still reach its button.
    if (!isVisible) return null;

    function handleUndo(): void {
        hide();
        onUndo?.();
    }

    return (
        <Row
            gap="md"
            style={[
                styles.toast,
                { backgroundColor: colors.card, boxShadow: `0 4px 20px ${applyOpacity(colors.shadow, 0.22)}` },
                // A shadow does not separate the toast from the dark cards beneath it.
                colorScheme === "dark" && { borderWidth: 1, borderColor: colors.outline },
            ]}>
            {type === "error" && <WarningCircleIcon size={ICON_SIZE.md} color={colors.error} />}
            <AppText variant="label" style={styles.message}>
                {text1}
            </AppText>
            {onUndo && <Button variant="link" label={t("common.undo")} onPress={handleUndo} />}
        </Row>
    );
}

const TOAST_CONFIG: ToastConfig = {
    info: (parameters) => <ToastBody {...parameters} />,
    error: (parameters) => <ToastBody {...parameters} />,
};

/** Bottom toasts sit above a screen's main button and above the keyboard, which the library avoids only on iOS. */
export function ToastHost(): ReactElement {
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
    return (
        <View style={[styles.overlay, { bottom: keyboardHeight }]}>
            <Toast
                config={TOAST_CONFIG}
                type="info"
                topOffset={insets.top + SPACING.sm}
                bottomOffset={insets.bottom + CONTROL_HEIGHT + SPACING.xxl}
                avoidKeyboard={false}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
    toast: {
        alignSelf: "stretch",
        minHeight: CONTROL_HEIGHT,
        marginHorizontal: GUTTER,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADIUS.card,
    },
    message: { flex: 1, paddingVertical: SPACING.md },
});
