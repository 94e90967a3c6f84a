import { isSameDay } from "date-fns/isSameDay";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";

import { Dot } from "@/components/ui/Dot";
import { useClockValue, useToday } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import { SLOT_MIN } from "@/utils/eventDrafts";
import { getOccurrenceId, getOccurrenceRange, type Occurrence } from "@/utils/events";
import { layOutBlocks } from "@/utils/timelineLayout";
import { getMinuteOfDay } from "@/utils/timeOfDay";

import { type BlockLayout, EventBlock } from "./EventBlock";
import { MINUTE_HEIGHT } from "./gridMetrics";
import type { CalendarViewProps } from "./viewProps";

const MARKER_SIZE = 10;
const MAX_DETAILED_LANE_COUNT = 2;

function CurrentTimeLine(): ReactElement {
    const { error: color } = useColors();
    const top = useClockValue(getMinuteOfDay) * MINUTE_HEIGHT;
    return (
        <View testID="currentTimeLine" style={[styles.currentTime, { top }]}>
            <Dot color={color} size={MARKER_SIZE} />
            <View style={[styles.currentTimeLine, { backgroundColor: color }]} />
        </View>
    );
}

interface DayColumnProps extends Pick<CalendarViewProps, "onOpen" | "onCreate"> {
    day: Date;
    occurrences: Occurrence[];
    isOnlyColumn: boolean;
}

export function DayColumn({ day, occurrences, isOnlyColumn, onOpen, onCreate }: DayColumnProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatDate } = useFormatter();
    const today = useToday();
    const isCompact = useIsCompact();
    const pressedSlotMin = useRef<number>(undefined);

    /** A press from a keyboard or a screen reader has no location, and gets the default time. */
    function recordPressedSlot({ nativeEvent: { locationY } }: GestureResponderEvent): void {
        pressedSlotMin.current = locationY ? Math.floor(locationY / MINUTE_HEIGHT / SLOT_MIN) * SLOT_MIN : undefined;
    }

    function createEvent(): void {
        onCreate(day, pressedSlotMin.current);
        pressedSlotMin.current = undefined;
    }

    function getLayout(laneCount: number): BlockLayout {
        if (isOnlyColumn) return laneCount <= MAX_DETAILED_LANE_COUNT ? "detailed" : "compact";
        return laneCount === 1 && !isCompact ? "compact" : "narrow";
    }

    return (
        <View style={[styles.column, !isOnlyColumn && { borderLeftWidth: 1, borderColor: colors.divider }]}>
            <Pressable
                role="button"
                aria-label={t("calendar.addEventOn", { day: formatDate(day, "longWeekdayDayMonth") })}
                onPressIn={recordPressedSlot}
                onPress={createEvent}
                style={StyleSheet.absoluteFill}
            />
            {layOutBlocks(occurrences, getOccurrenceRange, day).map(({ item, start, end, laneIndex, laneCount }) => (
                <EventBlock
                    key={getOccurrenceId(item)}
                    occurrence={item}
                    today={today}
                    top={start * MINUTE_HEIGHT}
                    height={(end - start) * MINUTE_HEIGHT}
                    leftRatio={laneIndex / laneCount}
                    rightRatio={1 - (laneIndex + 1) / laneCount}
                    layout={getLayout(laneCount)}
                    onOpen={onOpen}
                />
            ))}
            {isSameDay(day, today) && <CurrentTimeLine />}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1 },
    currentTime: {
        position: "absolute",
        left: -MARKER_SIZE / 2,
        right: 0,
        marginTop: -MARKER_SIZE / 2,
        flexDirection: "row",
        alignItems: "center",
        pointerEvents: "none",
    },
    currentTimeLine: { flex: 1, height: 2 },
});
