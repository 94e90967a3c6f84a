import { DAY_MS, SECOND_MS } from "@/constants/time";

import { getContinuationUid } from "./calendarFile/uids";
import type { Series } from "./events";
import { formatEventTime, moveEvent } from "./eventTimes";
import { formatRuleTime, joinRule, parseRule, splitRule } from "./recurrenceRule";
import { findSeriesStart, getLastStart, listSeriesStarts } from "./series";
import { keepTimeOfDay } from "./seriesEdits";

/** The rule of a series whose later occurrences are all overrides. */
export const SINGLE_OCCURRENCE_RULE = "FREQ=DAILY;COUNT=1";

/** Returns the part of `series` before `occurrenceKey`. Its start always remains. */
export function truncateSeries(series: Series, occurrenceKey: string): Series {
    const lastStart = Date.parse(occurrenceKey) - (series.allDay ? DAY_MS : SECOND_MS);
    if (lastStart >= getLastStart(series)) return series;
    const UNTIL = formatRuleTime(formatEventTime(lastStart, series.allDay));
    return { ...series, recurrenceRule: joinRule({ ...splitRule(series.recurrenceRule), COUNT: undefined, UNTIL }) };
}

/** Reverts `truncateSeries`, and keeps any other change that `series` has had since it was `original`. */
export function restoreSeriesEnd(series: Series, original: Series): Series {
    const { COUNT, UNTIL } = splitRule(original.recurrenceRule);
    return { ...series, recurrenceRule: joinRule({ ...splitRule(series.recurrenceRule), COUNT, UNTIL }) };
}

/** Returns the part of `series` from `occurrenceKey` on as a new series. A COUNT becomes the remaining count. */
export function continueSeries(series: Series, occurrenceKey: string, id: string): Series {
    const splitTime = Date.parse(occurrenceKey);
    const start = findSeriesStart(series, splitTime);
    const uid = series.uid && getContinuationUid(series.uid, occurrenceKey);
    const continuation = keepTimeOfDay(series, { ...moveEvent(series, start ?? splitTime), id, uid });
    if (start === undefined) return { ...continuation, recurrenceRule: SINGLE_OCCURRENCE_RULE };

    const { COUNT } = parseRule(series.recurrenceRule);
    if (COUNT === undefined) return continuation;
    const earlierCount = listSeriesStarts(series, { start: Date.parse(series.start), end: splitTime }).length;
    return {
        ...continuation,
        recurrenceRule: joinRule({ ...splitRule(continuation.recurrenceRule), COUNT: COUNT - earlierCount }),
    };
}

/** Converts `editedRule`, which the user derived from the rule of `series`, to a rule for its `continuation`. */
export function rebaseEditedRule(editedRule: string | null, series: Series, continuation: Series): string | null {
    if (editedRule === null) return null;
    if (editedRule === series.recurrenceRule) return continuation.recurrenceRule;
    const editedParts = splitRule(editedRule);
    if (editedParts.COUNT !== splitRule(series.recurrenceRule).COUNT) return editedRule;
    return joinRule({ ...editedParts, COUNT: editedParts.COUNT && splitRule(continuation.recurrenceRule).COUNT });
}
