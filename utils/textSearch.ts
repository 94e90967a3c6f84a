const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
    return text.normalize("NFKD").replace(COMBINING_MARKS, "").replaceAll("’", "'").toLowerCase();
}

/** Returns true if `text` contains every word of `searchText`, ignoring case, accents and character width. */
export function matchesSearch(text: string, searchText: string): boolean {
    const normalizedText = normalizeText(text);
    return normalizeText(searchText)
        .split(/\s+/)
        .every((word) => normalizedText.includes(word));
}
