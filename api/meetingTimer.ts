import {
    getElapsedMs,
    getElapsedSeconds,
    type MeetingSetup,
    meetingSetupSchema,
    type MeetingTimer,
} from "@/utils/meetingCost";

import type { Executor } from "./database/database";
import { SINGLETON_ID } from "./database/queries";
import { meetingTimer } from "./database/schema/meetings";
import { insertMeetingLog } from "./meetingLogs";
import type { Services } from "./services";
import { selectSettings } from "./settings";

function selectMeetingTimer(db: Executor): Promise<MeetingTimer | undefined> {
    return db.select().from(meetingTimer).get();
}

async function upsertMeetingTimer(db: Executor, timer: MeetingTimer): Promise<void> {
    await db
        .insert(meetingTimer)
        .values({ ...timer, id: SINGLETON_ID })
        .onConflictDoUpdate({ target: meetingTimer.id, set: timer });
}

export async function getMeetingTimer({ database }: Services): Promise<MeetingTimer | null> {
    return (await database.read(selectMeetingTimer)) ?? null;
}

/** Starts a new timer, or resumes the existing one. */
export function startMeetingTimer({ database, clock, device }: Services, setup: MeetingSetup): Promise<void> {
    return database.write(async (db) => {
        const now = clock.getCurrentTime();
        const timer = await selectMeetingTimer(db);
        const elapsedMs = timer ? getElapsedMs(timer, now) : 0;
        const { currency } = timer ?? (await selectSettings(db, device));
        await upsertMeetingTimer(db, {
            ...meetingSetupSchema.parse(setup),
            currency,
            elapsedMs,
            runningSince: now.toISOString(),
        });
    });
}

export function pauseMeetingTimer({ database, clock }: Services): Promise<void> {
    return database.write(async (db) => {
        const timer = await selectMeetingTimer(db);
        if (timer) {
            await db
                .update(meetingTimer)
                .set({ elapsedMs: getElapsedMs(timer, clock.getCurrentTime()), runningSince: null });
        }
    });
}

export async function updateMeetingSetup({ database }: Services, setup: MeetingSetup): Promise<void> {
    await database.write((db) => db.update(meetingTimer).set(meetingSetupSchema.parse(setup)));
}

/** Moves the timed meeting to the log. It counts as at least one second. */
export function finishMeetingTimer(services: Services): Promise<void> {
    return services.database.write(async (db) => {
        const timer = await db.delete(meetingTimer).returning().get();
        if (!timer) return;
        const now = services.clock.getCurrentTime();
        const elapsedSeconds = Math.max(1, getElapsedSeconds(timer, now));
        await insertMeetingLog(db, { ...timer, minutes: elapsedSeconds / 60 }, timer.currency, now);
    });
}

/** Returns the discarded timer, which `restoreMeetingTimer` restores. */
export function discardMeetingTimer({ database }: Services): Promise<MeetingTimer | undefined> {
    return database.write((db) => db.delete(meetingTimer).returning().get());
}

export function restoreMeetingTimer({ database }: Services, timer: MeetingTimer): Promise<void> {
    return database.write((db) => upsertMeetingTimer(db, timer));
}
