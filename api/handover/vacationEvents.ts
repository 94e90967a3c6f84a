import { selectOccurrences } from "@/api/events/occurrences";
import type { Services } from "@/api/services";
import type { VacationDates } from "@/utils/handover";
import { getVacationRange, groupOpenOccurrences, type VacationEvent } from "@/utils/handoverEvents";

/** Returns the open meetings and project events during a vacation, each series once. Invalid dates give none. */
export async function listVacationEvents({ database }: Services, dates: VacationDates): Promise<VacationEvent[]> {
    const range = getVacationRange(dates);
    if (!range) return [];
    const occurrences = await database.read((db) =>
        selectOccurrences(db, range, { categories: ["meeting", "project"] }),
    );
    return groupOpenOccurrences(occurrences);
}
