import type { Achievement } from "@/utils/achievements";
import { createId } from "@/utils/ids";

export function buildAchievement(overrides: Partial<Achievement> = {}): Achievement {
    return {
        id: createId(),
        title: "Shipped the billing page",
        date: "2027-03-12",
        tags: [],
        detail: "",
        ...overrides,
    };
}
