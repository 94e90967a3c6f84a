import type { Occurrence } from "./events";
import { getEndOffset } from "./eventTimes";
import type { SeriesExpansion } from "./recurrence";

/** An occurrence reduced to what the month grid and statistics count. They read thousands, so times are numbers. */
export interface OccurrenceSpan extends Pick<Occurrence, "category" | "allDay" | "completed"> {
    /** An event time. */
    start: number;
    /** An event time, which is the last date if `allDay`. */
    end: number;
}

export function toSeriesSpans({ series, starts, statuses }: SeriesExpansion): OccurrenceSpan[] {
    const { category, allDay } = series;
    const endOffset = getEndOffset(series);
    const statusesByStart = new Map(Object.entries(statuses ?? {}).map(([key, status]) => [Date.parse(key), status]));
    return starts
        .filter((start) => statusesByStart.get(start) !== "cancelled")
        .map((start) => ({ category, allDay, start, end: start + endOffset, completed: statusesByStart.has(start) }));
}
