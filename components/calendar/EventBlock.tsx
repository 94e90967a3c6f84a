import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { blendColors } from "@/constants/colors";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeOccurrence, describeTimes } from "@/utils/eventDescriptions";

import { type BlockContentProps, CompactContent, DetailedContent, NarrowContent } from "./BlockContents";
import { EventCheckbox } from "./EventCheckbox";
import type { CalendarViewProps } from "./viewProps";

const BLOCK_MARGIN = 1;
const CONTENT_COMPONENTS = { detailed: DetailedContent, compact: CompactContent, narrow: NarrowContent };

export type BlockLayout = keyof typeof CONTENT_COMPONENTS;

interface EventBlockProps extends BlockContentProps, Pick<CalendarViewProps, "onOpen"> {
    today: Date;
    top: number;
    /** The distances from the parent's edges, as fractions of its width. */
    leftRatio: number;
    rightRatio: number;
    layout: BlockLayout;
}

/** One occurrence on the timeline. A week has a hundred, so each uses as few views as it can. */
export const EventBlock = memo(function EventBlock({
    occurrence,
    today,
    top,
    height,
    leftRatio,
    rightRatio,
    layout,
    onOpen,
}: EventBlockProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const Content = CONTENT_COMPONENTS[layout];
    const hasCheckbox = layout === "detailed";
    // The colour is opaque, so that the hour lines do not show through it.
    const backgroundColor = blendColors(
        colors.category[occurrence.category],
        colors.page,
        occurrence.completed ? 0.07 : 0.18,
    );
    const bounds: ViewStyle = {
        top,
        height: height - 2 * BLOCK_MARGIN,
        right: `${rightRatio * 100}%`,
    };

    return (
        <>
            <Touchable
                aria-label={describeOccurrence(occurrence, describeTimes(occurrence, today, t, formatter), t)}
                onPress={() => onOpen(occurrence)}
                style={[
                    styles.block,
                    bounds,
                    { left: `${leftRatio * 100}%`, backgroundColor },
                    hasCheckbox && styles.besideCheckbox,
                ]}>
                <Content occurrence={occurrence} height={height} />
            </Touchable>
            {hasCheckbox && (
                <View style={[styles.checkbox, bounds]}>
                    <EventCheckbox occurrence={occurrence} />
                </View>
            )}
        </>
    );
});

const styles = StyleSheet.create({
    block: {
        position: "absolute",
        margin: BLOCK_MARGIN,
        minWidth: 0,
        minHeight: 0,
        justifyContent: "flex-start",
        borderRadius: SPACING.xs,
        overflow: "hidden",
    },
    besideCheckbox: { paddingRight: TOUCH_TARGET },
    checkbox: {
        position: "absolute",
        margin: BLOCK_MARGIN,
        width: TOUCH_TARGET,
        maxHeight: TOUCH_TARGET,
        alignItems: "center",
        justifyContent: "center",
        // In a short block the checkbox must not take the taps on the block beneath.
        overflow: "hidden",
    },
});
