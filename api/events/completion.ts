import { eq } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, occurrenceStatuses } from "@/api/database/schema/events";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import type { OccurrenceReference } from "@/utils/events";

import { updateLinkedFrogs } from "./links";
import { selectOccurrenceEvent } from "./occurrences";
import { matchOverride, matchStatus, selectEvents, upsertEvents, upsertStatuses } from "./rows";

export type OccurrenceCompletion = OccurrenceReference & { completed: boolean };

/** Completes or reopens an occurrence and every frog linked to it. Does nothing if the occurrence no longer exists. */
export async function updateOccurrenceCompletion(
    db: Executor,
    reference: OccurrenceReference,
    completed: boolean,
): Promise<void> {
    if (!(await selectOccurrenceEvent(db, reference))) return;
    await updateLinkedFrogs(db, reference, completed);

    const { eventId, occurrenceKey } = reference;
    const [ownRow] = await selectEvents(
        db,
        occurrenceKey === null ? eq(events.id, eventId) : matchOverride(eventId, occurrenceKey),
    );
    if (ownRow) return upsertEvents(db, [{ ...ownRow, completed }]);
    if (occurrenceKey === null) return;
    if (completed) await upsertStatuses(db, [{ eventId, occurrenceKey, status: "completed" }]);
    else await db.delete(occurrenceStatuses).where(matchStatus(eventId, occurrenceKey));
}

export function setOccurrenceCompleted(services: Services, completion: OccurrenceCompletion): Promise<void> {
    return writeAndReconcile(services, (db) => updateOccurrenceCompletion(db, completion, completion.completed));
}
