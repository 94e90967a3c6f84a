import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Dot } from "@/components/ui/Dot";
import { Column, Row } from "@/components/ui/Flex";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { containsChinese } from "@/utils/chineseText";
import { describeHours } from "@/utils/eventDescriptions";
import type { Occurrence } from "@/utils/events";

import { CategoryBar } from "./CategoryBar";
import { MAX_GRID_FONT_SCALE } from "./gridMetrics";

const TWO_LINE_HEIGHT = 45;
const THREE_LINE_HEIGHT = 60;
const SMALL_LINE_HEIGHT = 12;

export interface BlockContentProps {
    occurrence: Occurrence;
    height: number;
}

/** Returns the height that holds as many lines at the default text size as `height` does at the current one. */
function useUnscaledHeight(height: number): number {
    const { fontScale } = useWindowDimensions();
    return height / Math.min(fontScale, MAX_GRID_FONT_SCALE);
}

function BlockTitle({
    occurrence,
    style,
    ...textProps
}: { occurrence: Occurrence } & ComponentProps<typeof AppText>): ReactElement {
    return (
        <AppText
            variant="label"
            color={occurrence.completed ? "secondaryText" : "text"}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[occurrence.completed && styles.completed, style]}
            {...textProps}>
            {occurrence.title}
        </AppText>
    );
}

function CategoryEdge({ occurrence }: { occurrence: Occurrence }): ReactElement {
    const backgroundColor = useColors().category[occurrence.category];
    return <View style={{ height: 2, backgroundColor, opacity: occurrence.completed ? 0.35 : 1 }} />;
}

/** The title and, as far as `height` allows, the hours, the category and the priority. */
export function DetailedContent({ occurrence, height }: BlockContentProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const unscaledHeight = useUnscaledHeight(height);
    const { category, priority, completed } = occurrence;

    function renderDetail(text: string): ReactElement {
        return (
            <AppText
                color={completed ? "secondaryText" : "text"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={styles.detail}>
                {text}
            </AppText>
        );
    }

    return (
        <Row grows gap="sm" align="flex-start">
            <CategoryBar category={category} />
            <Column grows style={styles.detailedText}>
                <BlockTitle occurrence={occurrence} numberOfLines={1} />
                {unscaledHeight >= TWO_LINE_HEIGHT && renderDetail(describeHours(occurrence, formatter))}
                {unscaledHeight >= THREE_LINE_HEIGHT && (
                    <Row gap="xs" style={styles.belowCheckbox}>
                        {renderDetail(`${t(`events.categories.${category}`)} ·`)}
                        <Dot color={colors.priority[priority]} size={6} />
                        {renderDetail(t(`events.priorities.${priority}`))}
                    </Row>
                )}
            </Column>
        </Row>
    );
}

export function CompactContent({ occurrence, height }: BlockContentProps): ReactElement {
    const lineCount = Math.max(1, Math.floor(useUnscaledHeight(height - SPACING.xs) / SMALL_LINE_HEIGHT));
    return (
        <>
            <CategoryEdge occurrence={occurrence} />
            <BlockTitle occurrence={occurrence} numberOfLines={lineCount} style={styles.smallTitle} />
        </>
    );
}

/** A lane that is narrower than a word runs the title downward. Chinese can wrap after any character instead. */
export function NarrowContent({ occurrence, height }: BlockContentProps): ReactElement {
    if (height < TWO_LINE_HEIGHT || containsChinese(occurrence.title)) {
        return <CompactContent occurrence={occurrence} height={height} />;
    }
    const lineLength = height - SPACING.sm;
    return (
        <>
            <CategoryEdge occurrence={occurrence} />
            <BlockTitle
                occurrence={occurrence}
                numberOfLines={1}
                style={[styles.smallTitle, styles.rotated, { width: lineLength, maxWidth: lineLength }]}
            />
        </>
    );
}

const styles = StyleSheet.create({
    completed: { textDecorationLine: "line-through" },
    detailedText: { paddingTop: 3 },
    belowCheckbox: { marginRight: SPACING.xs - TOUCH_TARGET },
    detail: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
    smallTitle: { paddingLeft: 2, paddingTop: 1, fontSize: 10, lineHeight: SMALL_LINE_HEIGHT, letterSpacing: -0.1 },
    rotated: {
        position: "absolute",
        top: 3,
        left: SMALL_LINE_HEIGHT + SPACING.xs,
        transformOrigin: "left top",
        transform: [{ rotate: "90deg" }],
    },
});
