import { type QueryClient, useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { eraseAllData } from "@/api/backup/erase";
import { exportBackup } from "@/api/backup/export";
import { type Backup, BackupError } from "@/api/backup/format";
import { pickBackup, restoreBackup } from "@/api/backup/restore";
import { MAX_BACKUP_FILE_MEGABYTES } from "@/constants/limits";
import { useServices } from "@/contexts/services";

import { invalidateResources } from "./queryKeys";
import { showErrorToast, showToast } from "./toasts";
import { useWrite, type Write } from "./useWrite";

/** Drops the results of the screens that are not in front, so that none shows replaced data while it refetches. */
function discardCachedData(queryClient: QueryClient): void {
    void queryClient.resetQueries({ type: "inactive" });
    void queryClient.invalidateQueries();
}

export function useExportBackup(): Write {
    const services = useServices();
    const queryClient = useQueryClient();
    const { t } = useTranslation();
    return useMutation({
        mutationFn: () => exportBackup(services),
        onSuccess: () => invalidateResources(queryClient, ["settings"]),
        onError: (error) =>
            showErrorToast(
                error instanceof BackupError
                    ? t("backup.export.tooLarge", { limit: MAX_BACKUP_FILE_MEGABYTES })
                    : t("errors.shareFailed"),
            ),
    });
}

/** The screen shows the error, because it must stay readable. */
export function usePickBackup(): Write<void, Backup | null> {
    const services = useServices();
    return useMutation({ mutationFn: () => pickBackup(services), gcTime: 0 });
}

export function useRestoreBackup(): Write<Backup> {
    const queryClient = useQueryClient();
    const { t } = useTranslation();
    return useWrite(restoreBackup, [], () => {
        discardCachedData(queryClient);
        showToast(t("backup.restore.done"));
    });
}

export function useEraseAllData(): Write<void, boolean> {
    const queryClient = useQueryClient();
    const { t } = useTranslation();
    return useWrite(eraseAllData, [], (isComplete) => {
        discardCachedData(queryClient);
        if (isComplete) showToast(t("backup.erase.done"));
        else showErrorToast(t("backup.erase.incomplete"));
    });
}
