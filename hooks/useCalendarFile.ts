import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { createCalendarFile } from "@/api/calendarFile";
import { useServices } from "@/contexts/services";

import { showErrorToast, showToast } from "./toasts";
import type { Write } from "./useWrite";

/** A small calendar is ready sooner, and a message would only flicker. */
const PROGRESS_MESSAGE_DELAY_MS = 300;

/** Opens the share sheet with every event in one .ics file. */
export function useExportCalendar(): Write {
    const services = useServices();
    const { t } = useTranslation();
    return useMutation({
        async mutationFn() {
            const timeout = setTimeout(() => showToast(t("calendarFile.export.preparing")), PROGRESS_MESSAGE_DELAY_MS);
            const file = await createCalendarFile(services).finally(() => clearTimeout(timeout));
            if (file) await services.sharing.shareFile(file);
            else showToast(t("calendarFile.export.empty"));
        },
        onError: () => showErrorToast(t("errors.shareFailed")),
    });
}
