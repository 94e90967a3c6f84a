import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { applyOpacity } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeHours, describeOccurrence, describeTimes } from "@/utils/eventDescriptions";
import type { Occurrence } from "@/utils/events";

import { CategoryBar } from "./CategoryBar";
import { MAX_GRID_FONT_SCALE } from "./DayCell";
import { EventCheckbox } from "./EventCheckbox";
import type { CalendarViewProps } from "./viewProps";

const TWO_LINE_HEIGHT = 45;
const THREE_LINE_HEIGHT = 75;

interface EventBlockProps extends Pick<CalendarViewProps, "onOpen"> {
    occurrence: Occurrence;
    top: number;
    height: number;
    /** Fractions of the parent's width. */
    leftRatio: number;
    widthRatio: number;
    /** Adds the checkbox and, as far as the height allows, the hours, category and priority. */
    isDetailed: boolean;
}

/** One occurrence on the timeline. */
export const EventBlock = memo(function EventBlock({
    occurrence,
    top,
    height,
    leftRatio,
    widthRatio,
    isDetailed,
    onOpen,
}: EventBlockProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const today = useToday();
    const { title, category, priority, completed } = occurrence;
    const tint = applyOpacity(colors.category[category], completed ? 0.07 : 0.16);
    const textProps = {
        color: completed ? "secondaryText" : "text",
        maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
    } as const;

    const content = isDetailed ? (
        <>
            <CategoryBar category={category} width={3} />
            <Column grows>
                <AppText {...textProps} variant="label" numberOfLines={1} style={completed && styles.completed}>
                    {title}
                </AppText>
                {height >= TWO_LINE_HEIGHT && (
                    <AppText
                        {...textProps}
                        variant="caption"
                        numberOfLines={height >= THREE_LINE_HEIGHT ? 2 : 1}
                        style={styles.details}>
                        {[
                            describeHours(occurrence, formatter),
                            t(`events.categories.${category}`),
                            t(`events.priorities.${priority}`),
                        ].join(" · ")}
                    </AppText>
                )}
            </Column>
        </>
    ) : (
        <AppText {...textProps} variant="footnote" style={[styles.narrowTitle, completed && styles.completed]}>
            {title}
        </AppText>
    );

    return (
        <View style={[styles.frame, { top, height, left: `${leftRatio * 100}%`, width: `${widthRatio * 100}%` }]}>
            <View style={[styles.block, { backgroundColor: colors.page }]}>
                <View style={[styles.tint, { backgroundColor: tint }, isDetailed && styles.checkboxInset]}>
                    <Touchable
                        aria-label={describeOccurrence(occurrence, describeTimes(occurrence, today, t, formatter), t)}
                        onPress={() => onOpen(occurrence)}
                        style={[styles.target, isDetailed && styles.detailedTarget]}>
                        {content}
                    </Touchable>
                    {isDetailed && (
                        <Column justify="center" style={styles.checkbox}>
                            <EventCheckbox occurrence={occurrence} />
                        </Column>
                    )}
                </View>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    frame: { position: "absolute", padding: 1 },
    // The opaque layer keeps the hour lines from showing through the tint.
    block: { flex: 1, borderRadius: 6, overflow: "hidden" },
    tint: { flex: 1, flexDirection: "row" },
    checkboxInset: { paddingRight: SPACING.md },
    checkbox: { maxHeight: TWO_LINE_HEIGHT },
    target: { flex: 1, minWidth: 0, minHeight: 0, justifyContent: "flex-start", paddingLeft: 3, paddingTop: 1 },
    detailedTarget: {
        flexDirection: "row",
        gap: SPACING.sm,
        paddingLeft: 6,
        paddingRight: SPACING.xs,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.xs,
    },
    narrowTitle: { fontSize: 11, lineHeight: 13 },
    details: { fontSize: 12, lineHeight: 16 },
    completed: { textDecorationLine: "line-through" },
});
