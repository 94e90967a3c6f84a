import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { GUTTER, SPACING } from "@/constants/layout";

interface ChipGroupProps {
    children: ReactNode;
    /** Keeps the chips on one line that scrolls from edge to edge, as filters do. Otherwise they wrap. */
    scrolls?: boolean;
}

export function ChipGroup({ children, scrolls }: ChipGroupProps): ReactElement {
    if (!scrolls) return <View style={styles.wrapping}>{children}</View>;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrolling}
            contentContainerStyle={styles.scrollingContent}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
    scrolling: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
    scrollingContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
