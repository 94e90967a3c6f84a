import { fireEvent, screen } from "@testing-library/react-native";

import { saveEvent } from "@/api/events/save";
import { getChecklist, saveChecklist } from "@/api/handover/checklists";
import { listOwnTemplates, saveTemplate } from "@/api/handover/templates";
import { buildEvent } from "@/test/builders/events";
import { buildChecklist, buildChecklistItem, buildTemplate } from "@/test/builders/handover";
import { flushUpdates, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton, pressControl, selectDateTime } from "@/test/userActions";

async function renderChecklist(fields = {}) {
    const services = await createTestServices();
    await saveChecklist(services, buildChecklist({ id: "list", ...fields }));
    await renderApp("/handover", services);
    await pressButton(/^Billing migration/);
    return services;
}

async function listItemTexts(services) {
    return (await getChecklist(services, "list")).items.map(({ text }) => text);
}

describe("a checklist", () => {
    test("starts with the items of its template", async () => {
        await renderApp("/handover");
        await pressButton("Start a checklist");
        await pressButton("Resignation handover");

        await pressButton("Save");

        expect(screen.getByText("0 of 15")).toBeOnTheScreen();
    });

    test("shows a tick in the list's progress", async () => {
        await renderChecklist();
        await pressControl("checkbox", "Access");

        await pressButton("Back");

        expect(screen.getByText("1 of 3")).toBeOnTheScreen();
    });

    test("is shared as a text file", async () => {
        const services = await renderChecklist();
        await pressButton("Export");

        await pressButton("Share as a file");

        expect(services.sharing.sharedFiles).toEqual([
            {
                name: "Billing-migration-2027-03-12.txt",
                mimeType: "text/plain",
                content: expect.stringContaining("☐ Brief"),
            },
        ]);
    });

    test("is copied as text", async () => {
        const services = await renderChecklist();
        await pressButton("Export");

        await pressButton("Copy text");

        expect(services.sharing.clipboardText).toMatch(/^Billing migration\n0 of 3 done/);
    });

    test("is restored by undo after its deletion", async () => {
        await renderChecklist();
        await pressButton("More");
        await pressButton("Delete checklist");
        expect(screen.getByText("No checklists yet")).toBeOnTheScreen();

        await pressButton("Undo");

        expect(screen.getByText("Billing migration")).toBeOnTheScreen();
    });
});

describe("items", () => {
    test("a new item is added last, with its owner, due date and note", async () => {
        const services = await renderChecklist();
        await pressButton("Add an item");
        await fillFields({
            "What needs doing": "Keys",
            "Owner (optional)": "Analyst",
            "Notes (optional)": "Top drawer",
        });
        await pressControl("switch", "Set a due date");
        await selectDateTime(/^Due, date/, "2027-03-18T00:00");

        await pressButton("Save");

        expect((await getChecklist(services, "list")).items[3]).toMatchObject({
            text: "Keys",
            owner: "Analyst",
            dueDate: "2027-03-18",
            note: "Top drawer",
        });
    });

    test("an edited item keeps its position", async () => {
        const services = await renderChecklist();
        await pressButton("Access");
        await fillFields({ "What needs doing": "Admin rights" });

        await pressButton("Save");

        expect(await listItemTexts(services)).toEqual(["Brief", "Admin rights", "Budget"]);
    });

    test("deleting the last item shows the empty state", async () => {
        await renderChecklist({ items: [buildChecklistItem({ text: "Keys" })] });
        await pressButton("Keys");

        await pressButton("Delete");

        expect(screen.getByText(/No items yet/)).toBeOnTheScreen();
    });

    test("an open item past its due date is marked overdue", async () => {
        await renderChecklist({ items: [buildChecklistItem({ dueDate: "2027-03-11" })] });

        expect(screen.getByText("Due: Yesterday · Overdue")).toBeOnTheScreen();
    });

    test("a 201st item is refused with the limit", async () => {
        await renderChecklist({ items: Array.from({ length: 200 }, () => buildChecklistItem()) });

        await pressButton("Add an item");

        expect(screen.getByText("A list holds at most 200 items")).toBeOnTheScreen();
    });

    test("the selected item moves one position with each press", async () => {
        const services = await renderChecklist();
        await pressButton("Reorder");
        await pressControl("radio", "3. Budget");

        await pressButton("Move up");
        await pressButton("Move up");

        expect(await listItemTexts(services)).toEqual(["Budget", "Brief", "Access"]);
    });

    test("a screen reader's action moves an item", async () => {
        const services = await renderChecklist();
        await pressButton("Reorder");

        fireEvent(screen.getByRole("radio", { name: "2. Access" }), "accessibilityAction", {
            nativeEvent: { actionName: "moveDown" },
        });
        await flushUpdates();

        expect(await listItemTexts(services)).toEqual(["Brief", "Budget", "Access"]);
    });
});

