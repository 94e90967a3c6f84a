import type { Icon } from "phosphor-react-native";
import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";

import { applyOpacity, type Palette, type TextColor } from "@/constants/colors";
import { CONTROL_HEIGHT, ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useHasLargeText";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "destructive" | "link";

interface ButtonProps {
    label: string;
    onPress: () => void;
    /** A screen has one primary button. */
    variant?: ButtonVariant;
    icon?: Icon;
    disabled?: boolean;
    /** Shares the width of a Row with its siblings. */
    grows?: boolean;
    /** Replaces `label` for screen readers where several buttons have the same label. */
    accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
    primary: "onAccent",
    secondary: "text",
    destructive: "error",
    link: "accentText",
};

function getVariantStyle(variant: ButtonVariant, colors: Palette): ViewStyle {
    switch (variant) {
        case "primary":
            return { backgroundColor: colors.accent, boxShadow: `0 6px 10px ${applyOpacity(colors.accent, 0.3)}` };
        case "secondary":
        case "destructive":
            return { backgroundColor: colors.surface };
        case "link":
            // The padding widens the target of a short label, and the margin keeps the label aligned.
            return { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.sm, marginHorizontal: -SPACING.sm };
    }
}

export function Button({
    label,
    onPress,
    variant = "primary",
    icon: ButtonIcon,
    disabled,
    grows,
    accessibilityLabel,
}: ButtonProps): ReactElement {
    const colors = useColors();
    const hasLargeText = useHasLargeText();
    const labelColor = LABEL_COLORS[variant];
    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            disabled={disabled}
            style={[styles.button, getVariantStyle(variant, colors), grows && styles.growing]}>
            {ButtonIcon && !hasLargeText && <ButtonIcon size={ICON_SIZE.md} color={colors[labelColor]} />}
            <AppText variant="button" color={labelColor} align="center" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: CONTROL_HEIGHT,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.control,
    },
    growing: { flex: 1, paddingHorizontal: SPACING.sm },
    label: { flexShrink: 1 },
});
