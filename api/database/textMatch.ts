import { and, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { ACCENTED_LETTER_RANGES, listAccentedForms, removeLatinAccents } from "@/utils/accents";

const GLOB_METACHARACTERS = "*?[";
const FULL_WIDTH_ALPHANUMERIC = /[０-９Ａ-Ｚａ-ｚ]/;
/** A phone's keyboard types curly quotes, whereas imported and pasted text often has straight ones. */
const QUOTE_GROUPS = ["'‘’", '"“”'];
const ACCENTED_TEXT_PATTERN = `*[${ACCENTED_LETTER_RANGES}]*`;

/** Returns the characters that `character` matches: its letter cases, its half-width form and equivalent quotes. */
function listVariants(character: string): string[] {
    const quotes = QUOTE_GROUPS.find((group) => group.includes(character));
    if (quotes) return [...quotes];
    const widths = FULL_WIDTH_ALPHANUMERIC.test(character) ? [character, character.normalize("NFKC")] : [character];
    const forms = new Set(widths.flatMap((form) => [form, form.toLowerCase(), form.toUpperCase()]));
    // A form with several characters, such as "SS" for "ß", is omitted because a pattern matches one at a time.
    return [...forms].filter((form) => form.length === character.length);
}

/** Matches `word` literally, with any variant of each character, accented or not. */
function createGlobPattern(word: string): string {
    const parts = [...word].map((character) => {
        const variants = listVariants(character).flatMap((variant) => [variant, ...listAccentedForms(variant)]);
        return variants.length > 1 || GLOB_METACHARACTERS.includes(character) ? `[${variants.join("")}]` : character;
    });
    return `*${parts.join("")}*`;
}

/** Matches any text without accents that the GLOB pattern matches. LIKE ignores the case of ASCII letters only. */
function createLikePattern(word: string): string {
    const parts = [...word].map((character) => {
        const variants = listVariants(character);
        return variants.length > 1 && variants.some((variant) => variant > "~") ? "_" : character;
    });
    return `%${parts.join("")}%`;
}

/** The GLOB pattern decides. It is several times slower than the tests before it, which exclude most rows. */
function matchWord(word: string, column: SQLWrapper): SQL {
    const hasAccent = sql`octet_length(${column}) > length(${column}) and ${column} glob ${ACCENTED_TEXT_PATTERN}`;
    const mayMatch = or(
        sql`${column} like ${createLikePattern(word)}`,
        /[a-zａ-ｚ]/i.test(word) ? hasAccent : undefined,
    );
    return sql`(${mayMatch} and ${column} glob ${createGlobPattern(word)})`;
}

/** Matches a row if each word of `searchText` occurs in one of `columns`. */
export function matchWords(searchText: string, ...columns: SQLWrapper[]): SQL | undefined {
    const words = removeLatinAccents(searchText).split(/\s+/).filter(Boolean);
    return and(...words.map((word) => or(...columns.map((column) => matchWord(word, column)))));
}
