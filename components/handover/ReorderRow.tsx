import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { applyOpacity } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

interface ReorderRowProps {
    text: string;
    /** Counts from 1. */
    position: number;
    isSelected: boolean;
    onSelect: () => void;
    /** Called by a screen reader's actions, which move the row without selecting it. */
    onMove: (offset: number) => void;
}

export function ReorderRow({ text, position, isSelected, onSelect, onMove }: ReorderRowProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <Touchable
            role="radio"
            aria-label={`${position}. ${text}`}
            aria-checked={isSelected}
            accessibilityActions={[
                { name: "moveUp", label: t("handover.items.moveUp") },
                { name: "moveDown", label: t("handover.items.moveDown") },
            ]}
            onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === "moveUp" ? -1 : 1)}
            onPress={onSelect}
            style={[styles.row, isSelected && { backgroundColor: applyOpacity(colors.accent, 0.12) }]}>
            <Row gap="md">
                <AppText variant="figure" color={isSelected ? "accentText" : "secondaryText"} style={styles.position}>
                    {position}
                </AppText>
                <AppText numberOfLines={2} style={styles.text}>
                    {text}
                </AppText>
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
    position: { minWidth: SPACING.xl },
    text: { flex: 1 },
});
