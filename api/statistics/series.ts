import { sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { prepareQuery } from "@/api/database/queries";
import { achievements } from "@/api/database/schema/achievements";
import { bookmarks } from "@/api/database/schema/bookmarks";
import { breakLogs } from "@/api/database/schema/breakLogs";
import { pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import { type DateRange, getDayKey } from "@/utils/periods";
import type { Series, SeriesStatistics } from "@/utils/statistics";

/** One row for each `[rangeStart, rangeEnd, startDay, endDay]` in `bounds`. */
const RANGES = sql`(
    with ranges (rangeIndex, rangeStart, rangeEnd, startDay, endDay) as materialized (
        select key, value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(${sql.placeholder("bounds")})
    )
    select * from ranges
)`;

/** Each total is one index range scan. */
const TOTALS = {
    focusMin: sql<number>`(select total(actualMin) from ${pomodoroSessions}
        where start >= rangeStart and start < rangeEnd and state = 'completed')`,
    distractions: sql<number>`(select total(distractions) from ${pomodoroSessions}
        where start >= rangeStart and start < rangeEnd)`,
    achievements: sql<number>`(select count(*) from ${achievements} where date >= startDay and date < endDay)`,
    learnedBookmarks: sql<number>`(select count(*) from ${bookmarks} where doneAt >= rangeStart and doneAt < rangeEnd)`,
    breaks: sql<number>`(select count(*) from ${breakLogs} where at >= rangeStart and at < rangeEnd)`,
};

const getTotalsQuery = prepareQuery((db) =>
    db
        .select(TOTALS)
        .from(RANGES)
        .orderBy(sql`rangeIndex`),
);

/**
 * Totals each series in `previousRange` and in every bucket. Ranges are passed in because SQLite cannot compute the
 * bounds of local days.
 */
export async function selectSeries(
    db: Executor,
    previousRange: DateRange,
    buckets: DateRange[],
): Promise<SeriesStatistics> {
    const bounds = [previousRange, ...buckets].map(({ start, end }) => [start, end, getDayKey(start), getDayKey(end)]);
    const rows = await getTotalsQuery(db).all({ bounds: JSON.stringify(bounds) });

    function readSeries(name: keyof SeriesStatistics): Series {
        const [previous = 0, ...bucketValues] = rows.map((row) => row[name]);
        return { current: bucketValues.reduce((sum, value) => sum + value, 0), previous, bucketValues };
    }

    return {
        focusMin: readSeries("focusMin"),
        distractions: readSeries("distractions"),
        achievements: readSeries("achievements"),
        learnedBookmarks: readSeries("learnedBookmarks"),
        breaks: readSeries("breaks"),
    };
}
