import { addHours } from "date-fns/addHours";

import type { ReachedMilestone } from "./achievements";
import type { TaskCompletion, WorkLifeBalance } from "./eventStatistics";
import { type DateRange, listDays, type Period } from "./periods";
import type { DayPart } from "./pomodoroAnalysis";

/** In display order. */
export const METRICS = [
    "focus",
    "balance",
    "completion",
    "distractions",
    "achievements",
    "learning",
    "breaks",
    "meetingCost",
] as const;

export type Metric = (typeof METRICS)[number];

/** A value in the shown period and in the one before it. */
export interface Comparison<Value> {
    current: Value;
    previous: Value;
}

/** Totals, and the part of the current total that falls in each bucket. */
export interface Series extends Comparison<number> {
    bucketValues: number[];
}

export interface EventStatistics {
    taskCompletion: Comparison<TaskCompletion>;
    workLifeBalance: Comparison<WorkLifeBalance>;
}

export interface SeriesStatistics {
    focusMin: Series;
    distractions: Series;
    /** An achievement has no time of day, so hourly `bucketValues` have no meaning beyond their sum. */
    achievements: Series;
    learnedBookmarks: Series;
    breaks: Series;
}

export interface MilestoneStatistics {
    /** The number of achievements dated before the end of the period. */
    cumulativeAchievementCount: number;
    /** The milestones reached in the period. */
    milestones: ReachedMilestone[];
}

export interface MeetingCostComparison extends Comparison<number> {
    currency: string;
}

export interface Statistics extends SeriesStatistics, EventStatistics, MilestoneStatistics {
    period: Period;
    range: DateRange;
    /** The hours of a day, or the days of a week or month. */
    buckets: DateRange[];
    leastDistractedDayPart: DayPart | null;
    meetingCosts: MeetingCostComparison[];
}

function splitRange(range: DateRange, starts: Date[]): DateRange[] {
    return starts.map((start, index) => ({ start, end: starts[index + 1] ?? range.end }));
}

export function splitIntoDays(range: DateRange): DateRange[] {
    return splitRange(range, listDays(range));
}

/** A day has 23 or 25 hours when daylight saving time changes. */
export function splitIntoHours(range: DateRange): DateRange[] {
    const hours: Date[] = [];
    for (let hour = range.start; hour < range.end; hour = addHours(hour, 1)) hours.push(hour);
    return splitRange(range, hours);
}
