import type { Services } from "@/api/services";
import { type CategoriesByDay, groupCategoriesByDay } from "@/utils/categoriesByDay";
import type { OccurrenceFilter } from "@/utils/events";
import type { DateRange } from "@/utils/periods";

import { selectOccurrenceSpans } from "./spans";

/** Returns the dots of a month grid. */
export function getCategoriesByDay(
    { database }: Services,
    range: DateRange,
    filter?: OccurrenceFilter,
): Promise<CategoriesByDay> {
    return database.read(async (db) => groupCategoriesByDay(await selectOccurrenceSpans(db, range, filter), range));
}
