import { and, eq, gt, isNotNull } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, eventSnoozes } from "@/api/database/schema/events";
import { getReminderStartRange, listSeriesReminders, type Reminder, toReminder } from "@/utils/eventReminders";
import { getEventReference, isSeries } from "@/utils/events";
import { CALENDAR_END_TIME, listSearchRanges } from "@/utils/eventTimes";
import { toLocalWallTime } from "@/utils/timeZones";

import { selectOccurrenceEvent } from "./occurrences";
import { matchSeries, selectEventFields, selectStatuses } from "./rangeQueries";
import { EVENT_COLUMNS } from "./rows";

const { category, priority, notes, completed, uid, ...REMINDER_COLUMNS } = EVENT_COLUMNS;

async function selectSingleReminders(db: Executor, now: number, limit: number): Promise<Reminder[]> {
    const reminders: Reminder[] = [];
    for (const allDay of [false, true]) {
        const currentTime = new Date(allDay ? toLocalWallTime(now) : now).toISOString();
        const rows = await db
            .select(REMINDER_COLUMNS)
            .from(events)
            .where(and(eq(events.allDay, allDay), gt(events.remindAt, currentTime)))
            .orderBy(events.remindAt, events.id)
            .limit(limit);
        reminders.push(...rows.map((row) => toReminder(row, getEventReference(row))));
    }
    return reminders;
}

/**
 * Returns reminders of open occurrences that fire after the instant `now`, in no order. They include the earliest
 * `minimumCount`.
 */
export async function selectReminders(db: Executor, now: number, minimumCount: number): Promise<Reminder[]> {
    let reminders = await selectSingleReminders(db, now, minimumCount);
    const hasReminders = and(matchSeries({ start: now, end: CALENDAR_END_TIME }), isNotNull(events.reminderMin));
    const seriesList = (await selectEventFields(db, REMINDER_COLUMNS, hasReminders)).filter(isSeries);

    for (const fireRange of listSearchRanges(now + 1)) {
        const dueSeries = seriesList
            .map((series) => ({ series, candidates: listSeriesReminders(series, fireRange) }))
            .filter(({ candidates }) => candidates.length > 0);
        const statuses = await selectStatuses(
            db,
            dueSeries.map(({ series }) => series),
            (series) => getReminderStartRange(series, fireRange),
        );
        reminders = reminders.concat(
            dueSeries.flatMap(({ series, candidates }) =>
                candidates.filter(({ start }) => !statuses.get(series.id)?.[start]),
            ),
        );
        const dueReminders = reminders.filter(({ fireTime }) => fireTime < fireRange.end);
        if (dueReminders.length >= minimumCount) return dueReminders;
    }
    return reminders;
}

/** Returns the snoozed reminders that fire after the instant `now` and whose occurrence is still open and unmoved. */
export async function selectSnoozedReminders(db: Executor, now: number): Promise<Reminder[]> {
    const snoozes = await db
        .select()
        .from(eventSnoozes)
        .where(gt(eventSnoozes.fireAt, new Date(now).toISOString()));
    const reminders: Reminder[] = [];
    for (const snooze of snoozes) {
        const event = await selectOccurrenceEvent(db, snooze);
        if (!event || event.completed || event.reminderMin === null || event.start !== snooze.start) continue;
        reminders.push({ ...toReminder(event, snooze), fireTime: Date.parse(snooze.fireAt) });
    }
    return reminders;
}
