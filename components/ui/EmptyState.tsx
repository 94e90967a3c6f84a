import type { Icon } from "phosphor-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Column } from "./Flex";
import { Glow } from "./Glow";

const GLOW_DIAMETER = 160;

interface EmptyStateProps {
    icon: Icon;
    title: string;
    message: string;
    /** The button for the next step. */
    children?: ReactNode;
}

export function EmptyState({ icon: StateIcon, title, message, children }: EmptyStateProps): ReactElement {
    const colors = useColors();
    return (
        <Column align="center" justify="center" gap="xl" style={styles.container}>
            <Column align="center" gap="sm">
                <Column align="center" justify="center" style={styles.illustration}>
                    <Glow diameter={GLOW_DIAMETER} opacity={0.16} />
                    <StateIcon size={72} weight="light" color={colors.accentText} />
                </Column>
                <AppText variant="section" role="heading" align="center">
                    {title}
                </AppText>
                <AppText variant="caption" align="center" style={styles.message}>
                    {message}
                </AppText>
            </Column>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, paddingBottom: SPACING.xxxl },
    illustration: { width: GLOW_DIAMETER, height: GLOW_DIAMETER },
    message: { maxWidth: 280 },
});
