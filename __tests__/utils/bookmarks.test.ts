import fc from "fast-check";

import { buildBookmark } from "@/test/builders/bookmarks";
import { bookmarkSchema, calculateLearningRate, getSiteName, widenFilter } from "@/utils/bookmarks";

function parseUrl(url: string | null) {
    return bookmarkSchema.safeParse(buildBookmark({ url }));
}

describe("links", () => {
    test.each([
        ["example.com/page", "https://example.com/page"],
        ["  www.example.com\n", "https://www.example.com"],
        ["example.com:8080/page?q=1#top", "https://example.com:8080/page?q=1#top"],
        ["example.com/@author/post", "https://example.com/@author/post"],
        ["example.com/go?to=https://example.org", "https://example.com/go?to=https://example.org"],
        ["example.com/wiki/数据分析", "https://example.com/wiki/数据分析"],
        ["http://example.com", "http://example.com"],
        ["HTTPS://example.com/Page", "https://example.com/Page"],
        ["http://wiki/onboarding", "http://wiki/onboarding"],
        ["", null],
        ["   ", null],
        [null, null],
    ])("%j is stored as %j", (text, expectedUrl) => {
        expect(parseUrl(text).data?.url).toBe(expectedUrl);
    });

    test.each([
        "javascript:alert(1)",
        "JavaScript://example.com/%0Aalert(1)",
        "file:///notes.txt",
        "ftp://example.com",
        "data:text/html,example.com",
        "mailto:team@example.com",
        "team@example.com",
        "https://",
        "https:example.com",
        "pivot",
        "example.com/two words",
    ])("%j is refused", (text) => {
        expect(parseUrl(text).error?.issues).toMatchObject([{ path: ["url"] }]);
    });

    const linkArbitrary = fc
        .tuple(fc.constantFrom("", " ", "http://", "Https://", "file://", "javascript:"), fc.domain(), fc.webPath())
        .map((parts) => parseUrl(parts.join("")).data?.url)
        .filter((url) => url !== undefined);

    test("every accepted link is http or https", () => {
        fc.assert(fc.property(linkArbitrary, (url) => void expect(url).toMatch(/^https?:\/\/[^:]+(\/|$)/)));
    });

    test("parsing a stored link again does not change it", () => {
        fc.assert(fc.property(linkArbitrary, (url) => void expect(parseUrl(url).data?.url).toBe(url)));
    });

    test.each(["https://www.example.com/@author/", "http://example.com?q=1", "https://user:secret@example.com"])(
        "the site name of %s is example.com",
        (url) => {
            expect(getSiteName(url)).toBe("example.com");
        },
    );
});

test.each([
    { done: true, doneAt: null },
    { done: false, doneAt: "2027-03-12T09:00:00.000Z" },
])("done $done with doneAt $doneAt is refused", (fields) => {
    expect(bookmarkSchema.safeParse(buildBookmark(fields)).success).toBe(false);
});

test("there is no completion rate without bookmarks", () => {
    expect(calculateLearningRate({ doneCount: 0, totalCount: 0 })).toBeNull();
});

test.each([
    [
        { category: "programming", status: "done" },
        { category: "programming", status: null },
    ],
    [
        { category: "marketing", status: "open" },
        { category: null, status: "open" },
    ],
] as const)("an open Programming bookmark widens the filter %j to %j", (filter, expectedFilter) => {
    expect(widenFilter(filter, buildBookmark({ category: "programming" }))).toEqual(expectedFilter);
});
