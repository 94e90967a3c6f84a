import type { Executor } from "@/api/database/database";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import { type CalendarEvent, type EditScope, eventSchema, getEventReference, isSeries } from "@/utils/events";
import { moveEvent } from "@/utils/eventTimes";
import { alignSeries } from "@/utils/seriesEdits";
import { rebaseEditedRule } from "@/utils/seriesSplit";

import { updateOccurrenceCompletion } from "./completion";
import { relinkOccurrences, updateLinkedFrogs } from "./links";
import { selectOccurrenceEvent } from "./occurrences";
import { selectEvent, upsertEvents } from "./rows";
import { splitSeries, updateSeries, upsertOverride } from "./seriesUpdates";

export interface OccurrenceEdit {
    /** The result of `getOccurrenceEvent` with the user's changes. */
    event: CalendarEvent;
    occurrenceKey: string | null;
    /** Ignored for a single event. "this" ignores a change of the rule. */
    scope: EditScope;
    /** Keeps the stored completion, which the Done action of a reminder can change while the editor is open. */
    keepsCompletion?: boolean;
}

async function upsertEvent(db: Executor, event: CalendarEvent): Promise<void> {
    const stored = await selectEvent(db, event.id);
    if (stored && isSeries(stored)) {
        return updateSeries(db, stored, stored.start, stored, isSeries(event) ? alignSeries(event) : event);
    }
    if (!isSeries(event)) {
        await upsertEvents(db, [event]);
        return updateLinkedFrogs(db, getEventReference(event), event.completed);
    }
    // The UID of an occurrence that was imported without its series belongs to that series.
    const uid = event.recurrenceId === null ? event.uid : null;
    const series = alignSeries({ ...event, uid, recurrenceId: null, completed: false });
    // The first occurrence takes over the completion and the links of the single event.
    const firstReference = getEventReference(series);
    await upsertEvents(db, [series]);
    if (stored) await relinkOccurrences(db, series.id, () => firstReference);
    await updateOccurrenceCompletion(db, firstReference, event.completed);
}

async function updateOccurrence(db: Executor, { event, occurrenceKey, scope }: OccurrenceEdit): Promise<void> {
    if (occurrenceKey === null) return upsertEvent(db, event);
    const series = await selectEvent(db, event.id);
    if (!series || !isSeries(series)) return upsertEvent(db, event);
    if (scope === "this") return upsertOverride(db, series, occurrenceKey, event);

    const loaded =
        (await selectOccurrenceEvent(db, { eventId: series.id, occurrenceKey })) ??
        moveEvent(series, Date.parse(occurrenceKey));
    if (scope === "all" || occurrenceKey <= series.start) return updateSeries(db, series, occurrenceKey, loaded, event);

    const continuation = await splitSeries(db, series, occurrenceKey);
    const recurrenceRule = rebaseEditedRule(event.recurrenceRule, series, continuation);
    const edited = { ...event, id: continuation.id, uid: continuation.uid, recurrenceRule };
    await updateSeries(db, continuation, occurrenceKey, loaded, edited);
}

/** Inserts a single event or a series, or replaces the one with the same id. */
export async function saveEvent(services: Services, input: CalendarEvent): Promise<CalendarEvent> {
    const event = eventSchema.parse(input);
    await writeAndReconcile(services, (db) => upsertEvent(db, event));
    return event;
}

/** Saves the edit of one occurrence to that occurrence, to it and the following ones, or to its whole series. */
export async function saveOccurrence(services: Services, edit: OccurrenceEdit): Promise<void> {
    const event = eventSchema.parse(edit.event);
    const reference = { eventId: event.id, occurrenceKey: edit.occurrenceKey };
    await writeAndReconcile(services, async (db) => {
        const stored = edit.keepsCompletion ? await selectOccurrenceEvent(db, reference) : null;
        await updateOccurrence(db, { ...edit, event: { ...event, completed: stored?.completed ?? event.completed } });
    });
}
