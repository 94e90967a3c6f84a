import type { CalendarEvent } from "@/utils/events";

const CONTINUATION_SEPARATOR = "#from=";

/** Returns the UID under which `event` is exported and found again. An override has that of its series. */
export function getFileUid({ id, uid, seriesId }: Pick<CalendarEvent, "id" | "uid" | "seriesId">): string {
    return uid ?? seriesId ?? id;
}

/** Returns the UID of the series that continues the imported series `uid` from `occurrenceKey`, after a split. */
export function getContinuationUid(uid: string, occurrenceKey: string): string {
    return `${uid.split(CONTINUATION_SEPARATOR)[0]}${CONTINUATION_SEPARATOR}${occurrenceKey}`;
}

/** Returns the UID of the part that has `occurrenceKey`, for a series that is split at the ascending `splitKeys`. */
export function getPartUid(uid: string, splitKeys: string[], occurrenceKey: string): string {
    const splitKey = splitKeys.findLast((key) => key <= occurrenceKey);
    return splitKey === undefined ? uid : getContinuationUid(uid, splitKey);
}
