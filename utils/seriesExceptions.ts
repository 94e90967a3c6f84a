import type { CalendarEvent, OccurrenceStatusRow, Series } from "./events";
import { moveEvent } from "./eventTimes";
import { createId } from "./ids";
import { hasOccurrenceKey } from "./recurrence";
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

/**
 * Returns the occurrences among `exceptions` that must outlive their removal from `series`, because they are completed
 * or have notes of their own. Each has its occurrence key as `recurrenceId`, and no `seriesId`.
 */
export function detachExceptions(series: Series, { statuses, overrides }: SeriesExceptions): CalendarEvent[] {
    const completedOccurrences = statuses
        .filter(({ status }) => status === "completed")
        .map(({ occurrenceKey }) =>
            createOverride(series, occurrenceKey, { ...moveEvent(series, Date.parse(occurrenceKey)), completed: true }),
        );
    return [...completedOccurrences, ...overrides]
        .filter(({ completed, notes }) => completed || notes !== series.notes)
        .map((event) => ({ ...event, seriesId: null }));
}

/** Returns true if `override` has the times that the rule of `series` gives its occurrence. */
function hasGeneratedTimes(series: Series, occurrenceKey: string, override: CalendarEvent): boolean {
    return (
        hasOccurrenceKey(series, occurrenceKey) && hasSameTimes(override, moveEvent(series, Date.parse(occurrenceKey)))
    );
}

/** Returns `exceptions` under the keys that their occurrences have after `change`. Those it omits are detached. */
export function mapExceptions(change: SeriesChange, exceptions: SeriesExceptions): SeriesExceptions {
    const { previous, next } = change;
    const mapped: SeriesExceptions = { statuses: [], overrides: [] };
    const omitted: SeriesExceptions = { statuses: [], overrides: [] };
    const overriddenKeys = new Set<string>();

    for (const override of exceptions.overrides) {
        const previousKey = override.recurrenceId ?? override.start;
        const recurrenceId = mapOccurrenceKey(change, previousKey);
        if (recurrenceId === null || overriddenKeys.has(recurrenceId)) {
            omitted.overrides.push(override);
            continue;
        }
        const followsSeries = hasGeneratedTimes(previous, previousKey, override);
        const { allDay, start, end } = followsSeries ? moveEvent(next, Date.parse(recurrenceId)) : override;
        mapped.overrides.push({ ...override, allDay, start, end, recurrenceId });
        overriddenKeys.add(recurrenceId);
    }
    for (const row of exceptions.statuses) {
        const occurrenceKey = mapOccurrenceKey(change, row.occurrenceKey);
        if (occurrenceKey === null || overriddenKeys.has(occurrenceKey)) omitted.statuses.push(row);
        else mapped.statuses.push({ ...row, occurrenceKey });
    }
    const detachedEvents = detachExceptions({ ...previous, notes: next.notes }, omitted);
    return { statuses: mapped.statuses, overrides: [...detachedEvents, ...mapped.overrides] };
}
