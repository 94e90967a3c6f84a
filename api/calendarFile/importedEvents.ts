import { eq } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { deleteOccurrenceRows } from "@/api/events/delete";
import { relinkOccurrences } from "@/api/events/links";
import { upsertEvents, upsertStatuses } from "@/api/events/rows";
import type { EventIdentity } from "@/utils/calendarFile/eventGroups";
import { mapMergedReference, mergeEvents } from "@/utils/calendarFile/mergeEvents";
import { splitCancellation, splitImportedSeries } from "@/utils/calendarFile/seriesParts";
import { listStatusRows } from "@/utils/calendarFile/statuses";
import { getFileUid } from "@/utils/calendarFile/uids";
import { type ExpandableEvent, isSeries } from "@/utils/events";
import { groupItems } from "@/utils/groups";

import { selectEventsByUid, selectSplitKeys } from "./storedEvents";

/** Deletes the rows of `stored` that `merged` does not overwrite, and moves links to the new occurrence keys. */
async function clearStoredSeries(db: Executor, stored: ExpandableEvent[], merged: ExpandableEvent[]): Promise<void> {
    const mergedIds = new Set(merged.map(({ id }) => id));
    for (const event of stored) {
        if (event.seriesId === null) {
            await relinkOccurrences(db, event.id, (key) => mapMergedReference(event, key, merged));
        }
        if (event.statuses) await db.delete(occurrenceStatuses).where(eq(occurrenceStatuses.eventId, event.id));
        if (!mergedIds.has(event.id)) await db.delete(events).where(eq(events.id, event.id));
    }
}

async function applyStoredSplits(db: Executor, groups: ExpandableEvent[][]): Promise<ExpandableEvent[]> {
    const splitGroups: ExpandableEvent[][] = [];
    for (const group of groups) {
        const recurringEvent = group.find((event) => event.recurrenceId !== null || isSeries(event));
        const splitKeys = recurringEvent ? await selectSplitKeys(db, getFileUid(recurringEvent)) : [];
        splitGroups.push(splitImportedSeries(group, splitKeys));
    }
    return splitGroups.flat();
}

/** Merges each group of imported events into the stored events of its UID. */
export async function upsertEventGroups(db: Executor, groups: ExpandableEvent[][]): Promise<void> {
    const importedByUid = groupItems(await applyStoredSplits(db, groups), getFileUid);
    const storedByUid = await selectEventsByUid(db, [...importedByUid.keys()]);
    const mergedGroups: ExpandableEvent[][] = [];
    for (const [uid, imported] of importedByUid) {
        const stored = storedByUid.get(uid) ?? [];
        const merged = mergeEvents(imported, stored);
        if (stored.some(isSeries) || merged.some(isSeries)) await clearStoredSeries(db, stored, merged);
        mergedGroups.push(merged);
    }
    const mergedEvents = mergedGroups.flat();
    await upsertEvents(db, mergedEvents);
    await upsertStatuses(db, mergedEvents.flatMap(listStatusRows));
}

/** Deletes the event, series or occurrence that a file cancels. Resolves to false if it was never imported. */
export async function deleteCancelledEvent(db: Executor, cancellation: EventIdentity): Promise<boolean> {
    const parts = splitCancellation(cancellation, await selectSplitKeys(db, cancellation.uid));
    let hasDeleted = false;
    for (const { uid, recurrenceId } of parts) {
        for (const event of (await selectEventsByUid(db, [uid])).get(uid) ?? []) {
            const isTarget = recurrenceId === null || event.recurrenceId === recurrenceId || isSeries(event);
            if (!isTarget || event.seriesId !== null) continue;
            await deleteOccurrenceRows(db, { eventId: event.id, occurrenceKey: recurrenceId, scope: "this" });
            hasDeleted = true;
        }
    }
    return hasDeleted;
}
