import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { toEventRow } from "@/utils/eventRows";
import type { CalendarEvent, OccurrenceStatusRow } from "@/utils/events";

const EVENT_BATCH_SIZE = 100;

const { durationClass, lastStart, remindAt, ...eventColumns } = getTableColumns(events);

/** The columns of a CalendarEvent, without those that are derived. */
export const EVENT_COLUMNS = eventColumns;

const INSERTED_VALUES = Object.fromEntries(
    Object.keys(getTableColumns(events))
        .filter((name) => name !== "id")
        .map((name) => [name, sql`excluded.${sql.identifier(name)}`]),
);

export function matchOverride(seriesId: string, occurrenceKey: string): SQL | undefined {
    return and(eq(events.seriesId, seriesId), eq(events.recurrenceId, occurrenceKey));
}

export function matchStatus(eventId: string, occurrenceKey: string): SQL | undefined {
    return and(eq(occurrenceStatuses.eventId, eventId), eq(occurrenceStatuses.occurrenceKey, occurrenceKey));
}

export async function selectEvents(db: Executor, condition?: SQL): Promise<CalendarEvent[]> {
    return db.select(EVENT_COLUMNS).from(events).where(condition);
}

export async function selectEvent(db: Executor, id: string): Promise<CalendarEvent | undefined> {
    return (await selectEvents(db, eq(events.id, id)))[0];
}

/** Inserts or replaces validated events in batches. */
export async function upsertEvents(db: Executor, eventList: CalendarEvent[]): Promise<void> {
    for (let offset = 0; offset < eventList.length; offset += EVENT_BATCH_SIZE) {
        const rows = eventList.slice(offset, offset + EVENT_BATCH_SIZE).map(toEventRow);
        await db.insert(events).values(rows).onConflictDoUpdate({ target: events.id, set: INSERTED_VALUES });
    }
}

/** Inserts or replaces any number of statuses. They are bound as one JSON parameter, so they need no batches. */
export async function upsertStatuses(db: Executor, rows: OccurrenceStatusRow[]): Promise<void> {
    if (rows.length === 0) return;
    await db.run(sql`
        insert or replace into ${occurrenceStatuses} ("eventId", "occurrenceKey", "status")
        select value ->> 'eventId', value ->> 'occurrenceKey', value ->> 'status' from json_each(${JSON.stringify(rows)})`);
}
