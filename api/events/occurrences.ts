import type { Executor } from "@/api/database/database";
import { occurrenceStatuses } from "@/api/database/schema/events";
import type { Services } from "@/api/services";
import {
    type CalendarEvent,
    getOccurrenceRange,
    type Occurrence,
    type OccurrenceFilter,
    type OccurrenceReference,
} from "@/utils/events";
import { listSearchRanges, moveEvent } from "@/utils/eventTimes";
import type { DateRange } from "@/utils/periods";
import {
    createOverlapTest,
    getStartRange,
    hasOccurrenceKey,
    sortOccurrences,
    toOccurrence,
    toSeriesOccurrences,
} from "@/utils/recurrence";

import { selectSeriesExpansions } from "./expansions";
import { IS_SINGLE_EVENT_NEAR_RANGE, toConditionValues } from "./rangeConditions";
import { matchOverride, matchStatus, selectEvent, selectEvents } from "./rows";
import { createSummarySelector, selectSeriesSummaries, selectUnfinishedSeries, type SeriesSummary } from "./summaries";

const selectSingleEventsNearRange = createSummarySelector(IS_SINGLE_EVENT_NEAR_RANGE);

async function selectWithSeries(
    db: Executor,
    seriesList: SeriesSummary[],
    range: DateRange,
    filter: OccurrenceFilter = {},
): Promise<Occurrence[]> {
    const singleEvents = await selectSingleEventsNearRange(db, toConditionValues(range, filter));
    const singleOccurrences = singleEvents.filter(createOverlapTest(range)).map(toOccurrence);
    const expansions = await selectSeriesExpansions(db, seriesList, (series) => getStartRange(series, range));
    return sortOccurrences(singleOccurrences.concat(expansions.flatMap(toSeriesOccurrences)));
}

/** Returns the occurrences that overlap `range`, sorted by start. */
export async function selectOccurrences(
    db: Executor,
    range: DateRange,
    filter: OccurrenceFilter = {},
): Promise<Occurrence[]> {
    const seriesList = await selectSeriesSummaries(db, range, filter);
    return selectWithSeries(db, seriesList, range, filter);
}

/**
 * Returns one occurrence as an event with the id and rule of its series and its own times, details and completion, or
 * null if `reference` names no occurrence.
 */
export async function selectOccurrenceEvent(
    db: Executor,
    { eventId, occurrenceKey }: OccurrenceReference,
): Promise<CalendarEvent | null> {
    const event = await selectEvent(db, eventId);
    if (!event || event.seriesId !== null) return null;
    const { id, recurrenceRule, seriesId, recurrenceId } = event;
    if (occurrenceKey === null) return recurrenceRule === null ? event : null;

    const [override] = await selectEvents(db, matchOverride(eventId, occurrenceKey));
    if (override) return { ...override, id, recurrenceRule, seriesId, recurrenceId, timeZone: event.timeZone };

    const statusRow = await db.select().from(occurrenceStatuses).where(matchStatus(eventId, occurrenceKey)).get();
    if (statusRow?.status === "cancelled" || !hasOccurrenceKey(event, occurrenceKey)) return null;
    return { ...moveEvent(event, Date.parse(occurrenceKey)), completed: statusRow?.status === "completed" };
}

export async function selectOccurrence(db: Executor, reference: OccurrenceReference): Promise<Occurrence | null> {
    const event = await selectOccurrenceEvent(db, reference);
    return event && { ...toOccurrence(event), occurrenceKey: reference.occurrenceKey };
}

/** Returns the first open occurrence that starts at or after `now`. */
async function selectNextOccurrence(db: Executor, now: Date): Promise<Occurrence | null> {
    const seriesList = await selectUnfinishedSeries(db, now);
    for (const { start, end } of listSearchRanges(now.getTime())) {
        const occurrences = await selectWithSeries(db, seriesList, { start: new Date(start), end: new Date(end) });
        const next = occurrences.find(
            (occurrence) => !occurrence.completed && getOccurrenceRange(occurrence).start >= now,
        );
        if (next) return next;
    }
    return null;
}

export function listOccurrences(
    { database }: Services,
    range: DateRange,
    filter?: OccurrenceFilter,
): Promise<Occurrence[]> {
    return database.read((db) => selectOccurrences(db, range, filter));
}

export function getOccurrenceEvent(
    { database }: Services,
    reference: OccurrenceReference,
): Promise<CalendarEvent | null> {
    return database.read((db) => selectOccurrenceEvent(db, reference));
}

export function getNextOccurrence({ database, clock }: Services): Promise<Occurrence | null> {
    return database.read((db) => selectNextOccurrence(db, clock.getCurrentTime()));
}
