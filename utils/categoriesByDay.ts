import { EVENT_CATEGORIES, type EventCategory, type Occurrence } from "./events";
import { type DateRange, getDayKey, getPeriodRange, listDays } from "./periods";

/** Has no entry for a day without occurrences. */
export type CategoriesByDay = Record<string, EventCategory[]>;

/**
 * Returns the categories on each local day of `range` by day key, in the order of EVENT_CATEGORIES. `occurrences` must
 * be sorted by start.
 */
export function groupCategoriesByDay(occurrences: Occurrence[], range: DateRange): CategoriesByDay {
    const days = listDays(range).map((day) => ({
        key: getDayKey(day),
        start: day.toISOString(),
        end: getPeriodRange("day", day).end.toISOString(),
    }));
    const categoriesByDay: CategoriesByDay = {};
    for (const category of EVENT_CATEGORIES) {
        let dayIndex = 0;
        for (const { allDay, start, end } of occurrences.filter((occurrence) => occurrence.category === category)) {
            // Each day is visited once: by the first occurrence that reaches it or starts after it.
            for (let day = days[dayIndex]; day; day = days[++dayIndex]) {
                const reachesDay = allDay ? end >= day.key : end > day.start || start >= day.start;
                if (!reachesDay) break;
                if (allDay ? start <= day.key : start < day.end) (categoriesByDay[day.key] ??= []).push(category);
            }
        }
    }
    return categoriesByDay;
}
