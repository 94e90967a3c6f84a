/**
 * Up to 40 characters in square brackets, including the full-width ones that a Chinese keyboard types. An empty tick
 * box "[ ]" and the label of a Markdown link are not blanks.
 */
const BLANK_PATTERN = /([[［【](?!\s*[\]］】])[^[\]［］【】\n]{1,40}[\]］】](?!\(http))/;

export interface TextSegment {
    text: string;
    /** The lower-case name of the blank at this position, or null for literal text. */
    blankName: string | null;
}

/** Splits `template` into literal text and blanks. A blank without a value in `valuesByName` keeps its brackets. */
export function splitTemplate(template: string, valuesByName?: ReadonlyMap<string, string>): TextSegment[] {
    return template.split(BLANK_PATTERN).map((text, index) => {
        // String.split puts each captured separator at an odd index.
        if (index % 2 === 0) return { text, blankName: null };
        const blankName = text.slice(1, -1).trim().toLowerCase();
        return { text: valuesByName?.get(blankName)?.trim() || text, blankName };
    });
}

/** Returns each distinct blank name once, in order of first appearance. */
export function listBlankNames(template: string): string[] {
    return [...new Set(splitTemplate(template).flatMap(({ blankName }) => blankName ?? []))];
}

export function fillBlanks(template: string, valuesByName: ReadonlyMap<string, string>): string {
    return splitTemplate(template, valuesByName)
        .map(({ text }) => text)
        .join("");
}
