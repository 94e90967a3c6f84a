import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { applyOpacity } from "@/constants/colors";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeOccurrence, describeTimes } from "@/utils/eventDescriptions";

import { type BlockContentProps, CompactContent, DetailedContent, NarrowContent } from "./BlockContents";
import { EventCheckbox } from "./EventCheckbox";
import type { CalendarViewProps } from "./viewProps";

const CONTENT_COMPONENTS = { detailed: DetailedContent, compact: CompactContent, narrow: NarrowContent };

export type BlockLayout = keyof typeof CONTENT_COMPONENTS;

interface EventBlockProps extends BlockContentProps, Pick<CalendarViewProps, "onOpen"> {
    top: number;
    /** Fractions of the parent's width. */
    leftRatio: number;
    widthRatio: number;
    layout: BlockLayout;
}

/** One occurrence on the timeline. */
export const EventBlock = memo(function EventBlock({
    occurrence,
    top,
    height,
    leftRatio,
    widthRatio,
    layout,
    onOpen,
}: EventBlockProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const today = useToday();
    const tint = applyOpacity(colors.category[occurrence.category], occurrence.completed ? 0.07 : 0.18);
    const Content = CONTENT_COMPONENTS[layout];
    return (
        <View style={[styles.frame, { top, height, left: `${leftRatio * 100}%`, width: `${widthRatio * 100}%` }]}>
            <View style={[styles.block, { backgroundColor: colors.page }]}>
                <View style={[styles.tint, { backgroundColor: tint }]}>
                    <Touchable
                        aria-label={describeOccurrence(occurrence, describeTimes(occurrence, today, t, formatter), t)}
                        onPress={() => onOpen(occurrence)}
                        style={styles.target}>
                        <Content occurrence={occurrence} height={height} />
                    </Touchable>
                    {layout === "detailed" && (
                        <View style={styles.checkbox}>
                            <EventCheckbox occurrence={occurrence} />
                        </View>
                    )}
                </View>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    frame: { position: "absolute", padding: 1 },
    // The opaque layer keeps the hour lines from showing through the tint.
    block: { flex: 1, borderRadius: SPACING.xs, overflow: "hidden" },
    tint: { flex: 1, flexDirection: "row" },
    target: { flex: 1, minWidth: 0, minHeight: 0, justifyContent: "flex-start" },
    checkbox: { width: TOUCH_TARGET, maxHeight: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
});
