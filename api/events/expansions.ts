import { sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { prepareQuery } from "@/api/database/queries";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { formatEventTime, type TimeRange } from "@/utils/eventTimes";
import type { SeriesExpansion } from "@/utils/recurrence";
import { listSeriesStarts } from "@/utils/series";

import type { SeriesSummary } from "./summaries";

/**
 * Selects one JSON object that has the statuses in each `[seriesId, firstKey, lastKey]` of `keyRanges` under the index
 * of that range. An overridden occurrence counts as cancelled.
 */
const getStatusesQuery = prepareQuery((db) =>
    db.select({ json: sql<string>`json_group_object(rangeIndex, json(statuses))` }).from(sql`(
        with ranges (rangeIndex, rangeSeriesId, firstKey, lastKey) as materialized (
            select key, value ->> 0, value ->> 1, value ->> 2 from json_each(${sql.placeholder("keyRanges")})
        )
        select rangeIndex, (
            select json_group_object(occurrenceKey, status) from (
                select occurrenceKey, status from ${occurrenceStatuses}
                where eventId = rangeSeriesId and occurrenceKey between firstKey and lastKey
                union all
                select recurrenceId, 'cancelled' from ${events}
                where seriesId = rangeSeriesId and recurrenceId between firstKey and lastKey
            )
        ) as statuses from ranges
    )`),
);

/** Expands each series over the range that `getStartRange` gives for it, and omits those with no start there. */
export async function selectSeriesExpansions(
    db: Executor,
    seriesList: SeriesSummary[],
    getStartRange: (series: SeriesSummary) => TimeRange,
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
    const row = await getStatusesQuery(db).get({ keyRanges: JSON.stringify(keyRanges) });
    const statuses: Record<number, SeriesExpansion["statuses"]> = JSON.parse(row?.json ?? "{}");
    return expansions.map(({ series, starts }, index) => ({ series, starts, statuses: statuses[index] }));
}
