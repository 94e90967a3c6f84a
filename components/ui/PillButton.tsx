import type { Icon } from "phosphor-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Touchable } from "./Touchable";

interface PillButtonProps {
    icon: Icon;
    label: string;
    count?: number;
    accessibilityLabel: string;
    onPress: () => void;
}

/** A centred, rounded button beneath a timer or an illustration. */
export function PillButton({
    icon: PillIcon,
    label,
    count,
    accessibilityLabel,
    onPress,
}: PillButtonProps): ReactElement {
    const colors = useColors();
    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            style={[styles.pill, { backgroundColor: colors.surface }]}>
            <Row gap="sm">
                <PillIcon size={ICON_SIZE.md} color={colors.text} />
                <AppText variant="title" numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
                {count !== undefined && <AppText variant="figure">{count}</AppText>}
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: { alignSelf: "center", maxWidth: "100%", paddingHorizontal: SPACING.xl, borderRadius: RADIUS.full },
    label: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
