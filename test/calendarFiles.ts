import { importCalendar, previewCalendarFile, type ProgressListener } from "@/api/calendarFile";
import { parseCalendarFile } from "@/utils/calendarFile";
import type { EventCategory } from "@/utils/events";
import { expandOccurrences } from "@/utils/recurrence";

import { buildCalendar, buildVevent } from "./builders/calendarFiles";
import type { TestServices } from "./services";

export const YEAR_2027 = { start: new Date("2027-01-01T00:00Z"), end: new Date("2028-01-01T00:00Z") };

/** Returns the first event of a calendar whose only VEVENT has `lines`. */
export function parseVevent(...lines: string[]) {
    return parseCalendarFile(buildCalendar(buildVevent(...lines))).events[0];
}

/** Returns the occurrences that the file `text` has in 2027. */
export function expandCalendarText(text: string) {
    return expandOccurrences(parseCalendarFile(text).events, YEAR_2027.start, YEAR_2027.end);
}

/** Returns the starts in 2027 of a calendar of `components`, as "03-01" or, in UTC, "03-01T09:00". */
export function listStarts(...components: string[]) {
    return expandCalendarText(buildCalendar(...components)).map(({ start }) => start.slice(5, 16));
}

export async function importCalendarText(
    services: TestServices,
    text: string,
    category: EventCategory = "meeting",
    onProgress?: ProgressListener,
) {
    const file = { name: "work.ics", sizeBytes: Buffer.byteLength(text), readText: async () => text };
    return importCalendar(services, await previewCalendarFile(services, file), category, onProgress);
}
