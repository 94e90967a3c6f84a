import type { UseQueryResult } from "@tanstack/react-query";

import { getFocusMinutes } from "@/api/statistics/focus";
import { getPeriodRange } from "@/utils/periods";

import { createQueryKey } from "./queryKeys";
import { useToday } from "./useClock";
import { useRead } from "./useRead";

export function useWeekFocusMinutes(): UseQueryResult<number> {
    const range = getPeriodRange("week", useToday());
    return useRead(createQueryKey(["pomodoroSessions"], "focusMinutes", range), (services) =>
        getFocusMinutes(services, range),
    );
}
