import fc from "fast-check";

import { fillBlanks, listBlankNames } from "@/utils/blanks";

const bracketedText = fc.string({ unit: fc.constantFrom(..."[]【】ab $&\n") });

test.each([
    ["Hi [name], by [date]?", ["name", "date"]],
    ["[Name] and [ name ]", ["name"]],
    ["【称呼】，［日期］见", ["称呼", "日期"]],
    ["[[name]]", ["name"]],
    ["[ ] open, [] empty, [unclosed", []],
    ["See [the plan](https://example.com)", []],
    ["[two\nlines]", []],
])("the blanks of %j are %j", (template, expectedNames) => {
    expect(listBlankNames(template)).toEqual(expectedNames);
});

test("one value fills every blank with that name", () => {
    expect(fillBlanks("[task] or not [Task]", new Map([["task", " audit "]]))).toBe("audit or not audit");
});

test("a blank whose value is empty keeps its brackets", () => {
    expect(fillBlanks("Hi [name]", new Map([["name", "  "]]))).toBe("Hi [name]");
});

test("filling without values changes nothing", () => {
    fc.assert(fc.property(bracketedText, (template) => fillBlanks(template, new Map()) === template));
});

test("a value is inserted literally and is never filled in turn", () => {
    fc.assert(
        fc.property(bracketedText, (text) => {
            const valuesByName = new Map(Object.entries({ a: `<${text}>`, b: "second" }));
            return fillBlanks("[a] [b]", valuesByName) === `<${text}> second`;
        }),
    );
});
