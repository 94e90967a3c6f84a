import type { Services } from "@/api/services";
import { selectLocalization } from "@/api/settings";
import { MAX_PENDING_NOTIFICATIONS } from "@/constants/limits";
import type { Language } from "@/constants/translations";
import {
    type CountdownNotification,
    countMicroBreakSlots,
    limitNotifications,
    type PlannedNotification,
} from "@/utils/notifications";

import { deriveDelayedMessageNotifications } from "./delayedMessageNotifications";
import { deriveEventNotifications } from "./eventNotifications";
import { deriveMicroBreakNotifications } from "./microBreakNotifications";
import { derivePomodoroCountdown, derivePomodoroNotifications } from "./pomodoroNotifications";

/**
 * Each source returns its future notifications. One that has more than MAX_PENDING_NOTIFICATIONS returns at least the
 * earliest MAX_PENDING_NOTIFICATIONS + 1, so that the overflow is detected.
 */
const NOTIFICATION_SOURCES = [deriveEventNotifications, derivePomodoroNotifications, deriveDelayedMessageNotifications];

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
        const derived = await Promise.all(
            NOTIFICATION_SOURCES.map((deriveNotifications) => deriveNotifications(context)),
        );
        const currentInstant = context.now.toISOString();
        const candidates = derived.flat().filter(({ fireAt }) => fireAt > currentInstant);
        // One more than can be pending, so that an overflow is detected.
        const breakCount = countMicroBreakSlots(limit, candidates.length) + 1;
        candidates.push(...(await deriveMicroBreakNotifications(context, breakCount)));
        return {
            language: context.language,
            notifications: limitNotifications(candidates, limit, context.t),
            countdown: await derivePomodoroCountdown(context),
        };
    });
}
