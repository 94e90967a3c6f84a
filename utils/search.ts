import type { EventTimes, OccurrenceReference } from "./events";

export const SEARCH_KINDS = ["job", "achievement", "bookmark", "checklist", "event", "phrase"] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

interface RecordResult {
    kind: Exclude<SearchKind, "event">;
    id: string;
    title: string;
    detail: string;
}

export interface EventResult extends EventTimes, OccurrenceReference {
    kind: "event";
    id: string;
    title: string;
}

export type SearchResult = RecordResult | EventResult;

const GLOB_METACHARACTERS = "*?[";

function createCharacterPattern(character: string): string {
    // An upper-case form with several characters, such as "SS" for "ß", cannot be in a character class.
    const cases = new Set(
        [character, character.toLowerCase(), character.toUpperCase()].filter(
            (form) => form.length === character.length,
        ),
    );
    return cases.size > 1 || GLOB_METACHARACTERS.includes(character) ? `[${[...cases].join("")}]` : character;
}

/**
 * Returns one SQLite GLOB pattern for each word of `searchText`. A pattern matches its word literally and in any case;
 * LIKE would ignore case only for ASCII letters.
 */
export function createSearchPatterns(searchText: string): string[] {
    const words = searchText.split(/\s+/).filter(Boolean);
    return words.map((word) => `*${[...word].map(createCharacterPattern).join("")}*`);
}
