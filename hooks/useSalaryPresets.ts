import type { UseQueryResult } from "@tanstack/react-query";

import { deleteSalaryPreset, listSalaryPresets, saveSalaryPreset } from "@/api/salaryPresets";
import type { SalaryPreset } from "@/utils/salary";

import { createQueryKey } from "./queryKeys";
import { useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useSalaryPresets(): UseQueryResult<SalaryPreset[]> {
    return useRead(createQueryKey(["salaryPresets"], "list"), listSalaryPresets);
}

export function useSaveSalaryPreset(): Write<SalaryPreset, SalaryPreset> {
    return useWrite(saveSalaryPreset, ["salaryPresets"]);
}

export function useDeleteSalaryPreset(): Write<string, SalaryPreset | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteSalaryPreset,
        restoreRecord: saveSalaryPreset,
        changedResources: ["salaryPresets"],
        messageKey: "salary.presets.deleted",
    });
}
