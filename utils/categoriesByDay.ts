import { DAY_MS } from "@/constants/time";

import { toEpochDay } from "./epochDays";
import { EVENT_CATEGORIES, type EventCategory } from "./events";
import { formatEventTime } from "./eventTimes";
import type { DateRange } from "./periods";
import { getOffsetReader } from "./timeZones";

/** Has no entry for a day without occurrences. */
export type CategoriesByDay = Record<string, EventCategory[]>;

/** The occurrences of one event, reduced to what decides their days. */
export interface CategorySpans {
    category: EventCategory;
    allDay: boolean;
    /** Event times. */
    starts: number[];
    endOffset: number;
}

/** Returns the categories on each day of `range` in `timeZone` by day key, in the order of EVENT_CATEGORIES. */
export function groupCategoriesByDay(spanLists: CategorySpans[], range: DateRange, timeZone: string): CategoriesByDay {
    const getOffset = getOffsetReader(timeZone);
    const getLocalDay = (instant: number): number => toEpochDay(instant + getOffset(instant));
    const firstDay = getLocalDay(range.start.getTime());
    const lastDay = getLocalDay(range.end.getTime() - 1);
    const categorySets = Array.from({ length: lastDay - firstDay + 1 }, () => new Set<EventCategory>());

    for (const { category, allDay, starts, endOffset } of spanLists) {
        const getDay = allDay ? toEpochDay : getLocalDay;
        // A timed end is exclusive: an event that ends at midnight is not on the next day.
        const lastOffset = allDay ? endOffset : Math.max(0, endOffset - 1);
        for (const start of starts) {
            const endDay = Math.min(lastDay, getDay(start + lastOffset));
            for (let day = Math.max(firstDay, getDay(start)); day <= endDay; day++)
                categorySets[day - firstDay]?.add(category);
        }
    }
    const categoriesByDay: CategoriesByDay = {};
    categorySets.forEach((categories, index) => {
        const dayKey = formatEventTime((firstDay + index) * DAY_MS, true);
        if (categories.size > 0)
            categoriesByDay[dayKey] = EVENT_CATEGORIES.filter((category) => categories.has(category));
    });
    return categoriesByDay;
}
