import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Services } from "@/api/services";
import { useServices } from "@/contexts/services";
import type { MessageKey } from "@/utils/i18n";

import { invalidateResources, type Resource } from "./queryKeys";
import { showErrorToast, showUndoToast } from "./toasts";

export type Write<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** Runs an `api/` operation, then invalidates the queries that read `changedResources`. A failure shows a toast. */
export function useWrite<Input = void, Result = void>(
    operation: (services: Services, input: Input) => Promise<Result>,
    changedResources: Resource[],
    onSuccess?: (result: Result) => void,
): Write<Input, Result> {
    const services = useServices();
    const queryClient = useQueryClient();
    const { t } = useTranslation();
    return useMutation({
        mutationFn: (input: Input) => operation(services, input),
        onSuccess(result) {
            // Any write may have reconciled notifications.
            void invalidateResources(queryClient, [...changedResources, "notificationStatus"]);
            onSuccess?.(result);
        },
        onError: () => showErrorToast(t("errors.writeFailed")),
    });
}

interface UndoableDeleteOptions<Input, Deleted> {
    /** Resolves to undefined if the record no longer exists. */
    deleteRecord: (services: Services, input: Input) => Promise<Deleted | undefined>;
    restoreRecord: (services: Services, deleted: NoInfer<Deleted>) => Promise<unknown>;
    changedResources: Resource[];
    messageKey: MessageKey;
}

/** Deletes a record at once, and shows a toast whose Undo button restores it. */
export function useUndoableDelete<Input, Deleted>({
    deleteRecord,
    restoreRecord,
    changedResources,
    messageKey,
}: UndoableDeleteOptions<Input, Deleted>): Write<Input, Deleted | undefined> {
    const { t } = useTranslation();
    const restoration = useWrite(restoreRecord, changedResources);
    return useWrite(deleteRecord, changedResources, (deleted) => {
        if (deleted !== undefined) showUndoToast(t(messageKey), () => restoration.mutate(deleted));
    });
}
