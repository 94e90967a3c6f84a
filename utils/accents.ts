import { groupItems } from "./groups";

/** The Unicode blocks with accented Latin letters, including those of pinyin and Vietnamese. */
const ACCENTED_BLOCKS = [
    { first: 0x00c0, last: 0x024f },
    { first: 0x1e00, last: 0x1eff },
];

/** A character class, without its brackets, for a regular expression or a GLOB pattern. */
export const ACCENTED_LETTER_RANGES = ACCENTED_BLOCKS.map(
    ({ first, last }) => `${String.fromCharCode(first)}-${String.fromCharCode(last)}`,
).join("");

const ACCENTED_LETTER = new RegExp(`[${ACCENTED_LETTER_RANGES}]`, "g");

/** Built on the first search, because it normalizes hundreds of characters. */
let accentedFormsByLetter: Map<string, string[]> | undefined;

/** Replaces each accented Latin letter by its base letter. A letter of its own, such as "ß" or "ø", stays. */
export function removeLatinAccents(text: string): string {
    return text.replace(ACCENTED_LETTER, (letter) => /^[a-z]/i.exec(letter.normalize("NFD"))?.[0] ?? letter);
}

/** Returns the letters that `removeLatinAccents` replaces by `letter`. */
export function listAccentedForms(letter: string): string[] {
    accentedFormsByLetter ??= groupItems(
        ACCENTED_BLOCKS.flatMap(({ first, last }) =>
            Array.from({ length: last - first + 1 }, (_, index) => String.fromCharCode(first + index)),
        ),
        removeLatinAccents,
    );
    return accentedFormsByLetter.get(letter)?.filter((form) => form !== letter) ?? [];
}
