import { MAX_TEXT_LENGTH } from "@/constants/limits";
import type { CalendarEvent } from "@/utils/events";

import { shortenText } from "./shortenText";

type EventNotes = Pick<CalendarEvent, "notes" | "importedNotes">;

const PARAGRAPH_SEPARATOR = "\n\n";

/** Returns the lines of `notes` that the user added or changed. */
export function extractOwnNotes({ notes, importedNotes }: EventNotes): string {
    const importedLines = new Set(importedNotes.split("\n").filter(Boolean));
    const ownLines = notes.split("\n").filter((line) => !importedLines.has(line));
    return ownLines.join("\n").trim();
}

/** Returns the file's current description, followed by what the user wrote. */
export function mergeNotes(imported: EventNotes, stored: EventNotes): EventNotes {
    const storedNotes = { notes: stored.notes, importedNotes: stored.importedNotes };
    if (imported.notes === stored.importedNotes) return storedNotes;

    const ownNotes = extractOwnNotes(stored);
    if (ownNotes === "") return { notes: imported.notes, importedNotes: imported.importedNotes };

    const availableLength = MAX_TEXT_LENGTH - ownNotes.length - PARAGRAPH_SEPARATOR.length;
    if (stored.notes.includes(imported.notes) || availableLength <= 0) return storedNotes;
    return {
        notes: shortenText(imported.notes, availableLength) + PARAGRAPH_SEPARATOR + ownNotes,
        importedNotes: shortenText(imported.importedNotes, availableLength),
    };
}
