import type { Icon } from "phosphor-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ICON_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useHasLargeText";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Touchable } from "./Touchable";

export interface ListRowProps {
    label: string;
    caption?: string;
    icon?: Icon;
    value?: string;
    /** Content before `value`, such as a colour dot or a switch. */
    accessory?: ReactNode;
    isDestructive?: boolean;
    onPress?: () => void;
}

/** A row of a settings list, a menu or an editor. `value` is on the right, or beneath the label if text is large. */
export function ListRow({
    label,
    caption,
    icon: RowIcon,
    value,
    accessory,
    isDestructive,
    onPress,
}: ListRowProps): ReactElement {
    const colors = useColors();
    const hasLargeText = useHasLargeText();
    const content = (
        <Row accessible={Boolean(value) && !onPress} gap="md" style={styles.row}>
            {RowIcon && <RowIcon size={ICON_SIZE.md} color={isDestructive ? colors.error : colors.secondaryText} />}
            <Column grows style={styles.labels}>
                <AppText color={isDestructive ? "error" : "text"}>{label}</AppText>
                {value && hasLargeText ? <AppText variant="title">{value}</AppText> : null}
                {caption ? <AppText variant="caption">{caption}</AppText> : null}
            </Column>
            {accessory}
            {value && !hasLargeText ? (
                <AppText align="right" style={styles.value}>
                    {value}
                </AppText>
            ) : null}
        </Row>
    );
    if (!onPress) return content;
    return (
        <Touchable aria-label={[label, value, caption].filter(Boolean).join(", ")} onPress={() => onPress()}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 48 },
    labels: { paddingVertical: SPACING.sm },
    value: { maxWidth: "55%", paddingVertical: SPACING.sm },
});
