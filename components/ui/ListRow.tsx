import type { Icon } from "phosphor-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ICON_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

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

/** A row of a settings list, a menu or an editor: icon and label on the left, value on the right. */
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
    const content = (
        <Row gap="md" style={styles.row}>
            {RowIcon && <RowIcon size={ICON_SIZE.md} color={isDestructive ? colors.error : colors.secondaryText} />}
            <Column grows style={styles.labels}>
                <AppText color={isDestructive ? "error" : "text"}>{label}</AppText>
                {caption ? <AppText variant="caption">{caption}</AppText> : null}
            </Column>
            {accessory}
            {value ? (
                <AppText align="right" style={styles.value}>
                    {value}
                </AppText>
            ) : null}
        </Row>
    );
    if (!onPress) return content;
    return (
        <Touchable
            aria-label={value ? `${label}, ${value}` : label}
            accessibilityHint={caption}
            onPress={() => onPress()}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 48 },
    labels: { paddingVertical: SPACING.sm },
    value: { maxWidth: "55%", paddingVertical: SPACING.sm },
});
