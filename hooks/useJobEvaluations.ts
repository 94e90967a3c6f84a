import type { UseQueryResult } from "@tanstack/react-query";

import {
    countJobEvaluations,
    deleteJobEvaluation,
    getJobEvaluation,
    listJobEvaluations,
    type RankedEvaluation,
    restoreJobEvaluation,
    saveJobEvaluation,
} from "@/api/jobEvaluations";
import type { JobEvaluation, JobInput } from "@/utils/jobEvaluations";

import { createQueryKey } from "./queryKeys";
import { type PagedQuery, usePagedRead, useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useJobEvaluations(): PagedQuery<JobEvaluation> {
    return usePagedRead(createQueryKey(["jobEvaluations"], "list"), listJobEvaluations);
}

export function useJobEvaluationCount(): UseQueryResult<number> {
    return useRead(createQueryKey(["jobEvaluations"], "count"), countJobEvaluations);
}

export function useJobEvaluation(id: string): UseQueryResult<RankedEvaluation | null> {
    return useRead(createQueryKey(["jobEvaluations"], "detail", id), (services) => getJobEvaluation(services, id));
}

export function useSaveJobEvaluation(): Write<JobInput, JobEvaluation> {
    return useWrite(saveJobEvaluation, ["jobEvaluations"]);
}

export function useDeleteJobEvaluation(): Write<string, JobEvaluation | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteJobEvaluation,
        restoreRecord: restoreJobEvaluation,
        changedResources: ["jobEvaluations"],
        messageKey: "workValue.deleted",
    });
}
