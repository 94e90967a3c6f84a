import { eq } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { frogs } from "@/api/database/schema/frogs";
import { selectOccurrence, selectOccurrences } from "@/api/events/occurrences";
import { selectFrogs } from "@/api/frogs";
import type { Services } from "@/api/services";
import type { Occurrence } from "@/utils/events";
import type { Frog } from "@/utils/frogs";
import { getPeriodKey, getPeriodRange } from "@/utils/periods";
import { type FocusTask, NO_TASK, type TaskReference } from "@/utils/pomodoro";

function createFrogTask({ id, text }: Frog): FocusTask {
    return { ...NO_TASK, title: text, frogId: id };
}

function createEventTask({ title, eventId, occurrenceKey }: Occurrence): FocusTask {
    return { ...NO_TASK, title, eventId, occurrenceKey };
}

/** Returns NO_TASK if the reference is empty or its record no longer exists. */
export async function selectTask(db: Executor, { frogId, eventId, occurrenceKey }: TaskReference): Promise<FocusTask> {
    const frog = frogId && (await db.select().from(frogs).where(eq(frogs.id, frogId)).get());
    if (frog) return createFrogTask(frog);
    const occurrence = eventId && (await selectOccurrence(db, { eventId, occurrenceKey }));
    return occurrence ? createEventTask(occurrence) : NO_TASK;
}

/** Returns the unfinished frogs of `day` and of its week, then the unfinished events of `day`. */
export function listOpenTasks({ database }: Services, day: Date): Promise<FocusTask[]> {
    return database.read(async (db) => {
        const dayFrogs = await selectFrogs(db, "day", getPeriodKey("day", day));
        const weekFrogs = await selectFrogs(db, "week", getPeriodKey("week", day));
        const occurrences = await selectOccurrences(db, getPeriodRange("day", day));
        return [
            ...[...dayFrogs, ...weekFrogs].filter(({ done }) => !done).map(createFrogTask),
            ...occurrences.filter(({ completed }) => !completed).map(createEventTask),
        ];
    });
}
