import type { TFunction } from "i18next";

import { getOccurrenceRange, type Occurrence } from "./events";
import type { Formatter } from "./formatter";
import { type ChecklistItem, createChecklistItem, type VacationDates, vacationDatesSchema } from "./handover";
import { createId } from "./ids";
import { type DateRange, getDaySpanRange } from "./periods";

/** The first occurrence of an event during a vacation, and how many it has in that time. */
export type VacationEvent = Occurrence & { occurrenceCount: number };

/** Returns null if there are no dates or they are invalid. */
export function getVacationRange(dates: VacationDates): DateRange | null {
    const { startDate, endDate } = dates;
    if (startDate === null || endDate === null || !vacationDatesSchema.safeParse(dates).success) return null;
    return getDaySpanRange(startDate, endDate);
}

/** Reduces the open occurrences of each series to one entry. `occurrences` must be sorted by start. */
export function groupOpenOccurrences(occurrences: Occurrence[]): VacationEvent[] {
    const eventsById = new Map<string, VacationEvent>();
    for (const occurrence of occurrences.filter(({ completed }) => !completed)) {
        const event = eventsById.get(occurrence.eventId);
        if (event) event.occurrenceCount += 1;
        else eventsById.set(occurrence.eventId, { ...occurrence, occurrenceCount: 1 });
    }
    return [...eventsById.values()];
}

/** "Meeting · Mon 15 Mar, 10:30". The date is absolute, because the text is stored and shared. */
export function describeVacationEvent(event: VacationEvent, t: TFunction, formatter: Formatter): string {
    const { start } = getOccurrenceRange(event);
    const day = formatter.formatDate(start, "weekdayDayMonth");
    const startText = event.allDay ? day : t("handover.events.dayAndTime", { day, time: formatter.formatTime(start) });
    const { occurrenceCount } = event;
    const schedule =
        occurrenceCount === 1 ? startText : t("handover.events.repeats", { occurrenceCount, start: startText });
    return `${t(`events.categories.${event.category}`)} · ${schedule}`;
}

export function createEventItem(event: VacationEvent, t: TFunction, formatter: Formatter): ChecklistItem {
    const note = describeVacationEvent(event, t, formatter);
    return { ...createChecklistItem({ id: createId(), text: event.title, note }), eventId: event.eventId };
}
