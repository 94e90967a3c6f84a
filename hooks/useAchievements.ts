import type { UseQueryResult } from "@tanstack/react-query";

import { type CompletedFrog, countYearAchievements, getAchievement, saveFrogAchievement } from "@/api/achievements";
import type { Achievement } from "@/utils/achievements";

import { createQueryKey } from "./queryKeys";
import { useClockValue } from "./useClock";
import { useRead } from "./useRead";
import { useWrite, type Write } from "./useWrite";

export function useAchievement(id: string): UseQueryResult<Achievement | null> {
    return useRead(createQueryKey(["achievements"], "detail", id), (services) => getAchievement(services, id));
}

export function useYearAchievementCount(): UseQueryResult<number> {
    const year = useClockValue((now) => now.getFullYear());
    return useRead(createQueryKey(["achievements"], "yearCount", year), (services) =>
        countYearAchievements(services, year),
    );
}

export function useSaveFrogAchievement(onSuccess: () => void): Write<CompletedFrog> {
    return useWrite(saveFrogAchievement, ["achievements"], onSuccess);
}
