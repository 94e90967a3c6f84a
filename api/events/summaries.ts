import { type SQL, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { prepareQuery } from "@/api/database/queries";
import { events } from "@/api/database/schema/events";
import { type EventSummary, isSeries, type OccurrenceFilter, type SeriesTiming } from "@/utils/events";
import { CALENDAR_END_TIME } from "@/utils/eventTimes";
import type { DateRange } from "@/utils/periods";

import { IS_SERIES_NEAR_RANGE, toConditionValues } from "./rangeConditions";

export type SeriesSummary = EventSummary & SeriesTiming;

// prettier-ignore
const SUMMARY_FIELDS = [
    "id", "title", "category", "priority", "allDay", "start", "end", "timeZone",
    "reminderMin", "sound", "vibrate", "completed", "recurrenceRule", "seriesId", "recurrenceId",
] as const;

type FieldNames = readonly (keyof EventSummary)[];
type StoredValue<Value> = Value extends boolean ? 0 | 1 : Value;
type StoredValues<Names extends FieldNames> = { [Index in keyof Names]: StoredValue<EventSummary[Names[Index]]> };

/** Runs a prepared query with the values of its placeholders. */
type Selector<Row> = (db: Executor, placeholderValues: Record<string, unknown>) => Promise<Row[]>;

/**
 * Returns a selector of the fields `names` of each matching event as a tuple. SQLite aggregates the rows into one JSON
 * value, because JSON.parse is several times faster than reading and mapping hundreds of rows cell by cell.
 */
export function createValueSelector<const Names extends FieldNames>(
    names: Names,
    condition: SQL | undefined,
): Selector<StoredValues<Names>> {
    const columns = sql.raw(names.map((name) => `"${name}"`).join());
    const getQuery = prepareQuery((db) =>
        db
            .select({ json: sql<string>`json_group_array(json_array(${columns}))` })
            .from(events)
            .where(condition),
    );
    return async (db, placeholderValues) => JSON.parse((await getQuery(db).get(placeholderValues))?.json ?? "[]");
}

function toEventSummary(values: StoredValues<typeof SUMMARY_FIELDS>): EventSummary {
    return {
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
    };
}

export function createSummarySelector(condition: SQL | undefined): Selector<EventSummary> {
    const selectValues = createValueSelector(SUMMARY_FIELDS, condition);
    return async (db, placeholderValues) => (await selectValues(db, placeholderValues)).map(toEventSummary);
}

const selectSeriesNearRange = createSummarySelector(IS_SERIES_NEAR_RANGE);

/** Returns the series that can have an occurrence in `range`. */
export async function selectSeriesSummaries(
    db: Executor,
    range: DateRange,
    filter?: OccurrenceFilter,
): Promise<SeriesSummary[]> {
    return (await selectSeriesNearRange(db, toConditionValues(range, filter))).filter(isSeries);
}

/** Returns the series that can have an occurrence at or after `time`. */
export function selectUnfinishedSeries(db: Executor, time: Date): Promise<SeriesSummary[]> {
    return selectSeriesSummaries(db, { start: time, end: new Date(CALENDAR_END_TIME) });
}
