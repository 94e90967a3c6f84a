import { and, eq, gte } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { type CalendarEvent, eventSchema, getEventReference, isSeries, type Series } from "@/utils/events";
import { createId } from "@/utils/ids";
import {
    applySeriesEdit,
    getChangedDetails,
    getInheritedDetails,
    hasSameTimes,
    mapOccurrenceKey,
    type SeriesChange,
} from "@/utils/seriesEdits";
import { createOverride, type KeyMapping, mapExceptions } from "@/utils/seriesExceptions";
import { continueSeries, truncateSeries } from "@/utils/seriesSplit";

import { updateOccurrenceCompletion } from "./completion";
import { relinkOccurrences, updateLinkedFrogs } from "./links";
import { selectOccurrenceEvent } from "./occurrences";
import { EVENT_COLUMNS, matchOverride, matchStatus, selectEvents, upsertEvents, upsertStatuses } from "./rows";

/** Stores `edited` as the override of one occurrence. */
export async function upsertOverride(
    db: Executor,
    series: Series,
    occurrenceKey: string,
    edited: CalendarEvent,
): Promise<void> {
    const [existing] = await selectEvents(db, matchOverride(series.id, occurrenceKey));
    await upsertEvents(db, [createOverride(series, occurrenceKey, edited, existing?.id)]);
    await db.delete(occurrenceStatuses).where(matchStatus(series.id, occurrenceKey));
    await updateLinkedFrogs(db, { eventId: series.id, occurrenceKey }, edited.completed);
}

/** Ends `series` before `occurrenceKey`, and returns the new series that takes over the rest with its exceptions. */
export async function splitSeries(db: Executor, series: Series, occurrenceKey: string): Promise<Series> {
    const continuation = continueSeries(series, occurrenceKey, createId());
    await upsertEvents(db, [truncateSeries(series, occurrenceKey), continuation]);
    await db
        .update(events)
        .set({ seriesId: continuation.id, uid: continuation.uid })
        .where(and(eq(events.seriesId, series.id), gte(events.recurrenceId, occurrenceKey)));
    await db
        .update(occurrenceStatuses)
        .set({ eventId: continuation.id })
        .where(and(eq(occurrenceStatuses.eventId, series.id), gte(occurrenceStatuses.occurrenceKey, occurrenceKey)));
    await relinkOccurrences(db, series.id, (key) => ({
        eventId: key !== null && key >= occurrenceKey ? continuation.id : series.id,
        occurrenceKey: key,
    }));
    return continuation;
}

/**
 * Makes the exceptions and links of `previous` follow their occurrences into `next`. If `next` is a single event,
 * `singleEventKey` is the occurrence that it replaces.
 */
async function moveExceptions(
    db: Executor,
    previous: Series,
    next: CalendarEvent,
    mapKey: KeyMapping,
    singleEventKey?: string,
): Promise<void> {
    const eventId = previous.id;
    const exceptions = {
        statuses: await db.delete(occurrenceStatuses).where(eq(occurrenceStatuses.eventId, eventId)).returning(),
        overrides: await db.delete(events).where(eq(events.seriesId, eventId)).returning(EVENT_COLUMNS),
    };
    const { statuses, eventsByPreviousKey } = mapExceptions(previous, next, exceptions, mapKey);
    if (singleEventKey) eventsByPreviousKey.set(singleEventKey, next);
    await upsertStatuses(db, statuses);
    await upsertEvents(db, [...eventsByPreviousKey.values()]);

    await relinkOccurrences(db, eventId, (previousKey) => {
        if (previousKey === null) return null;
        const event = eventsByPreviousKey.get(previousKey);
        if (event) return getEventReference(event);
        const occurrenceKey = mapKey(previousKey);
        return occurrenceKey === null ? null : { eventId, occurrenceKey };
    });
}

/** Replaces `series` by the single event `edited`, which stands for the occurrence `occurrenceKey`. */
async function collapseSeries(
    db: Executor,
    series: Series,
    occurrenceKey: string,
    edited: CalendarEvent,
): Promise<void> {
    await moveExceptions(db, series, edited, () => null, occurrenceKey);
    await updateLinkedFrogs(db, getEventReference(edited), edited.completed);
}

async function updateOverrideDetails(
    db: Executor,
    change: SeriesChange,
    editedKey: string,
    changedDetails: Partial<CalendarEvent>,
): Promise<void> {
    if (Object.keys(changedDetails).length === 0) return;
    const overrides = await selectEvents(db, eq(events.seriesId, change.next.id));
    const updatedOverrides = overrides.map((override) => ({
        ...override,
        ...(override.recurrenceId === editedKey ? changedDetails : getInheritedDetails(change, override)),
    }));
    await upsertEvents(db, updatedOverrides);
}

/** Applies the edit of the occurrence `occurrenceKey`, from `loaded` to `edited`, to every occurrence of `series`. */
export async function updateSeries(
    db: Executor,
    series: Series,
    occurrenceKey: string,
    loaded: CalendarEvent,
    edited: CalendarEvent,
): Promise<void> {
    if (!isSeries(edited)) return collapseSeries(db, series, occurrenceKey, edited);

    const change = applySeriesEdit(series, occurrenceKey, loaded, edited);
    const next = eventSchema.parse(change.next);
    const mapKey: KeyMapping = (key) => mapOccurrenceKey(change, key);
    await upsertEvents(db, [next]);
    await updateOverrideDetails(db, change, occurrenceKey, getChangedDetails(loaded, edited));
    if (!hasSameTimes(series, next) || series.recurrenceRule !== next.recurrenceRule)
        await moveExceptions(db, series, next, mapKey);

    const reference = { eventId: series.id, occurrenceKey: mapKey(occurrenceKey) ?? occurrenceKey };
    if (!hasSameTimes(loaded, edited) && edited.recurrenceRule === series.recurrenceRule) {
        // The edited occurrence takes the entered times even where the rule cannot follow it.
        const stored = await selectOccurrenceEvent(db, reference);
        if (!stored || !hasSameTimes(stored, edited)) await upsertOverride(db, series, reference.occurrenceKey, edited);
    }
    if (edited.completed !== loaded.completed) await updateOccurrenceCompletion(db, reference, edited.completed);
}
