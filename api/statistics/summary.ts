import { lt } from "drizzle-orm";

import { selectReachedMilestones } from "@/api/achievements";
import type { Executor } from "@/api/database/database";
import { achievements } from "@/api/database/schema/achievements";
import { bookmarks } from "@/api/database/schema/bookmarks";
import { breakLogs } from "@/api/database/schema/breakLogs";
import { pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import { selectOccurrences } from "@/api/events/occurrences";
import { selectMeetingTotals } from "@/api/meetingLogs";
import { selectLeastDistractedDayPart } from "@/api/pomodoro/analysis";
import type { Services } from "@/api/services";
import { calculateTaskCompletion, calculateWorkLifeBalance } from "@/utils/eventStatistics";
import { type DateRange, getDayKey, getPeriodRange, type Period, shiftPeriod } from "@/utils/periods";
import {
    type AchievementStatistics,
    type Comparison,
    type EventStatistics,
    type MeetingCostComparison,
    splitIntoDays,
    splitIntoHours,
    type Statistics,
} from "@/utils/statistics";

import { FOCUS_MINUTES } from "./focus";
import { selectSeries, serializeBounds } from "./series";

async function selectEventStatistics(
    db: Executor,
    { current, previous }: Comparison<DateRange>,
): Promise<EventStatistics> {
    const occurrences = await selectOccurrences(db, { start: previous.start, end: current.end });
    return {
        taskCompletion: {
            current: calculateTaskCompletion(occurrences, current),
            previous: calculateTaskCompletion(occurrences, previous),
        },
        workLifeBalance: {
            current: calculateWorkLifeBalance(occurrences, current),
            previous: calculateWorkLifeBalance(occurrences, previous),
        },
    };
}

async function selectAchievementStatistics(
    db: Executor,
    { current, previous }: Comparison<DateRange>,
): Promise<AchievementStatistics> {
    const [startDay, endDay] = [getDayKey(current.start), getDayKey(current.end)];
    const bounds = serializeBounds(previous, splitIntoDays(current), getDayKey);
    return {
        achievements: await selectSeries(db, bounds, achievements.date),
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
    const bounds = serializeBounds(ranges.previous, buckets, (bound) => bound.toISOString());
    return database.read(async (db) => ({
        period,
        range,
        buckets,
        focusMin: await selectSeries(db, bounds, pomodoroSessions.start, FOCUS_MINUTES),
        distractions: await selectSeries(db, bounds, pomodoroSessions.start, pomodoroSessions.distractions),
        leastDistractedDayPart: await selectLeastDistractedDayPart(db, range),
        learnedBookmarks: await selectSeries(db, bounds, bookmarks.doneAt),
        breaks: await selectSeries(db, bounds, breakLogs.at),
        meetingCosts: await selectMeetingCosts(db, ranges),
        ...(await selectEventStatistics(db, ranges)),
        ...(await selectAchievementStatistics(db, ranges)),
    }));
}
