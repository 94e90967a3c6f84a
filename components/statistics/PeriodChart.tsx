import { type ReactElement, useState } from "react";

import { ColumnChart } from "@/components/charts/ColumnChart";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import type { DateRange } from "@/utils/periods";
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
    const [tappedBucket, setTappedBucket] = useState<DateRange>();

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

    /** Prefers the tapped bar, then today's unless it is empty, then the tallest. */
    function getSelectedIndex(): number {
        if (tappedBucket && buckets.includes(tappedBucket)) return buckets.indexOf(tappedBucket);
        const todayIndex = bars.findIndex(({ start, value }) => value > 0 && start.getTime() === today.getTime());
        return todayIndex === -1 ? bucketValues.indexOf(Math.max(...bucketValues)) : todayIndex;
    }

    return (
        <ColumnChart
            bars={bars}
            selectedIndex={getSelectedIndex()}
            onSelect={(index) => setTappedBucket(buckets[index])}
            describeBar={describeBar}
            {...chartProps}
        />
    );
}
