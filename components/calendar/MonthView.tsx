import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import { CardGap, List } from "@/components/ui/List";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useCategoriesByDay, useOccurrences } from "@/hooks/useEvents";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import { getMonthGridRange, isFilterActive } from "@/utils/calendarViews";
import { getOccurrenceId } from "@/utils/events";
import { getPeriodKey, getPeriodRange } from "@/utils/periods";

import { DayGrid } from "./DayGrid";
import { EmptyDay } from "./EmptyDay";
import { EventCard } from "./EventCard";
import { SwipeView } from "./SwipeView";
import type { CalendarViewProps } from "./viewProps";

export function MonthView({
    selectedDay,
    filter,
    onSelectDay,
    onStep,
    onOpen,
    onCreate,
}: CalendarViewProps): ReactElement {
    const { t } = useTranslation();
    const { formatDay } = useFormatter();
    const today = useToday();
    const isCompact = useIsCompact();
    const gridRange = getMonthGridRange(selectedDay);
    const monthKey = getPeriodKey("month", selectedDay);
    const dayQuery = useOccurrences(getPeriodRange("day", selectedDay), filter);
    const { data: categoriesByDay = {} } = useCategoriesByDay(gridRange, filter);
    const occurrences = dayQuery.isError ? undefined : dayQuery.data;
    const totalCount = occurrences?.length ?? 0;
    const completedCount = occurrences?.filter(({ completed }) => completed).length;

    const header = (
        <Column gap="md" style={styles.header}>
            <SwipeView pageKey={monthKey} onStep={onStep} style={isCompact && styles.wideGrid}>
                <DayGrid
                    range={gridRange}
                    selectedDay={selectedDay}
                    monthKey={monthKey}
                    categoriesByDay={categoriesByDay}
                    onSelectDay={onSelectDay}
                />
            </SwipeView>
            <Section
                title={formatDay(selectedDay, today)}
                caption={totalCount > 0 ? t("calendar.progress", { completedCount, totalCount }) : undefined}
            />
        </Column>
    );
    const emptyDay = (
        <QueryView query={dayQuery}>
            {() => (
                <EmptyDay
                    isFiltered={isFilterActive(filter)}
                    isMonthEmpty={Object.keys(categoriesByDay).length === 0}
                    onCreate={() => onCreate(selectedDay)}
                />
            )}
        </QueryView>
    );

    return (
        <List
            data={occurrences}
            keyExtractor={getOccurrenceId}
            renderItem={({ item }) => <EventCard occurrence={item} day={selectedDay} onOpen={onOpen} />}
            ItemSeparatorComponent={CardGap}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyDay}
        />
    );
}

const styles = StyleSheet.create({
    header: { paddingBottom: SPACING.md },
    // Seven touch targets need more width than a narrow phone has between its gutters.
    wideGrid: { marginHorizontal: -SPACING.lg },
});
