import type { UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";
import { useTranslation } from "react-i18next";

import { deleteTemplate, getTemplate, listOwnTemplates, saveTemplate } from "@/api/handover/templates";
import type { HandoverTemplate } from "@/utils/handover";
import type { TemplateContent } from "@/utils/handoverTemplates";

import { createQueryKey } from "./queryKeys";
import { showToast } from "./toasts";
import { useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useOwnTemplates(): UseQueryResult<HandoverTemplate[]> {
    return useRead(createQueryKey(["handoverTemplates"], "list"), listOwnTemplates);
}

/** Each caller has its own cache entry, because a form keeps the first result and must not start from a stale one. */
export function useTemplate(id: string): UseQueryResult<TemplateContent | null> {
    return useRead(createQueryKey(["handoverTemplates"], "detail", id, useId()), (services) =>
        getTemplate(services, id),
    );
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
