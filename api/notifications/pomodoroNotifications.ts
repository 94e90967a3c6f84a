import { selectActiveSession, selectCurrentSession } from "@/api/pomodoro/currentSession";
import type { CountdownNotification, PlannedNotification } from "@/utils/notifications";
import { getBreakCountdown, getTimerPhase } from "@/utils/pomodoroTimer";

import type { NotificationContext } from "./context";

const SHARED_FIELDS = { sound: true, vibrate: true, target: { kind: "pomodoro" }, hasActions: false } as const;

/** The end of the break is scheduled with the session, because the app may not run in between. */
export async function derivePomodoroNotifications({
    db,
    now,
    t,
    formatter,
}: NotificationContext): Promise<PlannedNotification[]> {
    const session = await selectCurrentSession(db);
    if (!session?.endsAt) return [];
    const phase = getTimerPhase(session, now);
    const breakEndsAt = getBreakCountdown(session).endsAt;
    const notifications: PlannedNotification[] = [];
    if (phase === "running") {
        notifications.push({
            id: `focusEnd:${session.id}`,
            fireAt: session.endsAt,
            title: t("pomodoro.notifications.focusEndTitle"),
            body: t("pomodoro.notifications.focusEndBody", { duration: formatter.formatDuration(session.breakMin) }),
            ...SHARED_FIELDS,
        });
    }
    if (phase !== "idle" && breakEndsAt) {
        notifications.push({
            id: `breakEnd:${session.id}`,
            fireAt: breakEndsAt,
            title: t("pomodoro.notifications.breakEndTitle"),
            body: t("pomodoro.notifications.breakEndBody"),
            ...SHARED_FIELDS,
        });
    }
    return notifications;
}

export async function derivePomodoroCountdown({
    db,
    now,
    t,
    formatter,
}: NotificationContext): Promise<CountdownNotification | null> {
    const session = await selectActiveSession(db);
    if (!session?.endsAt || getTimerPhase(session, now) !== "running") return null;
    return {
        title: session.title || t("pomodoro.focus"),
        body: t("pomodoro.notifications.countdownBody", { time: formatter.formatTime(new Date(session.endsAt)) }),
        endsAt: session.endsAt,
    };
}
