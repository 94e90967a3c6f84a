import { count, desc, eq, type SQL, sum } from "drizzle-orm";

import { createId } from "@/utils/ids";
import {
    calculateMeetingCost,
    type MeetingInput,
    meetingInputSchema,
    type MeetingLog,
    type MeetingTotal,
} from "@/utils/meetingCost";
import { roundToMinorUnit } from "@/utils/money";
import type { DateRange } from "@/utils/periods";

import type { Executor } from "./database/database";
import { isInBoundRange, type Page, prepareQuery, type RangeValues, toRangeValues } from "./database/queries";
import { meetingLogs } from "./database/schema/meetings";
import type { Services } from "./services";
import { selectSettings } from "./settings";

/** Returns the newest entries first. */
export function listMeetingLogs({ database }: Services, { offset, limit }: Page): Promise<MeetingLog[]> {
    return database.read((db) =>
        db.select().from(meetingLogs).orderBy(desc(meetingLogs.date)).limit(limit).offset(offset),
    );
}

/** Selects one total for each currency, the most used currency first. */
function prepareTotalsQuery(condition?: SQL): (db: Executor) => { all(values?: RangeValues): Promise<MeetingTotal[]> } {
    return prepareQuery((db) =>
        db
            .select({
                currency: meetingLogs.currency,
                cost: sum(meetingLogs.cost).mapWith(Number),
                minutes: sum(meetingLogs.minutes).mapWith(Number),
                meetingCount: count(),
            })
            .from(meetingLogs)
            .where(condition)
            .groupBy(meetingLogs.currency)
            .orderBy(desc(count()), meetingLogs.currency),
    );
}

const getAllTotalsQuery = prepareTotalsQuery();
const getRangeTotalsQuery = prepareTotalsQuery(isInBoundRange(meetingLogs.date));

export function selectMeetingTotals(db: Executor, range: DateRange): Promise<MeetingTotal[]> {
    return getRangeTotalsQuery(db).all(toRangeValues(range));
}

export function listMeetingTotals({ database }: Services): Promise<MeetingTotal[]> {
    return database.read((db) => getAllTotalsQuery(db).all());
}

export async function insertMeetingLog(
    db: Executor,
    input: MeetingInput,
    currency: string,
    now: Date,
): Promise<MeetingLog> {
    const meeting = meetingInputSchema.parse(input);
    const cost = roundToMinorUnit(
        calculateMeetingCost(meeting.attendees, meeting.hourlyRate, meeting.minutes),
        currency,
    );
    const entry = { ...meeting, id: createId(), currency, cost, date: now.toISOString() };
    await db.insert(meetingLogs).values(entry);
    return entry;
}

/** Logs the meeting at the current time, in the default currency. */
export function logMeeting({ database, clock, device }: Services, input: MeetingInput): Promise<MeetingLog> {
    return database.write(async (db) => {
        const { currency } = await selectSettings(db, device);
        return insertMeetingLog(db, input, currency, clock.getCurrentTime());
    });
}

/** Returns the deleted entry, which `restoreMeetingLog` restores. */
export function deleteMeetingLog({ database }: Services, id: string): Promise<MeetingLog | undefined> {
    return database.write((db) => db.delete(meetingLogs).where(eq(meetingLogs.id, id)).returning().get());
}

export async function restoreMeetingLog({ database }: Services, entry: MeetingLog): Promise<void> {
    await database.write((db) => db.insert(meetingLogs).values(entry).onConflictDoNothing());
}
