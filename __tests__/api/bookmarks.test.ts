import {
    deleteBookmark,
    getBookmark,
    getLearningProgress,
    listBookmarks,
    listCategoryProgress,
    saveBookmark,
    setBookmarkDone,
} from "@/api/bookmarks";
import { createServicesWithRecords } from "@/test/records";
import { createTestServices, type TestServices } from "@/test/services";
import type { BookmarkFilter } from "@/utils/bookmarks";

function createServicesWithBookmarks() {
    return createServicesWithRecords({
        bookmarks: [
            { id: "git", category: "programming", createdAt: "2027-01-01T09:00:00.000Z", doneAt: "2027-02-01T09:00" },
            { id: "sql", category: "programming", createdAt: "2027-01-02T09:00:00.000Z" },
            { id: "seo", category: "marketing", createdAt: "2027-01-03T09:00:00.000Z" },
        ],
    });
}

async function listIds(services: TestServices, filter: BookmarkFilter = { category: null, status: null }) {
    return (await listBookmarks(services, filter, { offset: 0, limit: 10 })).map(({ id }) => id);
}

test.each([
    [null, null, ["seo", "sql", "git"]],
    ["programming", null, ["sql", "git"]],
    [null, "done", ["git"]],
    ["programming", "open", ["sql"]],
    ["marketing", "done", []],
] as const)("category %s and status %s list %j", async (category, status, expectedIds) => {
    expect(await listIds(await createServicesWithBookmarks(), { category, status })).toEqual(expectedIds);
});

test.each([
    ["ticking an open bookmark sets doneAt", "sql", true, "2027-03-12T09:00:00.000Z"],
    ["ticking a done bookmark keeps doneAt", "git", true, "2027-02-01T09:00:00.000Z"],
    ["unticking a bookmark clears doneAt", "git", false, null],
])("%s", async (_title, id, done, expectedDoneAt) => {
    const services = await createServicesWithBookmarks();

    await setBookmarkDone(services, { id, done });

    expect(await getBookmark(services, id)).toMatchObject({ done, doneAt: expectedDoneAt });
});

test("a restored bookmark returns to its index in the list", async () => {
    const services = await createServicesWithBookmarks();

    await saveBookmark(services, (await deleteBookmark(services, "sql"))!);

    expect(await listIds(services)).toEqual(["seo", "sql", "git"]);
});

test("overall progress counts every category", async () => {
    expect(await getLearningProgress(await createServicesWithBookmarks())).toEqual({ doneCount: 1, totalCount: 3 });
});

test("overall progress is 0 of 0 without bookmarks", async () => {
    expect(await getLearningProgress(await createTestServices())).toEqual({ doneCount: 0, totalCount: 0 });
});

test("category progress lists all eight categories, largest first", async () => {
    const categories = await listCategoryProgress(await createServicesWithBookmarks());

    expect(categories.map(({ totalCount }) => totalCount)).toEqual([2, 1, 0, 0, 0, 0, 0, 0]);
});
