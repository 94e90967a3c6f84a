import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { Services } from "@/api/services";
import { useServices } from "@/contexts/services";

import { showErrorToast } from "./toasts";

/** Returns a function that reads one record and passes it to `onOpen`. A missing record shows a toast. */
export function useOpenRecord<Key, Row>(
    getRecord: (services: Services, key: Key) => Promise<Row | null>,
    onOpen: (record: Row) => void,
): (key: Key) => Promise<void> {
    const { t } = useTranslation();
    const services = useServices();

    return useCallback(
        async (key) => {
            try {
                const record = await getRecord(services, key);
                if (record) onOpen(record);
                else showErrorToast(t("errors.notFound.message"));
            } catch {
                showErrorToast(t("errors.readFailed.title"));
            }
        },
        [services, t, getRecord, onOpen],
    );
}
