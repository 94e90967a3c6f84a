import { and } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import type { Services } from "@/api/services";
import { type CategoriesByDay, type CategorySpans, groupCategoriesByDay } from "@/utils/categoriesByDay";
import type { OccurrenceFilter } from "@/utils/events";
import { getEndOffset } from "@/utils/eventTimes";
import type { DateRange } from "@/utils/periods";
import { getStartRange } from "@/utils/recurrence";

import { matchFilter, matchSeries, matchSingleEvents } from "./rangeConditions";
import { selectEventValues, selectSeriesExpansions, selectSeriesSummaries } from "./summaries";

async function selectSingleSpans(db: Executor, range: DateRange, filter: OccurrenceFilter): Promise<CategorySpans[]> {
    const condition = and(matchSingleEvents(range), matchFilter(filter));
    const rows = await selectEventValues(db, ["category", "allDay", "start", "end"], condition);
    return rows.map(([category, allDay, start, end]) => {
        const startTime = Date.parse(start);
        return { category, allDay: allDay === 1, starts: [startTime], endOffset: Date.parse(end) - startTime };
    });
}

async function selectSeriesSpans(db: Executor, range: DateRange, filter: OccurrenceFilter): Promise<CategorySpans[]> {
    const seriesList = await selectSeriesSummaries(db, and(matchSeries(range), matchFilter(filter)));
    const expansions = await selectSeriesExpansions(db, seriesList, (series) => getStartRange(series, range), {
        omitsCompletions: true,
    });
    return expansions.map(({ series, starts, statuses = {} }) => {
        const cancelledStarts = Object.keys(statuses).map(Date.parse);
        return {
            category: series.category,
            allDay: series.allDay,
            starts: starts.filter((start) => !cancelledStarts.includes(start)),
            endOffset: getEndOffset(series),
        };
    });
}

/** Returns the dots of a month grid. The grid can cover thousands of occurrences, so it builds none of them. */
export function getCategoriesByDay(
    { database }: Services,
    range: DateRange,
    filter: OccurrenceFilter = {},
): Promise<CategoriesByDay> {
    return database.read(async (db) => {
        const singleSpans = await selectSingleSpans(db, range, filter);
        const seriesSpans = await selectSeriesSpans(db, range, filter);
        return groupCategoriesByDay(singleSpans.concat(seriesSpans), range);
    });
}
