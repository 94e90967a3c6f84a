import { setOccurrenceCompleted } from "@/api/events/completion";
import { deleteOccurrence } from "@/api/events/delete";
import { getOccurrenceEvent } from "@/api/events/occurrences";
import { upsertEvents } from "@/api/events/rows";
import { saveEvent } from "@/api/events/save";
import { buildEvent } from "@/test/builders/events";
import { editOccurrence, findReference, listStarts, listYearOccurrences } from "@/test/eventQueries";
import { createTestServices, type TestServices } from "@/test/services";
import { TIME_ZONES } from "@/test/timeZones";

let services: TestServices;

/** By default, the Mondays 03-01, 03-08, 03-15 and 03-22 at 10:00. */
function saveSeries(recurrenceRule = "FREQ=WEEKLY;BYDAY=MO;COUNT=4", start = "2027-03-01T10:00") {
    return saveEvent(services, buildEvent({ title: "Old", start, recurrenceRule }));
}

async function completeOccurrence(dayKey: string) {
    await setOccurrenceCompleted(services, { ...(await findReference(services, dayKey)), completed: true });
}

async function listTitles() {
    return (await listYearOccurrences(services)).map(({ title }) => title);
}

async function listDates() {
    return (await listStarts(services)).map((start) => start.slice(0, 5)).join(" ");
}

