import { saveBookmark } from "@/api/bookmarks";
import type { Services } from "@/api/services";
import type { BookmarkCategory } from "@/utils/bookmarks";
import { shiftPeriod } from "@/utils/periods";

const SAMPLES: [title: string, category: BookmarkCategory, url: string | null, doneDaysAgo?: number][] = [
    ["SQL window functions", "programming", "sqlite.org/windowfunctions.html"],
    ["Giving feedback that lands", "communicationSkills", null, 1],
    ["XLOOKUP in ten minutes", "excelTips", "example.com/xlookup"],
    ["Cohort analysis", "dataAnalysis", "en.wikipedia.org/wiki/Cohort_analysis"],
    ["The Python tutorial", "programming", "docs.python.org/3/tutorial/", 3],
    ["The critical path method", "projectManagement", null],
    ["Pivot tables from scratch", "excelTips", "example.com/pivot-tables", 6],
    ["Pro Git", "programming", "git-scm.com/book"],
    ["Writing a one-page proposal", "communicationSkills", null],
    ["How card payments settle", "industryKnowledge", null],
    ["The TypeScript handbook", "programming", "typescriptlang.org/docs/"],
    ["Power Query basics", "excelTips", null],
];

export async function insertSampleData(services: Services): Promise<void> {
    const getPastInstant = (daysAgo: number): string =>
        shiftPeriod("day", services.clock.getCurrentTime(), -daysAgo).toISOString();
    for (const [index, [title, category, url, doneDaysAgo]] of SAMPLES.entries()) {
        const doneAt = doneDaysAgo === undefined ? null : getPastInstant(doneDaysAgo);
        await saveBookmark(services, {
            id: `sample-bookmark-${index}`,
            title,
            url,
            category,
            notes: "",
            done: doneAt !== null,
            doneAt,
            createdAt: getPastInstant(index),
        });
    }
}
