import { saveChecklist } from "@/api/handover/checklists";
import { saveTemplate } from "@/api/handover/templates";
import type { Services } from "@/api/services";
import { selectLocalization } from "@/api/settings";
import type { ChecklistItem } from "@/utils/handover";
import { createChecklist, createTemplate, listBuiltInTemplates } from "@/utils/handoverTemplates";
import { getDayKey } from "@/utils/periods";
import { addDays } from "date-fns/addDays";

export async function insertSampleData(services: Services): Promise<void> {
    const now = services.clock.getCurrentTime();
    const { language } = await services.database.read((db) => selectLocalization(db, services));
    const [vacationTemplate, , projectTemplate] = listBuiltInTemplates(language);
    if (!vacationTemplate || !projectTemplate) throw new Error(`Language "${language}" lacks a built-in template`);

    const detailsByIndex: Record<number, Partial<ChecklistItem>> = {
        2: { dueDate: getDayKey(now), note: "The budget model and the Berlin contract matter most." },
        3: { owner: "Product analyst", dueDate: getDayKey(addDays(now, -1)) },
        5: { owner: "Team lead" },
    };
    const doneIndexes = [0, 1, 4, 6, 8, 10];
    const vacation = createChecklist(vacationTemplate, now);
    await saveChecklist(services, {
        ...vacation,
        id: "sample-vacation",
        title: "Week in Lisbon",
        items: vacation.items.map((item, index) => ({
            ...item,
            ...detailsByIndex[index],
            done: doneIndexes.includes(index),
        })),
    });

    const project = createChecklist(projectTemplate, addDays(now, -40));
    await saveChecklist(services, {
        ...project,
        id: "sample-project",
        title: "Billing migration",
        items: project.items.map((item) => ({ ...item, done: true })),
    });

    const template = createTemplate(
        { ...projectTemplate, title: "Small project", items: projectTemplate.items.slice(0, 5) },
        now,
    );
    await saveTemplate(services, { ...template, id: "sample-template" });
}
