import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";

interface SectionProps {
    title: string;
    /** A live fact after the title, such as a count. */
    caption?: string;
    action?: ReactNode;
    children?: ReactNode;
}

export function Section({ title, caption, action, children }: SectionProps): ReactElement {
    return (
        <Column gap="md">
            <Row gap="md">
                <AppText variant="section" role="heading" style={styles.title}>
                    {title}
                    {caption && <AppText variant="caption">{` · ${caption}`}</AppText>}
                </AppText>
                {action && <View style={styles.action}>{action}</View>}
            </Row>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1 },
    // The action's touch target must not make the title row taller.
    action: { marginVertical: -SPACING.md },
});
