import { LANGUAGES } from "@/constants/translations";
import { buildPhrase } from "@/test/builders/phraseTemplates";
import { fillBlanks, listBlankNames } from "@/utils/blanks";
import {
    createCounterOffer,
    filterPhrases,
    listBuiltInPhrases,
    PHRASE_CATEGORIES,
    phraseTemplateSchema,
} from "@/utils/phrases";

describe.each(LANGUAGES)("built-in phrases in %s", (language) => {
    const phrases = listBuiltInPhrases(language);

    test.each(PHRASE_CATEGORIES)("category %s has at least six", (category) => {
        expect(filterPhrases(phrases, { category, searchText: "" }).length).toBeGreaterThanOrEqual(6);
    });

    test("ids are unique", () => {
        expect(new Set(phrases.map(({ id }) => id)).size).toBe(phrases.length);
    });

    test("each can be saved as a copy", () => {
        expect(phrases.filter((phrase) => !phraseTemplateSchema.safeParse(buildPhrase(phrase)).success)).toEqual([]);
    });

    test("no bracket remains once every blank is filled", () => {
        const text = phrases.map((phrase) => phrase.text).join("\n");

        expect(fillBlanks(text, new Map(listBlankNames(text).map((name) => [name, "x"])))).not.toMatch(/[[\]]/);
    });

    test("the counter-offer names the salary and has no blank", () => {
        const text = createCounterOffer(language, "$42,491");

        expect(text).toContain("$42,491");
        expect(listBlankNames(text)).toEqual([]);
    });
});

test("built-in phrases have the same ids in both languages", () => {
    expect(listBuiltInPhrases("zh").map(({ id }) => id)).toEqual(listBuiltInPhrases("en").map(({ id }) => id));
});

test.each([
    ["en", " SALARY ", ["request-pay-review", "request-counter-offer"]],
    ["en", "i'm stuck", ["request-help"]],
    ["zh", "自动回复", ["email-out-of-office"]],
] as const)("searching %s phrases for %j finds %j", (language, searchText, expectedIds) => {
    const matches = filterPhrases(listBuiltInPhrases(language), { category: null, searchText });

    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
    ["only whitespace", " \n"],
    ["20,001 characters", "x".repeat(20_001)],
    ["21 different blanks", Array.from({ length: 21 }, (_, index) => `[blank ${index}]`).join(" ")],
])("a phrase with %s is refused", (_description, text) => {
    expect(phraseTemplateSchema.safeParse(buildPhrase({ text })).success).toBe(false);
});
