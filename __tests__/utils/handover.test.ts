import fc from "fast-check";

import { LANGUAGES } from "@/constants/translations";
import { buildChecklist, buildChecklistItem } from "@/test/builders/handover";
import { handoverChecklistSchema, upsertItem } from "@/utils/handover";
import { convertToTemplate, createChecklist, listBuiltInTemplates } from "@/utils/handoverTemplates";

const NOW = new Date("2027-03-12T09:00Z");

describe.each(LANGUAGES.flatMap(listBuiltInTemplates))("the built-in template $title", (template) => {
    test("has at least 12 items", () => {
        expect(template.items.length).toBeGreaterThanOrEqual(12);
    });

    test("gives a valid checklist", () => {
        expect(handoverChecklistSchema.safeParse(createChecklist(template, NOW)).error).toBeUndefined();
    });
});

test("a new vacation covers the next working week", () => {
    const [vacationTemplate] = listBuiltInTemplates("en");

    expect(createChecklist(vacationTemplate, NOW)).toMatchObject({ startDate: "2027-03-15", endDate: "2027-03-19" });
});

test.each([
    ["a last day before the first", { startDate: "2027-03-15", endDate: "2027-03-14" }],
    ["367 days", { startDate: "2027-01-01", endDate: "2028-01-02" }],
    ["201 items", { items: Array.from({ length: 201 }, () => buildChecklistItem()) }],
    ["two items that share an id", { items: [buildChecklistItem({ id: "a" }), buildChecklistItem({ id: "a" })] }],
])("a checklist with %s is refused", (_description, fields) => {
    expect(handoverChecklistSchema.safeParse(buildChecklist(fields)).success).toBe(false);
});

test("a template made from a checklist keeps only texts and notes", () => {
    const item = buildChecklistItem({
        id: "a",
        text: "Keys",
        note: "Top drawer",
        done: true,
        owner: "Office manager",
        dueDate: "2027-03-12",
    });

    expect(convertToTemplate(buildChecklist({ items: [item] }), NOW).items).toEqual([
        { id: "a", text: "Keys", note: "Top drawer" },
    ]);
});

test("a template made from a checklist leaves out calendar events", () => {
    const checklist = buildChecklist({ items: [buildChecklistItem({ eventId: "stand-up" })] });

    expect(convertToTemplate(checklist, NOW).items).toEqual([]);
});

test("moving an item puts it at the index and keeps the order of the others", () => {
    const items = Array.from({ length: 8 }, () => buildChecklistItem());
    fc.assert(
        fc.property(fc.constantFrom(...items), fc.nat(7), (movedItem, index) => {
            const result = upsertItem(items, movedItem, index);

            expect(result.splice(index, 1)).toEqual([movedItem]);
            expect(result).toEqual(items.filter((item) => item !== movedItem));
        }),
    );
});
