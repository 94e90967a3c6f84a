import type { UseQueryResult } from "@tanstack/react-query";

import {
    type CompletedFrog,
    countAchievements,
    deleteAchievement,
    getAchievement,
    listTimelineEntries,
    saveAchievement,
    saveFrogAchievement,
} from "@/api/achievements";
import { getReview } from "@/api/review";
import type { Achievement, AchievementTag, TimelineEntry } from "@/utils/achievements";
import type { Review, ReviewDays } from "@/utils/review";

import { createQueryKey } from "./queryKeys";
import { useClockValue } from "./useClock";
import { type PagedQuery, usePagedRead, useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useAchievement(id: string): UseQueryResult<Achievement | null> {
    return useRead(createQueryKey(["achievements"], "detail", id), (services) => getAchievement(services, id));
}

export function useTimelineEntries(tag: AchievementTag | null): PagedQuery<TimelineEntry> {
    return usePagedRead(createQueryKey(["achievements"], "timeline", tag), (services, page) =>
        listTimelineEntries(services, tag, page),
    );
}

export function useAchievementCount(): UseQueryResult<number> {
    return useRead(createQueryKey(["achievements"], "count"), countAchievements);
}

export function useYearAchievementCount(): UseQueryResult<number> {
    const year = useClockValue((now) => now.getFullYear());
    return useRead(createQueryKey(["achievements"], "count", year), (services) =>
        countAchievements(services, { start: new Date(year, 0), end: new Date(year + 1, 0) }),
    );
}

export function useReview(days: ReviewDays): UseQueryResult<Review> {
    return useRead(
        createQueryKey(["achievements", "bookmarks", "pomodoroSessions"], "review", days),
        (services) => getReview(services, days),
        { keepsPreviousData: true },
    );
}

export function useSaveAchievement(onSuccess: (achievement: Achievement) => void): Write<Achievement, Achievement> {
    return useWrite(saveAchievement, ["achievements"], onSuccess);
}

export function useSaveFrogAchievement(onSuccess: () => void): Write<CompletedFrog> {
    return useWrite(saveFrogAchievement, ["achievements"], onSuccess);
}

export function useDeleteAchievement(): Write<string, Achievement | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteAchievement,
        restoreRecord: saveAchievement,
        changedResources: ["achievements"],
        messageKey: "achievements.deleted",
    });
}
