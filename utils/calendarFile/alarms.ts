import { MINUTE_MS } from "@/constants/time";
import { getReminderOffset } from "@/utils/eventReminders";
import { type CalendarEvent, type EventTimes, MAX_REMINDER_MIN } from "@/utils/events";
import { toWallTime } from "@/utils/timeZones";

import { type Component, getKeyword, getProperty } from "./components";
import { formatComponent, formatTextLine, type Property } from "./contentLines";
import { getExclusiveEnd, isDurationValue, parseDurationValue, parseTimeValue } from "./timeValues";

/** Returns the milliseconds from the start of the event to the alarm. */
function readTriggerOffset({ value, parameters }: Property, times: EventTimes, deviceZone: string): number {
    const startTime = Date.parse(times.start);
    if (!isDurationValue(value)) {
        const instant = parseTimeValue(value).wallTime;
        return (times.allDay ? toWallTime(instant, deviceZone) : instant) - startTime;
    }
    const { wallMs, exactMs } = parseDurationValue(value);
    const isRelativeToEnd = parameters.related?.toUpperCase() === "END";
    return wallMs + exactMs + (isRelativeToEnd ? Date.parse(getExclusiveEnd(times)) - startTime : 0);
}

/** An event has one reminder: the last alarm before it starts, limited to the range that the app supports. */
export function readReminderMin(event: Component, times: EventTimes, deviceZone: string): number | null {
    // An all-day trigger is relative to midnight, and the app's reminder to 09:00.
    const anchorOffset = getReminderOffset({ allDay: times.allDay, reminderMin: 0 });
    const leadMinutes = event.children
        // Apple Calendar writes ACTION:NONE for a default alarm that is switched off.
        .filter((alarm) => getKeyword(alarm, "ACTION") !== "NONE")
        .flatMap((alarm) => getProperty(alarm, "TRIGGER") ?? [])
        .map((trigger) => Math.round((anchorOffset - readTriggerOffset(trigger, times, deviceZone)) / MINUTE_MS))
        .sort((left, right) => left - right);
    if (leadMinutes.length === 0) return null;
    return Math.min(MAX_REMINDER_MIN, leadMinutes.find((leadMin) => leadMin >= 0) ?? 0);
}

export function formatAlarms({ reminderMin, allDay, title }: CalendarEvent): string[] {
    if (reminderMin === null) return [];
    const offsetMin = getReminderOffset({ allDay, reminderMin }) / MINUTE_MS;
    const trigger = `TRIGGER:${offsetMin < 0 ? "-" : ""}PT${Math.abs(offsetMin)}M`;
    return [formatComponent("VALARM", ["ACTION:DISPLAY", formatTextLine("DESCRIPTION", title), trigger])];
}
