import { MINUTE_MS } from "@/constants/time";

import type { EventCategory } from "./events";
import type { OccurrenceSpan } from "./occurrenceSpans";
import { type DateRange, getDayKey } from "./periods";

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
export function calculateTaskCompletion(spans: OccurrenceSpan[], range: DateRange): TaskCompletion {
    const [rangeStart, rangeEnd] = [range.start.getTime(), range.end.getTime()];
    const [startDay, endDay] = [Date.parse(getDayKey(range.start)), Date.parse(getDayKey(range.end))];
    const endingSpans = spans.filter(({ allDay, start, end }) => {
        if (allDay) return end >= startDay && end < endDay;
        if (start === end) return end >= rangeStart && end < rangeEnd;
        return end > rangeStart && end <= rangeEnd;
    });
    const totalCount = endingSpans.length;
    const completedCount = endingSpans.filter(({ completed }) => completed).length;
    return { completedCount, totalCount, rate: totalCount === 0 ? null : completedCount / totalCount };
}

/** Clips timed occurrences to `range` and counts overlapping time once for each side. */
export function calculateWorkLifeBalance(spans: OccurrenceSpan[], range: DateRange): WorkLifeBalance {
    const [rangeStart, rangeEnd] = [range.start.getTime(), range.end.getTime()];
    const timedSpans = spans
        .filter(({ allDay, start, end }) => !allDay && end > rangeStart && start < rangeEnd)
        .sort((first, second) => first.start - second.start);
    const countedUntilMs = { work: rangeStart, life: rangeStart };
    const minutesBySide = { work: 0, life: 0 };
    const minutesByCategory = { meeting: 0, project: 0, personal: 0, learning: 0, break: 0 };

    for (const { start, end, category } of timedSpans) {
        const side = CATEGORY_SIDES[category];
        const startMs = Math.max(start, countedUntilMs[side]);
        const endMs = Math.min(end, rangeEnd);
        if (endMs <= startMs) continue;
        const durationMin = (endMs - startMs) / MINUTE_MS;
        minutesBySide[side] += durationMin;
        minutesByCategory[category] += durationMin;
        countedUntilMs[side] = endMs;
    }

    const { work: workMin, life: lifeMin } = minutesBySide;
    return { workMin, lifeMin, minutesByCategory, ratio: lifeMin === 0 ? null : workMin / lifeMin };
}
