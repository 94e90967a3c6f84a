import * as z from "zod";

import { idSchema, longTextSchema, reportIssue, titleSchema, dayKeySchema, instantSchema } from "./fieldSchemas";
import { type DateRange, getDaySpanRange } from "./periods";
import { findRuleProblem } from "./recurrenceRule";
import { isValidTimeZone } from "./timeZones";

export const EVENT_CATEGORIES = ["meeting", "project", "personal", "learning", "break"] as const;
export const EVENT_PRIORITIES = ["veryLow", "low", "medium", "high", "veryHigh"] as const;
export const EDIT_SCOPES = ["this", "following", "all"] as const;
/** Four weeks. */
export const MAX_REMINDER_MIN = 40_320;
/** Events end, and series stop repeating, before this date. It bounds every search for an occurrence. */
export const CALENDAR_END = "2200-01-01";

const CALENDAR_START = "1600-01-01";
const MAX_PROPERTY_LENGTH = 1000;

const eventTimeSchema = z
    .union([instantSchema, dayKeySchema])
    .refine((time) => time >= CALENDAR_START && time < CALENDAR_END, reportIssue("events.errors.yearOutOfRange"));

const eventFieldsSchema = z.object({
    id: idSchema,
    title: titleSchema,
    category: z.enum(EVENT_CATEGORIES),
    priority: z.enum(EVENT_PRIORITIES),
    allDay: z.boolean(),
    /** An ISO instant, or the first date of an all-day event. For a series, that of its first occurrence. */
    start: eventTimeSchema,
    /** An ISO instant, or the last date (inclusive) of an all-day event. */
    end: eventTimeSchema,
    /** The IANA zone in which a timed series keeps its wall-clock time. */
    timeZone: z.string().refine(isValidTimeZone),
    /** Minutes before the start, or before 09:00 on the first day of an all-day event. */
    reminderMin: z.int().min(0).max(MAX_REMINDER_MIN).nullable(),
    sound: z.boolean(),
    vibrate: z.boolean(),
    notes: longTextSchema,
    /** The part of `notes` that a calendar file supplied. The next import replaces only this part. */
    importedNotes: longTextSchema,
    /** Unused on a series, whose occurrences each have a status. */
    completed: z.boolean(),
    /** An RFC 5545 RRULE value. It makes the event a series. */
    recurrenceRule: z
        .string()
        .max(MAX_PROPERTY_LENGTH, { abort: true })
        .refine((ruleText) => findRuleProblem(ruleText) === null, reportIssue("events.errors.unsupportedRule"))
        .nullable(),
    /** The UID of an imported event. */
    uid: z.string().min(1).max(MAX_PROPERTY_LENGTH).nullable(),
    /** Makes the event an override: it replaces or adds the occurrence `recurrenceId` of that series. */
    seriesId: idSchema.nullable(),
    /** An occurrence key. Without `seriesId`, it identifies an occurrence that was imported without its series. */
    recurrenceId: eventTimeSchema.nullable(),
});

/** A single event, a series or an override. */
export type CalendarEvent = z.infer<typeof eventFieldsSchema>;
/** The fields that lists and reminders read. */
export type EventSummary = Omit<CalendarEvent, "notes" | "importedNotes" | "uid">;
export type EventCategory = CalendarEvent["category"];
export type EventPriority = CalendarEvent["priority"];
export type EventTimes = Pick<CalendarEvent, "allDay" | "start" | "end">;
export type SeriesStart = Pick<CalendarEvent, "allDay" | "start" | "timeZone">;
export type RepeatableEvent = SeriesStart & Pick<CalendarEvent, "recurrenceRule">;
export type SeriesTiming = SeriesStart & { recurrenceRule: string };
export type Series = CalendarEvent & SeriesTiming;
export type EditScope = (typeof EDIT_SCOPES)[number];

function hasMatchingTimeFormats({ allDay, start, end }: EventTimes): boolean {
    return start.includes("T") !== allDay && end.includes("T") !== allDay;
}

function hasValidSeriesLink({ id, seriesId, recurrenceId, recurrenceRule }: CalendarEvent): boolean {
    return seriesId === null || (seriesId !== id && recurrenceId !== null && recurrenceRule === null);
}

export const eventSchema = eventFieldsSchema
    .refine(hasMatchingTimeFormats, reportIssue("errors.invalid", "start"))
    .refine(({ start, end }) => end >= start, reportIssue("events.errors.endBeforeStart", "end"))
    .refine(hasValidSeriesLink, reportIssue("errors.invalid", "seriesId"));

/** The state of one occurrence that a rule generates. An occurrence that is still open has no row. */
export const occurrenceStatusSchema = z.object({
    eventId: idSchema,
    occurrenceKey: eventTimeSchema,
    status: z.enum(["completed", "cancelled"]),
});

export type OccurrenceStatusRow = z.infer<typeof occurrenceStatusSchema>;
export type OccurrenceStatus = OccurrenceStatusRow["status"];

/** An event with the statuses of its occurrences by occurrence key, if it is a series. */
export type ExpandableEvent = CalendarEvent & { statuses?: Record<string, OccurrenceStatus> };

export interface OccurrenceReference {
    /** The id of the single event or of the series, never that of an override. */
    eventId: string;
    /** The start that the series gave the occurrence before any move. Null for a single event. */
    occurrenceKey: string | null;
}

export type Occurrence = OccurrenceReference &
    EventTimes &
    Pick<CalendarEvent, "title" | "category" | "priority" | "completed">;

/** A missing or empty list matches every value. */
export interface OccurrenceFilter {
    categories?: readonly EventCategory[];
    priorities?: readonly EventPriority[];
}

export const EVENT_DEFAULTS: Omit<CalendarEvent, "id" | "title" | "start" | "end" | "timeZone"> = {
    category: "meeting",
    priority: "medium",
    allDay: false,
    reminderMin: null,
    sound: true,
    vibrate: true,
    notes: "",
    importedNotes: "",
    completed: false,
    recurrenceRule: null,
    uid: null,
    seriesId: null,
    recurrenceId: null,
};

export function isSeries<Event extends Pick<CalendarEvent, "recurrenceRule">>(
    event: Event,
): event is Event & { recurrenceRule: string } {
    return event.recurrenceRule !== null;
}

/** Returns an open copy of `event` that has no link to its series or its calendar file. */
export function duplicateEvent(event: CalendarEvent, id: string): CalendarEvent {
    return { ...event, id, completed: false, importedNotes: "", uid: null, seriesId: null, recurrenceId: null };
}

/** Returns the occurrence that a stored event stands for; for a series, its first. */
export function getEventReference(
    event: Pick<CalendarEvent, "id" | "start" | "recurrenceRule" | "seriesId" | "recurrenceId">,
): OccurrenceReference {
    if (event.seriesId !== null) return { eventId: event.seriesId, occurrenceKey: event.recurrenceId };
    return { eventId: event.id, occurrenceKey: event.recurrenceRule === null ? null : event.start };
}

export function getOccurrenceId({ eventId, occurrenceKey }: OccurrenceReference): string {
    return occurrenceKey === null ? eventId : `${eventId}/${occurrenceKey}`;
}

/** An all-day occurrence covers whole days in the device's zone. */
export function getOccurrenceRange({ allDay, start, end }: EventTimes): DateRange {
    return allDay ? getDaySpanRange(start, end) : { start: new Date(start), end: new Date(end) };
}

/** An occurrence without duration belongs to the range that contains its start. */
export function overlapsRange(times: EventTimes, range: DateRange): boolean {
    const { start, end } = getOccurrenceRange(times);
    return start < range.end && (end > range.start || start >= range.start);
}