function listCompletedStarts() {
    return listStarts(services, ({ completed }) => completed);
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(async () => {
        services = await createTestServices({ timeZone });
    });

    test("a new series starts on the first day that its rule selects", async () => {
        await saveSeries("FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;COUNT=2", "2027-03-12T10:00");

        expect(await listStarts(services)).toEqual(["03-15 10:00", "03-29 10:00"]);
    });

    test("saving a new series twice gives the same occurrences", async () => {
        await saveEvent(services, await saveSeries("FREQ=WEEKLY;BYDAY=MO;COUNT=2", "2027-03-12T10:00"));

        expect(await listStarts(services)).toEqual(["03-15 10:00", "03-22 10:00"]);
    });

    test("each occurrence is completed separately", async () => {
        await saveSeries();

        await completeOccurrence("2027-03-08");

        expect(await listCompletedStarts()).toEqual(["03-08 10:00"]);
    });

    test.each([
        ["this", ["Old", "New", "Old", "Old"]],
        ["following", ["Old", "New", "New", "New"]],
        ["all", ["New", "New", "New", "New"]],
    ] as const)("renaming the second occurrence with scope %s gives %j", async (scope, expected) => {
        await saveSeries();

        await editOccurrence(services, "2027-03-08", scope, { title: "New" });

        expect(await listTitles()).toEqual(expected);
    });

    test.each([
        ["this", ["03-01 10:00", "03-08 10:00", "03-16 23:30", "03-22 10:00"]],
        ["following", ["03-01 10:00", "03-08 10:00", "03-16 23:30", "03-23 23:30"]],
        ["all", ["03-02 23:30", "03-09 23:30", "03-16 23:30", "03-23 23:30"]],
    ] as const)("moving the third occurrence with scope %s gives %j", async (scope, expected) => {
        await saveSeries();

        await editOccurrence(services, "2027-03-15", scope, { start: "2027-03-16T23:30" });

        expect(await listStarts(services)).toEqual(expected);
    });

    test.each(["this", "following", "all"] as const)(
        "saving as completed with scope %s completes one occurrence",
        async (scope) => {
            await saveSeries();

            await editOccurrence(services, "2027-03-08", scope, { completed: true });

            expect(await listCompletedStarts()).toEqual(["03-08 10:00"]);
        },
    );

    test.each([
        ["FREQ=WEEKLY;BYDAY=MO,WE;COUNT=4", "03-10", "03-11", "03-01 03-04 03-08 03-11"],
        ["FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;COUNT=3", "03-15", "03-12", "02-26 03-12 03-26"],
        ["FREQ=MONTHLY;BYMONTHDAY=1;COUNT=3", "04-01", "03-30", "02-28 03-30 04-30"],
        ["FREQ=WEEKLY;UNTIL=20270315", "03-08", "03-09", "03-02 03-09 03-16"],
        ["FREQ=MONTHLY;BYDAY=1MO;COUNT=3", "04-05", "04-06", "03-01 04-06 05-03"],
    ])("moving all of %s from %s to %s gives %s", async (rule, source, target, expected) => {
        await saveSeries(rule);

        await editOccurrence(services, `2027-${source}`, "all", { start: `2027-${target}T10:00` });

        expect(await listDates()).toBe(expected);
    });

    test("a series for the 30th stays on the 30th when its time is edited on February 28", async () => {
        await saveSeries("FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;COUNT=3", "2027-01-30T10:00");

        await editOccurrence(services, "2027-02-28", "following", { start: "2027-02-28T11:00" });

        expect(await listStarts(services)).toEqual(["01-30 10:00", "02-28 11:00", "03-30 11:00"]);
    });

    test.each([
        ["all", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;COUNT=2", "03-08 03-22"],
        ["all", "FREQ=WEEKLY;BYDAY=MO,TH;COUNT=4", "03-01 03-04 03-08 03-11"],
        ["all", null, "03-08"],
        ["following", "FREQ=DAILY;COUNT=4", "03-01 03-08 03-09 03-10"],
        ["following", "FREQ=WEEKLY;BYDAY=TH;COUNT=2", "03-01 03-11 03-18"],
        ["following", null, "03-01 03-08"],
    ] as const)("changing the rule on 03-08 with scope %s to %s gives %s", async (scope, recurrenceRule, expected) => {
        await saveSeries();

        await editOccurrence(services, "2027-03-08", scope, { recurrenceRule });

        expect(await listDates()).toBe(expected);
    });

    test.each([
        ["all", { start: "2027-03-09T15:00" }, "03-16 15:00"],
        ["following", { start: "2027-03-08T15:00" }, "03-15 15:00"],
        ["all", { allDay: true, start: "2027-03-08" }, "03-15"],
    ] as const)("a completion follows its occurrence when %s are moved to %j", async (scope, changes, expected) => {
        await saveSeries();
        await completeOccurrence("2027-03-15");

        await editOccurrence(services, "2027-03-08", scope, changes);

        expect(await listCompletedStarts()).toEqual([expected]);
    });

    test("a deleted occurrence stays deleted when the series moves", async () => {
        await saveSeries();
        await deleteOccurrence(services, { ...(await findReference(services, "2027-03-15")), scope: "this" });

        await editOccurrence(services, "2027-03-01", "all", { start: "2027-03-02T15:00" });

        expect(await listDates()).toBe("03-02 03-09 03-23");
    });

    test.each(["FREQ=WEEKLY;BYDAY=TH;COUNT=2", null])(
        "a completed occurrence stays when rule %s omits it",
        async (recurrenceRule) => {
            await saveSeries();
            await completeOccurrence("2027-03-01");

            await editOccurrence(services, "2027-03-08", "all", { recurrenceRule });

            expect(await listCompletedStarts()).toEqual(["03-01 10:00"]);
        },
    );

    test("an occurrence with its own notes stays when the new rule omits it", async () => {
        await saveSeries();
        await editOccurrence(services, "2027-03-15", "this", { priority: "high" });
        await editOccurrence(services, "2027-03-22", "this", { notes: "Agenda" });

        await editOccurrence(services, "2027-03-01", "all", { recurrenceRule: "FREQ=WEEKLY;BYDAY=MO;COUNT=2" });

        expect(await listDates()).toBe("03-01 03-08 03-22");
    });

    test("a renamed occurrence moves with the series and a moved one does not", async () => {
        await saveSeries();
        await editOccurrence(services, "2027-03-08", "this", { title: "New" });
        await editOccurrence(services, "2027-03-15", "this", { start: "2027-03-16T08:00" });

        await editOccurrence(services, "2027-03-01", "all", { start: "2027-03-01T15:00" });

        expect(await listStarts(services)).toEqual(["03-01 15:00", "03-08 15:00", "03-16 08:00", "03-22 15:00"]);
    });

    test("renaming all from a moved occurrence moves nothing", async () => {
        await saveSeries();
        await editOccurrence(services, "2027-03-08", "this", { start: "2027-03-09T08:00" });

        await editOccurrence(services, "2027-03-09", "all", { title: "New" });

        expect(await listStarts(services, ({ title }) => title === "New")).toEqual([
            "03-01 10:00",
            "03-09 08:00",
            "03-15 10:00",
            "03-22 10:00",
        ]);
    });

    test("new notes for all do not overwrite another occurrence's own notes", async () => {
        await saveSeries();
        await editOccurrence(services, "2027-03-08", "this", { notes: "Minutes" });

        await editOccurrence(services, "2027-03-15", "all", { notes: "Room 4" });

        expect((await getOccurrenceEvent(services, await findReference(services, "2027-03-08")))?.notes).toBe(
            "Minutes",
        );
    });

    test("renaming all from a renamed occurrence renames it too", async () => {
        await saveSeries();
        await editOccurrence(services, "2027-03-08", "this", { title: "Special" });

        await editOccurrence(services, "2027-03-08", "all", { title: "New" });

        expect(await listTitles()).toEqual(["New", "New", "New", "New"]);
    });

    test("an occurrence that the rule does not generate can be edited with the following ones", async () => {
        const series = await saveSeries("FREQ=WEEKLY;BYDAY=MO;COUNT=2");
        const added = buildEvent({ title: "Old", start: "2027-03-04T10:00", seriesId: series.id });
        await services.database.write((db) => upsertEvents(db, [{ ...added, recurrenceId: added.start }]));

        await editOccurrence(services, "2027-03-04", "following", { start: "2027-03-04T11:00" });

        expect(await listStarts(services)).toEqual(["03-01 10:00", "03-04 11:00", "03-08 11:00"]);
    });
});

