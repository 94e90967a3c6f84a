export interface NumberSeparators {
    decimalSeparator: string;
    groupSeparator: string;
}

const MAX_INPUT_LENGTH = 64;
const MAX_FRACTION_DIGITS = 12;
const SIGN_UNITS_AND_DIGITS = /^([-+]?)(?:[A-Z]{0,2}\p{Sc} ?)?([\d.,' ]+?) ?(?:\p{Sc}|[%元])?$/u;
/** Thousands (1_250_000) or Indian lakhs (12_50_000), with "_" for the group separator. */
const GROUPED_INTEGER = /^(\d*|[1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;
/** A mark before the last one or two digits cannot be a group separator in any locale. */
const UNAMBIGUOUS_DECIMAL_MARK = /([.,])\d{1,2}$/;

/** Maps the full-width, Arabic and Persian characters that phone keypads produce to ASCII. */
function normalizeCharacters(text: string): string {
    return text
        .normalize("NFKC")
        .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
        .replace(/[。٫]/g, ".")
        .replace(/٬/g, ",")
        .replace(/’/g, "'")
        .replace(/−/g, "-");
}

function parseDigits(digits: string, decimalMark: string, groupMark: string): number | null {
    const [integerPart = "", fractionPart = "", ...surplusParts] = digits.split(decimalMark);
    const groupedInteger = integerPart.replace(/\D/g, (mark) => ([groupMark, " ", "'"].includes(mark) ? "_" : mark));
    if (surplusParts.length > 0 || !GROUPED_INTEGER.test(groupedInteger) || /\D/.test(fractionPart)) return null;
    const value = Number(`${groupedInteger.replaceAll("_", "")}.${fractionPart}`);
    return Number.isNaN(value) ? null : value;
}

/** Reads digits written in another locale's convention, such as "37,5" on an en-US device. */
function parseForeignDigits(digits: string): number | null {
    const decimalMark = UNAMBIGUOUS_DECIMAL_MARK.exec(digits)?.[1];
    return decimalMark ? parseDigits(digits, decimalMark, decimalMark === "." ? "," : ".") : null;
}

/** Returns the number that the whole of `text` denotes, or null if it is empty, malformed or ambiguous. */
export function parseDecimal(text: string, { decimalSeparator, groupSeparator }: NumberSeparators): number | null {
    if (text.length > MAX_INPUT_LENGTH) return null;
    const [, sign, digits] = SIGN_UNITS_AND_DIGITS.exec(normalizeCharacters(text).trim()) ?? [];
    if (digits === undefined) return null;

    const magnitude =
        parseDigits(digits, normalizeCharacters(decimalSeparator), normalizeCharacters(groupSeparator)) ??
        parseForeignDigits(digits);
    return magnitude && sign === "-" ? -magnitude : magnitude;
}

const EDITABLE_NUMBER_FORMAT = new Intl.NumberFormat("en-US", { maximumFractionDigits: MAX_FRACTION_DIGITS });

/** Returns the text of a number field for `value`, in a form that `parseDecimal` reads back. */
export function formatDecimal(value: number, { decimalSeparator, groupSeparator }: NumberSeparators): string {
    return EDITABLE_NUMBER_FORMAT.format(value).replace(/[.,]/g, (mark) =>
        mark === "." ? decimalSeparator : groupSeparator,
    );
}
