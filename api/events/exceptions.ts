import { eq } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { type CalendarEvent, getEventReference, type Series } from "@/utils/events";
import { mapOccurrenceKey, type SeriesChange } from "@/utils/seriesEdits";
import { detachExceptions, mapExceptions, type SeriesExceptions } from "@/utils/seriesExceptions";

import { type ReferenceMapping, relinkOccurrences, updateLinkedFrogs } from "./links";
import { EVENT_COLUMNS, upsertEvents, upsertStatuses } from "./rows";

async function deleteExceptions(db: Executor, seriesId: string): Promise<SeriesExceptions> {
    return {
        statuses: await db.delete(occurrenceStatuses).where(eq(occurrenceStatuses.eventId, seriesId)).returning(),
        overrides: await db.delete(events).where(eq(events.seriesId, seriesId)).returning(EVENT_COLUMNS),
    };
}

/** Stores `detachedEvents` as single events with their links. `mapReference` applies to the other links. */
async function detachAndRelink(
    db: Executor,
    seriesId: string,
    detachedEvents: CalendarEvent[],
    mapReference: ReferenceMapping,
): Promise<void> {
    const singleEvents = detachedEvents.map((event) => ({ ...event, uid: null, recurrenceId: null }));
    await upsertEvents(db, singleEvents);
    const idsByKey = new Map(detachedEvents.map(({ id, recurrenceId }) => [recurrenceId, id]));
    await relinkOccurrences(db, seriesId, (key) => {
        const eventId = idsByKey.get(key);
        return eventId ? { eventId, occurrenceKey: null } : mapReference(key);
    });
}

/** Makes the exceptions and links of a series follow their occurrences after its times or rule changed. */
export async function moveExceptions(db: Executor, change: SeriesChange): Promise<void> {
    const eventId = change.next.id;
    const { statuses, overrides } = mapExceptions(change, await deleteExceptions(db, eventId));
    const attachedOverrides = overrides.filter(({ seriesId }) => seriesId !== null);
    const detachedEvents = overrides.filter(({ seriesId }) => seriesId === null);
    await upsertStatuses(db, statuses);
    await upsertEvents(db, attachedOverrides);
    await detachAndRelink(db, eventId, detachedEvents, (key) => {
        const occurrenceKey = key && mapOccurrenceKey(change, key);
        return occurrenceKey ? { eventId, occurrenceKey } : null;
    });
}

/** Replaces `series` by the single event `edited`, which stands for its occurrence `occurrenceKey`. */
export async function collapseSeries(
    db: Executor,
    series: Series,
    occurrenceKey: string,
    edited: CalendarEvent,
): Promise<void> {
    const reference = getEventReference(edited);
    const exceptions = await deleteExceptions(db, series.id);
    const detachedEvents = detachExceptions(series, exceptions).filter((event) => event.recurrenceId !== occurrenceKey);
    await upsertEvents(db, [edited]);
    await detachAndRelink(db, series.id, detachedEvents, (key) => (key === occurrenceKey ? reference : null));
    await updateLinkedFrogs(db, reference, edited.completed);
}
