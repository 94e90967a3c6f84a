import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Dot } from "@/components/ui/Dot";
import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";

export function InlineLegend({ items }: { items: { color: string; label: string }[] }): ReactElement {
    return (
        <Row wraps style={styles.legend}>
            {items.map(({ color, label }) => (
                <Row key={label} gap="xs">
                    <Dot color={color} size={6} />
                    <AppText variant="footnote">{label}</AppText>
                </Row>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
});
