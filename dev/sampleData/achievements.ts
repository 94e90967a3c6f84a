import { saveAchievement } from "@/api/achievements";
import type { Services } from "@/api/services";
import type { AchievementTag } from "@/utils/achievements";
import { getDayKey, shiftPeriod } from "@/utils/periods";

const SAMPLES: [daysAgo: number, title: string, tags: AchievementTag[], detail?: string][] = [
    [66, "Wrote the team’s goals for the year", ["teamwork"]],
    [58, "Passed the SQL certification", ["skillImprovement"]],
    [50, "Automated the weekly sales report", ["innovation"], "Saves about three hours every Monday."],
    [43, "Closed the year-end audit with no findings", ["projectCompletion"]],
    [31, "Onboarded two new analysts", ["teamwork"], "Both ran their own reports by the second week."],
    [24, "Traced the duplicate invoices to one import", ["problemSolving"]],
    [16, "Gave my first all-hands talk", ["skillImprovement"]],
    [9, "Prototyped a self-service forecast", ["innovation"]],
    [4, "Ran the quarterly planning workshop", ["teamwork"]],
    [2, "Launched the new billing dashboard", ["projectCompletion", "teamwork"], "Two weeks ahead of plan."],
    [2, "Learned to build pivot charts", ["skillImprovement"]],
    [0, "Cut month-end close to three days", ["innovation", "problemSolving"], "It used to take five."],
];

export async function insertSampleData(services: Services): Promise<void> {
    for (const [index, [daysAgo, title, tags, detail = ""]] of SAMPLES.entries()) {
        const date = getDayKey(shiftPeriod("day", services.clock.getCurrentTime(), -daysAgo));
        await saveAchievement(services, { id: `sample-achievement-${index}`, title, date, tags, detail });
    }
}
