import type { CalendarEvent, OccurrenceStatusRow, Series } from "./events";
import { moveEvent } from "./eventTimes";
import { createId } from "./ids";
import { hasOccurrenceKey } from "./recurrence";
import { hasSameTimes } from "./seriesEdits";

export interface SeriesExceptions {
    statuses: OccurrenceStatusRow[];
    overrides: CalendarEvent[];
}

/** Returns the key of an occurrence after a change of its series, or null if the series no longer has it. */
export type KeyMapping = (occurrenceKey: string) => string | null;

export interface MappedExceptions {
    statuses: OccurrenceStatusRow[];
    /** Overrides and detached single events, by the key that the occurrence had before the change. */
    eventsByPreviousKey: Map<string, CalendarEvent>;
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

function detachEvent(event: CalendarEvent): CalendarEvent {
    return { ...event, id: createId(), uid: null, recurrenceRule: null, seriesId: null, recurrenceId: null };
}

/** Returns true if `override` has the times that the rule of `series` gives its occurrence. */
function hasGeneratedTimes(series: Series, occurrenceKey: string, override: CalendarEvent): boolean {
    return (
        hasOccurrenceKey(series, occurrenceKey) && hasSameTimes(override, moveEvent(series, Date.parse(occurrenceKey)))
    );
}

/**
 * Returns the exceptions of `previous` after it became `next`. Each follows its occurrence. An occurrence that `next`
 * lacks is dropped, unless it is completed or has notes of its own: then it is detached as a single event.
 */
export function mapExceptions(
    previous: Series,
    next: CalendarEvent,
    exceptions: SeriesExceptions,
    mapKey: KeyMapping,
): MappedExceptions {
    const eventsByPreviousKey = new Map<string, CalendarEvent>();
    const overriddenKeys = new Set<string>();
    for (const override of exceptions.overrides) {
        const previousKey = override.recurrenceId ?? override.start;
        const recurrenceId = mapKey(previousKey);
        if (recurrenceId !== null && !overriddenKeys.has(recurrenceId)) {
            const followsSeries = hasGeneratedTimes(previous, previousKey, override);
            const { allDay, start, end } = followsSeries ? moveEvent(next, Date.parse(recurrenceId)) : override;
            eventsByPreviousKey.set(previousKey, { ...override, allDay, start, end, recurrenceId });
            overriddenKeys.add(recurrenceId);
        } else if (override.completed || ![previous.notes, next.notes].includes(override.notes)) {
            eventsByPreviousKey.set(previousKey, detachEvent(override));
        }
    }

    const statuses: OccurrenceStatusRow[] = [];
    for (const row of exceptions.statuses) {
        const occurrenceKey = mapKey(row.occurrenceKey);
        if (occurrenceKey !== null && !overriddenKeys.has(occurrenceKey)) {
            statuses.push({ ...row, occurrenceKey });
        } else if (row.status === "completed") {
            const occurrence = moveEvent(previous, Date.parse(row.occurrenceKey));
            eventsByPreviousKey.set(row.occurrenceKey, detachEvent({ ...occurrence, completed: true }));
        }
    }
    return { statuses, eventsByPreviousKey };
}
