import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { prepareQuery } from "@/api/database/queries";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { type EventRow, toEventRow } from "@/utils/eventRows";
import type { CalendarEvent, OccurrenceStatusRow } from "@/utils/events";

const EVENT_BATCH_SIZE = 100;

const { durationClass, lastStart, remindAt, ...eventColumns } = getTableColumns(events);

/** The columns of a CalendarEvent, without those that are derived. */
export const EVENT_COLUMNS = eventColumns;

const COLUMN_NAMES = Object.keys(getTableColumns(events)) as (keyof EventRow)[];

/** The rows are bound as one JSON array of arrays, because Drizzle takes longer over each value than SQLite does. */
const getUpsertQuery = prepareQuery((db) => {
    const values = sql.raw(COLUMN_NAMES.map((_, index) => `value ->> ${index}`).join());
    const assignments = COLUMN_NAMES.filter((name) => name !== "id").map((name) => [
        name,
        sql`excluded.${sql.identifier(name)}`,
    ]);
    return (
        db
            .insert(events)
            // Without a WHERE clause, SQLite would read the ON of ON CONFLICT as a join constraint.
            .select(sql`select ${values} from json_each(${sql.placeholder("rows")}) where true`)
            .onConflictDoUpdate({ target: events.id, set: Object.fromEntries(assignments) })
    );
});

const getEventQuery = prepareQuery((db) =>
    db
        .select(EVENT_COLUMNS)
        .from(events)
        .where(eq(events.id, sql.placeholder("id"))),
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

export function selectEvent(db: Executor, id: string): Promise<CalendarEvent | undefined> {
    return getEventQuery(db).get({ id });
}

/** Inserts or replaces validated events in batches. */
export async function upsertEvents(db: Executor, eventList: CalendarEvent[]): Promise<void> {
    for (let offset = 0; offset < eventList.length; offset += EVENT_BATCH_SIZE) {
        const rows = eventList.slice(offset, offset + EVENT_BATCH_SIZE).map(toEventRow);
        await getUpsertQuery(db).run({
            rows: JSON.stringify(rows.map((row) => COLUMN_NAMES.map((name) => row[name]))),
        });
    }
}

/** Inserts or replaces any number of statuses. They are bound as one JSON parameter, so they need no batches. */
export async function upsertStatuses(db: Executor, rows: OccurrenceStatusRow[]): Promise<void> {
    if (rows.length === 0) return;
    await db.run(sql`
        insert or replace into ${occurrenceStatuses} ("eventId", "occurrenceKey", "status")
        select value ->> 'eventId', value ->> 'occurrenceKey', value ->> 'status' from json_each(${JSON.stringify(rows)})`);
}
