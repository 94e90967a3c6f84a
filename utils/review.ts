import { addDays } from "date-fns/addDays";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { startOfYear } from "date-fns/startOfYear";
import type { TFunction } from "i18next";

import { type Achievement, ACHIEVEMENT_TAGS } from "./achievements";
import type { Bookmark } from "./bookmarks";
import type { Formatter } from "./formatter";
import { getDayKey, parseDayKey } from "./periods";

export const REVIEW_PRESETS = ["thisMonth", "thisQuarter", "thisYear", "lastYear"] as const;

export type ReviewPreset = (typeof REVIEW_PRESETS)[number];

/** Day keys. Both days are included. */
export interface ReviewDays {
    firstDay: string;
    lastDay: string;
}

export interface Review extends ReviewDays {
    achievements: Achievement[];
    focusMin: number;
    learnedBookmarks: Pick<Bookmark, "title" | "category">[];
}

const START_OF_PRESET = {
    thisMonth: startOfMonth,
    thisQuarter: startOfQuarter,
    thisYear: startOfYear,
    lastYear: startOfYear,
};

export function getPresetDays(preset: ReviewPreset, today: Date): ReviewDays {
    const lastDay = preset === "lastYear" ? addDays(startOfYear(today), -1) : today;
    return { firstDay: getDayKey(START_OF_PRESET[preset](lastDay)), lastDay: getDayKey(lastDay) };
}

export function isReviewEmpty({ achievements, focusMin, learnedBookmarks }: Review): boolean {
    return achievements.length === 0 && focusMin === 0 && learnedBookmarks.length === 0;
}

function indentLines(text: string): string[] {
    return text
        .split(/\r?\n/)
        .filter((line) => line.trim() !== "")
        .map((line) => `  ${line}`);
}

/** Returns `review` as plain text. An achievement with several tags is listed under each of them. */
export function formatReview(review: Review, t: TFunction, formatter: Formatter): string {
    const { achievements, learnedBookmarks } = review;
    const formatDayKey = (dayKey: string): string => formatter.formatDate(parseDayKey(dayKey), "dayMonthYear");
    const formatAchievement = ({ title, date, detail }: Achievement): string[] => [
        `- ${title} (${formatDayKey(date)})`,
        ...indentLines(detail),
    ];

    const sections = [
        {
            heading: t("achievements.review.heading", {
                firstDay: formatDayKey(review.firstDay),
                lastDay: formatDayKey(review.lastDay),
            }),
            lines: [
                t("achievements.review.achievementTotal", { total: achievements.length }),
                t("achievements.review.focusTotal", { duration: formatter.formatDuration(review.focusMin) }),
                t("achievements.review.learningTotal", { total: learnedBookmarks.length }),
            ],
        },
        ...ACHIEVEMENT_TAGS.map((tag) => ({
            heading: t(`achievements.tags.${tag}`),
            lines: achievements.filter(({ tags }) => tags.includes(tag)).flatMap(formatAchievement),
        })),
        {
            heading: t("achievements.review.untagged"),
            lines: achievements.filter(({ tags }) => tags.length === 0).flatMap(formatAchievement),
        },
        {
            heading: t("achievements.review.learning"),
            lines: learnedBookmarks.map(
                ({ title, category }) => `- ${title} (${t(`learning.categories.${category}`)})`,
            ),
        },
    ];
    return sections
        .filter(({ lines }) => lines.length > 0)
        .map(({ heading, lines }) => [heading, ...lines].join("\n"))
        .join("\n\n");
}
