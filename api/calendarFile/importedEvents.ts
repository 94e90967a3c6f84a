import { eq } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { deleteOccurrenceRows } from "@/api/events/delete";
import { relinkOccurrences } from "@/api/events/links";
import { upsertEvents, upsertStatuses } from "@/api/events/rows";
import type { EventIdentity } from "@/utils/calendarFile/eventGroups";
import { mapMergedReference, mergeEvents } from "@/utils/calendarFile/mergeEvents";
import { splitImportedSeries } from "@/utils/calendarFile/seriesParts";
import { listStatusRows } from "@/utils/calendarFile/statuses";
import { getFileUid } from "@/utils/calendarFile/uids";
import { type ExpandableEvent, isSeries } from "@/utils/events";
import { groupItems } from "@/utils/groups";

import { selectEventsByUid, selectSplitKeys } from "./storedEvents";

/** Deletes the rows of `stored` that `merged` does not overwrite, and moves links to the new occurrence keys. */
async function clearStoredSeries(db: Executor, stored: ExpandableEvent[], merged: ExpandableEvent[]): Promise<void> {
    const mergedIds = new Set(merged.map(({ id }) => id));
    for (const event of stored) {
        if (event.seriesId === null)
            await relinkOccurrences(db, event.id, (key) => mapMergedReference(event, key, merged));
        if (event.statuses) await db.delete(occurrenceStatuses).where(eq(occurrenceStatuses.eventId, event.id));
        if (!mergedIds.has(event.id)) await db.delete(events).where(eq(events.id, event.id));
    }
}

async function applyStoredSplits(db: Executor, groups: ExpandableEvent[][]): Promise<ExpandableEvent[]> {
    const splitGroups: ExpandableEvent[][] = [];
    for (const group of groups) {
        const series = group.find(isSeries);
        splitGroups.push(series ? splitImportedSeries(group, await selectSplitKeys(db, getFileUid(series))) : group);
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

/** Deletes the stored events and occurrences that a file cancels, and returns their number. */
export async function deleteCancelledEvents(db: Executor, cancellations: EventIdentity[]): Promise<number> {
    const storedByUid = await selectEventsByUid(
        db,
        cancellations.map(({ uid }) => uid),
    );
    let deletedCount = 0;
    for (const { uid, recurrenceId } of cancellations) {
        for (const event of storedByUid.get(uid) ?? []) {
            const isTarget = recurrenceId === null || isSeries(event) || event.recurrenceId === recurrenceId;
            if (!isTarget || event.seriesId !== null) continue;
            await deleteOccurrenceRows(db, { eventId: event.id, occurrenceKey: recurrenceId, scope: "this" });
            deletedCount++;
        }
    }
    return deletedCount;
}
