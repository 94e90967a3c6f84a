import { memo, type ReactElement, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";
import { useServices } from "@/contexts/services";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { getInitialScrollHour } from "@/utils/calendarViews";
import { formatHour } from "@/utils/eventDescriptions";
import { type Occurrence, overlapsRange } from "@/utils/events";
import { type DateRange, getDayKey, getPeriodRange, listDays } from "@/utils/periods";

import { DayColumn } from "./DayColumn";
import { HOUR_HEIGHT, LABEL_COLUMN_WIDTH } from "./gridMetrics";
import { TimelineLabel } from "./TimelineLabel";
import type { CalendarViewProps } from "./viewProps";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

const HourLines = memo(function HourLines(): ReactElement[] {
    const colors = useColors();
    const formatter = useFormatter();
    return HOURS.map((hour) => (
        <Row key={hour} align="flex-start" style={styles.hour}>
            <TimelineLabel centerOffset={0}>{formatHour(hour, formatter)}</TimelineLabel>
            <View style={[styles.line, { backgroundColor: colors.divider }]} />
        </Row>
    ));
});

interface HourGridProps extends Pick<CalendarViewProps, "onOpen" | "onCreate"> {
    range: DateRange;
    occurrences: Occurrence[];
}

/** The scrolling part of the timeline. It keeps its scroll position when `range` changes. */
export function HourGrid({ range, occurrences, onOpen, onCreate }: HourGridProps): ReactElement {
    const { clock } = useServices();
    const scrollRef = useRef<ScrollView>(null);
    const days = listDays(range);

    function scrollToInitialHour(): void {
        const y = getInitialScrollHour(range, clock.getCurrentTime()) * HOUR_HEIGHT;
        scrollRef.current?.scrollTo({ y, animated: false });
    }

    return (
        <ScrollView
            ref={scrollRef}
            keyboardDismissMode="on-drag"
            showsVerticalScrollIndicator={false}
            onContentSizeChange={scrollToInitialHour}>
            <View style={styles.grid}>
                <HourLines />
                <View style={styles.columns}>
                    {days.map((day) => {
                        const dayRange = getPeriodRange("day", day);
                        return (
                            <DayColumn
                                key={getDayKey(day)}
                                day={day}
                                occurrences={occurrences.filter((occurrence) => overlapsRange(occurrence, dayRange))}
                                isOnlyColumn={days.length === 1}
                                onOpen={onOpen}
                                onCreate={onCreate}
                            />
                        );
                    })}
                </View>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    grid: { marginVertical: SPACING.lg },
    hour: { height: HOUR_HEIGHT },
    line: { flex: 1, height: 1 },
    columns: { ...StyleSheet.absoluteFill, left: LABEL_COLUMN_WIDTH, flexDirection: "row" },
});
