import { Mutex } from "async-mutex";

import type { Executor } from "@/api/database/database";
import { advanceBreakRotation } from "@/api/microBreaks/schedule";
import type { Notifier, PermissionStatus, Services } from "@/api/services";
import { MAX_PENDING_NOTIFICATIONS } from "@/constants/limits";
import { HOUR_MS } from "@/constants/time";
import { memoize } from "@/utils/memoize";
import type { PlannedNotification } from "@/utils/notifications";

import { deriveNotificationPlan } from "./derive";

/** Android delivers an inexact alarm up to an hour late. Cancelling it during that delay would lose the reminder. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;
/** A tap must not wait for dozens of native calls or for the permission prompt, so a slow reconciliation finishes later. */
const MAX_RECONCILE_WAIT_MS = 32;

/**
 * "launch" schedules everything again, because a force stop on Android cancels alarms that are still listed as pending.
 * "write" follows a user's action, so it may show the permission prompt.
 */
export type ReconcileTrigger = "launch" | "write" | "refresh";

export type NotificationStatus = PermissionStatus | "inexact" | "failed";

interface ReconcilerState {
    mutex: Mutex;
    hasFailed: boolean;
    /** Whether exact alarms were allowed when the pending notifications were scheduled. */
    usedExactAlarms?: boolean;
}

const getReconcilerState = memoize<Notifier, ReconcilerState>(() => ({ mutex: new Mutex(), hasFailed: false }));

function isAwaitingDelivery({ fireAt }: PlannedNotification, now: Date): boolean {
    const delayMs = now.getTime() - Date.parse(fireAt);
    return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
}

async function resolvePermission(notifier: Notifier, mayPrompt: boolean): Promise<PermissionStatus> {
    const status = await notifier.getPermissionStatus();
    return status === "undetermined" && mayPrompt ? notifier.requestPermission() : status;
}

async function applyNotificationPlan(services: Services, trigger: ReconcileTrigger): Promise<void> {
    const { notifier, clock } = services;
    await advanceBreakRotation(services);
    const pending = await notifier.listPendingNotifications();
    const overdueCount = pending.filter((entry) => isAwaitingDelivery(entry, clock.getCurrentTime())).length;
    const plan = await deriveNotificationPlan(services, MAX_PENDING_NOTIFICATIONS - overdueCount);
    const mayPrompt = trigger === "write" && plan.notifications.length > 0;
    const isGranted = (await resolvePermission(notifier, mayPrompt)) === "granted";

    const planned = isGranted ? plan.notifications : [];
    const plannedIds = new Set(planned.map(({ id }) => id));
    const state = getReconcilerState(notifier);
    const usesExactAlarms = await notifier.canScheduleExactAlarms();
    const reschedulesAll = trigger === "launch" || usesExactAlarms !== state.usedExactAlarms;
    const scheduledPayloads = new Set(reschedulesAll ? [] : pending.map((entry) => JSON.stringify(entry)));
    // The clock is read again because the permission prompt can stay open for any length of time.
    const now = clock.getCurrentTime();
    const obsolete = pending.filter((entry) => !plannedIds.has(entry.id) && !isAwaitingDelivery(entry, now));
    const missing = planned.filter(
        (entry) => !scheduledPayloads.has(JSON.stringify(entry)) && Date.parse(entry.fireAt) > now.getTime(),
    );

    await notifier.setLanguage(plan.language);
    await Promise.all(obsolete.map(({ id }) => notifier.cancelNotification(id)));
    await Promise.all(missing.map((entry) => notifier.scheduleNotification(entry)));
    state.usedExactAlarms = usesExactAlarms;
    await notifier.setCountdown(isGranted ? plan.countdown : null);
}

/**
 * Makes the pending notifications equal to those that the database implies. It never rejects, because the write before
 * it has been committed; `getNotificationStatus` reports a failure, and the next call repairs it.
 */
export function reconcileNotifications(services: Services, trigger: ReconcileTrigger = "refresh"): Promise<void> {
    const state = getReconcilerState(services.notifier);
    return state.mutex.runExclusive(async () => {
        try {
            await applyNotificationPlan(services, trigger);
            state.hasFailed = false;
        } catch (error) {
            console.warn(`reconcileNotifications failed for trigger "${trigger}"`, error);
            state.hasFailed = true;
        }
    });
}

/** Runs `operation` in one transaction, then reconciles. Use it for every write that can change a notification. */
export async function writeAndReconcile<Result>(
    services: Services,
    operation: (db: Executor) => PromiseLike<Result>,
): Promise<Result> {
    const result = await services.database.write(operation);
    await new Promise<void>((resolve) => {
        const timeout = setTimeout(resolve, MAX_RECONCILE_WAIT_MS);
        void reconcileNotifications(services, "write")
            .then(resolve)
            .finally(() => clearTimeout(timeout));
    });
    return result;
}

export async function getNotificationStatus({ notifier }: Services): Promise<NotificationStatus> {
    const state = getReconcilerState(notifier);
    await state.mutex.waitForUnlock();
    const permission = await notifier.getPermissionStatus();
    if (permission !== "granted") return permission;
    if (state.hasFailed) return "failed";
    return (await notifier.canScheduleExactAlarms()) ? "granted" : "inexact";
}
