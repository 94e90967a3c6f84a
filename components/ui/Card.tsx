import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

/** The surface of one list item. A card never contains another. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
    const colors = useColors();
    return (
        <View
            style={[styles.card, { backgroundColor: colors.card, borderColor: colors.divider }, style]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.card, borderWidth: 1 },
});
