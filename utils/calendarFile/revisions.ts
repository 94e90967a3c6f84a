import { type Component, getKeyword, getText } from "./components";
import type { Property } from "./contentLines";
import { ComponentError } from "./errors";
import { type FileEvent, type ReadContext, readEvent, readMainEvent, validateEvent } from "./readEvent";
import { readOccurrenceKey, readStart, type ZonedTime } from "./zonedTimes";

/** One VEVENT. A file can hold several revisions of an event, and the one with the highest `sequence` counts. */
export interface Revision {
    event: FileEvent;
    /** One override for each RDATE. */
    addedOccurrences: FileEvent[];
    start: ZonedTime;
    sequence: number;
    isCancelled: boolean;
}

/** Returns the 32-bit FNV-1a hash. */
function hashText(text: string): string {
    let hash = 0x811c9dc5;
    for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
    return (hash >>> 0).toString(16);
}

/** An event without UID gets one from its content, so that a second import finds it. */
export function readUid(component: Component): string {
    const uid = getText(component, "UID").trim();
    if (uid) return uid;
    const content = ["SUMMARY", "DTEND", "DURATION", "RRULE", "LOCATION"].map((name) =>
        getText(component, name).trim(),
    );
    return `${getKeyword(component, "DTSTART")}-${hashText(content.join("\n"))}`;
}

function readRevisionState(component: Component): Pick<Revision, "sequence" | "isCancelled"> {
    return {
        sequence: Number(getText(component, "SEQUENCE")) || 0,
        isCancelled: getKeyword(component, "STATUS") === "CANCELLED",
    };
}

export function readMainRevision(component: Component, context: ReadContext): Revision {
    const start = readStart(component, context);
    const [event, ...addedOccurrences] = readMainEvent(component, readUid(component), start, context);
    return { event, addedOccurrences, start, ...readRevisionState(component) };
}

/** Without a `main` revision that repeats, the override becomes an event of its own. */
export function readOverrideRevision(
    component: Component,
    recurrenceId: Property,
    main: Revision | undefined,
    context: ReadContext,
): Revision {
    if (recurrenceId.parameters.range) {
        throw new ComponentError("unsupportedRule", `RANGE=${recurrenceId.parameters.range} is not supported`);
    }
    const start = readStart(component, context);
    const series = main?.event.recurrenceRule ? main.event : undefined;
    const defaultTitle = main?.event.title ?? context.defaultTitle;
    const event = validateEvent({
        ...readEvent(component, readUid(component), start, { ...context, defaultTitle }),
        timeZone: series?.timeZone ?? context.deviceZone,
        seriesId: series?.id ?? null,
        recurrenceId: readOccurrenceKey(recurrenceId, main?.start ?? start, context),
    });
    return { event, addedOccurrences: [], start, ...readRevisionState(component) };
}
