import fc from "fast-check";

import { buildChecklist, buildChecklistItem } from "@/test/builders/handover";
import { LOCALES } from "@/test/fakeDevice";
import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { createFormatter } from "@/utils/formatter";
import { formatChecklist, getChecklistFileName } from "@/utils/handoverText";
import { I18N_INSTANCES } from "@/utils/i18n";

const TODAY = new Date("2027-03-12T09:00Z");
const VACATION = buildChecklist({
    type: "vacation",
    title: "Q&A <team> {{break}}",
    startDate: "2027-03-15",
    endDate: "2027-03-19",
    items: [
        buildChecklistItem({ text: "Set the auto-reply", done: true }),
        buildChecklistItem({
            text: "Send the budget",
            owner: "Analyst",
            dueDate: "2027-03-16",
            note: "Use v3\r\n\r\nCopy Finance",
        }),
    ],
});

function formatInEnglish(checklist, timeZone = "UTC") {
    setTimeZone(timeZone);
    return formatChecklist(checklist, I18N_INSTANCES.en.t, createFormatter("en", LOCALES["en-US"], timeZone));
}

describe("the exported text", () => {
    test.each(TIME_ZONES)("in %s it lists open items with their details, then finished ones", (timeZone) => {
        expect(formatInEnglish(VACATION, timeZone).split("\n")).toEqual([
            "Q&A <team> {{break}}",
            "Away: Mar 15, 2027 – Mar 19, 2027",
            "1 of 2 done",
            "",
            "Still to do",
            "",
            "☐ Send the budget",
            "   Owner: Analyst",
            "   Due: Mar 16, 2027",
            "   Use v3",
            "   Copy Finance",
            "",
            "Done",
            "",
            "✓ Set the auto-reply",
        ]);
    });

    test("it has no empty section or label", () => {
        expect(formatInEnglish(buildChecklist())).toBe(
            "Billing migration\n0 of 3 done\n\nStill to do\n\n☐ Brief\n\n☐ Access\n\n☐ Budget",
        );
    });

    test("its labels and dates follow the language", () => {
        const text = formatChecklist(VACATION, I18N_INSTANCES.zh.t, createFormatter("zh", LOCALES["zh-CN"], "UTC"));

        expect(text).toContain("待完成\n\n☐ Send the budget\n   负责人：Analyst\n   截止：2027年3月16日");
    });
});

describe("the file name", () => {
    test.each([
        ["Week in Lisbon", "Week-in-Lisbon-2027-03-12.txt"],
        ["../Q1/Q2: 50% <done>?", "Q1-Q2-50-done-2027-03-12.txt"],
        ["休假交接（春节）", "休假交接-春节-2027-03-12.txt"],
        ["U\u0308bergabe", "Übergabe-2027-03-12.txt"],
        ["CON", "CON-2027-03-12.txt"],
        ["... \u2708\ufe0f", "handover-2027-03-12.txt"],
    ])("%j gives %s", (title, expectedName) => {
        expect(getChecklistFileName(title, TODAY)).toBe(expectedName);
    });

    test("the longest title stays within 255 bytes", () => {
        expect(Buffer.byteLength(getChecklistFileName("𠮷".repeat(100), TODAY))).toBeLessThanOrEqual(255);
    });

    test("no title gives a separator, a control character or a hidden file", () => {
        fc.assert(
            fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (title) => {
                expect(getChecklistFileName(title, TODAY)).toMatch(/^[^./\\:*?"<>|%#\s\p{Cc}\p{Cf}]+\.txt$/u);
            }),
        );
    });
});
