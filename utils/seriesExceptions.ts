import type { CalendarEvent, OccurrenceStatusRow, Series } from "./events";
import { moveEvent } from "./eventTimes";
import { createId } from "./ids";
import { hasSameTimes, mapOccurrenceKey, type SeriesChange } from "./seriesEdits";

export interface SeriesExceptions {
    statuses: OccurrenceStatusRow[];
    overrides: CalendarEvent[];
}

/** Returns `event` as the override of the occurrence `occurrenceKey` of `series`. */
export function createOverride(
    series: Series,
    occurrenceKey: string,
    event: CalendarEvent,
    id = createId(),
): CalendarEvent {
    return { ...event, id, uid: series.uid, recurrenceRule: null, seriesId: series.id, recurrenceId: occurrenceKey };
}

function mapOverride(change: SeriesChange, override: CalendarEvent): CalendarEvent[] {
    const previousKey = override.recurrenceId ?? override.start;
    const recurrenceId = mapOccurrenceKey(change, previousKey);
    if (recurrenceId === null) return override.completed || override.notes !== change.next.notes ? [override] : [];

    const wasMoved = !hasSameTimes(override, moveEvent(change.previous, Date.parse(previousKey)));
    const { allDay, start, end } = wasMoved ? override : moveEvent(change.next, Date.parse(recurrenceId));
    return [{ ...override, allDay, start, end, recurrenceId }];
}

/**
 * Returns the exceptions of a series after its times or rule changed. Each follows its occurrence. An occurrence that
 * the new rule omits is dropped, unless it is completed or has notes of its own: then it stays as an override.
 */
export function mapExceptions(change: SeriesChange, exceptions: SeriesExceptions): SeriesExceptions {
    const { previous, next } = change;
    const overrides = exceptions.overrides.flatMap((override) => mapOverride(change, override));
    const statuses: OccurrenceStatusRow[] = [];
    for (const row of exceptions.statuses) {
        const occurrenceKey = mapOccurrenceKey(change, row.occurrenceKey);
        if (occurrenceKey !== null) {
            statuses.push({ ...row, occurrenceKey });
        } else if (row.status === "completed") {
            const { allDay, start, end } = moveEvent(previous, Date.parse(row.occurrenceKey));
            overrides.push(createOverride(next, row.occurrenceKey, { ...next, allDay, start, end, completed: true }));
        }
    }
    return { statuses, overrides };
}
