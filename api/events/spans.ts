import type { Executor } from "@/api/database/database";
import type { OccurrenceFilter } from "@/utils/events";
import { type OccurrenceSpan, toSeriesSpans } from "@/utils/occurrenceSpans";
import type { DateRange } from "@/utils/periods";
import { getStartRange } from "@/utils/recurrence";

import { selectSeriesExpansions } from "./expansions";
import { IS_SINGLE_EVENT_NEAR_RANGE, toConditionValues } from "./rangeConditions";
import { createValueSelector, selectSeriesSummaries } from "./summaries";

const selectSingleValues = createValueSelector(
    ["category", "allDay", "start", "end", "completed"],
    IS_SINGLE_EVENT_NEAR_RANGE,
);

/** Returns the spans of the occurrences that overlap `range`, and of some near it, in no order. */
export async function selectOccurrenceSpans(
    db: Executor,
    range: DateRange,
    filter?: OccurrenceFilter,
): Promise<OccurrenceSpan[]> {
    const singleSpans = (await selectSingleValues(db, toConditionValues(range, filter))).map((values) => ({
        category: values[0],
        allDay: values[1] === 1,
        start: Date.parse(values[2]),
        end: Date.parse(values[3]),
        completed: values[4] === 1,
    }));
    const seriesList = await selectSeriesSummaries(db, range, filter);
    const expansions = await selectSeriesExpansions(db, seriesList, (series) => getStartRange(series, range));
    return singleSpans.concat(...expansions.map(toSeriesSpans));
}
