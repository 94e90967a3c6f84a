import type { Bookmark } from "@/utils/bookmarks";
import { createId } from "@/utils/ids";

/** A `doneAt` makes the bookmark done. It may be any ISO 8601 time; without an offset it is local time. */
export function buildBookmark(overrides: Partial<Bookmark> = {}): Bookmark {
    return {
        id: createId(),
        title: "SQL window functions",
        url: null,
        category: "programming",
        notes: "",
        done: Boolean(overrides.doneAt),
        createdAt: "2027-01-04T09:00:00.000Z",
        ...overrides,
        doneAt: overrides.doneAt ? new Date(overrides.doneAt).toISOString() : null,
    };
}
