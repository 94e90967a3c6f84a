import { addYears } from "date-fns/addYears";
import { and, desc, eq, inArray, isNotNull, isNull, or, type SQL, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events } from "@/api/database/schema/events";
import { matchWords } from "@/api/database/textMatch";
import { selectSeriesExpansions } from "@/api/events/expansions";
import { EVENT_COLUMNS } from "@/api/events/rows";
import type { SeriesSummary } from "@/api/events/summaries";
import { DURATION_CLASS_DAYS } from "@/utils/eventRows";
import { type CalendarEvent, getEventReference, getOccurrenceRange, isSeries, type Occurrence } from "@/utils/events";
import { type DateRange, shiftPeriod } from "@/utils/periods";
import { getStartRange, toSeriesOccurrences } from "@/utils/recurrence";
import type { EventResult } from "@/utils/search";

import type { SearchContext } from "./context";

/** Where the occurrence that represents a series is looked for, in order: the coming year, then its beginning. */
const OCCURRENCE_RANGES: ((now: Date, firstStart: Date) => DateRange)[] = [
    (now) => ({ start: now, end: shiftPeriod("week", now, 1) }),
    (now) => ({ start: now, end: addYears(now, 1) }),
    (_, firstStart) => ({ start: firstStart, end: shiftPeriod("week", firstStart, 1) }),
    (_, firstStart) => ({ start: firstStart, end: addYears(firstStart, 10) }),
];

/** Returns one occurrence of each series by its id. */
async function selectRepresentativeOccurrences(
    db: Executor,
    seriesList: SeriesSummary[],
    now: Date,
): Promise<Map<string, Occurrence>> {
    const occurrences = new Map<string, Occurrence>();
    for (const getRange of OCCURRENCE_RANGES) {
        const expansions = await selectSeriesExpansions(
            db,
            seriesList.filter(({ id }) => !occurrences.has(id)),
            (series) => getStartRange(series, getRange(now, getOccurrenceRange(series).start)),
        );
        for (const [first] of expansions.map(toSeriesOccurrences)) if (first) occurrences.set(first.eventId, first);
    }
    return occurrences;
}

function selectMatchingSeries(db: Executor, matchesText: SQL | undefined, limit: number): Promise<CalendarEvent[]> {
    return db
        .select(EVENT_COLUMNS)
        .from(events)
        .where(and(isNotNull(events.lastStart), matchesText))
        .orderBy(desc(events.lastStart), desc(events.start))
        .limit(limit);
}

/** Each duration class is scanned from its latest event, so the scan stops as soon as it has `limit` matches. */
function selectMatchingSingles(db: Executor, matchesText: SQL | undefined, limit: number): Promise<CalendarEvent[]> {
    const order = [desc(events.start), desc(sql`rowid`)];
    const latestMatches = DURATION_CLASS_DAYS.map((_, durationClass) =>
        db
            .select({ rowId: sql`rowid` })
            .from(events)
            .where(and(eq(events.durationClass, durationClass), isNull(events.lastStart), matchesText))
            .orderBy(...order)
            .limit(limit),
    );
    return db
        .select(EVENT_COLUMNS)
        .from(events)
        .where(or(...latestMatches.map((rowIds) => inArray(sql`rowid`, rowIds))))
        .orderBy(...order)
        .limit(limit);
}

/** Returns each matching series once, followed by the single events from latest to earliest. */
export async function searchEvents({ db, searchText, limit, now }: SearchContext): Promise<EventResult[]> {
    const matchesText = matchWords(searchText, events.title, events.notes);
    const seriesList = (await selectMatchingSeries(db, matchesText, limit)).filter(isSeries);
    const singleCount = limit - seriesList.length;
    const singles = singleCount > 0 ? await selectMatchingSingles(db, matchesText, singleCount) : [];
    const occurrences = await selectRepresentativeOccurrences(db, seriesList, now);
    return [...seriesList, ...singles].map((event) => ({
        kind: "event",
        ...event,
        ...getEventReference(event),
        ...occurrences.get(event.id),
    }));
}
