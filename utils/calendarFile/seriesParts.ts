import { type ExpandableEvent, isSeries, type Series } from "@/utils/events";
import { createId } from "@/utils/ids";
import { findSeriesStart } from "@/utils/series";
import { continueSeries, truncateSeries } from "@/utils/seriesSplit";

import type { EventIdentity } from "./eventGroups";
import { indexStatuses, listStatusRows } from "./statuses";
import { getContinuationUid, getFileUid, getPartUid } from "./uids";

/** Returns `part` with those statuses of `series` and those `overrides` whose keys belong to it. */
function assignExceptions(
    part: Series,
    series: ExpandableEvent,
    overrides: ExpandableEvent[],
    includesKey: (key: string) => boolean,
): ExpandableEvent[] {
    const statusRows = listStatusRows(series).filter(({ occurrenceKey }) => includesKey(occurrenceKey));
    const partOverrides = overrides
        .filter(({ recurrenceId }) => recurrenceId !== null && includesKey(recurrenceId))
        .map((override) => ({ ...override, uid: part.uid, seriesId: part.id }));
    return [{ ...part, statuses: indexStatuses(statusRows) }, ...partOverrides];
}

/**
 * Splits an imported series and its overrides at the ascending `splitKeys`, where the user has split the stored one
 * with "this and following". Each part then updates its own stored series, and no occurrence appears twice.
 */
export function splitImportedSeries(imported: ExpandableEvent[], splitKeys: string[]): ExpandableEvent[] {
    const [series, ...overrides] = imported;
    if (!series || !isSeries(series)) {
        return imported.map((event) =>
            event.recurrenceId === null
                ? event
                : { ...event, uid: getPartUid(getFileUid(event), splitKeys, event.recurrenceId) },
        );
    }
    const splitKey = splitKeys.find((key) => Date.parse(key) > Date.parse(series.start));
    if (splitKey === undefined || findSeriesStart(series, Date.parse(splitKey)) === undefined) return imported;

    const continuation = {
        ...continueSeries(series, splitKey, createId()),
        uid: getContinuationUid(getFileUid(series), splitKey),
    };
    const earlierPart = assignExceptions(truncateSeries(series, splitKey), series, overrides, (key) => key < splitKey);
    const laterPart = assignExceptions(continuation, series, overrides, (key) => key >= splitKey);
    return earlierPart.concat(splitImportedSeries(laterPart, splitKeys));
}

/** Returns the cancellation of each part that `cancellation` affects, for a series that is split at `splitKeys`. */
export function splitCancellation(cancellation: EventIdentity, splitKeys: string[]): EventIdentity[] {
    const { uid, recurrenceId } = cancellation;
    if (recurrenceId !== null) return [{ uid: getPartUid(uid, splitKeys, recurrenceId), recurrenceId }];
    return [cancellation, ...splitKeys.map((key) => ({ uid: getContinuationUid(uid, key), recurrenceId }))];
}
