import type { CountdownNotification, PlannedNotification } from "@/utils/notifications";

import type { NotificationContext } from "./context";

export async function derivePomodoroNotifications(_context: NotificationContext): Promise<PlannedNotification[]> {
    return [];
}

export async function derivePomodoroCountdown(_context: NotificationContext): Promise<CountdownNotification | null> {
    return null;
}
