import {
    type CalendarEvent,
    type ExpandableEvent,
    getEventReference,
    isSeries,
    type OccurrenceReference,
    type Series,
} from "@/utils/events";
import { moveEvent } from "@/utils/eventTimes";
import { createId } from "@/utils/ids";
import { hasOccurrenceKey } from "@/utils/recurrence";
import { mapOccurrenceKey, type SeriesChange } from "@/utils/seriesEdits";
import { createOverride, mapExceptions, type SeriesExceptions } from "@/utils/seriesExceptions";

import { extractOwnNotes, mergeNotes } from "./mergeNotes";
import { indexStatuses, listStatusRows } from "./statuses";

// Each list in this file holds the events of one UID: at most one main event, and any number with a `recurrenceId`.

type ExpandableSeries = ExpandableEvent & Series;

function findMainEvent(events: ExpandableEvent[]): ExpandableEvent | undefined {
    return events.find(({ recurrenceId }) => recurrenceId === null);
}

function indexOverrides(events: CalendarEvent[]): Map<string, CalendarEvent> {
    return new Map(events.flatMap((event) => (event.recurrenceId === null ? [] : [[event.recurrenceId, event]])));
}

function createChange(previous: Series, next: Series): SeriesChange {
    return { previous, next, mapDay: (day) => day };
}

/** The file decides the title and the schedule. What the user set stays, and so do notes added to those of the file. */
function mergeEvent(imported: ExpandableEvent, stored: CalendarEvent | undefined): ExpandableEvent {
    if (!stored) return imported;
    const { id, uid, category, priority, completed, sound, vibrate } = stored;
    const reminderMin = imported.reminderMin ?? stored.reminderMin;
    const notes = mergeNotes(imported, stored);
    return { ...imported, id, uid, category, priority, completed, sound, vibrate, reminderMin, ...notes };
}

/** Returns the occurrence of `series` that a stored single event becomes. */
function findKeyOfSingleEvent(series: Series, { start }: CalendarEvent): string {
    return hasOccurrenceKey(series, start) ? start : series.start;
}

/** Returns the stored completions and overrides, under the keys that their occurrences have in `series`. */
function rekeyExceptions(series: Series, stored: ExpandableEvent[]): SeriesExceptions {
    const previous = findMainEvent(stored);
    const overrides = [...indexOverrides(stored).values()];
    if (previous && isSeries(previous)) {
        const statuses = listStatusRows(previous).filter(({ status }) => status === "completed");
        return mapExceptions(createChange(previous, series), { statuses, overrides });
    }
    if (!previous?.completed) return { statuses: [], overrides };
    return {
        statuses: [{ eventId: series.id, occurrenceKey: findKeyOfSingleEvent(series, previous), status: "completed" }],
        overrides,
    };
}

/** Returns `series` with the stored completions, and the stored overrides moved back to the times of its rule. */
function mergeSeries(
    series: ExpandableSeries,
    stored: ExpandableEvent[],
    importedKeys: Set<string | null>,
): [ExpandableSeries, ...CalendarEvent[]] {
    const exceptions = rekeyExceptions(series, stored);
    const importedRows = listStatusRows(series).filter(({ status }) => status === "cancelled");
    const statuses = indexStatuses([...exceptions.statuses, ...importedRows]);
    const overrides = [...indexOverrides(exceptions.overrides)].flatMap(([key, override]) => {
        if (statuses[key] === "cancelled") return [];
        if (hasOccurrenceKey(series, key)) {
            // An override that the file has as well receives its description in `mergeOverrides`.
            const notes = importedKeys.has(key) ? override.importedNotes : series.importedNotes;
            const occurrence = { ...moveEvent(series, Date.parse(key)), notes, statuses: undefined };
            return createOverride(series, key, mergeEvent(occurrence, override), override.id);
        }
        const hasOwnNotes = !series.notes.includes(extractOwnNotes(override));
        const isKept = override.completed || hasOwnNotes || importedKeys.has(key);
        return isKept ? createOverride(series, key, override, override.id) : [];
    });
    return [{ ...series, completed: false, statuses }, ...overrides];
}

/** Applies the overrides among `imported`. A new one takes over what the user set on its occurrence. */
function mergeOverrides(
    series: ExpandableSeries,
    stored: CalendarEvent[],
    imported: CalendarEvent[],
): ExpandableEvent[] {
    const overrides = indexOverrides(stored);
    const statuses = { ...series.statuses };
    for (const [key, override] of indexOverrides(imported)) {
        const occurrence = overrides.get(key) ?? {
            ...series,
            id: createId(),
            completed: statuses[key] === "completed",
        };
        overrides.set(key, createOverride(series, key, mergeEvent(override, occurrence), occurrence.id));
        delete statuses[key];
    }
    return [{ ...series, statuses }, ...overrides.values()];
}

/** Returns the events that replace `stored` when a file has `imported` under the same UID. */
export function mergeEvents(imported: ExpandableEvent[], stored: ExpandableEvent[]): ExpandableEvent[] {
    if (stored.length === 0) return imported;
    const importedMain = findMainEvent(imported);
    const storedMain = findMainEvent(stored);
    const main = importedMain ? mergeEvent(importedMain, storedMain) : storedMain;

    if (main && isSeries(main)) {
        if (!importedMain) return mergeOverrides(main, stored, imported);
        const [series, ...overrides] = mergeSeries(
            main,
            stored,
            new Set(imported.map(({ recurrenceId }) => recurrenceId)),
        );
        return mergeOverrides(series, overrides, imported);
    }

    const singleEvents = new Map(
        stored.filter(({ seriesId }) => seriesId === null).map((event) => [event.recurrenceId, event]),
    );
    for (const event of imported) {
        const previous = singleEvents.get(event.recurrenceId);
        const merged = mergeEvent(event, previous);
        // A series that has become a single event passes on the completion of that occurrence.
        singleEvents.set(
            event.recurrenceId,
            previous?.statuses?.[event.start] === "completed" ? { ...merged, completed: true } : merged,
        );
    }
    return [...singleEvents.values()];
}

/** Returns what refers to the occurrence `occurrenceKey` of `previous` after a merge, or null if it is gone. */
export function mapMergedReference(
    previous: CalendarEvent,
    occurrenceKey: string | null,
    merged: ExpandableEvent[],
): OccurrenceReference | null {
    const next = merged.find(({ id }) => id === previous.id);
    if (!next) return null;
    if (!isSeries(next)) return occurrenceKey === null || occurrenceKey === next.start ? getEventReference(next) : null;

    const key =
        isSeries(previous) && occurrenceKey !== null
            ? (mapOccurrenceKey(createChange(previous, next), occurrenceKey) ?? occurrenceKey)
            : findKeyOfSingleEvent(next, previous);
    const isGenerated = hasOccurrenceKey(next, key) && next.statuses?.[key] !== "cancelled";
    return isGenerated || indexOverrides(merged).has(key) ? { eventId: next.id, occurrenceKey: key } : null;
}
