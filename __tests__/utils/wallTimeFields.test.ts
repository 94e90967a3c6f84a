import { parseWallTimeFields } from "@/utils/wallTimeFields";

test.each([
    ["2028 02 29 23 59 59", "2028-02-29T23:59:59.000Z"],
    ["2027 12 31 24 00 00", "2028-01-01T00:00:00.000Z"],
    ["0099 01 01 00 00 00", "0099-01-01T00:00:00.000Z"],
])("%s is %s", (text, expectedTime) => {
    expect(new Date(parseWallTimeFields(text.split(" "))).toISOString()).toBe(expectedTime);
});

test.each([
    "2027 00 01 09 00 00",
    "2027 13 01 09 00 00",
    "2027 03 00 09 00 00",
    "2027 02 29 09 00 00",
    "2027 03 01 24 00 01",
    "2027 03 01 09 60 00",
    "2027 03 01 09 00 60",
    "2027 03 01",
])("%s is not a time", (text) => {
    expect(parseWallTimeFields(text.split(" "))).toBeNaN();
});
