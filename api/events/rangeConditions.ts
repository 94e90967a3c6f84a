import { type Placeholder, type SQL, sql } from "drizzle-orm";

import { toRangeValues } from "@/api/database/queries";
import { DAY_MS } from "@/constants/time";
import { DURATION_CLASS_DAYS } from "@/utils/eventRows";
import { EVENT_CATEGORIES, EVENT_PRIORITIES, type OccurrenceFilter } from "@/utils/events";
import { formatEventTime } from "@/utils/eventTimes";
import type { DateRange } from "@/utils/periods";

// `toConditionValues` binds the placeholders of every condition in this file.

/** All-day events are stored without a zone, so each bound has a margin that covers any zone offset. */
const MARGIN_MS = DAY_MS;
const LATEST_START = sql.placeholder("latestStart");

/** Joins one condition per duration class, given the earliest start from which that class reaches the range. */
function matchDurationClasses(matchStart: (earliestStart: Placeholder) => SQL): SQL {
    const conditions = DURATION_CLASS_DAYS.map((_, durationClass) => {
        const earliestStart = sql.placeholder(`earliestStart${durationClass}`);
        return sql`("durationClass" = ${durationClass} and ${matchStart(earliestStart)})`;
    });
    return sql`(${sql.join(conditions, sql` or `)})`;
}

function matchSingleStart(earliestStart: Placeholder): SQL {
    return sql`"lastStart" is null and "start" between ${earliestStart} and ${LATEST_START}`;
}

const MATCHES_FILTER = sql`
    "category" in (select value from json_each(${sql.placeholder("categories")}))
    and "priority" in (select value from json_each(${sql.placeholder("priorities")}))`;

/** Matches the single events and overrides that overlap the range, and some near it. */
export const IS_SINGLE_EVENT_NEAR_RANGE = sql`
    ${matchDurationClasses(matchSingleStart)}
    and ("allDay" or ("end" >= ${sql.placeholder("rangeStart")} and "start" < ${sql.placeholder("rangeEnd")}))
    and ${MATCHES_FILTER}`;

/** Matches the series that can have an occurrence in the range. */
export const IS_SERIES_NEAR_RANGE = sql`
    ${matchDurationClasses((earliestStart) => sql`"lastStart" >= ${earliestStart}`)}
    and "start" <= ${LATEST_START} and ${MATCHES_FILTER}`;

export function toConditionValues(
    range: DateRange,
    { categories, priorities }: OccurrenceFilter = {},
): Record<string, string> {
    const earliestStarts = DURATION_CLASS_DAYS.map((maxDays, durationClass) => [
        `earliestStart${durationClass}`,
        formatEventTime(range.start.getTime() - maxDays * DAY_MS - MARGIN_MS, true),
    ]);
    return {
        ...Object.fromEntries(earliestStarts),
        ...toRangeValues(range),
        latestStart: new Date(range.end.getTime() + MARGIN_MS).toISOString(),
        categories: JSON.stringify(categories?.length ? categories : EVENT_CATEGORIES),
        priorities: JSON.stringify(priorities?.length ? priorities : EVENT_PRIORITIES),
    };
}
