import type { UseQueryResult } from "@tanstack/react-query";

import { getLearningProgress } from "@/api/bookmarks";
import type { LearningProgress } from "@/utils/bookmarks";

import { createQueryKey } from "./queryKeys";
import { useRead } from "./useRead";

export function useLearningProgress(): UseQueryResult<LearningProgress> {
    return useRead(createQueryKey(["bookmarks"], "progress"), getLearningProgress);
}
