import { gt, or, sql, type SQL } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { prepareQuery } from "@/api/database/queries";
import { events, eventSnoozes } from "@/api/database/schema/events";
import { getReminderStartRange, type Reminder, toReminder, toSeriesReminders } from "@/utils/eventReminders";
import { getEventReference } from "@/utils/events";
import { listSearchRanges } from "@/utils/eventTimes";
import { toLocalWallTime } from "@/utils/timeZones";

import { selectSeriesExpansions } from "./expansions";
import { selectOccurrenceEvent } from "./occurrences";
import { createSummarySelector, selectUnfinishedSeries } from "./summaries";

/** Matches the first events whose `remindAt` follows the value of the placeholder `timeName`. */
function matchNextReminders(allDay: boolean, timeName: string): SQL {
    return sql`rowid in (
        select rowid from ${events} where "allDay" = ${Number(allDay)} and "remindAt" > ${sql.placeholder(timeName)}
        order by "remindAt" limit ${sql.placeholder("limit")}
    )`;
}

const selectNextReminderEvents = createSummarySelector(
    or(matchNextReminders(false, "instant"), matchNextReminders(true, "wallTime")),
);

const getPendingSnoozesQuery = prepareQuery((db) =>
    db
        .select()
        .from(eventSnoozes)
        .where(gt(eventSnoozes.fireAt, sql.placeholder("instant"))),
);

async function selectSingleReminders(db: Executor, now: number, limit: number): Promise<Reminder[]> {
    const instant = new Date(now).toISOString();
    const wallTime = new Date(toLocalWallTime(now)).toISOString();
    const eventList = await selectNextReminderEvents(db, { instant, wallTime, limit });
    return eventList.map((event) => toReminder(event, getEventReference(event)));
}

/**
 * Returns reminders of open occurrences that fire after the instant `now`, in no order. They include the earliest
 * `minimumCount`.
 */
export async function selectReminders(db: Executor, now: number, minimumCount: number): Promise<Reminder[]> {
    let reminders = await selectSingleReminders(db, now, minimumCount);
    const seriesList = (await selectUnfinishedSeries(db, new Date(now))).filter(
        ({ reminderMin }) => reminderMin !== null,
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
    const snoozes = await getPendingSnoozesQuery(db).all({ instant: new Date(now).toISOString() });
    const reminders: Reminder[] = [];
    for (const snooze of snoozes) {
        const event = await selectOccurrenceEvent(db, snooze);
        if (!event || event.completed || event.reminderMin === null || event.start !== snooze.start) continue;
        reminders.push({ ...toReminder(event, snooze), fireTime: Date.parse(snooze.fireAt) });
    }
    return reminders;
}