describe("a vacation", () => {
    async function renderVacationForm() {
        const services = await createTestServices();
        await saveEvent(
            services,
            buildEvent({ title: "Stand-up", start: "2027-03-01T09:00", recurrenceRule: "FREQ=DAILY" }),
        );
        await saveEvent(services, buildEvent({ title: "Launch", category: "project", start: "2027-03-19T14:00" }));
        await renderApp("/handover/new?templateId=vacation", services);
    }

    test("only the picked events become items", async () => {
        await renderVacationForm();
        await pressControl("checkbox", "Stand-up");

        await pressButton("Save");

        expect(screen.getByText("Meeting · 5 times from Mon, Mar 15, 09:00")).toBeOnTheScreen();
        expect(screen.getByText("0 of 15")).toBeOnTheScreen();
    });

    test("a picked event that new dates exclude is not added", async () => {
        await renderVacationForm();
        await pressControl("checkbox", "Launch");
        await selectDateTime(/^Last day away/, "2027-03-17T00:00");

        await pressButton("Save");

        expect(screen.getByText("0 of 14")).toBeOnTheScreen();
    });

    test("an event that is already an item is not offered again", async () => {
        await renderVacationForm();
        await pressControl("checkbox", "Stand-up");
        await pressButton("Save");

        await pressButton("More");
        await pressButton("Edit title, dates and events");

        expect(screen.getByRole("checkbox")).toHaveAccessibleName("Launch");
    });

    test("a first day after the last moves the whole vacation", async () => {
        await renderVacationForm();

        await selectDateTime(/^First day away/, "2027-07-05T00:00");

        expect(screen.getByRole("button", { name: "Last day away, date, Fri, Jul 9" })).toBeOnTheScreen();
    });

    test("a last day before the first is an error", async () => {
        await renderVacationForm();

        await selectDateTime(/^Last day away/, "2027-03-14T00:00");

        expect(screen.getByRole("alert", { name: "The last day can’t be before the first" })).toBeOnTheScreen();
    });
});

describe("the user's own templates", () => {
    async function renderTemplates() {
        const services = await createTestServices();
        await saveTemplate(services, buildTemplate());
        return renderApp("/handover/templates", services);
    }

    test("a checklist saved as a template is offered for the next one", async () => {
        await renderChecklist();
        await pressButton("More");
        await pressButton("Save as a template");
        await fillFields({ "Template name": "Migration" });
        await pressButton("Save");

        await pressButton("Back");
        await pressButton("Start a checklist");

        expect(screen.getByRole("button", { name: "Migration" })).toBeOnTheScreen();
    });

    test("a built-in template is customised as a copy", async () => {
        await renderApp("/handover/templates");
        await pressButton("Add a template");
        await pressButton("Project handover");
        await pressButton("Add an item");
        await fillFields({ "What needs doing": "Keys" });
        await pressButton("Done");

        await pressButton("Save");

        expect(screen.getByText("Yours · 15 items")).toBeOnTheScreen();
    });

    test("editing replaces the template", async () => {
        const services = await renderTemplates();
        await pressButton("Client account");
        await pressButton("Access");
        await pressButton("Delete");

        await pressButton("Save");

        expect(await listOwnTemplates(services)).toMatchObject([{ items: [{ text: "Brief" }, { text: "Budget" }] }]);
    });

    test("leaving with reordered items asks first", async () => {
        await renderTemplates();
        await pressButton("Client account");
        await pressButton("Reorder");
        await pressButton("Move down");
        await pressButton("Close");

        await pressButton("Back");

        expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
    });

    test("deleting the last template shows the empty state", async () => {
        await renderTemplates();

        await pressButton("Delete Client account");

        expect(screen.getByText("No templates of your own")).toBeOnTheScreen();
    });
});
