import { addYears } from "date-fns/addYears";
import { desc, inArray, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events } from "@/api/database/schema/events";
import { matchWords } from "@/api/database/textMatch";
import { selectOccurrence } from "@/api/events/occurrences";
import { EVENT_COLUMNS } from "@/api/events/rows";
import { type CalendarEvent, getEventReference, getOccurrenceRange, isSeries, type Occurrence } from "@/utils/events";
import { shiftPeriod } from "@/utils/periods";
import { expandOccurrences } from "@/utils/recurrence";
import type { EventResult } from "@/utils/search";

import type { SearchContext } from "./context";

/** Returns the next occurrence of `series`, or its first if none is left in the coming year. */
async function selectRepresentativeOccurrence(
    db: Executor,
    series: CalendarEvent,
    now: Date,
): Promise<Occurrence | null> {
    const firstStart = getOccurrenceRange(series).start;
    const ranges = [
        { start: now, end: shiftPeriod("week", now, 1) },
        { start: now, end: addYears(now, 1) },
        { start: firstStart, end: shiftPeriod("week", firstStart, 1) },
        { start: firstStart, end: addYears(firstStart, 10) },
    ];
    for (const { start, end } of ranges) {
        for (const candidate of expandOccurrences([series], start, end)) {
            // A cancelled occurrence resolves to null.
            const occurrence = await selectOccurrence(db, candidate);
            if (occurrence) return occurrence;
        }
    }
    return null;
}

/** Returns each matching series once, followed by the single events from latest to earliest. */
export async function searchEvents({ db, searchText, limit, now }: SearchContext): Promise<EventResult[]> {
    const order = [desc(events.lastStart), desc(events.start)];
    // Sorting only the row ids keeps a word that thousands of events contain cheap.
    const rowIds = db
        .select({ rowId: sql`rowid` })
        .from(events)
        .where(matchWords(searchText, events.title, events.notes))
        .orderBy(...order)
        .limit(limit);
    const matches = await db
        .select(EVENT_COLUMNS)
        .from(events)
        .where(inArray(sql`rowid`, rowIds))
        .orderBy(...order);
    const results: EventResult[] = [];
    for (const event of matches) {
        const occurrence = isSeries(event) ? await selectRepresentativeOccurrence(db, event, now) : null;
        results.push({ kind: "event", ...event, ...getEventReference(event), ...occurrence, title: event.title });
    }
    return results;
}
