import { and } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { occurrenceStatuses } from "@/api/database/schema/events";
import type { Services } from "@/api/services";
import { type CategoriesByDay, groupCategoriesByDay } from "@/utils/categoriesByDay";
import {
    type CalendarEvent,
    getOccurrenceRange,
    type Occurrence,
    type OccurrenceFilter,
    type OccurrenceReference,
} from "@/utils/events";
import { listSearchRanges, moveEvent } from "@/utils/eventTimes";
import type { DateRange } from "@/utils/periods";
import { expandOccurrences, getStartRange, hasOccurrenceKey, toOccurrence } from "@/utils/recurrence";

import { matchFilter, matchSeries, matchSingleEvents, selectEventFields, selectStatuses } from "./rangeQueries";
import { EVENT_COLUMNS, matchOverride, matchStatus, selectEvent, selectEvents } from "./rows";

const { reminderMin, sound, vibrate, notes, uid, ...SOURCE_COLUMNS } = EVENT_COLUMNS;

/** Returns the occurrences that overlap `range`, sorted as by `expandOccurrences`. */
export async function selectOccurrences(
    db: Executor,
    range: DateRange,
    filter: OccurrenceFilter = {},
): Promise<Occurrence[]> {
    const timeRange = { start: range.start.getTime(), end: range.end.getTime() };
    const singleEvents = await selectEventFields(
        db,
        SOURCE_COLUMNS,
        and(matchSingleEvents(timeRange), matchFilter(filter)),
    );
    const seriesList = await selectEventFields(db, SOURCE_COLUMNS, and(matchSeries(timeRange), matchFilter(filter)));
    const statuses = await selectStatuses(db, seriesList, (series) => getStartRange(series, range));
    const expandableSeries = seriesList.map((series) => ({ ...series, statuses: statuses.get(series.id) }));
    return expandOccurrences([...singleEvents, ...expandableSeries], range.start, range.end);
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
export async function selectNextOccurrence(db: Executor, now: Date): Promise<Occurrence | null> {
    for (const { start, end } of listSearchRanges(now.getTime())) {
        const occurrences = await selectOccurrences(db, { start: new Date(start), end: new Date(end) });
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

export async function getCategoriesByDay(
    services: Services,
    range: DateRange,
    filter?: OccurrenceFilter,
): Promise<CategoriesByDay> {
    return groupCategoriesByDay(await listOccurrences(services, range, filter), range);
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
