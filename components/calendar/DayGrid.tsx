import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";
import { DAYS_PER_WEEK } from "@/constants/time";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import type { CategoriesByDay } from "@/utils/categoriesByDay";
import { type DateRange, getDayKey, listDays } from "@/utils/periods";

import { DayCell } from "./DayCell";
import { MAX_GRID_FONT_SCALE } from "./gridMetrics";

interface DayGridProps {
    /** Whole weeks. */
    range: DateRange;
    selectedDay?: Date;
    /** Dims the days outside this month, which is a period key. */
    monthKey?: string;
    categoriesByDay?: CategoriesByDay;
    onSelectDay: (day: Date) => void;
}

/** Weekday names above one row of days a week. */
export function DayGrid({
    range,
    selectedDay,
    monthKey = "",
    categoriesByDay,
    onSelectDay,
}: DayGridProps): ReactElement {
    const { t } = useTranslation();
    // Translated here, because the cells would translate them two hundred times.
    const categoryLabels = useMemo(() => t("events.categories", { returnObjects: true }), [t]);
    const { formatDate } = useFormatter();
    const todayKey = getDayKey(useToday());
    const selectedDayKey = selectedDay && getDayKey(selectedDay);
    const days = listDays(range);
    const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, weekIndex) =>
        days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK).map(getDayKey),
    );

    return (
        <Column>
            <Row aria-hidden>
                {days.slice(0, DAYS_PER_WEEK).map((day) => (
                    <AppText
                        key={day.getDay()}
                        variant="footnote"
                        align="center"
                        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                        style={styles.weekday}>
                        {formatDate(day, "weekday")}
                    </AppText>
                ))}
            </Row>
            {weeks.map((dayKeys, weekIndex) => (
                <Row key={weekIndex}>
                    {dayKeys.map((dayKey) => (
                        <DayCell
                            key={dayKey}
                            dayKey={dayKey}
                            categories={categoriesByDay?.[dayKey]}
                            categoryLabels={categoryLabels}
                            isSelected={dayKey === selectedDayKey}
                            isToday={dayKey === todayKey}
                            isOutsideMonth={!dayKey.startsWith(monthKey)}
                            onSelect={onSelectDay}
                        />
                    ))}
                </Row>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    weekday: { flex: 1, paddingVertical: SPACING.xs },
});
