import type { CalendarEvent, ExpandableEvent, OccurrenceStatusRow } from "@/utils/events";
import { groupItems } from "@/utils/groups";

export function listStatusRows({ id, statuses = {} }: ExpandableEvent): OccurrenceStatusRow[] {
    return Object.entries(statuses).map(([occurrenceKey, status]) => ({ eventId: id, occurrenceKey, status }));
}

export function indexStatuses(rows: OccurrenceStatusRow[]): NonNullable<ExpandableEvent["statuses"]> {
    return Object.fromEntries(rows.map(({ occurrenceKey, status }) => [occurrenceKey, status]));
}

export function attachStatuses(events: CalendarEvent[], rows: OccurrenceStatusRow[]): ExpandableEvent[] {
    const rowsByEventId = groupItems(rows, ({ eventId }) => eventId);
    return events.map((event) => {
        const eventRows = rowsByEventId.get(event.id);
        return eventRows ? { ...event, statuses: indexStatuses(eventRows) } : event;
    });
}
