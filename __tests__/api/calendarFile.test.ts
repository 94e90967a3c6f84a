import { createCalendarFile, previewCalendarFile } from "@/api/calendarFile";
import { listOccurrences } from "@/api/events/occurrences";
import { selectEvents } from "@/api/events/rows";
import { saveEvent, saveOccurrence } from "@/api/events/save";
import {
    buildCalendar,
    buildComponent,
    buildLargeCalendar,
    buildVevent,
    readCalendarFixture,
} from "@/test/builders/calendarFiles";
import { buildEvent } from "@/test/builders/events";
import { importCalendarText, YEAR_2027 } from "@/test/calendarFiles";
import { createTestServices } from "@/test/services";

let services;

beforeEach(async () => {
    services = await createTestServices();
});

function listEvents() {
    return services.database.read((db) => selectEvents(db));
}

describe("import", () => {
    test("new events get the chosen category", async () => {
        await importCalendarText(services, buildCalendar(buildVevent()), "personal");

        expect(await listEvents()).toMatchObject([{ title: "Review", category: "personal" }]);
    });

    test("a series counts as one event", async () => {
        expect(await importCalendarText(services, readCalendarFixture("outlook"))).toEqual({
            added: 3,
            updated: 0,
            removed: 0,
        });
    });

    test("an alarm schedules a reminder", async () => {
        const alarm = buildComponent("VALARM", "ACTION:DISPLAY", "TRIGGER:-PT15M");

        await importCalendarText(services, buildCalendar(buildVevent("DTSTART:20270313T090000Z", alarm)));

        expect(services.notifier.getPendingNotifications()).toMatchObject([{ fireAt: "2027-03-13T08:45:00.000Z" }]);
    });

    test("a file over 25 MB is refused without being read", async () => {
        const file = { name: "large.ics", sizeBytes: 25 * 1024 * 1024 + 1, readText: jest.fn() };

        await expect(previewCalendarFile(services, file)).rejects.toMatchObject({ reason: "tooLarge" });
        expect(file.readText).not.toHaveBeenCalled();
    });

    test("progress is reported after each batch", async () => {
        const onProgress = jest.fn();

        await importCalendarText(services, buildLargeCalendar(125), "meeting", onProgress);

        expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
    });

    test("timers run while a file is parsed", async () => {
        const onTimeout = jest.fn();
        services.filePicker.setNextFile("work.ics", buildCalendar(...Array(200).fill(buildVevent())));
        setTimeout(onTimeout, 0);

        await previewCalendarFile(services, await services.filePicker.pickFile());

        expect(onTimeout).toHaveBeenCalled();
    });

    test("a failure after the first batch changes nothing", async () => {
        await importCalendarText(services, buildCalendar(buildVevent("UID:event-0", "SUMMARY:Original")));
        const fillDisk = () => (services.connection.failingStatements = /^insert/);

        await expect(importCalendarText(services, buildLargeCalendar(250), "meeting", fillDisk)).rejects.toThrow();

        expect(await listEvents()).toMatchObject([{ title: "Original" }]);
    });
});

describe("export", () => {
    test("an empty calendar gives no file", async () => {
        expect(await createCalendarFile(services)).toBeNull();
    });

    test("the file is named after the day", async () => {
        await saveEvent(services, buildEvent());

        expect(await createCalendarFile(services)).toMatchObject({
            name: "worthwhile-calendar-2027-03-12.ics",
            mimeType: "text/calendar",
        });
    });

    test("the file has every event of a calendar of several pages", async () => {
        await importCalendarText(services, buildLargeCalendar(600));

        expect((await createCalendarFile(services)).content.match(/BEGIN:VEVENT/g)).toHaveLength(600);
    });

    test("importing the file on the same phone changes nothing", async () => {
        const series = await saveEvent(services, buildEvent({ recurrenceRule: "FREQ=DAILY;COUNT=3" }));
        await saveOccurrence(services, {
            event: { ...series, title: "Changed" },
            occurrenceKey: series.start,
            scope: "this",
        });
        await importCalendarText(services, readCalendarFixture("outlook") + readCalendarFixture("google"));
        const occurrences = await listOccurrences(services, YEAR_2027);

        await importCalendarText(services, (await createCalendarFile(services)).content, "break");

        expect(await listOccurrences(services, YEAR_2027)).toEqual(occurrences);
    });
});
