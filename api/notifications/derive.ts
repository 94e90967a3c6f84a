import type { Services } from "@/api/services";
import { selectLocalization } from "@/api/settings";
import { MAX_PENDING_NOTIFICATIONS } from "@/constants/limits";
import type { Language } from "@/constants/translations";
import { type CountdownNotification, limitNotifications, type PlannedNotification } from "@/utils/notifications";

import { deriveDelayedMessageNotifications } from "./delayedMessageNotifications";
import { deriveEventNotifications } from "./eventNotifications";
import { deriveMicroBreakNotifications } from "./microBreakNotifications";
import { derivePomodoroCountdown, derivePomodoroNotifications } from "./pomodoroNotifications";

/**
 * Each source returns its future notifications. One that has more than MAX_PENDING_NOTIFICATIONS returns at least the
 * earliest MAX_PENDING_NOTIFICATIONS + 1, so that the overflow is detected.
 */
const NOTIFICATION_SOURCES = [
    deriveEventNotifications,
    derivePomodoroNotifications,
    deriveMicroBreakNotifications,
    deriveDelayedMessageNotifications,
];

export interface NotificationPlan {
    language: Language;
    notifications: PlannedNotification[];
    countdown: CountdownNotification | null;
}

/** Returns the notifications that the database implies at the current time, at most `limit` of them. */
export function deriveNotificationPlan(
    services: Services,
    limit = MAX_PENDING_NOTIFICATIONS,
): Promise<NotificationPlan> {
    return services.database.read(async (db) => {
        const context = { db, now: services.clock.getCurrentTime(), ...(await selectLocalization(db, services)) };
        const candidates = await Promise.all(
            NOTIFICATION_SOURCES.map((deriveNotifications) => deriveNotifications(context)),
        );
        const currentInstant = context.now.toISOString();
        const futureCandidates = candidates.flat().filter(({ fireAt }) => fireAt > currentInstant);
        return {
            language: context.language,
            notifications: limitNotifications(futureCandidates, limit, context.t),
            countdown: await derivePomodoroCountdown(context),
        };
    });
}
