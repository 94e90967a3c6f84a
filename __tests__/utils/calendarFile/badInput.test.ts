import fc from "fast-check";

import {
    buildCalendar,
    buildComponent,
    buildVevent,
    FIXTURE_NAMES,
    readCalendarFixture,
} from "@/test/builders/calendarFiles";
import { YEAR_2027 } from "@/test/calendarFiles";
import { parseCalendarFile } from "@/utils/calendarFile";
import { CalendarFileError } from "@/utils/calendarFile/errors";
import { listStatusRows } from "@/utils/calendarFile/statuses";
import { eventRowSchema } from "@/utils/eventRows";
import { occurrenceStatusSchema } from "@/utils/events";
import { expandOccurrences } from "@/utils/recurrence";

const EARLIER_EVENT = buildVevent("UID:earlier", "SUMMARY:Earlier");
const LATER_EVENT = buildVevent("UID:later", "SUMMARY:Later");

test.each([
    ["an unreadable start", buildVevent("DTSTART:tomorrow"), "invalidTime"],
    ["30 February", buildVevent("DTSTART:20270230T090000Z"), "invalidTime"],
    ["the month 13", buildVevent("DTSTART:20271301T090000Z"), "invalidTime"],
    ["the minute 60", buildVevent("DTSTART:20270301T096000Z"), "invalidTime"],
    ["the hour 25", buildVevent("DTSTART:20270301T250000Z"), "invalidTime"],
    ["the year 9999", buildVevent("DTEND:99991231T000000Z"), "invalidTime"],
    ["no start", buildVevent("DTSTART:"), "invalidTime"],
    ["an unreadable duration", buildVevent("DURATION:1 hour"), "invalidTime"],
    ["an end before its start", buildVevent("DTEND:20270301T080000Z"), "endBeforeStart"],
    ["an unknown zone", buildVevent("DTSTART;TZID=Mars/Olympus:20270301T090000"), "unknownTimeZone"],
    ["an ambiguous zone", buildVevent("DTSTART;TZID=CST:20270301T090000"), "unknownTimeZone"],
    ["an unknown frequency", buildVevent("RRULE:FREQ=SOMETIMES"), "unsupportedRule"],
    ["an interval of 0", buildVevent("RRULE:FREQ=DAILY;INTERVAL=0"), "unsupportedRule"],
    ["a count of a billion", buildVevent("RRULE:FREQ=DAILY;COUNT=1000000000"), "unsupportedRule"],
    ["an EXRULE", buildVevent("RRULE:FREQ=DAILY", "EXRULE:FREQ=WEEKLY"), "unsupportedRule"],
    ["a RANGE", buildVevent("RECURRENCE-ID;RANGE=THISANDFUTURE:20270301T090000Z"), "unsupportedRule"],
    ["an unclosed quote", buildVevent('DTSTART;TZID="Europe/Berlin:20270301T090000'), "malformed"],
    ["no END line", buildVevent().replace("END:VEVENT", ""), "malformed"],
    ["no BEGIN line", buildVevent().replace("BEGIN:VEVENT", ""), "malformed"],
    ["the type VTODO", buildComponent("VTODO", "SUMMARY:Review"), "notEvent"],
])("a component with %s is reported and the rest are read", (_problem, component, reason) => {
    expect(parseCalendarFile(buildCalendar(EARLIER_EVENT, component, LATER_EVENT))).toMatchObject({
        events: [{ title: "Earlier" }, { title: "Later" }],
        skipped: [{ title: "Review", reason }],
    });
});

test("a second copy of an event is reported", () => {
    expect(parseCalendarFile(buildCalendar(LATER_EVENT, LATER_EVENT)).skipped).toEqual([
        { title: "Later", reason: "duplicate" },
    ]);
});

test("notes over 20,000 characters are shortened and reported", () => {
    expect(parseCalendarFile(buildCalendar(buildVevent(`DESCRIPTION:${"a".repeat(20_001)}`)))).toMatchObject({
        events: [{ notes: `${"a".repeat(19_999)}…` }],
        skipped: [{ title: "Review", reason: "longNotes" }],
    });
});

test("a truncated file gives its complete events and a report", () => {
    const text = buildCalendar(EARLIER_EVENT, LATER_EVENT);

    expect(parseCalendarFile(text.slice(0, text.indexOf("Later")))).toMatchObject({
        events: [{ title: "Earlier" }],
        skipped: [{ reason: "truncatedFile" }],
    });
});

test("two calendars in one file are both read", () => {
    expect(parseCalendarFile(buildCalendar(EARLIER_EVENT) + buildCalendar(LATER_EVENT)).events).toHaveLength(2);
});

test.each([
    ["is empty", "", "notCalendar"],
    ["is a web page", "<!doctype html><title>Sign in</title>", "notCalendar"],
    ["is a contact card", buildComponent("VCARD", "FN:Team lead"), "notCalendar"],
    ["is over 25 MB", buildCalendar("X".repeat(25 * 1024 * 1024)), "tooLarge"],
    ["repeats every second for ever", buildCalendar(buildVevent("RRULE:FREQ=SECONDLY")), "unboundedRule"],
])("a file that %s is refused", (_problem, text, reason) => {
    expect(() => parseCalendarFile(text)).toThrow(expect.objectContaining({ reason }));
});

test("a damaged file gives events that can be stored and expanded, or a CalendarFileError", () => {
    const fixtures = FIXTURE_NAMES.map(readCalendarFixture);
    const insertion = fc.oneof(
        fc.string({ unit: "binary", maxLength: 3 }),
        fc.constantFrom(...'09-:;,=/"\\\n TZ'),
        fc
            .constantFrom(...fixtures.flatMap((text) => text.split("\n")), "RDATE:20270101/P9D")
            .map((line) => `\n${line}\n`),
    );
    const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(4), insertion), { minLength: 1, maxLength: 12 });

    function applyEdit(text, [position, deletedLength, insertedText]) {
        const index = position % text.length;
        return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
    }

    fc.assert(
        fc.property(fc.constantFrom(...fixtures), edits, (fixture, editList) => {
            try {
                const { events } = parseCalendarFile(editList.reduce(applyEdit, fixture));
                eventRowSchema.array().parse(events);
                occurrenceStatusSchema.array().parse(events.flatMap(listStatusRows));
                expandOccurrences(events, YEAR_2027.start, YEAR_2027.end);
            } catch (error) {
                expect(error).toBeInstanceOf(CalendarFileError);
            }
        }),
        { numRuns: 500 },
    );
});
