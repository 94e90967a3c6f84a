import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { applyOpacity } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** The segments share one line. */
const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value> {
    values: readonly Value[];
    selectedValue: Value;
    getLabel: (value: Value) => string;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
    values,
    selectedValue,
    getLabel,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    const colors = useColors();
    const selectedStyle = {
        backgroundColor: colors.selectedSurface,
        boxShadow: `0 1px 5px ${applyOpacity(colors.shadow, 0.1)}`,
    };
    return (
        <View role="tablist" style={[styles.track, { backgroundColor: colors.surface }]}>
            {values.map((value) => {
                const isSelected = value === selectedValue;
                return (
                    <Touchable
                        key={value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(value)}
                        style={styles.target}>
                        <View style={[styles.segment, isSelected && selectedStyle]}>
                            <AppText
                                variant="label"
                                color={isSelected ? "accentText" : "secondaryText"}
                                align="center"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                                {getLabel(value)}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: "row", borderRadius: RADIUS.full },
    target: { flex: 1, padding: SPACING.xs },
    segment: { flexGrow: 1, justifyContent: "center", borderRadius: RADIUS.full },
});
