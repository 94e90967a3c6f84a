import { DAY_MS } from "@/constants/time";

import { EVENT_CATEGORIES, type EventCategory } from "./events";
import type { OccurrenceSpan } from "./occurrenceSpans";
import { type DateRange, getDayKey, listDays } from "./periods";

/** Has no entry for a day without occurrences. */
export type CategoriesByDay = Record<string, EventCategory[]>;

/** Returns the index of the day that contains `time`, which is outside `dayStarts` if `time` is outside their days. */
function findDayIndex(dayStarts: number[], time: number): number {
    // Daylight saving time makes the estimate wrong by at most one day.
    const estimate = Math.floor((time - (dayStarts[0] ?? 0)) / DAY_MS);
    if (time < (dayStarts[estimate] ?? -Infinity)) return estimate - 1;
    return time >= (dayStarts[estimate + 1] ?? Infinity) ? estimate + 1 : estimate;
}

/** Returns the categories on each local day of `range` by day key, in the order of EVENT_CATEGORIES. */
export function groupCategoriesByDay(spans: OccurrenceSpan[], range: DateRange): CategoriesByDay {
    const days = listDays(range).map((start) => ({
        start,
        key: getDayKey(start),
        categories: new Set<EventCategory>(),
    }));
    const localStarts = [...days.map(({ start }) => start.getTime()), range.end.getTime()];
    const allDayStarts = days.map(({ key }) => Date.parse(key));

    for (const { category, allDay, start, end } of spans) {
        const dayStarts = allDay ? allDayStarts : localStarts;
        // A timed end is exclusive: an event that ends at midnight is not on the next day.
        const lastTime = allDay ? end : Math.max(start, end - 1);
        const firstIndex = Math.max(0, findDayIndex(dayStarts, start));
        const lastIndex = Math.min(days.length - 1, findDayIndex(dayStarts, lastTime));
        for (let index = firstIndex; index <= lastIndex; index++) days[index]?.categories.add(category);
    }
    return Object.fromEntries(
        days
            .filter(({ categories }) => categories.size > 0)
            .map(({ key, categories }) => [key, EVENT_CATEGORIES.filter((category) => categories.has(category))]),
    );
}
