import type { Bookmark } from "@/utils/bookmarks";
import { createId } from "@/utils/ids";

/** `done` defaults to whether `overrides` has a `doneAt`. */
export function buildBookmark(overrides: Partial<Bookmark> = {}): Bookmark {
    return {
        id: createId(),
        title: "SQL window functions",
        url: null,
        category: "programming",
        notes: "",
        done: Boolean(overrides.doneAt),
        doneAt: null,
        createdAt: "2027-01-04T09:00:00.000Z",
        ...overrides,
    };
}
