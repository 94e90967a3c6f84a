import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useHasLargeText";

import type { Tool, ToolGroup } from "./tools";

/** Below this window width, at the default text size, the longest label does not fit a third of the row. */
const MIN_THREE_COLUMN_WIDTH = 388;

function TileCaption({ tool: { name, useCaption } }: { tool: Tool }): ReactElement {
    const { t } = useTranslation();
    return <AppText variant="footnote">{useCaption() ?? t(`home.prompts.${name}`)}</AppText>;
}

export function ToolGrid({ group }: { group: ToolGroup }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { width, fontScale } = useWindowDimensions();
    const hasLargeText = useHasLargeText();
    const columnWidth = width / fontScale < MIN_THREE_COLUMN_WIDTH ? "50%" : "33.33%";
    return (
        <Section title={t(`home.groups.${group.name}`)}>
            <View style={styles.grid}>
                {group.tools.map((tool) => (
                    <View key={tool.name} style={[styles.cell, { width: hasLargeText ? "100%" : columnWidth }]}>
                        <Touchable
                            onPress={() => router.navigate(tool.href)}
                            style={[
                                styles.tile,
                                hasLargeText && styles.fullWidthTile,
                                { backgroundColor: colors.surface },
                            ]}>
                            <tool.icon size={ICON_SIZE.lg} color={colors.toolGroup[group.name]} />
                            <View style={styles.texts}>
                                <AppText variant="label">{t(`${tool.name}.title`)}</AppText>
                                <TileCaption tool={tool} />
                            </View>
                        </Touchable>
                    </View>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
    cell: { padding: SPACING.xs },
    tile: {
        flexGrow: 1,
        justifyContent: "flex-start",
        gap: SPACING.lg,
        paddingVertical: SPACING.md,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
        borderRadius: RADIUS.card,
    },
    fullWidthTile: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.lg },
    texts: { flexShrink: 1 },
});
