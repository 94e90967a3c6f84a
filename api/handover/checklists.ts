import { desc, eq, sql } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import type { Page } from "@/api/database/queries";
import { handoverChecklists } from "@/api/database/schema/handoverChecklists";
import type { Services } from "@/api/services";
import {
    type ChecklistItem,
    type ChecklistProgress,
    type ChecklistSummary,
    type HandoverChecklist,
    handoverChecklistSchema,
    removeItem,
    upsertItem,
} from "@/utils/handover";

const SUMMARY_COLUMNS = {
    id: handoverChecklists.id,
    type: handoverChecklists.type,
    title: handoverChecklists.title,
    startDate: handoverChecklists.startDate,
    endDate: handoverChecklists.endDate,
    itemCount: sql<number>`json_array_length(${handoverChecklists.items})`,
    doneCount: sql<number>`(select count(*) from json_each(${handoverChecklists.items}) where value ->> 'done')`,
};

export interface ItemReference {
    checklistId: string;
    itemId: string;
}

export interface IndexedItem {
    checklistId: string;
    item: ChecklistItem;
    index: number;
}

function selectChecklist(db: Executor, id: string): Promise<HandoverChecklist | undefined> {
    return db.select().from(handoverChecklists).where(eq(handoverChecklists.id, id)).get();
}

async function upsertChecklist(db: Executor, input: HandoverChecklist): Promise<void> {
    const row = handoverChecklistSchema.parse(input);
    await db.insert(handoverChecklists).values(row).onConflictDoUpdate({ target: handoverChecklists.id, set: row });
}

/** Returns the newest checklists first. */
export function listChecklists({ database }: Services, { offset, limit }: Page): Promise<ChecklistSummary[]> {
    return database.read((db) =>
        db
            .select(SUMMARY_COLUMNS)
            .from(handoverChecklists)
            .orderBy(desc(handoverChecklists.createdAt))
            .limit(limit)
            .offset(offset),
    );
}

export async function getLatestChecklistProgress(services: Services): Promise<ChecklistProgress | null> {
    const [latest] = await listChecklists(services, { offset: 0, limit: 1 });
    return latest ? { doneCount: latest.doneCount, itemCount: latest.itemCount } : null;
}

export async function getChecklist({ database }: Services, id: string): Promise<HandoverChecklist | null> {
    return (await database.read((db) => selectChecklist(db, id))) ?? null;
}

export function saveChecklist({ database }: Services, checklist: HandoverChecklist): Promise<void> {
    return database.write((db) => upsertChecklist(db, checklist));
}

/** Returns the deleted checklist, which `saveChecklist` restores. */
export function deleteChecklist({ database }: Services, id: string): Promise<HandoverChecklist | undefined> {
    return database.write((db) => db.delete(handoverChecklists).where(eq(handoverChecklists.id, id)).returning().get());
}

/** Adds, edits, ticks or moves one item. It does nothing if the checklist has been deleted. */
export function saveChecklistItem({ database }: Services, { checklistId, item, index }: IndexedItem): Promise<void> {
    return database.write(async (db) => {
        const checklist = await selectChecklist(db, checklistId);
        if (checklist) await upsertChecklist(db, { ...checklist, items: upsertItem(checklist.items, item, index) });
    });
}

/** Returns the deleted item and its index, which `saveChecklistItem` restores. */
export function deleteChecklistItem(
    { database }: Services,
    { checklistId, itemId }: ItemReference,
): Promise<IndexedItem | undefined> {
    return database.write(async (db) => {
        const checklist = await selectChecklist(db, checklistId);
        const item = checklist?.items.find(({ id }) => id === itemId);
        if (!checklist || !item) return undefined;
        await upsertChecklist(db, { ...checklist, items: removeItem(checklist.items, itemId) });
        return { checklistId, item, index: checklist.items.indexOf(item) };
    });
}
