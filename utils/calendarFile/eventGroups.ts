import type { SkipReason } from "./errors";
import type { FileEvent } from "./readEvent";
import type { Revision } from "./revisions";

/** Identifies an event across imports. `recurrenceId` is null for a single event or a whole series. */
export type EventIdentity = Pick<FileEvent, "uid" | "recurrenceId">;

export interface SkippedItem {
    title: string;
    reason: SkipReason;
    /** Set if the file cancels an event, which an earlier import may have added. */
    cancellation?: EventIdentity;
}

export interface ParsedCalendar {
    /** Single events, series and overrides. A series comes before its overrides. */
    events: FileEvent[];
    skipped: SkippedItem[];
}

/** The revisions that share a UID, by `recurrenceId`. */
export type EventGroup = Map<string | null, Revision>;

/** Keeps the newer of two revisions of one event, and returns the other. */
export function addRevision(groupsByUid: Map<string, EventGroup>, revision: Revision): Revision | undefined {
    const { uid, recurrenceId } = revision.event;
    const group: EventGroup = groupsByUid.get(uid) ?? new Map();
    const previous = group.get(recurrenceId);
    if (previous && previous.sequence > revision.sequence) return revision;
    groupsByUid.set(uid, group.set(recurrenceId, revision));
    return previous;
}

function toCancelledItem({ title, uid, recurrenceId }: FileEvent): SkippedItem {
    return { title, reason: "cancelled", cancellation: { uid, recurrenceId } };
}

function listSeriesEvents(main: Revision, group: EventGroup): FileEvent[] {
    const statuses = { ...main.event.statuses };
    const overrides = new Map(main.addedOccurrences.map((occurrence) => [occurrence.recurrenceId, occurrence]));
    for (const [recurrenceId, { event, isCancelled }] of group) {
        if (recurrenceId === null) continue;
        if (isCancelled) {
            statuses[recurrenceId] = "cancelled";
            overrides.delete(recurrenceId);
        } else {
            // Some programs also list a moved occurrence in EXDATE.
            delete statuses[recurrenceId];
            overrides.set(recurrenceId, event);
        }
    }
    return [{ ...main.event, statuses }, ...overrides.values()];
}

/** Appends the events and cancellations of `group` to `calendar`. */
export function appendEventGroup(calendar: ParsedCalendar, group: EventGroup): void {
    const main = group.get(null);
    if (main?.isCancelled) calendar.skipped.push(toCancelledItem(main.event));
    else if (main?.event.recurrenceRule) for (const event of listSeriesEvents(main, group)) calendar.events.push(event);
    else {
        for (const { event, isCancelled } of group.values()) {
            const isOverridden = event.recurrenceId === null && group.has(event.start);
            if (isCancelled) calendar.skipped.push(toCancelledItem(event));
            else if (!isOverridden) calendar.events.push(event);
        }
    }
}
