import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/ui/Divider";
import { QueryView } from "@/components/ui/QueryView";
import { GUTTER, SPACING } from "@/constants/layout";
import { useOccurrences } from "@/hooks/useEvents";
import { isShownAsBar } from "@/utils/calendarViews";
import { groupCategoriesByDay } from "@/utils/categoriesByDay";
import { overlapsRange } from "@/utils/events";
import { getPeriodKey, getPeriodRange } from "@/utils/periods";

import { AllDayRow } from "./AllDayRow";
import { DayGrid } from "./DayGrid";
import { LABEL_COLUMN_WIDTH } from "./gridMetrics";
import { HourGrid } from "./HourGrid";
import { SwipeView } from "./SwipeView";
import type { CalendarViewProps } from "./viewProps";

interface TimelineViewProps extends CalendarViewProps {
    period: "week" | "day";
}

export function TimelineView({
    period,
    selectedDay,
    filter,
    onSelectDay,
    onStep,
    onOpen,
    onCreate,
}: TimelineViewProps): ReactElement {
    const weekRange = getPeriodRange("week", selectedDay);
    const range = getPeriodRange(period, selectedDay);
    // The day view also reads the whole week, for the dots of its row of days.
    const weekQuery = useOccurrences(weekRange, filter);
    const weekOccurrences = weekQuery.data ?? [];
    const occurrences = weekOccurrences.filter((occurrence) => overlapsRange(occurrence, range));

    return (
        <SwipeView pageKey={getPeriodKey(period, selectedDay)} onStep={onStep} style={styles[period]}>
            <View style={period === "week" ? styles.columnHeaders : styles.dayPicker}>
                <DayGrid
                    range={weekRange}
                    onSelectDay={onSelectDay}
                    {...(period === "day" && {
                        selectedDay,
                        categoriesByDay: groupCategoriesByDay(weekOccurrences, weekRange),
                    })}
                />
            </View>
            <QueryView query={weekQuery}>
                {() => (
                    <>
                        <AllDayRow range={range} occurrences={occurrences.filter(isShownAsBar)} onOpen={onOpen} />
                        <Divider />
                        <HourGrid
                            range={range}
                            occurrences={occurrences.filter((occurrence) => !isShownAsBar(occurrence))}
                            onOpen={onOpen}
                            onCreate={onCreate}
                        />
                    </>
                )}
            </QueryView>
        </SwipeView>
    );
}

const styles = StyleSheet.create({
    week: { flex: 1, marginLeft: -GUTTER, marginRight: SPACING.xs - GUTTER },
    day: { flex: 1, marginHorizontal: -SPACING.sm },
    dayPicker: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
    columnHeaders: { marginLeft: LABEL_COLUMN_WIDTH, marginBottom: -SPACING.xs },
});
