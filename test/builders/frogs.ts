import type { Frog } from "@/utils/frogs";
import { createId } from "@/utils/ids";

export function buildFrog(fields: Partial<Frog> = {}): Frog {
    return {
        id: createId(),
        period: "day",
        periodKey: "2027-03-12",
        slot: 1,
        text: "Send the budget draft",
        eventId: null,
        occurrenceKey: null,
        done: false,
        ...fields,
    };
}
