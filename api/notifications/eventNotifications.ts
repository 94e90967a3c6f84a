import type { PlannedNotification } from "@/utils/notifications";

import type { NotificationContext } from "./context";

export async function deriveEventNotifications(_context: NotificationContext): Promise<PlannedNotification[]> {
    return [];
}
