import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";

import { MINUTES_PER_DAY, MINUTE_MS } from "@/constants/time";

import { getReminderOffset } from "./eventReminders";
import { type EventTimes, getOccurrenceRange, type Occurrence } from "./events";
import type { Formatter } from "./formatter";
import { getPeriodRange, getLastInstant } from "./periods";
import { FIXED_OFFSET_DAY, setMinuteOfDay } from "./timeOfDay";

function formatMinuteOfDay(minuteOfDay: number, { formatTime }: Formatter): string {
    return formatTime(setMinuteOfDay(FIXED_OFFSET_DAY, minuteOfDay));
}

/** Returns "14:00", or "2 PM" on a 12-hour clock. */
export function formatHour(hour: number, formatter: Formatter): string {
    return formatMinuteOfDay(hour * 60, formatter).replace(/[:.]00(?=\s)/, "");
}

export function describeHours({ start, end }: EventTimes, { formatTime }: Formatter): string {
    return `${formatTime(new Date(start))} – ${formatTime(new Date(end))}`;
}

/** Returns the start time, or "All day" or "Until 02:00" for an event that began before `day`. */
export function describeStart(times: EventTimes, day: Date, t: TFunction, { formatTime }: Formatter): string {
    if (times.allDay) return t("calendar.allDay");
    const { start, end } = getOccurrenceRange(times);
    const dayRange = getPeriodRange("day", day);
    if (start >= dayRange.start) return formatTime(start);
    return end >= dayRange.end ? t("calendar.allDay") : t("calendar.until", { time: formatTime(end) });
}

/** Returns the days and times of an event, such as "Tomorrow · 12:30 – 13:30". */
export function describeTimes(
    times: EventTimes,
    today: Date,
    t: TFunction,
    { formatDay, formatTime }: Formatter,
): string {
    const range = getOccurrenceRange(times);
    const lastInstant = getLastInstant(range);
    const isSingleDay = isSameDay(range.start, lastInstant);
    const startDay = formatDay(range.start, today);
    if (times.allDay) {
        const days = isSingleDay ? startDay : `${startDay} – ${formatDay(lastInstant, today)}`;
        return `${days} · ${t("calendar.allDay")}`;
    }
    const endDayPrefix = isSingleDay ? "" : `${formatDay(range.end, today)} · `;
    return `${startDay} · ${formatTime(range.start)} – ${endDayPrefix}${formatTime(range.end)}`;
}

/** Returns the label that a screen reader speaks for `occurrence`. */
export function describeOccurrence(occurrence: Occurrence, timeText: string, t: TFunction): string {
    const { title, category, priority, completed } = occurrence;
    const parts = [title, timeText, t(`events.categories.${category}`), t(`events.priorities.${priority}`)];
    return (completed ? [...parts, t("calendar.completed")] : parts).join(", ");
}

function describeAllDayReminder(reminderMin: number, t: TFunction, formatter: Formatter): string {
    const offsetMin = getReminderOffset({ allDay: true, reminderMin }) / MINUTE_MS;
    const dayCount = Math.ceil(-offsetMin / MINUTES_PER_DAY);
    const time = formatMinuteOfDay(offsetMin + dayCount * MINUTES_PER_DAY, formatter);
    return dayCount > 0
        ? t("eventEditor.reminders.daysBeforeAt", { count: dayCount, time })
        : t("eventEditor.reminders.onTheDay", { time });
}

export function describeReminder(
    reminderMin: number | null,
    allDay: boolean,
    t: TFunction,
    formatter: Formatter,
): string {
    if (reminderMin === null) return t("eventEditor.reminders.none");
    if (allDay) return describeAllDayReminder(reminderMin, t, formatter);
    if (reminderMin === 0) return t("eventEditor.reminders.atStart");
    if (reminderMin % MINUTES_PER_DAY === 0) {
        return t("eventEditor.reminders.daysBefore", { count: reminderMin / MINUTES_PER_DAY });
    }
    return t("eventEditor.reminders.before", { duration: formatter.formatDuration(reminderMin) });
}
