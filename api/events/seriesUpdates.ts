import { and, eq, gte } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { type CalendarEvent, eventSchema, isSeries, type Series } from "@/utils/events";
import { createId } from "@/utils/ids";
import {
    applySeriesEdit,
    getChangedDetails,
    getInheritedDetails,
    hasSameTimes,
    mapOccurrenceKey,
    type SeriesChange,
} from "@/utils/seriesEdits";
import { createOverride } from "@/utils/seriesExceptions";
import { continueSeries, truncateSeries } from "@/utils/seriesSplit";

import { updateOccurrenceCompletion } from "./completion";
import { collapseSeries, moveExceptions } from "./exceptions";
import { relinkOccurrences, updateLinkedFrogs } from "./links";
import { selectOccurrenceEvent } from "./occurrences";
import { matchOverride, matchStatus, selectEvents, upsertEvents } from "./rows";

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
    await upsertEvents(db, [next]);
    await updateOverrideDetails(db, change, occurrenceKey, getChangedDetails(loaded, edited));
    if (!hasSameTimes(series, next) || series.recurrenceRule !== next.recurrenceRule) await moveExceptions(db, change);

    const reference = { eventId: series.id, occurrenceKey: mapOccurrenceKey(change, occurrenceKey) ?? occurrenceKey };
    if (!hasSameTimes(loaded, edited) && edited.recurrenceRule === series.recurrenceRule) {
        // The edited occurrence takes the entered times even where the rule cannot follow it.
        const stored = await selectOccurrenceEvent(db, reference);
        if (!stored || !hasSameTimes(stored, edited)) await upsertOverride(db, series, reference.occurrenceKey, edited);
    }
    if (edited.completed !== loaded.completed) await updateOccurrenceCompletion(db, reference, edited.completed);
}
