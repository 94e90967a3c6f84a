import { and, type Column, eq, gte, isNull, type SQL } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { insertRows } from "@/api/database/queries";
import { events, eventSnoozes, occurrenceStatuses } from "@/api/database/schema/events";
import { frogs } from "@/api/database/schema/frogs";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import { type CalendarEvent, type EditScope, isSeries, type OccurrenceReference, type Series } from "@/utils/events";
import type { SeriesExceptions } from "@/utils/seriesExceptions";
import { restoreSeriesEnd, truncateSeries } from "@/utils/seriesSplit";

import { updateOccurrenceCompletion } from "./completion";
import { NO_LINK } from "./links";
import { selectFirstOccurrenceKeys } from "./occurrenceKeys";
import { EVENT_COLUMNS, matchStatus, selectEvent, upsertEvents, upsertStatuses } from "./rows";

export type DeletionTarget = OccurrenceReference & { scope: EditScope };

/** The rows that belonged to the deleted occurrences, and the frogs that were linked to them. */
interface DependentRows extends SeriesExceptions {
    snoozes: (typeof eventSnoozes.$inferSelect)[];
    linkedFrogs: (typeof frogs.$inferSelect)[];
}

/** What `restoreDeletion` needs to undo a deletion. */
export interface EventDeletion extends DependentRows {
    /** The single event or series as it was before. */
    event: CalendarEvent;
    scope: EditScope;
    /** The occurrence that the deletion marked as cancelled. */
    cancelledKey?: string;
}

async function detachDependentRows(
    db: Executor,
    eventId: string,
    matchKey?: (keyColumn: Column) => SQL,
): Promise<DependentRows> {
    const matchRows = (idColumn: Column, keyColumn: Column): SQL | undefined =>
        and(eq(idColumn, eventId), matchKey?.(keyColumn));

    const linkedFrogs = await db.select().from(frogs).where(matchRows(frogs.eventId, frogs.occurrenceKey));
    await db.update(frogs).set(NO_LINK).where(matchRows(frogs.eventId, frogs.occurrenceKey));
    return {
        linkedFrogs,
        overrides: await db
            .delete(events)
            .where(matchRows(events.seriesId, events.recurrenceId))
            .returning(EVENT_COLUMNS),
        statuses: await db
            .delete(occurrenceStatuses)
            .where(matchRows(occurrenceStatuses.eventId, occurrenceStatuses.occurrenceKey))
            .returning(),
        snoozes: await db
            .delete(eventSnoozes)
            .where(matchRows(eventSnoozes.eventId, eventSnoozes.occurrenceKey))
            .returning(),
    };
}

async function deleteFromSeries(
    db: Executor,
    series: Series,
    occurrenceKey: string,
    scope: "this" | "following",
): Promise<EventDeletion> {
    const compareKey = scope === "this" ? eq : gte;
    const rows = await detachDependentRows(db, series.id, (keyColumn) => compareKey(keyColumn, occurrenceKey));
    const deletion = { ...rows, event: series, scope };
    if (scope === "following") {
        await upsertEvents(db, [truncateSeries(series, occurrenceKey)]);
        if (occurrenceKey > series.start) return deletion;
    }
    // No UNTIL removes the start of a series, so "following" cancels it if only earlier overrides remain.
    const cancelledKey = scope === "this" ? occurrenceKey : series.start;
    await upsertStatuses(db, [{ eventId: series.id, occurrenceKey: cancelledKey, status: "cancelled" }]);
    return { ...deletion, cancelledKey };
}

/** Deletes the occurrences in `scope` and unlinks their frogs. Resolves to undefined if the event no longer exists. */
export async function deleteOccurrenceRows(
    db: Executor,
    { eventId, occurrenceKey, scope }: DeletionTarget,
): Promise<EventDeletion | undefined> {
    const event = await selectEvent(db, eventId);
    if (!event) return undefined;

    if (isSeries(event) && occurrenceKey !== null && scope !== "all") {
        const firstKeys = await selectFirstOccurrenceKeys(db, event, 2);
        const leavesOccurrences = firstKeys.some((key) =>
            scope === "this" ? key !== occurrenceKey : key < occurrenceKey,
        );
        if (leavesOccurrences) return deleteFromSeries(db, event, occurrenceKey, scope);
    }
    const rows = await detachDependentRows(db, eventId);
    await db.delete(events).where(eq(events.id, eventId));
    return { ...rows, event, scope: "all" };
}

async function restoreFrogLinks(db: Executor, { event, linkedFrogs }: EventDeletion): Promise<void> {
    for (const { id, occurrenceKey, done } of linkedFrogs) {
        const reference = { eventId: event.id, occurrenceKey };
        const [frog] = await db
            .update(frogs)
            .set(reference)
            .where(and(eq(frogs.id, id), isNull(frogs.eventId)))
            .returning();
        if (frog && frog.done !== done) await updateOccurrenceCompletion(db, reference, frog.done);
    }
}

async function restoreDeletedRows(db: Executor, deletion: EventDeletion): Promise<void> {
    const { event } = deletion;
    if (deletion.scope === "all") {
        await upsertEvents(db, [event]);
    } else {
        const series = await selectEvent(db, event.id);
        if (!series || !isSeries(series) || !isSeries(event)) return;
        if (deletion.scope === "following") await upsertEvents(db, [restoreSeriesEnd(series, event)]);
        if (deletion.cancelledKey) {
            await db.delete(occurrenceStatuses).where(matchStatus(event.id, deletion.cancelledKey));
        }
    }
    await upsertEvents(db, deletion.overrides);
    await upsertStatuses(db, deletion.statuses);
    await insertRows(db, eventSnoozes, deletion.snoozes);
    await restoreFrogLinks(db, deletion);
}

export function deleteOccurrence(services: Services, target: DeletionTarget): Promise<EventDeletion | undefined> {
    return writeAndReconcile(services, (db) => deleteOccurrenceRows(db, target));
}

/** Deletes a single event or a whole series. */
export function deleteEvent(services: Services, id: string): Promise<EventDeletion | undefined> {
    return deleteOccurrence(services, { eventId: id, occurrenceKey: null, scope: "all" });
}

export function restoreDeletion(services: Services, deletion: EventDeletion): Promise<void> {
    return writeAndReconcile(services, (db) => restoreDeletedRows(db, deletion));
}
