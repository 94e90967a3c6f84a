import { BYTES_PER_MEGABYTE, MAX_CALENDAR_FILE_MEGABYTES } from "@/constants/limits";
import { calendarFile } from "@/constants/translations/calendarFile";

import {
    type Component,
    type ComponentSource,
    getProperty,
    getText,
    parseComponent,
    splitCalendar,
} from "./calendarFile/components";
import { CalendarFileError, catchComponentError, type SkipReason } from "./calendarFile/errors";
import { readTitle } from "./calendarFile/eventDetails";
import {
    addRevision,
    appendEventGroup,
    type EventGroup,
    type ParsedCalendar,
    type SkippedItem,
} from "./calendarFile/eventGroups";
import type { ReadContext } from "./calendarFile/readEvent";
import { readMainRevision, readOverrideRevision, readUid } from "./calendarFile/revisions";
import { createZoneContext } from "./calendarFile/zones";
import { runTaskSync, type Task } from "./tasks";

/** `\s` includes the byte-order mark. */
const CALENDAR_START_PATTERN = /^\s*BEGIN:VCALENDAR\s/i;

export interface ParseOptions {
    /** The IANA zone of floating times. The default is the system's. */
    timeZone?: string;
    /** The title of an event that has none. */
    defaultTitle?: string;
}

export function assertCalendarFileSize(sizeBytes: number): void {
    if (sizeBytes > MAX_CALENDAR_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new CalendarFileError(
            "tooLarge",
            `A calendar file must be at most ${MAX_CALENDAR_FILE_MEGABYTES} MB, received ${sizeBytes} bytes`,
        );
    }
}

function parseZoneComponents(sources: ComponentSource[]): Map<string, Component> {
    const readTzid = (zone: Component): string =>
        catchComponentError(
            () => getText(zone, "TZID").trim(),
            () => "",
        );
    return new Map(sources.map(parseComponent).map((zone) => [readTzid(zone), zone]));
}

/** Adds the event in `source` to `groupsByUid`. Returns what has to be skipped because of it, if anything. */
function readComponent(
    source: ComponentSource,
    groupsByUid: Map<string, EventGroup>,
    context: ReadContext,
): SkippedItem | undefined {
    const component = parseComponent(source);

    function createSkippedItem(reason: SkipReason): SkippedItem {
        const { defaultTitle } = context;
        return {
            title: catchComponentError(
                () => readTitle(component, defaultTitle),
                () => defaultTitle,
            ),
            reason,
        };
    }

    function addEvent(): SkippedItem | undefined {
        const recurrenceId = getProperty(component, "RECURRENCE-ID");
        const revision = recurrenceId
            ? readOverrideRevision(component, recurrenceId, groupsByUid.get(readUid(component))?.get(null), context)
            : readMainRevision(component, context);
        const supersededRevision = addRevision(groupsByUid, revision);
        return supersededRevision && { title: supersededRevision.event.title, reason: "duplicate" };
    }

    if (source.name !== "VEVENT") return createSkippedItem("notEvent");
    if (!source.isClosed) return createSkippedItem("malformed");
    return catchComponentError(addEvent, createSkippedItem);
}

/** The steps of `parseCalendarFile`, for `runTask`. */
export function* createParseTask(text: string, options: ParseOptions = {}): Task<ParsedCalendar> {
    const { timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone, defaultTitle = calendarFile.en.untitled } =
        options;
    assertCalendarFileSize(text.length);
    if (!CALENDAR_START_PATTERN.test(text)) {
        throw new CalendarFileError("notCalendar", "The text is not a calendar: it must start with BEGIN:VCALENDAR");
    }

    const { zones, mainComponents, overrides, isClosed } = yield* splitCalendar(text);
    const context = { ...createZoneContext(parseZoneComponents(zones), timeZone), defaultTitle };
    const calendar: ParsedCalendar = { events: [], skipped: isClosed ? [] : [{ title: "", reason: "truncatedFile" }] };
    const groupsByUid = new Map<string, EventGroup>();

    // An override is read after its series, wherever the file has it.
    const sources = mainComponents.concat(overrides);
    for (const [index, source] of sources.entries()) {
        const skippedItem = readComponent(source, groupsByUid, context);
        if (skippedItem) calendar.skipped.push(skippedItem);
        yield (index + 1) / sources.length;
    }

    for (const group of groupsByUid.values()) appendEventGroup(calendar, group);
    for (const { title, hasLongNotes } of calendar.events) {
        if (hasLongNotes) calendar.skipped.push({ title, reason: "longNotes" });
    }
    return calendar;
}

/** Parses the text of an iCalendar file. Throws CalendarFileError if the whole file is refused. */
export function parseCalendarFile(text: string, options?: ParseOptions): ParsedCalendar {
    return runTaskSync(createParseTask(text, options));
}
