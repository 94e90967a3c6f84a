import { frogs } from "@/api/database/schema/frogs";
import { setOccurrenceCompleted } from "@/api/events/completion";
import { getOccurrenceEvent, listOccurrences } from "@/api/events/occurrences";
import { saveOccurrence } from "@/api/events/save";
import { buildCalendar, buildVevent } from "@/test/builders/calendarFiles";
import { buildFrog } from "@/test/builders/frogs";
import { importCalendarText, YEAR_2027 } from "@/test/calendarFiles";
import { createTestServices } from "@/test/services";

const WEEKLY_RULE = "RRULE:FREQ=WEEKLY;COUNT=3";
const SERIES = buildVevent(WEEKLY_RULE);
const LATER_SERIES = buildVevent(WEEKLY_RULE, "DTSTART:20270301T110000Z");
const MOVED_OCCURRENCE = buildVevent("RECURRENCE-ID:20270308T090000Z", "DTSTART:20270309T090000Z");

let services;

beforeEach(async () => {
    services = await createTestServices();
});

function importComponents(...components) {
    return importCalendarText(services, buildCalendar(...components));
}

async function listField(name) {
    return (await listOccurrences(services, YEAR_2027)).map((occurrence) => occurrence[name]);
}

async function listDays() {
    return (await listField("start")).map((start) => start.slice(5, 10));
}

async function getReference(index) {
    const { eventId, occurrenceKey } = (await listOccurrences(services, YEAR_2027))[index];
    return { eventId, occurrenceKey };
}

async function getNotes(index) {
    return (await getOccurrenceEvent(services, await getReference(index))).notes;
}

async function completeOccurrence(index) {
    await setOccurrenceCompleted(services, { ...(await getReference(index)), completed: true });
}

async function editOccurrence(index, changes, scope = "this") {
    const reference = await getReference(index);
    const event = { ...(await getOccurrenceEvent(services, reference)), ...changes };
    await saveOccurrence(services, { event, occurrenceKey: reference.occurrenceKey, scope });
}

describe("the schedule", () => {
    test("a series with a moved occurrence, imported twice, gives each occurrence once", async () => {
        await importComponents(SERIES, MOVED_OCCURRENCE);
        await importComponents(SERIES, MOVED_OCCURRENCE);

        expect(await listDays()).toEqual(["03-01", "03-09", "03-15"]);
    });

    test("events without a UID do not duplicate", async () => {
        const components = [buildVevent("UID:", "SUMMARY:First"), buildVevent("UID:", "SUMMARY:Second")];
        await importComponents(...components);

        await importComponents(...components);

        expect((await listField("title")).sort()).toEqual(["First", "Second"]);
    });

    test.each([
        ["moves an event", [buildVevent()], [buildVevent("DTSTART:20270305T090000Z")], ["03-05"]],
        ["keeps an event that it omits", [buildVevent()], [], ["03-01"]],
        ["removes a cancelled event", [buildVevent()], [buildVevent("STATUS:CANCELLED")], []],
        ["removes a cancelled series", [SERIES, MOVED_OCCURRENCE], [buildVevent("STATUS:CANCELLED")], []],
        ["moves an occurrence back", [SERIES, MOVED_OCCURRENCE], [SERIES], ["03-01", "03-08", "03-15"]],
        ["applies a lone override", [SERIES], [MOVED_OCCURRENCE], ["03-01", "03-09", "03-15"]],
        [
            "applies a lone cancellation",
            [SERIES],
            [buildVevent("RECURRENCE-ID:20270308T090000Z", "STATUS:CANCELLED")],
            ["03-01", "03-15"],
        ],
        ["adopts a lone override", [MOVED_OCCURRENCE], [SERIES, MOVED_OCCURRENCE], ["03-01", "03-09", "03-15"]],
        [
            "excludes a moved occurrence",
            [SERIES, MOVED_OCCURRENCE],
            [buildVevent(WEEKLY_RULE, "EXDATE:20270308T090000Z")],
            ["03-01", "03-15"],
        ],
        [
            "restores an excluded occurrence",
            [buildVevent(WEEKLY_RULE, "EXDATE:20270308T090000Z")],
            [SERIES],
            ["03-01", "03-08", "03-15"],
        ],
        [
            "drops an RDATE",
            [buildVevent("RDATE:20270303,20270304")],
            [buildVevent("RDATE:20270304")],
            ["03-01", "03-04"],
        ],
        ["makes a series single", [SERIES, MOVED_OCCURRENCE], [buildVevent()], ["03-01"]],
    ])("a second file %s", async (_effect, firstFile, secondFile, days) => {
        await importComponents(...firstFile);

        await importComponents(...secondFile);

        expect(await listDays()).toEqual(days);
    });
});

test.each([
    ["an override", MOVED_OCCURRENCE, ["03-01", "03-09", "03-15"]],
    ["a cancelled occurrence", buildVevent("RECURRENCE-ID:20270315T090000Z", "STATUS:CANCELLED"), ["03-01", "03-08"]],
    ["a cancelled series", buildVevent("STATUS:CANCELLED"), []],
])("%s reaches the later part of a series that the user split", async (_change, component, days) => {
    await importComponents(SERIES);
    await editOccurrence(1, { priority: "high" }, "following");

    await importComponents(component);

    expect(await listDays()).toEqual(days);
});

