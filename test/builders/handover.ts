import {
    type ChecklistItem,
    createChecklistItem,
    type HandoverChecklist,
    type HandoverTemplate,
} from "@/utils/handover";
import { createId } from "@/utils/ids";

export function buildChecklistItem(fields: Partial<ChecklistItem> = {}): ChecklistItem {
    return { ...createChecklistItem({ id: createId(), text: "Transfer admin rights", note: "" }), ...fields };
}

export function buildTemplate(fields: Partial<HandoverTemplate> = {}): HandoverTemplate {
    return {
        id: createId(),
        type: "project",
        title: "Client account",
        items: ["Brief", "Access", "Budget"].map((text) => ({ id: text.toLowerCase(), text, note: "" })),
        createdAt: "2027-03-01T09:00:00.000Z",
        ...fields,
    };
}

/** Returns a project checklist with the open items Brief, Access and Budget. */
export function buildChecklist(fields: Partial<HandoverChecklist> = {}): HandoverChecklist {
    const template = buildTemplate({ title: "Billing migration" });
    return { ...template, items: template.items.map(createChecklistItem), startDate: null, endDate: null, ...fields };
}
