import type { Icon } from "phosphor-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ICON_SIZE, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { Touchable } from "./Touchable";

interface IconButtonProps {
    icon: Icon;
    label: string;
    onPress: () => void;
    variant?: "surface" | "accent" | "plain";
    disabled?: boolean;
}

export function IconButton({
    icon: ButtonIcon,
    label,
    onPress,
    variant = "surface",
    disabled,
}: IconButtonProps): ReactElement {
    const colors = useColors();
    return (
        <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.target}>
            <View style={[styles.circle, variant !== "plain" && { backgroundColor: colors[variant] }]}>
                <ButtonIcon size={ICON_SIZE.md} color={variant === "accent" ? colors.onAccent : colors.text} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { alignItems: "center" },
    circle: { width: 36, height: 36, borderRadius: RADIUS.full, alignItems: "center", justifyContent: "center" },
});
