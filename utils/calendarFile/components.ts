import { appendToGroup } from "@/utils/groups";
import type { Task } from "@/utils/tasks";

import { parseContentLine, type Property } from "./contentLines";

// ICAL.parse blocks until it has read a whole file, and one bad line fails all of it. The file is therefore split into
// components here, and ical.js parses only the lines that are asked for.

const BOUNDARY_PATTERN = /[\r\n](BEGIN|END):(VCALENDAR|VEVENT|VTODO|VJOURNAL|VFREEBUSY|VTIMEZONE)[ \t]*(?![^\r\n])/gi;
const OVERRIDE_PATTERN = /[\r\n]RECURRENCE-ID(;|: ?\d)/i;
const FOLD_PATTERN = /\n[ \t]/g;
/** A line that does not start with a property name stays with the one before it: some programs leave newlines raw. */
const LINE_BREAK_PATTERN = /\n(?=[a-z][\w-]*(?:;|:(?!\/\/)))/i;
const BOUNDARIES_PER_STEP = 20;

/** The unparsed text of a direct child of VCALENDAR. */
export interface ComponentSource {
    name: string;
    body: string;
    /** False if its BEGIN or END line is missing. */
    isClosed: boolean;
}

export interface CalendarSource {
    zones: ComponentSource[];
    /** Single events, series and the components that are not events. */
    mainComponents: ComponentSource[];
    overrides: ComponentSource[];
    isClosed: boolean;
}

export interface Component {
    /** Unfolded content lines by upper-case property name. */
    lines: Map<string, string[]>;
    /** The alarms of an event, or the observances of a time zone. */
    children: Component[];
}

function addSource(calendar: CalendarSource, source: ComponentSource): void {
    if (source.name === "VTIMEZONE") calendar.zones.push(source);
    else if (OVERRIDE_PATTERN.test(source.body)) calendar.overrides.push(source);
    else calendar.mainComponents.push(source);
}

/** Its steps report no progress, because splitting takes a small part of the time that parsing does. */
export function* splitCalendar(text: string): Task<CalendarSource> {
    const calendar: CalendarSource = { zones: [], mainComponents: [], overrides: [], isClosed: false };
    let openName: string | undefined;
    let bodyIndex = 0;
    let boundaryCount = 0;
    for (const { 0: line, index } of text.matchAll(BOUNDARY_PATTERN)) {
        const [keyword, boundaryName] = line.trim().toUpperCase().split(":");
        const componentName = boundaryName === "VCALENDAR" ? undefined : boundaryName;
        const closedName = keyword === "END" ? componentName : undefined;
        const name = openName ?? closedName;
        if (name) addSource(calendar, { name, body: text.slice(bodyIndex, index), isClosed: openName === closedName });

        openName = keyword === "BEGIN" ? componentName : undefined;
        bodyIndex = index + line.length;
        calendar.isClosed = keyword === "END" && !componentName;
        if (++boundaryCount % BOUNDARIES_PER_STEP === 0) yield 0;
    }
    return calendar;
}

function unfoldLines(body: string): string[] {
    return body
        .replace(/[\r\n]+/g, "\n")
        .replace(FOLD_PATTERN, "")
        .replace(/\n$/, "")
        .split(LINE_BREAK_PATTERN);
}

export function parseComponent({ body }: ComponentSource): Component {
    const root: Component = { lines: new Map(), children: [] };
    let current = root;
    for (const line of unfoldLines(body)) {
        const name = line.slice(0, line.search(/[;:]/)).toUpperCase();
        if (name === "BEGIN") {
            current = { lines: new Map(), children: [] };
            root.children.push(current);
        } else if (name === "END") current = root;
        else appendToGroup(current.lines, name, line);
    }
    return root;
}

export function listProperties({ lines }: Component, name: string): Property[] {
    return (
        lines
            .get(name)
            ?.flatMap(parseContentLine)
            .filter(({ value }) => value.trim() !== "") ?? []
    );
}

/** Returns the first property called `name` that has a value. */
export function getProperty(component: Component, name: string): Property | undefined {
    return listProperties(component, name)[0];
}

export function getText(component: Component, name: string): string {
    return getProperty(component, name)?.value ?? "";
}

/** Returns an enumerated value, such as that of STATUS, in upper case. */
export function getKeyword(component: Component, name: string): string {
    return getText(component, name).trim().toUpperCase();
}
