import type { Icon } from "phosphor-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { applyOpacity } from "@/constants/colors";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Touchable } from "./Touchable";

interface ChipProps {
    label: string;
    onPress: () => void;
    /** "radio" for one of many, "checkbox" for any of many, "button" for an action. */
    role?: "button" | "radio" | "checkbox";
    isSelected?: boolean;
    icon?: Icon;
}

export function Chip({ label, onPress, role = "button", isSelected = false, icon: ChipIcon }: ChipProps): ReactElement {
    const colors = useColors();
    const labelColor = isSelected ? "accentText" : "text";
    const backgroundColor = isSelected ? applyOpacity(colors.accent, 0.12) : colors.surface;
    return (
        <Touchable
            role={role}
            aria-checked={role === "button" ? undefined : isSelected}
            onPress={() => onPress()}
            style={styles.target}>
            <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
                {ChipIcon && <ChipIcon size={ICON_SIZE.sm} color={colors[labelColor]} />}
                <AppText variant="label" color={labelColor} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { maxWidth: 280 },
    pill: {
        justifyContent: "center",
        marginVertical: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.full,
    },
    label: { flexShrink: 1 },
});
