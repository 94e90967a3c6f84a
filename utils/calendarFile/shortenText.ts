export function shortenText(text: string, maxLength: number): string {
    if (text.length <= maxLength) return text;
    // The cut must not separate the two halves of a surrogate pair.
    return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}
