import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/ui/Divider";
import { QueryView } from "@/components/ui/QueryView";
import { GUTTER, SPACING } from "@/constants/layout";
import { useCategoriesByDay, useOccurrences } from "@/hooks/useEvents";
import { isShownAsBar } from "@/utils/calendarViews";
import { overlapsRange } from "@/utils/events";
import { getPeriodKey, getPeriodRange } from "@/utils/periods";

import { AllDayRow } from "./AllDayRow";
import { DayGrid } from "./DayGrid";
import { LABEL_COLUMN_WIDTH } from "./gridMetrics";
import { HourGrid } from "./HourGrid";
import { SwipeView } from "./SwipeView";
import type { CalendarViewProps } from "./viewProps";

function DayPicker({
    filter,
    ...gridProps
}: Pick<CalendarViewProps, "selectedDay" | "filter" | "onSelectDay">): ReactElement {
    const range = getPeriodRange("week", gridProps.selectedDay);
    const { data: categoriesByDay } = useCategoriesByDay(range, filter);
    return (
        <View style={styles.dayPicker}>
            <DayGrid {...gridProps} range={range} categoriesByDay={categoriesByDay} />
        </View>
    );
}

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
    const range = getPeriodRange(period, selectedDay);
    const query = useOccurrences(range, filter);
    const pageKey = getPeriodKey(period, selectedDay);
    // The grid responds before a week's hundred blocks render.
    const showsBlocks = useDeferredValue(pageKey, "") === pageKey;
    // The query keeps the occurrences of the previous range until those of the new one have loaded.
    const occurrences = query.data?.filter((occurrence) => showsBlocks && overlapsRange(occurrence, range)) ?? [];

    return (
        <SwipeView pageKey={pageKey} onStep={onStep} style={styles[period]}>
            {period === "week" ? (
                <View style={styles.columnHeaders}>
                    <DayGrid range={range} onSelectDay={onSelectDay} />
                </View>
            ) : (
                <DayPicker selectedDay={selectedDay} filter={filter} onSelectDay={onSelectDay} />
            )}
            <QueryView query={query}>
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
    day: { flex: 1, marginHorizontal: -SPACING.md },
    dayPicker: { marginBottom: SPACING.sm },
    columnHeaders: { marginLeft: LABEL_COLUMN_WIDTH, marginBottom: -SPACING.xs },
});
