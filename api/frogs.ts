import { and, eq } from "drizzle-orm";

import type { Occurrence } from "@/utils/events";
import {
    type EventLink,
    findFreeSlot,
    type Frog,
    type FrogPeriod,
    frogSchema,
    listCarryOverCandidates,
} from "@/utils/frogs";
import { createId } from "@/utils/ids";

import type { Executor } from "./database/database";
import { frogs } from "./database/schema/frogs";
import { updateOccurrenceCompletion } from "./events/completion";
import { selectOccurrence } from "./events/occurrences";
import { writeAndReconcile } from "./notifications/reconcile";
import type { Services } from "./services";

export type FrogCompletion = Pick<Frog, "id" | "done">;

export interface FrogCarryOver {
    frog: Frog;
    /** The key of the period that receives the copy. */
    periodKey: string;
}

export function selectFrogs(db: Executor, period: FrogPeriod, periodKey: string): Promise<Frog[]> {
    return db
        .select()
        .from(frogs)
        .where(and(eq(frogs.period, period), eq(frogs.periodKey, periodKey)))
        .orderBy(frogs.slot);
}

async function selectLinkedOccurrence(db: Executor, { eventId, occurrenceKey }: EventLink): Promise<Occurrence | null> {
    return eventId === null ? null : selectOccurrence(db, { eventId, occurrenceKey });
}

/** A linked frog takes `done` from its occurrence, and loses the link if that occurrence no longer exists. */
async function resolveEventLink(db: Executor, frog: Frog): Promise<Frog> {
    const occurrence = await selectLinkedOccurrence(db, frog);
    return occurrence ? { ...frog, done: occurrence.completed } : { ...frog, eventId: null, occurrenceKey: null };
}

async function upsertFrog(db: Executor, input: Frog): Promise<Frog> {
    const frog = await resolveEventLink(db, frogSchema.parse(input));
    await db.insert(frogs).values(frog).onConflictDoUpdate({ target: frogs.id, set: frog });
    return frog;
}

/** Returns the frogs of one period in slot order. */
export function listFrogs({ database }: Services, period: FrogPeriod, periodKey: string): Promise<Frog[]> {
    return database.read((db) => selectFrogs(db, period, periodKey));
}

export function getLinkedOccurrence({ database }: Services, link: EventLink): Promise<Occurrence | null> {
    return database.read((db) => selectLinkedOccurrence(db, link));
}

/** Inserts the frog, or replaces the one with the same id. Rejects if another frog occupies its slot. */
export function saveFrog({ database }: Services, input: Frog): Promise<Frog> {
    return database.write((db) => upsertFrog(db, input));
}

/** Completes or reopens a linked occurrence as well. */
export function setFrogDone(services: Services, { id, done }: FrogCompletion): Promise<void> {
    return writeAndReconcile(services, async (db) => {
        const [frog] = await db.update(frogs).set({ done }).where(eq(frogs.id, id)).returning();
        if (frog?.eventId) {
            await updateOccurrenceCompletion(db, { eventId: frog.eventId, occurrenceKey: frog.occurrenceKey }, done);
        }
    });
}

/** Copies `frog` into the first free slot of `periodKey`, unless that period is full or already has it. */
export function carryOverFrog({ database }: Services, { frog, periodKey }: FrogCarryOver): Promise<void> {
    return database.write(async (db) => {
        const currentFrogs = await selectFrogs(db, frog.period, periodKey);
        const [candidate] = listCarryOverCandidates([frog], currentFrogs);
        const slot = findFreeSlot(currentFrogs);
        if (candidate && slot) await upsertFrog(db, { ...candidate, id: createId(), periodKey, slot });
    });
}

/** Returns the deleted frog, which `restoreFrog` restores. */
export function deleteFrog({ database }: Services, id: string): Promise<Frog | undefined> {
    return database.write((db) => db.delete(frogs).where(eq(frogs.id, id)).returning().get());
}

/** Uses another slot if that of `frog` has been filled since the deletion. Rejects if the period is full. */
export function restoreFrog({ database }: Services, frog: Frog): Promise<Frog> {
    return database.write(async (db) => {
        const currentFrogs = await selectFrogs(db, frog.period, frog.periodKey);
        const isSlotTaken = currentFrogs.some(({ slot }) => slot === frog.slot);
        const slot = isSlotTaken ? findFreeSlot(currentFrogs) : frog.slot;
        if (slot === undefined) throw new RangeError(`periodKey ${frog.periodKey} has no free slot`);
        return upsertFrog(db, { ...frog, slot });
    });
}
