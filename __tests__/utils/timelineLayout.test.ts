import fc from "fast-check";

import { setTimeZone } from "@/test/timeZones";
import { layOutBars, layOutBlocks } from "@/utils/timelineLayout";

const getRange = ([start, end]) => ({ start: new Date(start), end: new Date(end) });
const getLane = ({ laneIndex, laneCount }) => `${laneIndex + 1}/${laneCount}`;

function layOutHours(...hourRanges) {
    const items = hourRanges.map((hours) => hours.split("-").map((time) => `2027-03-12T${time}`));
    return layOutBlocks(items, getRange, new Date("2027-03-12T00:00"));
}

describe("layOutBlocks", () => {
    test("back-to-back events each take the full width", () => {
        expect(layOutHours("09:00-10:00", "10:00-11:00").map(getLane)).toEqual(["1/1", "1/1"]);
    });

    test("overlapping events share the width and reuse a lane that is free again", () => {
        const blocks = layOutHours("09:00-12:00", "09:30-10:30", "11:00-11:30", "14:00-15:00");

        expect(blocks.map(getLane)).toEqual(["1/2", "2/2", "2/2", "1/1"]);
    });

    test("an event without duration gets the minimum height inside the day", () => {
        expect(layOutHours("23:55-23:55")).toMatchObject([{ start: 1410, end: 1440 }]);
    });

    test.each([
        ["2027-03-12T00:00", { start: 1320, end: 1440 }],
        ["2027-03-13T00:00", { start: 0, end: 120 }],
    ])("an overnight event is clipped to the day from %s", (day, expected) => {
        expect(layOutBlocks([["2027-03-12T22:00", "2027-03-13T02:00"]], getRange, new Date(day))).toMatchObject([
            expected,
        ]);
    });

    test("an event lines up with its hour on a daylight-saving day", () => {
        setTimeZone("Europe/Berlin");

        const blocks = layOutBlocks([["2027-10-31T09:00", "2027-10-31T10:00"]], getRange, new Date("2027-10-31T00:00"));

        expect(blocks).toMatchObject([{ start: 540, end: 600 }]);
    });

    test("blocks that overlap in time never overlap in width", () => {
        const day = new Date("2027-03-12T00:00");
        const itemArbitrary = fc
            .tuple(fc.nat(1439), fc.nat(300))
            .map(([startMin, durationMin]) =>
                [startMin, startMin + durationMin].map((minute) => day.getTime() + minute * 60_000),
            );
        fc.assert(
            fc.property(fc.array(itemArbitrary, { maxLength: 20 }), (items) => {
                const blocks = layOutBlocks(items, getRange, day);
                const collisions = blocks.filter((block, index) =>
                    blocks
                        .slice(0, index)
                        .some(
                            (other) =>
                                other.end > block.start &&
                                (other.laneIndex === block.laneIndex || other.laneCount !== block.laneCount),
                        ),
                );
                expect(collisions).toEqual([]);
            }),
        );
    });
});

describe("layOutBars", () => {
    const week = ["2027-03-08T00:00", "2027-03-15T00:00"];

    test("a bar is clipped to the visible days", () => {
        expect(layOutBars([["2027-03-01T00:00", "2027-03-20T00:00"]], getRange, getRange(week))).toMatchObject([
            { start: 0, end: 7 },
        ]);
    });

    test("a bar that ends at midnight leaves out the next day", () => {
        expect(layOutBars([["2027-03-09T18:00", "2027-03-11T00:00"]], getRange, getRange(week))).toMatchObject([
            { start: 1, end: 3 },
        ]);
    });
});
