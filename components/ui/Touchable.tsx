import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { TOUCH_TARGET } from "@/constants/layout";

interface TouchableProps extends Omit<PressableProps, "style"> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44-point target that dims while pressed. */
export function Touchable({ role = "button", disabled, style, ...pressableProps }: TouchableProps): ReactElement {
    return (
        <Pressable
            role={role}
            disabled={disabled}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: "center" },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
