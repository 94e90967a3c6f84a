import { between, gt, inArray, or, type SQL, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { EVENT_COLUMNS, selectEvents } from "@/api/events/rows";
import { attachStatuses } from "@/utils/calendarFile/statuses";
import { getContinuationUid, getFileUid } from "@/utils/calendarFile/uids";
import { CALENDAR_END, type CalendarEvent, type ExpandableEvent, isSeries } from "@/utils/events";
import { groupItems } from "@/utils/groups";
import { yieldToEventLoop } from "@/utils/tasks";

const PAGE_SIZE = 150;

/** An event made in the app is exported with its id as its UID. */
function matchUids(uids: string[]): SQL | undefined {
    const uidList = sql`(select value from json_each(${JSON.stringify(uids)}))`;
    return or(inArray(events.uid, uidList), inArray(events.id, uidList), inArray(events.seriesId, uidList));
}

async function selectWithStatuses(db: Executor, eventList: CalendarEvent[]): Promise<ExpandableEvent[]> {
    const seriesIds = eventList.filter(isSeries).map(({ id }) => id);
    if (seriesIds.length === 0) return eventList;
    return attachStatuses(
        eventList,
        await db.select().from(occurrenceStatuses).where(inArray(occurrenceStatuses.eventId, seriesIds)),
    );
}

export async function selectEventsByUid(db: Executor, uids: string[]): Promise<Map<string, ExpandableEvent[]>> {
    return groupItems(await selectWithStatuses(db, await selectEvents(db, matchUids(uids))), getFileUid);
}

/** Returns those of `uids` that a stored event has. */
export async function selectStoredUids(db: Executor, uids: string[]): Promise<Set<string>> {
    const { id, uid, seriesId } = events;
    const rows = await db.select({ id, uid, seriesId }).from(events).where(matchUids(uids));
    return new Set(rows.map(getFileUid));
}

/** Returns the occurrence keys at which the user has split the imported series `uid`, in ascending order. */
export async function selectSplitKeys(db: Executor, uid: string): Promise<string[]> {
    const prefix = getContinuationUid(uid, "");
    const rows = await db
        .selectDistinct({ uid: events.uid })
        .from(events)
        .where(between(events.uid, prefix, prefix + CALENDAR_END))
        .orderBy(events.uid);
    return rows.flatMap((row) => row.uid?.slice(prefix.length) ?? []);
}

/** Passes every event to `onPage`, one page at a time, and lets the interface run between pages. */
export async function scanEvents(db: Executor, onPage: (page: ExpandableEvent[]) => void): Promise<void> {
    const rowId = sql<number>`rowid`;
    let lastRowId = 0;
    for (;;) {
        const rows = await db
            .select({ ...EVENT_COLUMNS, rowId })
            .from(events)
            .where(gt(rowId, lastRowId))
            .orderBy(rowId)
            .limit(PAGE_SIZE);
        const lastRow = rows.at(-1);
        if (!lastRow) return;
        lastRowId = lastRow.rowId;
        onPage(await selectWithStatuses(db, rows));
        await yieldToEventLoop();
    }
}
