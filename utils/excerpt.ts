/** More than three lines hold on any phone. */
const MAX_EXCERPT_LENGTH = 400;

/** Returns the start of `text` as one paragraph, so that a list row never lays out a long text in full. */
export function createExcerpt(text: string): string {
    return text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ");
}
