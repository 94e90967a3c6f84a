import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { getOccurrenceId, getOccurrenceRange, type Occurrence } from "@/utils/events";
import { type DateRange, listDays } from "@/utils/periods";
import { layOutBars } from "@/utils/timelineLayout";

import { EventBlock } from "./EventBlock";
import { TimelineLabel } from "./TimelineLabel";
import type { CalendarViewProps } from "./viewProps";

const LANE_HEIGHT = 32;
/** The cut-off lane shows that the row scrolls. */
const MAX_VISIBLE_LANE_COUNT = 3.5;

interface AllDayRowProps extends Pick<CalendarViewProps, "onOpen"> {
    range: DateRange;
    occurrences: Occurrence[];
}

export function AllDayRow({ range, occurrences, onOpen }: AllDayRowProps): ReactElement | null {
    const { t } = useTranslation();
    const today = useToday();
    if (occurrences.length === 0) return null;
    const dayCount = listDays(range).length;
    const bars = layOutBars(occurrences, getOccurrenceRange, range);
    const laneCount = Math.max(...bars.map((bar) => bar.laneCount));
    return (
        <Row align="flex-start" style={styles.row}>
            <TimelineLabel centerOffset={LANE_HEIGHT / 2}>{t("calendar.allDay")}</TimelineLabel>
            <ScrollView style={styles.lanes}>
                <View style={{ height: laneCount * LANE_HEIGHT }}>
                    {bars.map(({ item, start, end, laneIndex }) => (
                        <EventBlock
                            key={getOccurrenceId(item)}
                            occurrence={item}
                            today={today}
                            top={laneIndex * LANE_HEIGHT}
                            height={LANE_HEIGHT}
                            leftRatio={start / dayCount}
                            rightRatio={1 - end / dayCount}
                            layout={dayCount === 1 ? "detailed" : "compact"}
                            onOpen={onOpen}
                        />
                    ))}
                </View>
            </ScrollView>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { paddingBottom: SPACING.xs },
    lanes: { flex: 1, maxHeight: MAX_VISIBLE_LANE_COUNT * LANE_HEIGHT },
});
