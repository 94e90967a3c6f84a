import { lt } from "drizzle-orm";

import { selectReachedMilestones } from "@/api/achievements";
import type { Executor } from "@/api/database/database";
import { achievements } from "@/api/database/schema/achievements";
import { selectOccurrenceSpans } from "@/api/events/spans";
import { selectMeetingTotals } from "@/api/meetingLogs";
import { selectLeastDistractedDayPart } from "@/api/pomodoro/analysis";
import type { Services } from "@/api/services";
import { calculateTaskCompletion, calculateWorkLifeBalance } from "@/utils/eventStatistics";
import { type DateRange, getDayKey, getPeriodRange, type Period, shiftPeriod } from "@/utils/periods";
import {
    type Comparison,
    type EventStatistics,
    type MeetingCostComparison,
    type MilestoneStatistics,
    splitIntoDays,
    splitIntoHours,
    type Statistics,
} from "@/utils/statistics";

import { selectSeries } from "./series";

async function selectEventStatistics(
    db: Executor,
    { current, previous }: Comparison<DateRange>,
): Promise<EventStatistics> {
    const spans = await selectOccurrenceSpans(db, { start: previous.start, end: current.end });
    return {
        taskCompletion: {
            current: calculateTaskCompletion(spans, current),
            previous: calculateTaskCompletion(spans, previous),
        },
        workLifeBalance: {
            current: calculateWorkLifeBalance(spans, current),
            previous: calculateWorkLifeBalance(spans, previous),
        },
    };
}

async function selectMilestoneStatistics(db: Executor, range: DateRange): Promise<MilestoneStatistics> {
    const [startDay, endDay] = [getDayKey(range.start), getDayKey(range.end)];
    return {
        cumulativeAchievementCount: await db.$count(achievements, lt(achievements.date, endDay)),
        milestones: (await selectReachedMilestones(db)).filter(({ date }) => date >= startDay && date < endDay),
    };
}

async function selectMeetingCosts(db: Executor, ranges: Comparison<DateRange>): Promise<MeetingCostComparison[]> {
    const currentTotals = await selectMeetingTotals(db, ranges.current);
    const previousTotals = await selectMeetingTotals(db, ranges.previous);
    const currencies = new Set([...currentTotals, ...previousTotals].map(({ currency }) => currency));
    return [...currencies].map((currency) => ({
        currency,
        current: currentTotals.find((total) => total.currency === currency)?.cost ?? 0,
        previous: previousTotals.find((total) => total.currency === currency)?.cost ?? 0,
    }));
}

/** Returns the figures of the `period` that contains `date`, each with that of the period before. */
export function getStatistics({ database }: Services, period: Period, date: Date): Promise<Statistics> {
    const range = getPeriodRange(period, date);
    const ranges = { current: range, previous: getPeriodRange(period, shiftPeriod(period, range.start, -1)) };
    const buckets = period === "day" ? splitIntoHours(range) : splitIntoDays(range);
    return database.read(async (db) => ({
        period,
        range,
        buckets,
        leastDistractedDayPart: await selectLeastDistractedDayPart(db, range),
        meetingCosts: await selectMeetingCosts(db, ranges),
        ...(await selectSeries(db, ranges.previous, buckets)),
        ...(await selectEventStatistics(db, ranges)),
        ...(await selectMilestoneStatistics(db, range)),
    }));
}