describe("what the user set", () => {
    test("an updated event keeps its completion, category, priority and reminder", async () => {
        const changes = { completed: true, category: "project", priority: "high", reminderMin: 5 };
        await importComponents(buildVevent());
        await editOccurrence(0, changes);

        await importComponents(buildVevent("SUMMARY:Renamed", "PRIORITY:9"));

        expect(await getOccurrenceEvent(services, await getReference(0))).toMatchObject({
            title: "Renamed",
            ...changes,
        });
    });

    test("notes added to the description stay", async () => {
        await importComponents(buildVevent("DESCRIPTION:Agenda"));
        await editOccurrence(0, { notes: "Agenda\nAsk about hiring" });

        await importComponents(buildVevent("DESCRIPTION:Agenda"));

        expect(await getNotes(0)).toBe("Agenda\nAsk about hiring");
    });

    test.each([
        ["Room 1", "Room 2", "Room 2"],
        ["Room 1", "", ""],
        ["Room 1\nAsk about hiring", "Room 2", "Room 2\n\nAsk about hiring"],
        ["Room 1, second floor", "Room 2", "Room 2\n\nRoom 1, second floor"],
        ["Ask about hiring", "Room 1", "Ask about hiring"],
    ])(
        "the notes %j and a description changed from Room 1 to %j give %j",
        async (notes, description, expectedNotes) => {
            await importComponents(buildVevent("DESCRIPTION:Room 1"));
            await editOccurrence(0, { notes });

            await importComponents(buildVevent(`DESCRIPTION:${description}`));

            expect(await getNotes(0)).toBe(expectedNotes);
        },
    );

    test.each(["this", "following", "all"])(
        "notes added with the scope %s survive two changes of the description",
        async (scope) => {
            await importComponents(buildVevent(WEEKLY_RULE, "DESCRIPTION:Room 1"));
            await editOccurrence(1, { notes: "Room 1\nAsk about hiring" }, scope);

            await importComponents(buildVevent(WEEKLY_RULE, "DESCRIPTION:Room 2"));
            await importComponents(buildVevent(WEEKLY_RULE, "DESCRIPTION:Room 3"));

            expect(await getNotes(1)).toBe("Room 3\n\nAsk about hiring");
        },
    );

    test("an occurrence with the user's notes stays when its series moves to another weekday", async () => {
        await importComponents(SERIES);
        await editOccurrence(0, { notes: "Ask about hiring" });

        await importComponents(buildVevent(WEEKLY_RULE, "DTSTART:20270302T090000Z"));

        expect(await listDays()).toEqual(["03-01", "03-02", "03-09", "03-16"]);
    });

    test("notes from a file that this app wrote survive a changed description", async () => {
        await importComponents(buildVevent("DESCRIPTION:Ask about hiring", "X-WORTHWHILE-CATEGORY:MEETING"));

        await importComponents(buildVevent("DESCRIPTION:Room 2"));

        expect(await getNotes(0)).toBe("Room 2\n\nAsk about hiring");
    });

    test("a description of 20,000 characters is shortened to keep the user's notes", async () => {
        await importComponents(buildVevent());
        await editOccurrence(0, { notes: "Hiring" });

        await importComponents(buildVevent(`DESCRIPTION:${"a".repeat(20_000)}`));

        expect(await getNotes(0)).toBe(`${"a".repeat(19_991)}…\n\nHiring`);
    });

    test.each([
        ["is unchanged", [SERIES]],
        ["moves to another time", [LATER_SERIES]],
        ["moves that occurrence", [SERIES, MOVED_OCCURRENCE]],
    ])("a completed occurrence stays completed if its series %s", async (_change, components) => {
        await importComponents(SERIES);
        await completeOccurrence(1);

        await importComponents(...components);

        expect(await listField("completed")).toEqual([false, true, false]);
    });

    test("a completed event that becomes a series completes its first occurrence", async () => {
        await importComponents(buildVevent());
        await completeOccurrence(0);

        await importComponents(SERIES);

        expect(await listField("completed")).toEqual([true, false, false]);
    });

    test.each([
        ["this", ["medium", "high", "medium"]],
        ["following", ["medium", "high", "high"]],
        ["all", ["high", "high", "high"]],
    ])("a priority set with the scope %s stays", async (scope, priorities) => {
        await importComponents(SERIES);
        await editOccurrence(1, { priority: "high" }, scope);

        await importComponents(SERIES, MOVED_OCCURRENCE);

        expect(await listField("priority")).toEqual(priorities);
    });

    test("a linked frog follows its occurrence to a new time", async () => {
        await importComponents(SERIES);
        const frog = buildFrog(await getReference(1));
        await services.database.write((db) => db.insert(frogs).values(frog));

        await importComponents(LATER_SERIES);

        expect(await services.database.read((db) => db.select().from(frogs))).toMatchObject([
            { eventId: frog.eventId, occurrenceKey: "2027-03-08T11:00:00.000Z" },
        ]);
    });
});
