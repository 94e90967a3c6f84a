import { sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { achievements } from "@/api/database/schema/achievements";
import { bookmarks } from "@/api/database/schema/bookmarks";
import { breakLogs } from "@/api/database/schema/breakLogs";
import { pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import { type DateRange, getDayKey } from "@/utils/periods";
import type { Series, SeriesStatistics } from "@/utils/statistics";

/**
 * Totals each series in `previousRange` and in every bucket; each total is one index range scan. Ranges are passed in
 * because SQLite cannot compute the bounds of local days.
 */
export async function selectSeries(
    db: Executor,
    previousRange: DateRange,
    buckets: DateRange[],
): Promise<SeriesStatistics> {
    const bounds = [previousRange, ...buckets].map(({ start, end }) => [start, end, getDayKey(start), getDayKey(end)]);
    const rows = await db.values<number[]>(sql`
        with ranges (rangeIndex, rangeStart, rangeEnd, startDay, endDay) as materialized (
            select key, value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(${JSON.stringify(bounds)})
        )
        select
            (select total(actualMin) from ${pomodoroSessions}
                where start >= rangeStart and start < rangeEnd and state = 'completed'),
            (select total(distractions) from ${pomodoroSessions} where start >= rangeStart and start < rangeEnd),
            (select count(*) from ${achievements} where date >= startDay and date < endDay),
            (select count(*) from ${bookmarks} where doneAt >= rangeStart and doneAt < rangeEnd),
            (select count(*) from ${breakLogs} where at >= rangeStart and at < rangeEnd)
        from ranges
        order by rangeIndex`);

    function readSeries(columnIndex: number): Series {
        const [previous = 0, ...bucketValues] = rows.map((row) => Number(row[columnIndex]));
        return { current: bucketValues.reduce((sum, value) => sum + value, 0), previous, bucketValues };
    }

    return {
        focusMin: readSeries(0),
        distractions: readSeries(1),
        achievements: readSeries(2),
        learnedBookmarks: readSeries(3),
        breaks: readSeries(4),
    };
}
