import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { Touchable } from "./Touchable";

const DIAMETER = 24;

interface CheckboxProps {
    label: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
}

/** Occupies the width of its circle; the rest of its touch target overlaps the gap around it. */
export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
    const colors = useColors();
    const stateStyle = isChecked
        ? { backgroundColor: colors.accent, borderColor: colors.accent }
        : { borderColor: colors.outline };
    return (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => onChange(!isChecked)}
            style={styles.target}>
            <View style={[styles.circle, stateStyle]}>
                {isChecked && <CheckIcon size={14} weight="bold" color={colors.onAccent} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { alignItems: "center", marginHorizontal: (DIAMETER - TOUCH_TARGET) / 2 },
    circle: {
        width: DIAMETER,
        height: DIAMETER,
        borderRadius: RADIUS.full,
        borderWidth: 1,
        alignItems: "center",
        justifyContent: "center",
    },
});
