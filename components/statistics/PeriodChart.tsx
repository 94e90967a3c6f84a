import type { ReactElement } from "react";

import { ColumnChart } from "@/components/charts/ColumnChart";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import type { Statistics } from "@/utils/statistics";

const HOURS_PER_AXIS_LABEL = 6;
const DAYS_PER_AXIS_LABEL = 7;

interface PeriodChartProps {
    statistics: Pick<Statistics, "period" | "range" | "buckets">;
    bucketValues: number[];
    color: string;
    height: number;
    summary: string;
    formatValue: (value: number) => string;
}

/** One bar for each hour of a day, or for each day of a week or month. */
export function PeriodChart({
    statistics: { period, range, buckets },
    bucketValues,
    formatValue,
    ...chartProps
}: PeriodChartProps): ReactElement {
    const { formatDate, formatTime } = useFormatter();
    const today = useToday();

    function getAxisLabel(start: Date): string | undefined {
        switch (period) {
            case "day":
                return start.getHours() % HOURS_PER_AXIS_LABEL === HOURS_PER_AXIS_LABEL / 2
                    ? formatTime(start)
                    : undefined;
            case "week":
                return formatDate(start, "weekday");
            case "month":
                return start.getDate() % DAYS_PER_AXIS_LABEL === 1 ? String(start.getDate()) : undefined;
        }
    }

    function describeBar({ start, value }: { start: Date; value: number }): string {
        return `${period === "day" ? formatTime(start) : formatDate(start, "weekdayDayMonth")} · ${formatValue(value)}`;
    }

    const bars = buckets.map(({ start }, index) => ({
        start,
        value: bucketValues[index] ?? 0,
        axisLabel: getAxisLabel(start),
    }));
    const todayIndex = bars.findIndex(({ start, value }) => value > 0 && start.getTime() === today.getTime());
    const tallestIndex = bucketValues.indexOf(Math.max(...bucketValues));
    return (
        <ColumnChart
            key={`${period} ${range.start.toISOString()}`}
            bars={bars}
            initialIndex={todayIndex === -1 ? tallestIndex : todayIndex}
            describeBar={describeBar}
            {...chartProps}
        />
    );
}
