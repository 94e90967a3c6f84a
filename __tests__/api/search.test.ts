import fc from "fast-check";

import { deleteOccurrence } from "@/api/events/delete";
import { saveEvent } from "@/api/events/save";
import { searchRecords } from "@/api/search/search";
import { buildEvent } from "@/test/builders/events";
import { createFilledServices } from "@/test/filledDatabase";
import { createTestServices } from "@/test/services";
import { SEARCH_KINDS } from "@/utils/search";

const TITLES = [
    "100% done",
    "100 done",
    "a_b",
    "a-b",
    "why?",
    "[draft] *plan*",
    "Übergabe",
    "Встреча",
    "季度预算评审",
    "it's fine",
    "Café in Hà Nội",
    "Resume",
];

let services;

function runSearch(searchText, kind = "event", page = { offset: 0, limit: 500 }) {
    return searchRecords(services, { searchText, kind }, page);
}

describe("matching", () => {
    beforeAll(async () => {
        services = await createTestServices();
        for (const title of TITLES) await saveEvent(services, buildEvent({ id: title, title }));
        await saveEvent(services, buildEvent({ id: "noted", title: "Offsite", notes: "Bring the projector" }));
    });

    test.each([
        ["%", ["100% done"]],
        ["_", ["a_b"]],
        ["?", ["why?"]],
        ["*", ["[draft] *plan*"]],
        ["[draft]", ["[draft] *plan*"]],
        ["'", ["it's fine"]],
        ["it’s", ["it's fine"]],
        ["ＯＦＦsite", ["Offsite"]],
        ["übERGABE", ["Übergabe"]],
        ["ubergabe", ["Übergabe"]],
        ["cafe NOI", ["Café in Hà Nội"]],
        ["résumé", ["Resume"]],
        ["встреча", ["Встреча"]],
        ["预算", ["季度预算评审"]],
        ["  projector  offsite ", ["Offsite"]],
        [" ", []],
    ])("%j finds %j", async (searchText, expectedTitles) => {
        expect((await runSearch(searchText)).map(({ title }) => title)).toEqual(expectedTitles);
    });

    test("any title finds itself", async () => {
        await fc.assert(
            fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: "grapheme" })), async (text) => {
                await saveEvent(services, buildEvent({ id: "generated", title: `x${text}` }));

                expect((await runSearch(`x${text}`)).map(({ id }) => id)).toContain("generated");
            }),
        );
    });
});

describe("with records of every kind", () => {
    beforeAll(async () => {
        services = await createFilledServices();
    });

    test("one search covers every kind", async () => {
        expect([...new Set((await runSearch("e", null)).map(({ kind }) => kind))]).toEqual(SEARCH_KINDS);
    });

    test("consecutive pages continue across kinds", async () => {
        const pages = [
            await runSearch("e", null, { offset: 0, limit: 20 }),
            await runSearch("e", null, { offset: 20, limit: 480 }),
        ];

        expect(pages.flat()).toEqual(await runSearch("e", null));
    });

    test("a checklist does not match the field names of its items", async () => {
        expect(await runSearch("dueDate", "checklist")).toEqual([]);
    });
});

test("a series is found once, at its next occurrence that is not cancelled", async () => {
    services = await createTestServices();
    await saveEvent(
        services,
        buildEvent({
            id: "series",
            title: "Weekly sync",
            start: "2024-01-01T10:00:00.000Z",
            end: "2024-01-01T11:00:00.000Z",
            timeZone: "UTC",
            recurrenceRule: "FREQ=WEEKLY",
        }),
    );
    await deleteOccurrence(services, { eventId: "series", occurrenceKey: "2027-03-15T10:00:00.000Z", scope: "this" });

    expect(await runSearch("sync")).toMatchObject([{ eventId: "series", occurrenceKey: "2027-03-22T10:00:00.000Z" }]);
});

test("single events of any duration are listed from latest to earliest", async () => {
    services = await createTestServices();
    const times = [
        ["2027-01-01T10:00:00.000Z", "2027-01-01T11:00:00.000Z"],
        ["2027-01-02T10:00:00.000Z", "2027-03-01T11:00:00.000Z"],
        ["2027-01-03T10:00:00.000Z", "2027-01-03T11:00:00.000Z"],
    ];
    for (const [start, end] of times) await saveEvent(services, buildEvent({ id: start, title: "Trip", start, end }));

    const results = await runSearch("trip", "event", { offset: 0, limit: 2 });

    expect(results.map(({ id }) => id)).toEqual(["2027-01-03T10:00:00.000Z", "2027-01-02T10:00:00.000Z"]);
});
