import { and, desc, eq, type SQL, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import { eventSnoozes } from "@/api/database/schema/events";
import { frogs } from "@/api/database/schema/frogs";
import { pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import type { OccurrenceReference } from "@/utils/events";

export const NO_LINK = { eventId: null, occurrenceKey: null };

/** Returns the new reference of an occurrence, or null if it no longer exists. */
export type ReferenceMapping = (occurrenceKey: string | null) => OccurrenceReference | null;

export function matchReference(
    table: typeof frogs | typeof eventSnoozes,
    reference: OccurrenceReference,
): SQL | undefined {
    return and(eq(table.eventId, reference.eventId), sql`${table.occurrenceKey} is ${reference.occurrenceKey}`);
}

export async function updateLinkedFrogs(db: Executor, reference: OccurrenceReference, done: boolean): Promise<void> {
    await db.update(frogs).set({ done }).where(matchReference(frogs, reference));
}

async function relinkFrogs(db: Executor, eventId: string, mapReference: ReferenceMapping): Promise<void> {
    const linkedFrogs = await db
        .select({ id: frogs.id, key: frogs.occurrenceKey })
        .from(frogs)
        .where(eq(frogs.eventId, eventId));
    const links = linkedFrogs.map(({ id, key }) => ({ id, ...mapReference(key) }));
    await db.run(sql`
        update ${frogs} set "eventId" = value ->> 'eventId', "occurrenceKey" = value ->> 'occurrenceKey'
        from json_each(${JSON.stringify(links)}) where ${frogs.id} = value ->> 'id'`);
}

async function relinkSnoozes(db: Executor, eventId: string, mapReference: ReferenceMapping): Promise<void> {
    for (const snooze of await db.delete(eventSnoozes).where(eq(eventSnoozes.eventId, eventId)).returning()) {
        const reference = mapReference(snooze.occurrenceKey);
        if (reference) await db.insert(eventSnoozes).values({ ...snooze, ...reference });
    }
}

/** Only the latest session can still complete its task; earlier ones show their stored title. */
async function relinkLatestSession(db: Executor, eventId: string, mapReference: ReferenceMapping): Promise<void> {
    const session = await db.select().from(pomodoroSessions).orderBy(desc(pomodoroSessions.start)).limit(1).get();
    if (session?.eventId !== eventId) return;
    const link = mapReference(session.occurrenceKey) ?? NO_LINK;
    await db.update(pomodoroSessions).set(link).where(eq(pomodoroSessions.id, session.id));
}

/** Makes the records that refer to occurrences of `eventId` follow a change of their references. */
export async function relinkOccurrences(db: Executor, eventId: string, mapReference: ReferenceMapping): Promise<void> {
    await relinkFrogs(db, eventId, mapReference);
    await relinkSnoozes(db, eventId, mapReference);
    await relinkLatestSession(db, eventId, mapReference);
}
