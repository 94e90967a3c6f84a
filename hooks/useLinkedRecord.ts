import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import type { Services } from "@/api/services";
import { useServices } from "@/contexts/services";

import { showErrorToast } from "./toasts";

/** Calls `onOpen` with the record whose id is in the route parameter `parameterName`. A missing record shows a toast. */
export function useLinkedRecord<Row>(
    parameterName: string,
    getRecord: (services: Services, id: string) => Promise<Row | null>,
    onOpen: (record: Row) => void,
): void {
    const { t } = useTranslation();
    const services = useServices();
    const linkedId = useLocalSearchParams()[parameterName];

    const openRecord = useEffectEvent(async (id: string): Promise<void> => {
        try {
            const record = await getRecord(services, id);
            if (record) onOpen(record);
            else showErrorToast(t("errors.notFound.message"));
        } catch {
            showErrorToast(t("errors.readFailed.title"));
        }
        // Removing the parameter lets the same link open the record again.
        router.setParams({ [parameterName]: undefined });
    });

    useEffect(() => {
        if (typeof linkedId === "string") void openRecord(linkedId);
    }, [linkedId]);
}
