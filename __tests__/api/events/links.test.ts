import { frogs } from "@/api/database/schema/frogs";
import { setOccurrenceCompleted } from "@/api/events/completion";
import { deleteOccurrence, restoreDeletion } from "@/api/events/delete";
import { saveEvent } from "@/api/events/save";
import { buildEvent } from "@/test/builders/events";
import { editOccurrence, findReference, listStarts } from "@/test/eventQueries";
import { createTestServices, type TestServices } from "@/test/services";
import { EDIT_SCOPES } from "@/utils/events";

/** Links a frog to the occurrence of 03-12, which is the second one if there is a `recurrenceRule`. */
async function createLinkedFrog(recurrenceRule: string | null = "FREQ=WEEKLY") {
    const services = await createTestServices({ timeZone: "Europe/Berlin" });
    await saveEvent(
        services,
        buildEvent({ start: recurrenceRule ? "2027-03-05T10:00" : "2027-03-12T10:00", recurrenceRule }),
    );
    const reference = await findReference(services, "2027-03-12");
    const frog = { id: "frog", period: "day", periodKey: "2027-03-12", slot: 1, text: "Review", done: false } as const;
    await services.database.write((db) => db.insert(frogs).values({ ...frog, ...reference }));
    return { services, reference };
}

function getFrog(services: TestServices) {
    return services.database.read((db) => db.select().from(frogs).get());
}

test.each([null, "FREQ=WEEKLY"])("completing an occurrence of rule %s completes its frog", async (recurrenceRule) => {
    const { services, reference } = await createLinkedFrog(recurrenceRule);

    await setOccurrenceCompleted(services, { ...reference, completed: true });

    expect((await getFrog(services))?.done).toBe(true);
});

test("completing another occurrence leaves the frog open", async () => {
    const { services } = await createLinkedFrog();

    await setOccurrenceCompleted(services, { ...(await findReference(services, "2027-03-19")), completed: true });

    expect((await getFrog(services))?.done).toBe(false);
});

describe.each(EDIT_SCOPES)("with scope %s", (scope) => {
    test("saving the occurrence as completed completes its frog", async () => {
        const { services } = await createLinkedFrog();

        await editOccurrence(services, "2027-03-12", scope, { completed: true });

        expect((await getFrog(services))?.done).toBe(true);
    });

    test("the frog follows its moved occurrence", async () => {
        const { services } = await createLinkedFrog();

        await editOccurrence(services, "2027-03-12", scope, { start: "2027-03-13T15:00" });

        expect(await getFrog(services)).toMatchObject(await findReference(services, "2027-03-13"));
    });

    test("deleting the occurrence keeps the frog's text and done state", async () => {
        const { services, reference } = await createLinkedFrog();
        await setOccurrenceCompleted(services, { ...reference, completed: true });

        await deleteOccurrence(services, { ...reference, scope });

        expect(await getFrog(services)).toMatchObject({
            text: "Review",
            done: true,
            eventId: null,
            occurrenceKey: null,
        });
    });

    test("undoing the deletion restores the link", async () => {
        const { services, reference } = await createLinkedFrog();

        await restoreDeletion(services, (await deleteOccurrence(services, { ...reference, scope }))!);

        expect(await getFrog(services)).toMatchObject(reference);
    });
});

test("a frog that was ticked before the undo completes the restored occurrence", async () => {
    const { services, reference } = await createLinkedFrog();
    const deletion = await deleteOccurrence(services, { ...reference, scope: "all" });
    await services.database.write((db) => db.update(frogs).set({ done: true }));

    await restoreDeletion(services, deletion!);

    expect(await listStarts(services, ({ completed }) => completed)).toEqual(["03-12 10:00"]);
});

test.each([
    [null, "FREQ=DAILY"],
    ["FREQ=WEEKLY", null],
])("the frog stays linked when rule %s becomes %s", async (previousRule, recurrenceRule) => {
    const { services } = await createLinkedFrog(previousRule);

    await editOccurrence(services, "2027-03-12", "all", { recurrenceRule });

    expect(await getFrog(services)).toMatchObject(await findReference(services, "2027-03-12"));
});

test("the frog is unlinked when the new rule omits its occurrence", async () => {
    const { services } = await createLinkedFrog();

    await editOccurrence(services, "2027-03-05", "all", { recurrenceRule: "FREQ=WEEKLY;INTERVAL=2" });

    expect(await getFrog(services)).toMatchObject({ text: "Review", eventId: null, occurrenceKey: null });
});
