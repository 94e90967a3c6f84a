import { readFileSync } from "node:fs";

export const FIXTURE_NAMES = ["outlook", "google", "apple"] as const;

export function readCalendarFixture(name: (typeof FIXTURE_NAMES)[number]) {
    return readFileSync(`test/fixtures/calendars/${name}.ics`, "utf8");
}

export function buildComponent(name: string, ...lines: string[]) {
    return [`BEGIN:${name}`, ...lines, `END:${name}`].join("\r\n");
}

/** Returns a VEVENT with `lines`, and a default for each of UID, SUMMARY and DTSTART that they do not have. */
export function buildVevent(...lines: string[]) {
    const defaults = ["UID:review", "SUMMARY:Review", "DTSTART:20270301T090000Z"].filter(
        (defaultLine) => !lines.some((line) => line.startsWith(defaultLine.split(":")[0])),
    );
    return buildComponent("VEVENT", ...defaults, ...lines);
}

export function buildCalendar(...components: string[]) {
    return `${buildComponent("VCALENDAR", "VERSION:2.0", "PRODID:-//Test//EN", ...components)}\r\n`;
}

/** Returns a calendar of `eventCount` one-hour events, two hours apart. */
export function buildLargeCalendar(eventCount: number) {
    const events = Array.from({ length: eventCount }, (_, index) => {
        const start = new Date(Date.UTC(2027, 2, 1, index * 2)).toISOString().replace(/[-:]|\.000Z/g, "");
        return buildVevent(`UID:event-${index}`, `DTSTART;TZID=Europe/Berlin:${start}`, "DURATION:PT1H");
    });
    return buildCalendar(events.join("\r\n"));
}
