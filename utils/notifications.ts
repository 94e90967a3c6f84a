import type { TFunction } from "i18next";

const RESERVED_MICRO_BREAK_COUNT = 10;

/** What a notification is about; it selects the screen that a press opens and the record that an action changes. */
export type NotificationTarget =
    | { kind: "event"; eventId: string; occurrenceKey: string | null }
    | { kind: "pomodoro" }
    | { kind: "microBreak"; exercise: string }
    | { kind: "delayedMessage"; messageId: string }
    | { kind: "overflow" };

export const NOTIFICATION_ACTION_IDS = ["snooze", "done"] as const;

export type NotificationActionId = (typeof NOTIFICATION_ACTION_IDS)[number];

export interface PlannedNotification {
    /** Deterministic: deriving the same notification again gives the same id. */
    id: string;
    /** ISO instant. */
    fireAt: string;
    title: string;
    body: string;
    sound: boolean;
    vibrate: boolean;
    target: NotificationTarget;
    /** Whether the notification has the Snooze and Done buttons. */
    hasActions: boolean;
}

/** An ongoing notification that counts down to the ISO instant `endsAt`. */
export interface CountdownNotification {
    title: string;
    body: string;
    endsAt: string;
}

function compareByFireTime(first: PlannedNotification, second: PlannedNotification): number {
    return first.fireAt + first.id < second.fireAt + second.id ? -1 : 1;
}

/** Micro-breaks get their reserved slots and any that `otherCount` notifications of the other kinds leave unused. */
export function countMicroBreakSlots(slotCount: number, otherCount: number): number {
    return Math.max(0, Math.min(slotCount, RESERVED_MICRO_BREAK_COUNT), slotCount - otherCount);
}

function fillSlots(sortedCandidates: PlannedNotification[], slotCount: number): PlannedNotification[] {
    const others = sortedCandidates.filter(({ target }) => target.kind !== "microBreak");
    const microBreaks = sortedCandidates
        .filter(({ target }) => target.kind === "microBreak")
        .slice(0, countMicroBreakSlots(slotCount, others.length));
    return [...others.slice(0, slotCount - microBreaks.length), ...microBreaks];
}

/**
 * Returns at most `limit` notifications, earliest first. If any candidate is omitted, the last slot holds a request to
 * open the app, which fires when the first omitted candidate would have.
 */
export function limitNotifications(
    candidates: PlannedNotification[],
    limit: number,
    t: TFunction,
): PlannedNotification[] {
    if (limit <= 0) return [];
    const sortedCandidates = [...candidates].sort(compareByFireTime);
    const selected = new Set(candidates.length <= limit ? sortedCandidates : fillSlots(sortedCandidates, limit - 1));
    const firstOmitted = sortedCandidates.find((candidate) => !selected.has(candidate));
    if (!firstOmitted) return sortedCandidates;

    const overflowNotification: PlannedNotification = {
        id: "overflow",
        fireAt: firstOmitted.fireAt,
        title: t("notifications.overflow.title"),
        body: t("notifications.overflow.body"),
        sound: firstOmitted.sound,
        vibrate: firstOmitted.vibrate,
        target: { kind: "overflow" },
        hasActions: false,
    };
    return [...sortedCandidates.filter((candidate) => selected.has(candidate)), overflowNotification];
}
