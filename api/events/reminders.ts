import { and, gt, isNotNull, or, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { events, eventSnoozes } from "@/api/database/schema/events";
import { getReminderStartRange, type Reminder, toReminder, toSeriesReminders } from "@/utils/eventReminders";
import { getEventReference } from "@/utils/events";
import { listSearchRanges } from "@/utils/eventTimes";
import { toLocalWallTime } from "@/utils/timeZones";

import { selectOccurrenceEvent } from "./occurrences";
import { matchUnfinishedSeries } from "./rangeConditions";
import { selectEventSummaries, selectSeriesExpansions, selectSeriesSummaries } from "./summaries";

async function selectSingleReminders(db: Executor, now: number, limit: number): Promise<Reminder[]> {
    const conditions = [false, true].map((allDay) => {
        const currentTime = new Date(allDay ? toLocalWallTime(now) : now).toISOString();
        return sql`rowid in (
            select rowid from ${events} where "allDay" = ${Number(allDay)} and "remindAt" > ${currentTime}
            order by "remindAt" limit ${limit}
        )`;
    });
    return (await selectEventSummaries(db, or(...conditions))).map((event) =>
        toReminder(event, getEventReference(event)),
    );
}

/**
 * Returns reminders of open occurrences that fire after the instant `now`, in no order. They include the earliest
 * `minimumCount`.
 */
export async function selectReminders(db: Executor, now: number, minimumCount: number): Promise<Reminder[]> {
    let reminders = await selectSingleReminders(db, now, minimumCount);
    const seriesList = await selectSeriesSummaries(
        db,
        and(matchUnfinishedSeries(new Date(now)), isNotNull(events.reminderMin)),
    );
    for (const fireRange of listSearchRanges(now + 1)) {
        const expansions = await selectSeriesExpansions(db, seriesList, (series) =>
            getReminderStartRange(series, fireRange),
        );
        reminders = reminders.concat(expansions.flatMap(toSeriesReminders));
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
