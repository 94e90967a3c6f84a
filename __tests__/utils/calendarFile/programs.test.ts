import { FIXTURE_NAMES, readCalendarFixture } from "@/test/builders/calendarFiles";
import { expandCalendarText } from "@/test/calendarFiles";

function listOccurrenceRows(text) {
    return expandCalendarText(text).map(({ title, start, end }) => [title, start.slice(5, 16), end.slice(5, 16)]);
}

test("reads a file in Outlook's style", () => {
    expect(listOccurrenceRows(readCalendarFixture("outlook"))).toEqual([
        ["Weekly planning", "03-01T09:00", "03-01T10:00"],
        ["Weekly planning", "03-09T13:00", "03-09T14:00"],
        ["Vendor call", "03-10T14:00", "03-10T14:30"],
        ["Vendor call", "03-17T13:00", "03-17T13:30"],
        ["Offsite", "03-18", "03-19"],
        ["Weekly planning", "03-29T08:00", "03-29T09:00"],
    ]);
});

test("reads a file in Google Calendar's style", () => {
    expect(listOccurrenceRows(readCalendarFixture("google"))).toEqual([
        ["周会", "03-02T07:00", "03-02T08:00"],
        ["Guest talk", "03-04T02:00", "03-04T03:00"],
        ["周会（改期）", "03-10T08:00", "03-10T09:00"],
    ]);
});

test("reads a file in Apple Calendar's style", () => {
    expect(listOccurrenceRows(readCalendarFixture("apple"))).toEqual([
        ["Lunch at the café", "03-14T19:00", "03-14T20:00"],
        ["Work anniversary", "03-20", "03-20"],
    ]);
});

describe.each(FIXTURE_NAMES)("the %s file gives the same occurrences", (name) => {
    test.each([
        ["a byte-order mark", (text) => `\ufeff${text}`],
        ["CRLF", (text) => text.replaceAll("\n", "\r\n")],
        ["CR", (text) => text.replaceAll("\n", "\r")],
        ["blank lines", (text) => `\n${text.replaceAll("\n", "\n\n")}`],
        ["no final newline", (text) => text.trimEnd()],
        ["trailing spaces", (text) => text.replace(/\n(?![ \t])/g, "  \n")],
        ["lower-case names", (text) => text.replace(/^[A-Z-]+[;:]/gm, (head) => head.toLowerCase())],
    ])("with %s", (_form, transformText) => {
        const text = readCalendarFixture(name);

        expect(listOccurrenceRows(transformText(text))).toEqual(listOccurrenceRows(text));
    });
});
