import { min } from "date-fns/min";
import { getTableColumns } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { prepareQuery } from "@/api/database/queries";
import { breakSettings } from "@/api/database/schema/breakSettings";
import { selectOccurrences } from "@/api/events/occurrences";
import { selectActiveSession } from "@/api/pomodoro/currentSession";
import type { Services } from "@/api/services";
import { MAX_PENDING_NOTIFICATIONS } from "@/constants/limits";
import { listBreakTimes } from "@/utils/breakSchedule";
import { getOccurrenceRange } from "@/utils/events";
import {
    type BreakSettings,
    createDefaultBreakSettings,
    type Exercise,
    planBreaks,
    type PlannedBreak,
    rotateExercise,
} from "@/utils/microBreaks";
import { type DateRange, getPeriodRange, shiftPeriod } from "@/utils/periods";

/** Later breaks are checked against meetings by a later reconciliation, which keeps this query's range bounded. */
const MEETING_LOOKAHEAD_DAYS = 14;

const { id: _id, ...SETTINGS_COLUMNS } = getTableColumns(breakSettings);
const getSettingsQuery = prepareQuery((db) => db.select(SETTINGS_COLUMNS).from(breakSettings));

export async function selectBreakSettings(db: Executor, now: Date): Promise<BreakSettings> {
    return (await getSettingsQuery(db).get()) ?? createDefaultBreakSettings(now);
}

/** Returns the ranges in which no break fires: the timed meetings in `range` and the running focus session. */
async function selectBusyRanges(db: Executor, range: DateRange): Promise<DateRange[]> {
    const meetings = await selectOccurrences(db, range, { categories: ["meeting"] });
    const busyRanges = meetings.filter(({ allDay }) => !allDay).map(getOccurrenceRange);
    const session = await selectActiveSession(db);
    if (session?.endsAt) busyRanges.push({ start: new Date(session.start), end: new Date(session.endsAt) });
    return busyRanges;
}

/** Returns the exercise that follows the breaks delivered up to `now`, or null if none was due since `rotatedAt`. */
async function selectRotatedExercise(db: Executor, settings: BreakSettings, now: Date): Promise<Exercise | null> {
    if (!settings.enabled) return null;
    const start = new Date(settings.rotatedAt);
    const dueTimes = listBreakTimes(settings, { after: start, until: now, count: MAX_PENDING_NOTIFICATIONS });
    const lastDueTime = dueTimes.at(-1);
    if (!lastDueTime) return null;
    const busyRanges = await selectBusyRanges(db, { start, end: shiftPeriod("day", lastDueTime, 1) });
    const deliveredTimes = listBreakTimes(settings, {
        after: start,
        until: lastDueTime,
        count: dueTimes.length,
        busyRanges,
    });
    return rotateExercise(settings.nextExercise, deliveredTimes.length);
}

/** Stores the position of the rotation at `now`. It is derived from the time, because iOS does not report deliveries. */
export async function updateBreakRotation(db: Executor, now: Date): Promise<void> {
    const nextExercise = await selectRotatedExercise(db, await selectBreakSettings(db, now), now);
    if (nextExercise) await db.update(breakSettings).set({ nextExercise, rotatedAt: now.toISOString() });
}

/** Returns the settings with the rotation advanced to `now`. */
export async function selectRotatedSettings(db: Executor, now: Date): Promise<BreakSettings> {
    const settings = await selectBreakSettings(db, now);
    const nextExercise = (await selectRotatedExercise(db, settings, now)) ?? settings.nextExercise;
    return { ...settings, nextExercise, rotatedAt: now.toISOString() };
}

/** Returns the first `count` breaks after `now`, earliest first. */
export async function selectUpcomingBreaks(db: Executor, now: Date, count: number): Promise<PlannedBreak[]> {
    const settings = await selectRotatedSettings(db, now);
    if (!settings.enabled && !settings.snooze) return [];
    const lookaheadEnd = shiftPeriod("day", now, MEETING_LOOKAHEAD_DAYS);
    let breaks = planBreaks(settings, now, count, []);
    let checkedUntil = now;
    // Meetings are read up to the day of the last break. Skipping them can move that break to a later day.
    while (checkedUntil < lookaheadEnd) {
        const lastBreak = breaks.at(-1);
        if (!lastBreak || new Date(lastBreak.at) < checkedUntil) break;
        checkedUntil = min([getPeriodRange("day", new Date(lastBreak.at)).end, lookaheadEnd]);
        breaks = planBreaks(settings, now, count, await selectBusyRanges(db, { start: now, end: checkedUntil }));
    }
    return breaks;
}

export function advanceBreakRotation({ database, clock }: Services): Promise<void> {
    return database.write((db) => updateBreakRotation(db, clock.getCurrentTime()));
}

export async function getNextBreak({ database, clock }: Services): Promise<PlannedBreak | null> {
    const [nextBreak] = await database.read((db) => selectUpcomingBreaks(db, clock.getCurrentTime(), 1));
    return nextBreak ?? null;
}
