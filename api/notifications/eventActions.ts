import { lte, or } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { eventSnoozes } from "@/api/database/schema/events";
import { updateOccurrenceCompletion } from "@/api/events/completion";
import { matchReference } from "@/api/events/links";
import { selectOccurrence } from "@/api/events/occurrences";
import type { Services } from "@/api/services";
import { SNOOZE_MS } from "@/utils/eventReminders";
import type { OccurrenceReference } from "@/utils/events";
import type { NotificationActionId, NotificationTarget } from "@/utils/notifications";

async function insertSnooze(db: Executor, reference: OccurrenceReference, now: Date): Promise<void> {
    const isObsolete = or(lte(eventSnoozes.fireAt, now.toISOString()), matchReference(eventSnoozes, reference));
    await db.delete(eventSnoozes).where(isObsolete);
    const occurrence = await selectOccurrence(db, reference);
    if (!occurrence) return;
    const { eventId, occurrenceKey, start } = occurrence;
    const fireAt = new Date(now.getTime() + SNOOZE_MS).toISOString();
    await db.insert(eventSnoozes).values({ eventId, occurrenceKey, start, fireAt });
}

/** Applies the Snooze or Done button of a reminder. The caller reconciles. */
export function handleEventAction(
    { database, clock }: Services,
    actionId: NotificationActionId,
    target: Extract<NotificationTarget, { kind: "event" }>,
): Promise<void> {
    return database.write((db) =>
        actionId === "done"
            ? updateOccurrenceCompletion(db, target, true)
            : insertSnooze(db, target, clock.getCurrentTime()),
    );
}
