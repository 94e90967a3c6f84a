import { useTranslation } from "react-i18next";

import type { SharedFile, ShareResult } from "@/api/services";
import { useServices } from "@/contexts/services";

import { showErrorToast, showToast } from "./toasts";

interface SharingActions {
    shareText: (text: string) => Promise<ShareResult>;
    shareFile: (file: SharedFile) => Promise<void>;
    copyText: (text: string) => Promise<void>;
}

/** Returns the sharing operations with their toasts. They never reject; a failed share counts as dismissed. */
export function useSharing(): SharingActions {
    const { sharing } = useServices();
    const { t } = useTranslation();
    const reportFailure = (): void => showErrorToast(t("errors.shareFailed"));
    return {
        shareText: async (text) => (await sharing.shareText(text).catch(reportFailure)) ?? "dismissed",
        shareFile: (file) => sharing.shareFile(file).catch(reportFailure),
        copyText: (text) => sharing.copyText(text).then(() => showToast(t("common.copied")), reportFailure),
    };
}
