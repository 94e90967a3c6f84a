import { setOccurrenceCompleted } from "@/api/events/completion";
import { deleteEvent, deleteOccurrence, restoreDeletion } from "@/api/events/delete";
import { selectEvents, upsertEvents } from "@/api/events/rows";
import { saveEvent } from "@/api/events/save";
import { buildEvent } from "@/test/builders/events";
import { editOccurrence, findReference, listStarts, listYearOccurrences } from "@/test/eventQueries";
import { createTestServices, type TestServices } from "@/test/services";
import { TIME_ZONES } from "@/test/timeZones";
import { EDIT_SCOPES, type EditScope } from "@/utils/events";

let services: TestServices;

async function deleteOnDay(dayKey: string, scope: EditScope) {
    return (await deleteOccurrence(services, { ...(await findReference(services, dayKey)), scope }))!;
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(async () => {
        services = await createTestServices({ timeZone });
        await saveEvent(
            services,
            buildEvent({ id: "series", start: "2027-03-01T10:00", recurrenceRule: "FREQ=WEEKLY;COUNT=4" }),
        );
        await editOccurrence(services, "2027-03-15", "this", { start: "2027-03-16T10:00" });
        await setOccurrenceCompleted(services, { ...(await findReference(services, "2027-03-08")), completed: true });
    });

    test.each([
        ["2027-03-08", "this", ["03-01 10:00", "03-16 10:00", "03-22 10:00"]],
        ["2027-03-16", "this", ["03-01 10:00", "03-08 10:00", "03-22 10:00"]],
        ["2027-03-08", "following", ["03-01 10:00"]],
        ["2027-03-01", "following", []],
        ["2027-03-08", "all", []],
    ] as const)("deleting on %s with scope %s leaves %j", async (dayKey, scope, expected) => {
        await deleteOnDay(dayKey, scope);

        expect(await listStarts(services)).toEqual(expected);
    });

    test.each(EDIT_SCOPES)("undoing a deletion with scope %s restores completions and overrides", async (scope) => {
        const expected = await listYearOccurrences(services);

        await restoreDeletion(services, await deleteOnDay("2027-03-08", scope));

        expect(await listYearOccurrences(services)).toEqual(expected);
    });

    test("undo keeps an edit made after the deletion", async () => {
        const deletion = await deleteOnDay("2027-03-22", "following");
        await editOccurrence(services, "2027-03-01", "all", { title: "New" });

        await restoreDeletion(services, deletion);

        expect(await listStarts(services, ({ title }) => title === "New")).toHaveLength(4);
    });

    test("undo restores nothing into a series that has since been deleted", async () => {
        const deletion = await deleteOnDay("2027-03-16", "this");
        await deleteEvent(services, "series");

        await restoreDeletion(services, deletion);

        expect(await listStarts(services)).toEqual([]);
    });

    test("deleting the last remaining occurrence deletes the series", async () => {
        await deleteOnDay("2027-03-01", "this");

        await deleteOnDay("2027-03-08", "following");

        expect(await services.database.read((db) => selectEvents(db))).toEqual([]);
    });

    test("undoing the deletion of the last remaining occurrence restores only that one", async () => {
        for (const dayKey of ["2027-03-01", "2027-03-08", "2027-03-22"]) await deleteOnDay(dayKey, "this");

        await restoreDeletion(services, await deleteOnDay("2027-03-16", "this"));

        expect(await listStarts(services)).toEqual(["03-16 10:00"]);
    });

    test("deleting from the start onwards keeps an imported occurrence before the start", async () => {
        const earlier = buildEvent({ start: "2027-02-22T10:00", seriesId: "series" });
        await services.database.write((db) => upsertEvents(db, [{ ...earlier, recurrenceId: earlier.start }]));

        await deleteOnDay("2027-03-01", "following");

        expect(await listStarts(services)).toEqual(["02-22 10:00"]);
    });

    test("deleting a missing event has nothing to undo", async () => {
        expect(await deleteEvent(services, "missing")).toBeUndefined();
    });
});
