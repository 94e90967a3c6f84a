import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { deleteTemplate, listOwnTemplates, saveTemplate } from "@/api/handover/templates";
import type { HandoverTemplate } from "@/utils/handover";

import { createQueryKey } from "./queryKeys";
import { showToast } from "./toasts";
import { useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useOwnTemplates(): UseQueryResult<HandoverTemplate[]> {
    return useRead(createQueryKey(["handoverTemplates"], "list"), listOwnTemplates);
}

export function useSaveTemplate(): Write<HandoverTemplate> {
    const { t } = useTranslation();
    return useWrite(saveTemplate, ["handoverTemplates"], () => showToast(t("handover.toasts.templateSaved")));
}

export function useDeleteTemplate(): Write<string, HandoverTemplate | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteTemplate,
        restoreRecord: saveTemplate,
        changedResources: ["handoverTemplates"],
        messageKey: "handover.toasts.templateDeleted",
    });
}
