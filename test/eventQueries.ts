import { listOccurrences, getOccurrenceEvent } from "@/api/events/occurrences";
import { saveOccurrence } from "@/api/events/save";
import type { Services } from "@/api/services";
import type { CalendarEvent, EditScope, Occurrence } from "@/utils/events";
import { getDayKey, getPeriodRange, padNumber, parseDayKey } from "@/utils/periods";

import { buildEvent } from "./builders/events";

/** Returns "MM-DD HH:mm" in local time for an instant, and "MM-DD" for a date. */
export function formatLocalTime(time: string) {
    if (!time.includes("T")) return time.slice(5);
    const date = new Date(time);
    return `${getDayKey(date).slice(5)} ${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function listDayOccurrences(services: Services, dayKey: string) {
    return listOccurrences(services, getPeriodRange("day", parseDayKey(dayKey)));
}

export function listYearOccurrences(services: Services) {
    return listOccurrences(services, { start: parseDayKey("2027-01-01"), end: parseDayKey("2028-01-01") });
}

/** Returns the local starts of the occurrences of 2027 that match `predicate`. */
export async function listStarts(services: Services, predicate: (occurrence: Occurrence) => boolean = () => true) {
    return (await listYearOccurrences(services)).filter(predicate).map(({ start }) => formatLocalTime(start));
}

/** Returns the reference of the first occurrence on the local day `dayKey`. */
export async function findReference(services: Services, dayKey: string) {
    const { eventId, occurrenceKey } = (await listDayOccurrences(services, dayKey))[0]!;
    return { eventId, occurrenceKey };
}

/** Edits the first occurrence on `dayKey` as the Event Editor does. Times in `changes` are read as by `buildEvent`. */
export async function editOccurrence(
    services: Services,
    dayKey: string,
    scope: EditScope,
    changes: Partial<CalendarEvent>,
) {
    const reference = await findReference(services, dayKey);
    const loaded = (await getOccurrenceEvent(services, reference))!;
    const event = buildEvent({ ...loaded, end: changes.start ? undefined : loaded.end, ...changes });
    await saveOccurrence(services, { event, occurrenceKey: reference.occurrenceKey, scope });
}
