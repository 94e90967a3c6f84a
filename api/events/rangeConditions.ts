import { and, inArray, type SQL, sql } from "drizzle-orm";

import { events } from "@/api/database/schema/events";
import { DAY_MS } from "@/constants/time";
import { DURATION_CLASS_DAYS } from "@/utils/eventRows";
import type { OccurrenceFilter } from "@/utils/events";
import { formatEventTime } from "@/utils/eventTimes";
import type { DateRange } from "@/utils/periods";

/** All-day events are stored without a zone, so each bound has a margin that covers any zone offset. */
const MARGIN_MS = DAY_MS;

function getLatestStart(range: DateRange): string {
    return new Date(range.end.getTime() + MARGIN_MS).toISOString();
}

/** Joins one condition per duration class, which receives the earliest start from which that class reaches `time`. */
function matchDurationClasses(time: Date, matchStart: (earliestStart: string) => SQL): SQL {
    const conditions = DURATION_CLASS_DAYS.map((maxDays, durationClass) => {
        const earliestStart = formatEventTime(time.getTime() - maxDays * DAY_MS - MARGIN_MS, true);
        return sql`("durationClass" = ${durationClass} and ${matchStart(earliestStart)})`;
    });
    return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Matches the single events and overrides that overlap `range`, and some near it. */
export function matchSingleEvents(range: DateRange): SQL {
    const latestStart = getLatestStart(range);
    return matchDurationClasses(
        range.start,
        (earliestStart) => sql`"lastStart" is null and "start" between ${earliestStart} and ${latestStart}`,
    );
}

/** Matches the series that can have an occurrence at or after `time`. */
export function matchUnfinishedSeries(time: Date): SQL {
    return matchDurationClasses(time, (earliestStart) => sql`"lastStart" >= ${earliestStart}`);
}

/** Matches the series that can have an occurrence in `range`. */
export function matchSeries(range: DateRange): SQL {
    return sql`${matchUnfinishedSeries(range.start)} and "start" <= ${getLatestStart(range)}`;
}

export function matchFilter({ categories, priorities }: OccurrenceFilter): SQL | undefined {
    return and(
        categories?.length ? inArray(events.category, categories) : undefined,
        priorities?.length ? inArray(events.priority, priorities) : undefined,
    );
}
