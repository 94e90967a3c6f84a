import type { UseQueryResult } from "@tanstack/react-query";

import { countBreathingLogs, getLastBreathingPattern, saveBreathingLog } from "@/api/breathingLogs";
import type { BreathingLog, BreathingPattern } from "@/utils/breathing";
import { getPeriodRange } from "@/utils/periods";

import { createQueryKey } from "./queryKeys";
import { useToday } from "./useClock";
import { useRead } from "./useRead";
import { useWrite, type Write } from "./useWrite";

/** Returns the number of minutes finished today. */
export function useTodayBreathingCount(): UseQueryResult<number> {
    const range = getPeriodRange("day", useToday());
    return useRead(createQueryKey(["breathingLogs"], "count", range), (services) =>
        countBreathingLogs(services, range),
    );
}

export function useLastBreathingPattern(): UseQueryResult<BreathingPattern | null> {
    return useRead(createQueryKey(["breathingLogs"], "lastPattern"), getLastBreathingPattern);
}

export function useSaveBreathingLog(): Write<BreathingLog> {
    return useWrite(saveBreathingLog, ["breathingLogs"]);
}
