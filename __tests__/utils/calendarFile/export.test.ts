import fc from "fast-check";
import ICAL from "ical.js";

import { MINUTE_MS } from "@/constants/time";
import { buildEvent } from "@/test/builders/events";
import { expandCalendarText, YEAR_2027 } from "@/test/calendarFiles";
import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { parseCalendarFile } from "@/utils/calendarFile";
import { createFormatTask } from "@/utils/calendarFile/formatCalendar";
import { EVENT_CATEGORIES, EVENT_PRIORITIES } from "@/utils/events";
import { formatEventTime, moveEvent } from "@/utils/eventTimes";
import { expandOccurrences } from "@/utils/recurrence";
import { createOverride } from "@/utils/seriesExceptions";
import { runTaskSync } from "@/utils/tasks";

const RULES = [
    "FREQ=DAILY;COUNT=40",
    "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR",
    "FREQ=WEEKLY;INTERVAL=2;UNTIL=20271120T000000Z",
    "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
    "FREQ=YEARLY",
];
/** The evenings before daylight saving time starts or ends in Berlin and Los Angeles, and an ordinary one. */
const BASE_TIMES = ["2027-01-29", "2027-03-13", "2027-03-27", "2027-10-30", "2027-11-06"].map((day) =>
    Date.parse(`${day}T22:00Z`),
);
const BERLIN_SERIES = buildEvent({
    start: "2027-03-27T08:00Z",
    timeZone: "Europe/Berlin",
    recurrenceRule: "FREQ=DAILY;COUNT=2",
});

function formatCalendar(events) {
    return runTaskSync(createFormatTask(events, new Date("2027-03-12T09:00Z")));
}

/** Ids are new after an import, so occurrences are compared without them. */
function listComparableOccurrences(events) {
    return expandOccurrences(events, YEAR_2027.start, YEAR_2027.end)
        .map((occurrence) => JSON.stringify({ ...occurrence, eventId: undefined, occurrenceKey: undefined }))
        .sort();
}

/** Returns `series` with one of `exceptions` applied to each of its first occurrences. */
function applyExceptions(series, exceptions) {
    const occurrences = expandOccurrences([series], YEAR_2027.start, YEAR_2027.end).slice(0, exceptions.length);
    const statuses = {};
    const overrides = new Map();
    for (const [index, { occurrenceKey }] of occurrences.entries()) {
        const moved = { ...moveEvent(series, Date.parse(occurrenceKey) + 2000 * MINUTE_MS), title: "Changed" };
        const key = exceptions[index] === "added" ? moved.start : occurrenceKey;
        if (["moved", "added"].includes(exceptions[index])) overrides.set(key, createOverride(series, key, moved));
        else statuses[key] = exceptions[index];
    }
    return [{ ...series, completed: false, statuses }, ...overrides.values()];
}

const eventGroup = fc
    .record({
        baseTime: fc.constantFrom(...BASE_TIMES),
        startHalfHours: fc.nat(30),
        durationHalfHours: fc.nat(100),
        exceptions: fc.array(fc.constantFrom("cancelled", "completed", "moved", "added"), { maxLength: 4 }),
        allDay: fc.boolean(),
        completed: fc.boolean(),
        title: fc.string({ unit: "grapheme", maxLength: 40 }).map((text) => `a${text}z`),
        category: fc.constantFrom(...EVENT_CATEGORIES),
        priority: fc.constantFrom(...EVENT_PRIORITIES),
        timeZone: fc.constantFrom("UTC", ...TIME_ZONES),
        recurrenceRule: fc.constantFrom(null, ...RULES),
    })
    .map(({ baseTime, startHalfHours, durationHalfHours, exceptions, ...fields }) => {
        const formatTime = (halfHours) => formatEventTime(baseTime + halfHours * 30 * MINUTE_MS, fields.allDay);
        const event = buildEvent({
            ...fields,
            start: formatTime(startHalfHours),
            end: formatTime(startHalfHours + durationHalfHours),
        });
        return event.recurrenceRule ? applyExceptions(event, exceptions) : [event];
    });

test.each(TIME_ZONES)("exporting and importing in %s gives the same occurrences", (timeZone) => {
    setTimeZone(timeZone);

    fc.assert(
        fc.property(fc.array(eventGroup, { maxLength: 6 }), (groups) => {
            const { events } = parseCalendarFile(formatCalendar(groups.flat()));

            expect(listComparableOccurrences(events)).toEqual(listComparableOccurrences(groups.flat()));
        }),
    );
});

test.each([
    { notes: " a,b;c\\n\nBEGIN:VEVENT\nEND:VCALENDAR\n\n", title: "END:VEVENT" },
    { reminderMin: 0, sound: false, vibrate: false },
    { reminderMin: 1440, allDay: true },
    { reminderMin: 5, allDay: true },
])("%j survives a round trip", (fields) => {
    expect(parseCalendarFile(formatCalendar([buildEvent(fields)]))).toMatchObject({ events: [fields], skipped: [] });
});

test("a carriage return in the notes cannot start a property", () => {
    expect(formatCalendar([buildEvent({ notes: "a\rSTATUS:CANCELLED" })])).toContain(
        "DESCRIPTION:a\\nSTATUS:CANCELLED",
    );
});

test("no line is longer than 75 octets", () => {
    const lines = formatCalendar([buildEvent({ title: "周🎉".repeat(60), notes: "a".repeat(500) })]).split("\r\n");

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});

test("ical.js expands an exported series to the same instants", () => {
    const calendar = ICAL.Component.fromString(formatCalendar([BERLIN_SERIES]));
    const iterator = new ICAL.Event(calendar.getFirstSubcomponent("vevent")).iterator();

    const starts = [iterator.next().toJSDate(), iterator.next().toJSDate()];

    expect(starts).toEqual([new Date("2027-03-27T08:00Z"), new Date("2027-03-28T07:00Z")]);
});

test("a series that starts in the second pass of a repeated hour keeps its times", () => {
    const series = { ...BERLIN_SERIES, start: "2027-10-31T01:30:00.000Z", end: "2027-10-31T02:30:00.000Z" };

    expect(expandCalendarText(formatCalendar([series]))).toMatchObject([
        { start: "2027-10-31T01:30:00.000Z", end: "2027-10-31T02:30:00.000Z" },
        { start: "2027-11-01T01:30:00.000Z", end: "2027-11-01T02:30:00.000Z" },
    ]);
});
