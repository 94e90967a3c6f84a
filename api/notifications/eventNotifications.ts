import { selectReminders, selectSnoozedReminders } from "@/api/events/reminders";
import { MAX_PENDING_NOTIFICATIONS } from "@/constants/limits";
import { DAY_MS } from "@/constants/time";
import type { Reminder } from "@/utils/eventReminders";
import { getOccurrenceId, getOccurrenceRange } from "@/utils/events";
import type { PlannedNotification } from "@/utils/notifications";

import type { NotificationContext } from "./context";

/** One more than can be pending, so that an overflow is detected. */
const REMINDER_COUNT = MAX_PENDING_NOTIFICATIONS + 1;

/** Returns "Today · 10:30 – 11:30". The day is relative to the time at which the reminder fires. */
function describeReminderTimes(reminder: Reminder, { t, formatter }: NotificationContext): string {
    const { start, end } = getOccurrenceRange(reminder);
    const day = formatter.formatDay(start, new Date(reminder.fireTime));
    if (reminder.allDay) return `${day} · ${t("events.reminder.allDay")}`;
    const durationMs = end.getTime() - start.getTime();
    const times = durationMs > 0 && durationMs < DAY_MS ? [start, end] : [start];
    return `${day} · ${times.map(formatter.formatTime).join(" – ")}`;
}

function toNotification(reminder: Reminder, idPrefix: string, context: NotificationContext): PlannedNotification {
    const { eventId, occurrenceKey, title, sound, vibrate } = reminder;
    return {
        id: `${idPrefix}:${getOccurrenceId(reminder)}`,
        fireAt: new Date(reminder.fireTime).toISOString(),
        title,
        body: describeReminderTimes(reminder, context),
        sound,
        vibrate,
        target: { kind: "event", eventId, occurrenceKey },
        hasActions: true,
    };
}

export async function deriveEventNotifications(context: NotificationContext): Promise<PlannedNotification[]> {
    const now = context.now.getTime();
    const reminders = await selectReminders(context.db, now, REMINDER_COUNT);
    const earliestReminders = reminders
        .sort((first, second) => first.fireTime - second.fireTime)
        .slice(0, REMINDER_COUNT);
    const snoozedReminders = await selectSnoozedReminders(context.db, now);
    return [
        ...earliestReminders.map((reminder) => toNotification(reminder, "event", context)),
        ...snoozedReminders.map((reminder) => toNotification(reminder, "eventSnooze", context)),
    ];
}
