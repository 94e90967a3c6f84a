import { saveEvent } from "@/api/events/save";
import {
    deleteChecklistItem,
    getChecklist,
    getLatestChecklistProgress,
    saveChecklist,
    saveChecklistItem,
} from "@/api/handover/checklists";
import { listVacationEvents } from "@/api/handover/vacationEvents";
import { buildEvent } from "@/test/builders/events";
import { buildChecklist, buildChecklistItem } from "@/test/builders/handover";
import { createTestServices } from "@/test/services";
import { TIME_ZONES } from "@/test/timeZones";

describe("checklists", () => {
    test("there is no latest progress without a checklist", async () => {
        expect(await getLatestChecklistProgress(await createTestServices())).toBeNull();
    });

    test("the latest progress is that of the newest checklist", async () => {
        const services = await createTestServices();
        const items = [buildChecklistItem({ done: true }), buildChecklistItem()];
        await saveChecklist(services, buildChecklist({ items, createdAt: "2027-03-02T09:00:00.000Z" }));
        await saveChecklist(services, buildChecklist({ createdAt: "2027-03-01T09:00:00.000Z" }));

        expect(await getLatestChecklistProgress(services)).toEqual({ doneCount: 1, itemCount: 2 });
    });

    test("concurrent ticks are all kept", async () => {
        const services = await createTestServices();
        const checklist = buildChecklist({ id: "list" });
        await saveChecklist(services, checklist);

        await Promise.all(
            checklist.items.map((item, index) =>
                saveChecklistItem(services, { checklistId: "list", item: { ...item, done: true }, index }),
            ),
        );

        expect(await getLatestChecklistProgress(services)).toEqual({ doneCount: 3, itemCount: 3 });
    });

    test("a restored item returns to its index", async () => {
        const services = await createTestServices();
        const checklist = buildChecklist({ id: "list" });
        await saveChecklist(services, checklist);

        await saveChecklistItem(
            services,
            await deleteChecklistItem(services, { checklistId: "list", itemId: "access" }),
        );

        expect(await getChecklist(services, "list")).toEqual(checklist);
    });
});

describe("the events offered for a vacation from 15 to 19 March", () => {
    async function listOfferedEvents(eventFields, timeZone = "UTC") {
        const services = await createTestServices({ timeZone });
        for (const fields of eventFields) {
            await saveEvent(services, buildEvent({ start: "2027-03-16T10:00", ...fields }));
        }
        return listVacationEvents(services, { startDate: "2027-03-15", endDate: "2027-03-19" });
    }

    test.each([
        [{ category: "meeting" }, 1],
        [{ category: "project" }, 1],
        [{ category: "project", completed: true }, 0],
        [{ category: "personal" }, 0],
    ])("an event with %j is offered %i times", async (fields, expectedCount) => {
        expect(await listOfferedEvents([fields])).toHaveLength(expectedCount);
    });

    test.each(TIME_ZONES)("the first and the last day count whole in %s", async (timeZone) => {
        const starts = ["2027-03-14T23:00", "2027-03-15T00:00", "2027-03-19T23:00", "2027-03-20T00:00"];

        const events = await listOfferedEvents(
            starts.map((start) => ({ start, title: start })),
            timeZone,
        );

        expect(events.map(({ title }) => title)).toEqual(["2027-03-15T00:00", "2027-03-19T23:00"]);
    });

    test("a repeating meeting is offered once", async () => {
        const events = await listOfferedEvents([{ start: "2027-03-01T09:00", recurrenceRule: "FREQ=DAILY" }]);

        expect(events).toMatchObject([{ start: "2027-03-15T09:00:00.000Z", occurrenceCount: 5 }]);
    });
});
