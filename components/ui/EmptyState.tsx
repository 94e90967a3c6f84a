import type { Icon } from "phosphor-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Column } from "./Flex";
import { Glow } from "./Glow";

const REGULAR_LAYOUT = { glowDiameter: 160, iconSize: 72, gap: "xl", paddingBottom: SPACING.xxxl } as const;
const COMPACT_LAYOUT = { glowDiameter: 88, iconSize: 40, gap: "lg", paddingBottom: 0 } as const;

interface EmptyStateProps {
    icon: Icon;
    title: string;
    message: string;
    /** For an empty section of a screen that has other content. */
    isCompact?: boolean;
    /** The button for the next step. */
    children?: ReactNode;
}

export function EmptyState({ icon: StateIcon, title, message, isCompact, children }: EmptyStateProps): ReactElement {
    const colors = useColors();
    const { glowDiameter, iconSize, gap, paddingBottom } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
    return (
        <Column align="center" justify="center" gap={gap} style={[styles.container, { paddingBottom }]}>
            <Column align="center" gap="sm">
                <Column align="center" justify="center" style={{ width: glowDiameter, height: glowDiameter }}>
                    <Glow diameter={glowDiameter} opacity={0.16} />
                    <StateIcon size={iconSize} weight="light" color={colors.accentText} />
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
    container: { flexGrow: 1 },
    message: { maxWidth: 280 },
});
