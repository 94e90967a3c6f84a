import { listOccurrences } from "@/api/events/occurrences";
import { saveEvent } from "@/api/events/save";
import type { CalendarEvent } from "@/utils/events";

import { buildEvent } from "./builders/events";
import { renderApp } from "./renderApp";
import { createTestServices, type TestServices } from "./services";

export async function createServicesWithEvents(...eventFields: Partial<CalendarEvent>[]) {
    const services = await createTestServices();
    for (const fields of eventFields) await saveEvent(services, buildEvent(fields));
    return services;
}

/** Opens the calendar on Friday 2027-03-12 at 09:00 UTC. */
export async function renderCalendar(...eventFields: Partial<CalendarEvent>[]) {
    return renderApp("/calendar", await createServicesWithEvents(...eventFields));
}

/** Returns the stored occurrences of March 2027 as text such as "03-12T10:00 Roadmap review". */
export async function listMarchOccurrences(services: TestServices) {
    const occurrences = await listOccurrences(services, { start: new Date("2027-03-01"), end: new Date("2027-04-01") });
    return occurrences.map(
        ({ start, title, completed }) => `${start.slice(5, 16)} ${title}${completed ? " (completed)" : ""}`,
    );
}
