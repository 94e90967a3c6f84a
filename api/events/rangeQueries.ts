import { and, type Column, type GetColumnData, inArray, type SQL, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { DAY_MS } from "@/constants/time";
import { DURATION_CLASS_DAYS } from "@/utils/eventRows";
import type { OccurrenceFilter, OccurrenceStatus } from "@/utils/events";
import { formatEventTime, type TimeRange } from "@/utils/eventTimes";

// These queries return hundreds of rows for one screen. Each aggregates them into one JSON value, because JSON.parse is
// several times faster than reading and mapping the same values cell by cell.

type Row<Columns extends Record<string, Column>> = { [Name in keyof Columns]: GetColumnData<Columns[Name]> };

async function selectJson<Value>(db: Executor, query: SQL): Promise<Value> {
    const [json] = await db.get<[string]>(query);
    return JSON.parse(json);
}

/** Equivalent to `db.select(columns).from(events).where(condition)`. */
export function selectEventFields<Columns extends Record<string, Column>>(
    db: Executor,
    columns: Columns,
    condition: SQL | undefined,
): Promise<Row<Columns>[]> {
    const fields = Object.entries(columns).map(([key, { name, dataType }]) =>
        dataType === "boolean" ? `'${key}', json(iif("${name}", 'true', 'false'))` : `'${key}', "${name}"`,
    );
    return selectJson(
        db,
        sql`select json_group_array(json_object(${sql.raw(fields.join())})) from ${events} where ${condition}`,
    );
}

/** Joins one condition per duration class, which receives the earliest start from which that class reaches `time`. */
function matchDurationClasses(time: number, matchStart: (earliestStart: string) => SQL): SQL {
    const conditions = DURATION_CLASS_DAYS.map((maxDays, durationClass) => {
        // The extra day covers the zone offset of an all-day event.
        const earliestStart = formatEventTime(time - (maxDays + 1) * DAY_MS, true);
        return sql`("durationClass" = ${durationClass} and ${matchStart(earliestStart)})`;
    });
    return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Matches the single events and overrides that overlap `range`, and some near it. */
export function matchSingleEvents(range: TimeRange): SQL {
    const latestStart = formatEventTime(range.end + DAY_MS, false);
    return matchDurationClasses(
        range.start,
        (earliestStart) => sql`"lastStart" is null and "start" between ${earliestStart} and ${latestStart}`,
    );
}

/** Matches the series that can have an occurrence in `range`. */
export function matchSeries(range: TimeRange): SQL {
    const isUnfinished = matchDurationClasses(range.start, (earliestStart) => sql`"lastStart" >= ${earliestStart}`);
    return sql`${isUnfinished} and "start" <= ${formatEventTime(range.end + DAY_MS, false)}`;
}

export function matchFilter({ categories, priorities }: OccurrenceFilter): SQL | undefined {
    return and(
        categories?.length ? inArray(events.category, categories) : undefined,
        priorities?.length ? inArray(events.priority, priorities) : undefined,
    );
}

export type StatusesBySeries = Map<string, Record<string, OccurrenceStatus>>;

/**
 * Returns the statuses of the occurrences whose keys are in the range that `getKeyRange` gives for their series. An
 * occurrence that an override replaces counts as cancelled.
 */
export async function selectStatuses<Series extends { id: string; allDay: boolean }>(
    db: Executor,
    seriesList: Series[],
    getKeyRange: (series: Series) => TimeRange,
): Promise<StatusesBySeries> {
    if (seriesList.length === 0) return new Map();
    const keyRanges = seriesList.map((series) => {
        const { start, end } = getKeyRange(series);
        return [series.id, formatEventTime(start, series.allDay), formatEventTime(end, series.allDay)];
    });
    const query = sql`
        with ranges (rangeId, firstKey, lastKey) as materialized (
            select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(keyRanges)})
        )
        select json_group_array(json_array(rangeId, json((
            select json_group_object(occurrenceKey, status) from (
                select occurrenceKey, status from ${occurrenceStatuses}
                where eventId = rangeId and occurrenceKey between firstKey and lastKey
                union all
                select recurrenceId, 'cancelled' from ${events}
                where seriesId = rangeId and recurrenceId between firstKey and lastKey
            )
        )))) from ranges`;
    return new Map(await selectJson<[string, Record<string, OccurrenceStatus>][]>(db, query));
}
