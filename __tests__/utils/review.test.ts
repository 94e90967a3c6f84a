import { buildAchievement } from "@/test/builders/achievements";
import { LOCALES } from "@/test/fakeDevice";
import { createFormatter } from "@/utils/formatter";
import { I18N_INSTANCES } from "@/utils/i18n";
import { formatReview, getPresetDays, type Review } from "@/utils/review";

function formatEnglishReview(fields: Partial<Review>) {
    const review = {
        firstDay: "2027-01-01",
        lastDay: "2027-03-12",
        achievements: [],
        focusMin: 0,
        learnedBookmarks: [],
        ...fields,
    };
    return formatReview(review, I18N_INSTANCES.en.t, createFormatter("en", LOCALES["en-US"], "UTC"));
}

test.each([
    ["thisMonth", "2027-05-01", "2027-05-20"],
    ["thisQuarter", "2027-04-01", "2027-05-20"],
    ["thisYear", "2027-01-01", "2027-05-20"],
    ["lastYear", "2026-01-01", "2026-12-31"],
] as const)("on 2027-05-20 the preset %s runs from %s to %s", (preset, firstDay, lastDay) => {
    expect(getPresetDays(preset, new Date("2027-05-20T00:00"))).toEqual({ firstDay, lastDay });
});

test("a review lists its totals, then achievements by tag, then finished learning", () => {
    const text = formatEnglishReview({
        achievements: [
            buildAchievement({ title: "Dashboard", date: "2027-02-01", tags: ["teamwork", "innovation"] }),
            buildAchievement({ title: "Budget draft", date: "2027-03-12" }),
        ],
        focusMin: 650,
        learnedBookmarks: [{ title: "Pro Git", category: "programming" }],
    });

    expect(text).toBe(`My review, Jan 1, 2027 – Mar 12, 2027
Achievements: 2
Focus time: 10 h 50 min
Learning completed: 1

Teamwork
- Dashboard (Feb 1, 2027)

Innovation
- Dashboard (Feb 1, 2027)

Other achievements
- Budget draft (Mar 12, 2027)

Learning completed
- Pro Git (Programming)`);
});

test("each line of a detail is indented under its achievement", () => {
    const achievement = buildAchievement({ title: "Audit", detail: "No findings.\r\n\r\nTwo days early." });

    expect(formatEnglishReview({ achievements: [achievement] })).toContain(
        "- Audit (Mar 12, 2027)\n  No findings.\n  Two days early.",
    );
});

test("a title with message syntax is exported as typed", () => {
    const achievement = buildAchievement({ title: "$t(common.add) {{total}} <b>" });

    expect(formatEnglishReview({ achievements: [achievement] })).toContain("- $t(common.add) {{total}} <b> (");
});
