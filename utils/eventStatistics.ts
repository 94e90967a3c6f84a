import { MINUTE_MS } from "@/constants/time";

import type { EventCategory, Occurrence } from "./events";
import { type DateRange, getDayKey } from "./periods";

type CountedOccurrence = Pick<Occurrence, "allDay" | "start" | "end" | "category" | "completed">;

const CATEGORY_SIDES: Record<EventCategory, "work" | "life"> = {
    meeting: "work",
    project: "work",
    personal: "life",
    learning: "life",
    break: "life",
};

export interface TaskCompletion {
    completedCount: number;
    totalCount: number;
    /** Null if `totalCount` is 0. */
    rate: number | null;
}

export interface WorkLifeBalance {
    workMin: number;
    lifeMin: number;
    /** An overlap within one side belongs to the occurrence that started first. */
    minutesByCategory: Record<EventCategory, number>;
    /** Null if `lifeMin` is 0. */
    ratio: number | null;
}

/** Counts the occurrences that end in `range`. One that ends at midnight belongs to the day before, unless it has no duration. */
export function calculateTaskCompletion(occurrences: CountedOccurrence[], range: DateRange): TaskCompletion {
    const [rangeStart, rangeEnd] = [range.start.toISOString(), range.end.toISOString()];
    const [startDay, endDay] = [getDayKey(range.start), getDayKey(range.end)];
    const endingOccurrences = occurrences.filter(({ allDay, start, end }) => {
        if (allDay) return end >= startDay && end < endDay;
        if (start === end) return end >= rangeStart && end < rangeEnd;
        return end > rangeStart && end <= rangeEnd;
    });
    const totalCount = endingOccurrences.length;
    const completedCount = endingOccurrences.filter(({ completed }) => completed).length;
    return { completedCount, totalCount, rate: totalCount === 0 ? null : completedCount / totalCount };
}

/**
 * Clips timed occurrences to `range` and counts overlapping time once for each side. `occurrences` must be sorted by
 * start.
 */
export function calculateWorkLifeBalance(occurrences: CountedOccurrence[], range: DateRange): WorkLifeBalance {
    const [rangeStart, rangeEnd] = [range.start.toISOString(), range.end.toISOString()];
    const rangeEndMs = range.end.getTime();
    const countedUntilMs = { work: range.start.getTime(), life: range.start.getTime() };
    const minutesBySide = { work: 0, life: 0 };
    const minutesByCategory = { meeting: 0, project: 0, personal: 0, learning: 0, break: 0 };

    for (const { allDay, start, end, category } of occurrences) {
        // Comparing text skips the occurrences of other periods without parsing them.
        if (allDay || end <= rangeStart || start >= rangeEnd) continue;
        const side = CATEGORY_SIDES[category];
        const startMs = Math.max(Date.parse(start), countedUntilMs[side]);
        const endMs = Math.min(Date.parse(end), rangeEndMs);
        if (endMs <= startMs) continue;
        const durationMin = (endMs - startMs) / MINUTE_MS;
        minutesBySide[side] += durationMin;
        minutesByCategory[category] += durationMin;
        countedUntilMs[side] = endMs;
    }

    const { work: workMin, life: lifeMin } = minutesBySide;
    return { workMin, lifeMin, minutesByCategory, ratio: lifeMin === 0 ? null : workMin / lifeMin };
}
