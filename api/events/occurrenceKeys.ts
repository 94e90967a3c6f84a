import { eq } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events } from "@/api/database/schema/events";
import { listSearchRanges } from "@/utils/eventTimes";
import { toSeriesOccurrences } from "@/utils/recurrence";

import { selectSeriesExpansions } from "./expansions";
import type { SeriesSummary } from "./summaries";

/** Returns the earliest `limit` keys among the occurrences of `series` that have not been deleted. */
export async function selectFirstOccurrenceKeys(db: Executor, series: SeriesSummary, limit: number): Promise<string[]> {
    const keys: string[] = [];
    for (const range of listSearchRanges(Date.parse(series.start))) {
        const expansions = await selectSeriesExpansions(db, [series], () => range);
        for (const { start } of expansions.flatMap(toSeriesOccurrences)) keys.push(start);
        if (keys.length >= limit) break;
    }
    const overrides = await db
        .select({ key: events.recurrenceId })
        .from(events)
        .where(eq(events.seriesId, series.id))
        .orderBy(events.recurrenceId)
        .limit(limit);
    return [...keys, ...overrides.flatMap(({ key }) => key ?? [])].sort().slice(0, limit);
}
