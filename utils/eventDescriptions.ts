import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";

import { type EventTimes, getOccurrenceRange, type Occurrence } from "./events";
import type { Formatter } from "./formatter";
import { getPeriodRange } from "./periods";
import { getLastInstant } from "./timelineLayout";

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
