import type { UseQueryResult } from "@tanstack/react-query";

import { getFocusTotals } from "@/api/pomodoro/history";
import { getStatistics } from "@/api/statistics/summary";
import { getPeriodRange, type Period, shiftPeriod } from "@/utils/periods";
import type { Statistics } from "@/utils/statistics";

import { createQueryKey, type Resource } from "./queryKeys";
import { useToday } from "./useClock";
import { useRead } from "./useRead";

const STATISTICS_RESOURCES: Resource[] = [
    "achievements",
    "bookmarks",
    "breakLogs",
    "events",
    "meetingLogs",
    "pomodoroSessions",
];

/** `offset` counts periods from the current one: -1 is the one before. */
export function useStatistics(period: Period, offset: number): UseQueryResult<Statistics> {
    const { start } = getPeriodRange(period, shiftPeriod(period, useToday(), offset));
    return useRead(
        createQueryKey(STATISTICS_RESOURCES, "statistics", period, start),
        (services) => getStatistics(services, period, start),
        { keepsPreviousData: true },
    );
}

export function useWeekFocusMinutes(): UseQueryResult<number> {
    const range = getPeriodRange("week", useToday());
    return useRead(
        createQueryKey(["pomodoroSessions"], "weekFocusMinutes", range),
        async (services) => (await getFocusTotals(services, range)).focusMin,
    );
}
