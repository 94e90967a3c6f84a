import type { Services } from "@/api/services";

import { getNotificationStatus, reconcileNotifications } from "./reconcile";

/** Takes the step that lets the user change the current notification status. */
export async function repairNotifications(services: Services): Promise<void> {
    const { notifier } = services;
    switch (await getNotificationStatus(services)) {
        case "undetermined":
            await notifier.requestPermission();
            return reconcileNotifications(services);
        case "failed":
            return reconcileNotifications(services);
        case "inexact":
            return notifier.openAlarmSettings();
        case "denied":
        case "granted":
            return notifier.openPermissionSettings();
    }
}
