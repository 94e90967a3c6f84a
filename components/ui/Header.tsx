import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GUTTER, SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { Row } from "./Flex";

interface HeaderProps {
    title: string;
    leading?: ReactNode;
    /** IconButtons on the right. */
    children?: ReactNode;
}

export function Header({ title, leading, children }: HeaderProps): ReactElement {
    return (
        <Row gap="xs" style={styles.header}>
            {leading}
            <AppText variant="headline" role="heading" numberOfLines={2} style={styles.title}>
                {title}
            </AppText>
            <Row>{children}</Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    // An IconButton's target is 4 points wider than its circle on each side; the circle aligns with the gutter.
    header: { paddingHorizontal: GUTTER - SPACING.xs, paddingVertical: SPACING.sm },
    title: { flex: 1, paddingLeft: SPACING.xs },
});
