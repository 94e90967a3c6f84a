import { useQueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { handleNotificationEvent } from "@/api/notifications/handleEvent";
import { reconcileNotifications } from "@/api/notifications/reconcile";
import type { NotificationEvent } from "@/api/services";
import { usePreferences } from "@/contexts/preferences";
import { useServices } from "@/contexts/services";

import { getNotificationHref } from "./navigation";
import { invalidateResources } from "./queryKeys";
import { showErrorToast } from "./toasts";

/** Keeps notifications and queries current across launch, foreground, zone changes and notification events. */
export function useAppLifecycle(): void {
    const services = useServices();
    const queryClient = useQueryClient();
    const { t } = useTranslation();
    const pathname = usePathname();
    const { timeZone } = usePreferences();
    const previousTimeZone = useRef(timeZone);

    useEffect(() => {
        void reconcileNotifications(services, "launch").then(() =>
            invalidateResources(queryClient, ["notificationStatus"]),
        );
    }, [services, queryClient]);

    useEffect(() => {
        async function refreshApp(): Promise<void> {
            await reconcileNotifications(services);
            await queryClient.invalidateQueries();
        }
        if (previousTimeZone.current !== timeZone) void refreshApp();
        previousTimeZone.current = timeZone;
        return services.device.subscribeToForeground(refreshApp);
    }, [services, queryClient, timeZone]);

    const respondToEvent = useEffectEvent(async (event: NotificationEvent): Promise<void> => {
        const href = event.type === "pressed" ? getNotificationHref(event.target, pathname) : null;
        if (href) router.navigate(href);
        await handleNotificationEvent(services, event).catch(() => showErrorToast(t("errors.writeFailed")));
        await queryClient.invalidateQueries();
    });

    useEffect(() => services.notifier.subscribeToEvents((event) => respondToEvent(event)), [services]);
}
