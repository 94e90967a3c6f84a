import type { FlashListRef } from "@shopify/flash-list";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { List } from "@/components/ui/List";
import { Sheet } from "@/components/ui/Sheet";
import type { TemplateItem } from "@/utils/handover";

import { ReorderRow } from "./ReorderRow";

interface ReorderSheetProps<Item> {
    items: Item[];
    onMove: (item: Item, index: number) => void;
    onClose: () => void;
}

/** Moves the selected item with two buttons that stay under the thumb, so a long move is a run of taps. */
export function ReorderSheet<Item extends TemplateItem>({
    items,
    onMove,
    onClose,
}: ReorderSheetProps<Item>): ReactElement {
    const { t } = useTranslation();
    const listRef = useRef<FlashListRef<Item>>(null);
    const [selectedId, setSelectedId] = useState(items[0]?.id);
    const selectedIndex = items.findIndex(({ id }) => id === selectedId);

    function moveItem(sourceIndex: number, offset: number): void {
        const item = items[sourceIndex];
        const index = sourceIndex + offset;
        if (!item || index < 0 || index >= items.length) return;
        onMove(item, index);
        void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
        AccessibilityInfo.announceForAccessibility(
            t("handover.items.position", { position: index + 1, itemCount: items.length }),
        );
    }

    const footer = (
        <Row gap="sm" align="stretch">
            <Button
                grows
                variant="secondary"
                icon={ArrowUpIcon}
                label={t("handover.items.moveUp")}
                disabled={selectedIndex === 0}
                onPress={() => moveItem(selectedIndex, -1)}
            />
            <Button
                grows
                variant="secondary"
                icon={ArrowDownIcon}
                label={t("handover.items.moveDown")}
                disabled={selectedIndex === items.length - 1}
                onPress={() => moveItem(selectedIndex, 1)}
            />
        </Row>
    );

    return (
        <Sheet title={t("handover.items.reorder")} scrolls={false} footer={footer} onClose={onClose}>
            <AppText variant="caption">{t("handover.items.reorderHint")}</AppText>
            <List
                ref={listRef}
                data={items}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => (
                    <ReorderRow
                        text={item.text}
                        position={index + 1}
                        isSelected={item.id === selectedId}
                        onSelect={() => setSelectedId(item.id)}
                        onMove={(offset) => moveItem(index, offset)}
                    />
                )}
            />
        </Sheet>
    );
}
