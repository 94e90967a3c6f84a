import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useLayoutEffect, useRef } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GUTTER, SPACING } from "@/constants/layout";

/** FlashList lays out a new list in batches until the viewport is full. Its default of 2 rows takes six passes. */
const BATCH_OPTIONS = { initialDrawBatchSize: 12 };

/** The ItemSeparatorComponent of a list of cards. */
export function CardGap(): ReactElement {
    return <View style={styles.cardGap} />;
}

/** A layout event can arrive after its row has left the data, and FlashList's handler for that row then throws. */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
    const currentHandler = useRef<ViewProps["onLayout"]>(undefined);
    useLayoutEffect(() => {
        currentHandler.current = onLayout;
        return () => {
            currentHandler.current = undefined;
        };
    }, [onLayout]);
    return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}

/**
 * A virtualized list that fills a Screen or Sheet with `scrolls={false}`, and scrolls from edge to edge. `data` must
 * not change in a deferred render: FlashList updates its layouts during a render, and crashes if React discards it.
 */
export function List<Item>(listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
    return (
        <View style={styles.container}>
            <FlashList
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                overrideProps={BATCH_OPTIONS}
                CellRendererComponent={ListCell}
                // The default keeps the first visible row in place, which would hide a row added above it.
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
                {...listProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, marginHorizontal: -GUTTER },
    content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xl },
    cardGap: { height: SPACING.sm },
});
