import fc from "fast-check";

import { LOCALES } from "@/test/fakeDevice";
import { formatDecimal, parseDecimal } from "@/utils/numberInput";

const localeArbitrary = fc.constantFrom(...Object.values(LOCALES));

test.each([
    ["en-US", "10,000", 10000],
    ["en-US", " $1,234.50 ", 1234.5],
    ["en-US", "7%", 7],
    ["en-US", ".5", 0.5],
    ["en-US", "5.", 5],
    ["en-US", "-3", -3],
    ["en-US", "-0", 0],
    ["en-US", "37,5", 37.5],
    ["en-US", "1.234,50", 1234.5],
    ["en-US", "1’234.5", 1234.5],
    ["en-US", "CN¥35,000", 35000],
    ["en-US", "٣٥٫٥", 35.5],
    ["de-DE", "37,5", 37.5],
    ["de-DE", "6.500,50", 6500.5],
    ["de-DE", "6.500", 6500],
    ["de-DE", "6.500 €", 6500],
    ["de-DE", "37.5", 37.5],
    ["fr-FR", "6 500,50", 6500.5],
    ["fr-FR", "6\u202f500,50", 6500.5],
    ["en-IN", "12,50,000", 1250000],
    ["zh-CN", "３５０００", 35000],
    ["zh-CN", "37。5元", 37.5],
])("%s reads %j as %d", (localeTag, text, expected) => {
    expect(parseDecimal(text, LOCALES[localeTag])).toBe(expected);
});

describe.each(Object.keys(LOCALES))("%s", (localeTag) => {
    test.each(["", " ", "12abc", "1e9", "1.2.3", "1,2,3", ".", "-", "$", "0x10", "Infinity", "1 2", "5-3"])(
        "%j is not a number",
        (text) => {
            expect(parseDecimal(text, LOCALES[localeTag])).toBeNull();
        },
    );
});

test.each([
    ["fr-FR", "6.500"],
    ["en-US", "0,500"],
    ["en-US", "1,0000"],
])("%s refuses the ambiguous text %j", (localeTag, text) => {
    expect(parseDecimal(text, LOCALES[localeTag])).toBeNull();
});

test("a formatted amount parses to the same amount", () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 1e14 }), localeArbitrary, (cents, locale) => {
            expect(parseDecimal(formatDecimal(cents / 100, locale), locale)).toBe(cents / 100);
        }),
    );
});

test("any text gives a finite number or null", () => {
    const numericText = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+$%e"), maxLength: 400 });
    fc.assert(
        fc.property(fc.oneof(numericText, fc.string({ unit: "binary" })), localeArbitrary, (text, locale) => {
            const value = parseDecimal(text, locale);
            expect(value === null || Number.isFinite(value)).toBe(true);
        }),
        { numRuns: 2000 },
    );
});
