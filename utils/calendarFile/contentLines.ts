import ICAL from "ical.js";

import { ComponentError } from "./errors";

/** Bounds the time that ical.js spends on a line, which is quadratic in the number of its parameters. */
const MAX_LINE_LENGTH = 500_000;

/** Decodes text and leaves other values as written: ical.js slices dates without validating them. */
const DESIGN_SET = { ...ICAL.design.icalendar, value: { text: ICAL.design.icalendar.value.text } };

/** Exchange does not always quote a TZID that contains a colon, such as "(UTC+01:00) Amsterdam". */
const UNQUOTED_TZID_PATTERN = /^([\w-]+;TZID=)([^";]+)(?=:\d{8})/i;
/** The format allows no control character other than tab and newline, and a NUL would end the text in SQLite. */
const CONTROL_CHARACTER_PATTERN = /[^\t\n -~\u0080-\uffff]/g;

// RFC 5545 allows 75 octets a line, and ical.js does not count the space that starts a continuation.
ICAL.foldLength = 74;

export interface Property {
    /** Parameter names are in lower case. */
    parameters: { tzid?: string; range?: string; related?: string };
    value: string;
}

/** Parses one unfolded line. A list such as EXDATE gives one property for each of its values. */
export function parseContentLine(line: string): Property[] {
    if (line.length > MAX_LINE_LENGTH) {
        throw new ComponentError(
            "malformed",
            `line.length must be at most ${MAX_LINE_LENGTH}, received ${line.length}`,
        );
    }
    try {
        const [, parameters, , ...values] = ICAL.parse.property(
            line.replace(UNQUOTED_TZID_PATTERN, '$1"$2"'),
            DESIGN_SET,
        );
        return values.map((value: string) => ({ parameters, value: value.replace(CONTROL_CHARACTER_PATTERN, " ") }));
    } catch (error) {
        throw new ComponentError("malformed", String(error));
    }
}

/** Returns a folded line. `head` is the name with its parameters, and `value` needs no escaping. */
export function formatLine(head: string, value: string | number): string {
    return ICAL.helpers.foldline(`${head}:${value}`);
}

/** Returns a folded line with `text` escaped. */
export function formatTextLine(name: string, text: string): string {
    const printableText = text.replace(/\r\n?/g, "\n").replace(CONTROL_CHARACTER_PATTERN, " ");
    return formatLine(name, DESIGN_SET.value.text.toICAL(printableText));
}

export function formatComponent(name: string, lines: string[]): string {
    return [`BEGIN:${name}`, ...lines, `END:${name}`].join("\r\n");
}
