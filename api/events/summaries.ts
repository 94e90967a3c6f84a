import { type SQL, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { type EventSummary, isSeries, type SeriesTiming } from "@/utils/events";
import { formatEventTime, type TimeRange } from "@/utils/eventTimes";
import type { SeriesExpansion } from "@/utils/recurrence";
import { listSeriesStarts } from "@/utils/series";

export type SeriesSummary = EventSummary & SeriesTiming;

// prettier-ignore
const SUMMARY_FIELDS = [
    "id", "title", "category", "priority", "allDay", "start", "end", "timeZone",
    "reminderMin", "sound", "vibrate", "completed", "recurrenceRule", "seriesId", "recurrenceId",
] as const;

type FieldNames = readonly (keyof EventSummary)[];
type StoredValue<Value> = Value extends boolean ? 0 | 1 : Value;
type StoredValues<Names extends FieldNames> = { [Index in keyof Names]: StoredValue<EventSummary[Names[Index]]> };

async function selectJson<Value>(db: Executor, query: SQL): Promise<Value> {
    const [json] = await db.get<[string]>(query);
    return JSON.parse(json);
}

/**
 * Returns the fields `names` of each matching event as a tuple. SQLite aggregates the rows into one JSON value, because
 * JSON.parse is several times faster than reading and mapping hundreds of rows cell by cell.
 */
export function selectEventValues<const Names extends FieldNames>(
    db: Executor,
    names: Names,
    condition: SQL | undefined,
): Promise<StoredValues<Names>[]> {
    const columns = sql.raw(names.map((name) => `"${name}"`).join());
    return selectJson(db, sql`select json_group_array(json_array(${columns})) from ${events} where ${condition}`);
}

export async function selectEventSummaries(db: Executor, condition: SQL | undefined): Promise<EventSummary[]> {
    return (await selectEventValues(db, SUMMARY_FIELDS, condition)).map((values) => ({
        id: values[0],
        title: values[1],
        category: values[2],
        priority: values[3],
        allDay: values[4] === 1,
        start: values[5],
        end: values[6],
        timeZone: values[7],
        reminderMin: values[8],
        sound: values[9] === 1,
        vibrate: values[10] === 1,
        completed: values[11] === 1,
        recurrenceRule: values[12],
        seriesId: values[13],
        recurrenceId: values[14],
    }));
}

export async function selectSeriesSummaries(db: Executor, condition: SQL | undefined): Promise<SeriesSummary[]> {
    return (await selectEventSummaries(db, condition)).filter(isSeries);
}

/** Returns the statuses in each `[seriesId, firstKey, lastKey]` range. An overridden occurrence counts as cancelled. */
function selectStatuses(
    db: Executor,
    keyRanges: string[][],
    omitsCompletions: boolean,
): Promise<Record<number, SeriesExpansion["statuses"]>> {
    const query = sql`
        with ranges (rangeIndex, rangeSeriesId, firstKey, lastKey) as materialized (
            select key, value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(keyRanges)})
        )
        select json_group_object(rangeIndex, json((
            select json_group_object(occurrenceKey, status) from (
                select occurrenceKey, status from ${occurrenceStatuses}
                where eventId = rangeSeriesId and occurrenceKey between firstKey and lastKey
                    ${sql`and status = 'cancelled'`.if(omitsCompletions)}
                union all
                select recurrenceId, 'cancelled' from ${events}
                where seriesId = rangeSeriesId and recurrenceId between firstKey and lastKey
            )
        ))) from ranges`;
    return selectJson(db, query);
}

/** Expands each series over the range that `getStartRange` gives for it, and omits those with no start there. */
export async function selectSeriesExpansions(
    db: Executor,
    seriesList: SeriesSummary[],
    getStartRange: (series: SeriesSummary) => TimeRange,
    { omitsCompletions = false } = {},
): Promise<SeriesExpansion[]> {
    const expansions = seriesList
        .map((series) => ({ series, starts: listSeriesStarts(series, getStartRange(series)) }))
        .filter(({ starts }) => starts.length > 0);
    if (expansions.length === 0) return [];

    const keyRanges = expansions.map(({ series, starts }) => [
        series.id,
        formatEventTime(starts[0] ?? 0, series.allDay),
        formatEventTime(starts.at(-1) ?? 0, series.allDay),
    ]);
    const statuses = await selectStatuses(db, keyRanges, omitsCompletions);
    return expansions.map(({ series, starts }, index) => ({ series, starts, statuses: statuses[index] }));
}
