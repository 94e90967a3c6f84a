import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useRef } from "react";

import { handleNotificationEvent } from "@/api/notifications/handleEvent";
import { reconcileNotifications } from "@/api/notifications/reconcile";
import { usePreferences } from "@/contexts/preferences";
import { useServices } from "@/contexts/services";

import { getNotificationHref } from "./navigation";
import { invalidateResources } from "./queryKeys";

/** Keeps notifications and queries current across launch, foreground, zone changes and notification events. */
export function useAppLifecycle(): void {
    const services = useServices();
    const queryClient = useQueryClient();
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

    useEffect(
        () =>
            services.notifier.subscribeToEvents(async (event) => {
                const href = event.type === "pressed" ? getNotificationHref(event.target) : null;
                if (href) router.navigate(href);
                await handleNotificationEvent(services, event);
                await queryClient.invalidateQueries();
            }),
        [services, queryClient],
    );
}
