import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { applyOpacity } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

interface StackedBarProps {
    segments: { value: number; color: string }[];
    /** What a screen reader says in place of the bar. */
    summary: string;
}

export function StackedBar({ segments, summary }: StackedBarProps): ReactElement {
    const colors = useColors();
    const visibleSegments = segments.filter(({ value }) => value > 0);
    const total = visibleSegments.reduce((sum, { value }) => sum + value, 0);
    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            style={[styles.bar, total === 0 && { backgroundColor: applyOpacity(colors.accent, 0.12) }]}>
            {visibleSegments.map(({ value, color }) => (
                <View key={color} style={{ flex: (100 * value) / total, backgroundColor: color }} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: "row", gap: 2, height: 16, borderRadius: RADIUS.full, overflow: "hidden" },
});