test("a series from another zone becomes all-day on the date that the editor shows", async () => {
    services = await createTestServices({ timeZone: "Asia/Shanghai" });
    const recurrenceRule = "FREQ=WEEKLY;BYDAY=MO;COUNT=2";
    await saveEvent(
        services,
        buildEvent({ start: "2027-03-02T09:00", timeZone: "America/Los_Angeles", recurrenceRule }),
    );

    await editOccurrence(services, "2027-03-09", "all", { allDay: true, start: "2027-03-09" });

    expect(await listStarts(services)).toEqual(["03-02", "03-09"]);
});

test("a rule edited on the day that skips the series' time keeps that time", async () => {
    services = await createTestServices({ timeZone: "Europe/Berlin" });
    await saveSeries("FREQ=DAILY;COUNT=2", "2027-03-27T02:30");

    await editOccurrence(services, "2027-03-28", "all", { recurrenceRule: "FREQ=DAILY;COUNT=3" });

    expect(await listStarts(services)).toEqual(["03-27 02:30", "03-28 03:30", "03-29 02:30"]);
});

test("a series split on the day that skips its time keeps that time", async () => {
    services = await createTestServices({ timeZone: "Europe/Berlin" });
    await saveSeries("FREQ=DAILY;COUNT=3", "2027-03-27T02:30");

    await editOccurrence(services, "2027-03-28", "following", { title: "New" });

    expect(await listStarts(services)).toEqual(["03-27 02:30", "03-28 03:30", "03-29 02:30"]);
});

test("an occurrence imported without its series loses that UID when it repeats", async () => {
    services = await createTestServices();
    await saveEvent(services, buildEvent({ uid: "imported", recurrenceId: "2027-03-11T10:00:00.000Z" }));

    await editOccurrence(services, "2027-03-12", "all", { recurrenceRule: "FREQ=WEEKLY" });

    expect((await getOccurrenceEvent(services, await findReference(services, "2027-03-19")))?.uid).toBeNull();
});

test("a failed write leaves the series unchanged", async () => {
    services = await createTestServices();
    await saveSeries();
    services.connection.failingStatements = /update "occurrence_statuses"/;

    await expect(editOccurrence(services, "2027-03-08", "following", { title: "New" })).rejects.toThrow();

    expect(await listTitles()).toEqual(["Old", "Old", "Old", "Old"]);
});
