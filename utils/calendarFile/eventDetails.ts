import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "@/constants/limits";
import { type CalendarEvent, EVENT_CATEGORIES, EVENT_DEFAULTS, type EventPriority } from "@/utils/events";

import { type Component, getKeyword, getText } from "./components";
import { formatTextLine } from "./contentLines";
import { shortenText } from "./shortenText";

/** The fields that RFC 5545 has no property for. */
export const EXTENSION_NAMES = {
    category: "X-WORTHWHILE-CATEGORY",
    completed: "X-WORTHWHILE-COMPLETED",
    completedOccurrence: "X-WORTHWHILE-COMPLETED-OCCURRENCE",
    sound: "X-WORTHWHILE-SOUND",
    vibrate: "X-WORTHWHILE-VIBRATE",
};

const PRIORITY_LEVELS: Record<EventPriority, number> = { veryHigh: 1, high: 3, medium: 5, low: 7, veryLow: 9 };
/** Level 0 means that the file states no priority. */
const PRIORITIES_BY_LEVEL: EventPriority[] = [
    "medium",
    "veryHigh",
    "high",
    "high",
    "high",
    "medium",
    "low",
    "low",
    "low",
    "veryLow",
];

export type FileEventDetails = Pick<
    CalendarEvent,
    "title" | "notes" | "importedNotes" | "category" | "priority" | "completed" | "sound" | "vibrate"
> & {
    /** False unless this app wrote the file; the user then chooses the category. */
    hasCategory: boolean;
    /** True if `notes` was shortened to MAX_TEXT_LENGTH. */
    hasLongNotes: boolean;
};

/** Returns SUMMARY as one line of at most MAX_TITLE_LENGTH characters. */
function toTitle(summary: string, defaultTitle: string): string {
    return shortenText(summary.trim().replace(/\n+/g, " "), MAX_TITLE_LENGTH) || defaultTitle;
}

export function readTitle(component: Component, defaultTitle: string): string {
    return toTitle(getText(component, "SUMMARY"), defaultTitle);
}

/** The app has no fields for the location, the link or the rest of a long title, so they are kept in the notes. */
function readNotes(event: Component, summary: string): string {
    const description = getText(event, "DESCRIPTION");
    const longSummary = summary.length > MAX_TITLE_LENGTH ? summary : "";
    const additions = [longSummary, getText(event, "LOCATION"), getText(event, "URL")]
        .map((text) => text.trim())
        .filter((text) => !description.includes(text));
    return [...additions, description].filter(Boolean).join("\n\n");
}

export function readEventDetails(event: Component, defaultTitle: string): FileEventDetails {
    const summary = getText(event, "SUMMARY");
    const notes = readNotes(event, summary);
    const categoryName = getKeyword(event, EXTENSION_NAMES.category).toLowerCase();
    const category = EVENT_CATEGORIES.find((name) => name === categoryName);
    const shortenedNotes = shortenText(notes, MAX_TEXT_LENGTH);
    return {
        title: toTitle(summary, defaultTitle),
        notes: shortenedNotes,
        // In a file that this app wrote, the description contains the user's own notes.
        importedNotes: category === undefined ? shortenedNotes : "",
        category: category ?? EVENT_DEFAULTS.category,
        priority: PRIORITIES_BY_LEVEL[Number(getText(event, "PRIORITY"))] ?? EVENT_DEFAULTS.priority,
        completed: getKeyword(event, EXTENSION_NAMES.completed) === "TRUE",
        sound: getKeyword(event, EXTENSION_NAMES.sound) !== "FALSE",
        vibrate: getKeyword(event, EXTENSION_NAMES.vibrate) !== "FALSE",
        hasCategory: category !== undefined,
        hasLongNotes: notes.length > MAX_TEXT_LENGTH,
    };
}

export function formatEventDetails(event: CalendarEvent): string[] {
    const lines = [
        formatTextLine("SUMMARY", event.title),
        `PRIORITY:${PRIORITY_LEVELS[event.priority]}`,
        `${EXTENSION_NAMES.category}:${event.category.toUpperCase()}`,
    ];
    if (event.notes) lines.push(formatTextLine("DESCRIPTION", event.notes));
    if (event.completed) lines.push(`${EXTENSION_NAMES.completed}:TRUE`);
    if (!event.sound) lines.push(`${EXTENSION_NAMES.sound}:FALSE`);
    if (!event.vibrate) lines.push(`${EXTENSION_NAMES.vibrate}:FALSE`);
    return lines;
}
