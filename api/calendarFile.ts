import { assertCalendarFileSize, createParseTask } from "@/utils/calendarFile";
import type { ParsedCalendar } from "@/utils/calendarFile/eventGroups";
import { createFormatTask, formatSingleEvents } from "@/utils/calendarFile/formatCalendar";
import type { FileEvent } from "@/utils/calendarFile/readEvent";
import { type EventCategory, type ExpandableEvent, isSeries } from "@/utils/events";
import { groupItems } from "@/utils/groups";
import { getDayKey } from "@/utils/periods";
import { processInBatches, runTask } from "@/utils/tasks";

import { deleteCancelledEvent, upsertEventGroups } from "./calendarFile/importedEvents";
import { scanEvents, selectStoredUids } from "./calendarFile/storedEvents";
import { writeAndReconcile } from "./notifications/reconcile";
import type { PickedFile, Services, SharedFile } from "./services";
import { selectLocalization } from "./settings";

/** Receives the finished fraction, between 0 and 1. Throwing from it stops the operation, which changes nothing. */
export type ProgressListener = (progress: number) => void;

/** A series counts as one event, whatever overrides it has. */
export interface CalendarPreview extends ParsedCalendar {
    fileName: string;
    eventCount: number;
    seriesCount: number;
    /** The number of events that update stored ones. */
    storedCount: number;
}

export interface ImportResult {
    added: number;
    updated: number;
    removed: number;
}

/** Parses `file` without storing anything. Rejects with CalendarFileError if the file is refused. */
export async function previewCalendarFile(
    services: Services,
    file: PickedFile,
    onProgress?: ProgressListener,
): Promise<CalendarPreview> {
    const { database, clock } = services;
    assertCalendarFileSize(file.sizeBytes);
    const { t } = await database.read((db) => selectLocalization(db, services));
    const options = { timeZone: clock.getTimeZone(), defaultTitle: t("calendarFile.untitled") };
    const calendar = await runTask(createParseTask(await file.readText(), options), onProgress);

    const uids = calendar.events.filter(({ seriesId }) => seriesId === null).map(({ uid }) => uid);
    let storedCount = 0;
    await processInBatches(uids, async (batch) => {
        const storedUids = await database.read((db) => selectStoredUids(db, batch));
        storedCount += batch.filter((uid) => storedUids.has(uid)).length;
    });
    const seriesCount = calendar.events.filter(isSeries).length;
    return { ...calendar, fileName: file.name, eventCount: uids.length, seriesCount, storedCount };
}

/** Stores the events of `preview` in one transaction. New events that have no category of their own get `category`. */
export function importCalendar(
    services: Services,
    preview: CalendarPreview,
    category: EventCategory,
    onProgress?: ProgressListener,
): Promise<ImportResult> {
    const groups = [...groupItems(preview.events, ({ uid }) => uid).values()];
    const applyCategory = (group: FileEvent[]): FileEvent[] =>
        group.map((event) => (event.hasCategory ? event : { ...event, category }));
    const cancellations = preview.skipped.flatMap(({ cancellation }) => cancellation ?? []);
    return writeAndReconcile(services, async (db) => {
        let removed = 0;
        await processInBatches(cancellations, async (batch) => {
            for (const cancellation of batch) if (await deleteCancelledEvent(db, cancellation)) removed++;
        });
        await processInBatches(groups, (batch) => upsertEventGroups(db, batch.map(applyCategory)), onProgress);
        return { added: preview.eventCount - preview.storedCount, updated: preview.storedCount, removed };
    });
}

function belongsToSeries(event: ExpandableEvent): boolean {
    return event.seriesId !== null || isSeries(event);
}

/** Returns every event as an .ics file, or null if there are none. */
export async function createCalendarFile({ database, clock }: Services): Promise<SharedFile | null> {
    const now = clock.getCurrentTime();
    const seriesEvents: ExpandableEvent[] = [];
    const formattedPages: string[] = [];

    // Single events are formatted at once, so that only their text stays in memory. A series waits for its overrides.
    function collectPage(page: ExpandableEvent[]): void {
        const singleEvents = page.filter((event) => !belongsToSeries(event));
        if (singleEvents.length > 0) formattedPages.push(formatSingleEvents(singleEvents, now));
        seriesEvents.push(...page.filter(belongsToSeries));
    }

    await database.read((db) => scanEvents(db, collectPage));
    if (seriesEvents.length === 0 && formattedPages.length === 0) return null;
    const content = await runTask(createFormatTask(seriesEvents, now, formattedPages));
    return { name: `worthwhile-calendar-${getDayKey(now)}.ics`, mimeType: "text/calendar", content };
}
