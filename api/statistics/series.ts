import { sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Executor } from "@/api/database/database";
import type { DateRange } from "@/utils/periods";
import type { Series } from "@/utils/statistics";

/** Returns the JSON `[start, end]` pairs that `selectSeries` takes. `formatBound` gives the format of its time column. */
export function serializeBounds(
    previousRange: DateRange,
    buckets: DateRange[],
    formatBound: (date: Date) => string,
): string {
    return JSON.stringify([previousRange, ...buckets].map(({ start, end }) => [formatBound(start), formatBound(end)]));
}

/** Sums `amount`, or counts the rows, in each range of `bounds`. Each sum is one scan of the index on `timeColumn`. */
export async function selectSeries(
    db: Executor,
    bounds: string,
    timeColumn: SQLiteColumn,
    amount: SQLWrapper = sql`1`,
): Promise<Series> {
    const rows = await db.values<[number]>(sql`
        select (
            select total(${amount}) from ${timeColumn.table}
            where ${timeColumn} >= bounds.value ->> 0 and ${timeColumn} < bounds.value ->> 1
        )
        from json_each(${bounds}) as bounds
        order by bounds.key`);
    const [previous = 0, ...bucketValues] = rows.flat();
    return { current: bucketValues.reduce((sum, value) => sum + value, 0), previous, bucketValues };
}
