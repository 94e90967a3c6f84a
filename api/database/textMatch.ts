import { and, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";

const GLOB_METACHARACTERS = "*?[";

/** A form with several characters, such as "SS" for "ß", is omitted because a pattern matches one at a time. */
function listLetterCases(character: string): string[] {
    const forms = new Set([character, character.toLowerCase(), character.toUpperCase()]);
    return [...forms].filter((form) => form.length === character.length);
}

/** Matches `word` literally and in any letter case. */
function createGlobPattern(word: string): string {
    const parts = [...word].map((character) => {
        const letterCases = listLetterCases(character);
        return letterCases.length > 1 || GLOB_METACHARACTERS.includes(character)
            ? `[${letterCases.join("")}]`
            : character;
    });
    return `*${parts.join("")}*`;
}

/** Matches a superset of the GLOB pattern, several times faster. LIKE ignores the case of ASCII letters only. */
function createLikePattern(word: string): string {
    const parts = [...word].map((character) =>
        character > "~" && listLetterCases(character).length > 1 ? "_" : character,
    );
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
