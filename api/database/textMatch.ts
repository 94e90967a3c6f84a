import { and, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";

const GLOB_METACHARACTERS = "*?[";
const FULL_WIDTH_ALPHANUMERIC = /[０-９Ａ-Ｚａ-ｚ]/;
/** A phone's keyboard types curly quotes, whereas imported and pasted text often has straight ones. */
const QUOTE_GROUPS = ["'‘’", '"“”'];

/** Returns the characters that `character` matches: its letter cases, its half-width form and equivalent quotes. */
function listVariants(character: string): string[] {
    const quotes = QUOTE_GROUPS.find((group) => group.includes(character));
    if (quotes) return [...quotes];
    const widths = FULL_WIDTH_ALPHANUMERIC.test(character) ? [character, character.normalize("NFKC")] : [character];
    const forms = new Set(widths.flatMap((form) => [form, form.toLowerCase(), form.toUpperCase()]));
    // A form with several characters, such as "SS" for "ß", is omitted because a pattern matches one at a time.
    return [...forms].filter((form) => form.length === character.length);
}

/** Matches `word` literally, with any variant of each character. */
function createGlobPattern(word: string): string {
    const parts = [...word].map((character) => {
        const variants = listVariants(character);
        return variants.length > 1 || GLOB_METACHARACTERS.includes(character) ? `[${variants.join("")}]` : character;
    });
    return `*${parts.join("")}*`;
}

/** Matches a superset of the GLOB pattern, several times faster. LIKE ignores the case of ASCII letters only. */
function createLikePattern(word: string): string {
    const parts = [...word].map((character) => {
        const variants = listVariants(character);
        return variants.length > 1 && variants.some((variant) => variant > "~") ? "_" : character;
    });
    return `%${parts.join("")}%`;
}

/** Matches a row if each word of `searchText` occurs in one of `columns`. */
export function matchWords(searchText: string, ...columns: SQLWrapper[]): SQL | undefined {
    const words = searchText.split(/\s+/).filter(Boolean);
    const matchWord = (word: string): SQL | undefined =>
        or(
            ...columns.map(
                (column) =>
                    sql`(${column} like ${createLikePattern(word)} and ${column} glob ${createGlobPattern(word)})`,
            ),
        );
    return and(...words.map(matchWord));
}
