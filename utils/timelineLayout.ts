import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { MINUTES_PER_DAY } from "@/constants/time";

import { type DateRange, getLastInstant, getPeriodRange } from "./periods";
import { getMinuteOfDay } from "./timeOfDay";

/** A shorter block could not show its title and checkbox. */
const MIN_BLOCK_MIN = 30;

/** Half-open, in minutes since midnight for a block and in day indexes for a bar. */
interface Interval<Item> {
    item: Item;
    start: number;
    end: number;
}

export interface Placement<Item> extends Interval<Item> {
    laneIndex: number;
    /** The number of lanes in the cluster of transitively overlapping intervals that this one belongs to. */
    laneCount: number;
}

/** Puts each interval in the first lane that is free at its start. */
function assignLanes<Item>(intervals: Interval<Item>[]): Placement<Item>[] {
    const sortedIntervals = [...intervals].sort(
        (first, second) => first.start - second.start || second.end - first.end,
    );
    let laneEnds: number[] = [];
    const assignments = sortedIntervals.map((interval) => {
        const startsCluster = laneEnds.every((laneEnd) => laneEnd <= interval.start);
        if (startsCluster) laneEnds = [];
        const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= interval.start);
        const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
        laneEnds[laneIndex] = interval.end;
        return { interval, laneIndex, clusterLanes: laneEnds };
    });
    return assignments.map(({ interval, laneIndex, clusterLanes }) => ({
        ...interval,
        laneIndex,
        laneCount: clusterLanes.length,
    }));
}

/** Lays out `items`, which must overlap `day`, as vertical blocks clipped to that day. */
export function layOutBlocks<Item>(items: Item[], getRange: (item: Item) => DateRange, day: Date): Placement<Item>[] {
    const dayRange = getPeriodRange("day", day);
    return assignLanes(
        items.map((item) => {
            const range = getRange(item);
            const startMin = range.start < dayRange.start ? 0 : getMinuteOfDay(range.start);
            const endMin = range.end >= dayRange.end ? MINUTES_PER_DAY : getMinuteOfDay(range.end);
            const start = Math.min(startMin, MINUTES_PER_DAY - MIN_BLOCK_MIN);
            return { item, start, end: Math.max(endMin, start + MIN_BLOCK_MIN) };
        }),
    );
}

/** Lays out `items`, which must overlap `visibleRange`, as horizontal bars over the days of that range. */
export function layOutBars<Item>(
    items: Item[],
    getRange: (item: Item) => DateRange,
    visibleRange: DateRange,
): Placement<Item>[] {
    const getDayIndex = (date: Date): number => differenceInCalendarDays(date, visibleRange.start);
    const dayCount = getDayIndex(visibleRange.end);
    return assignLanes(
        items.map((item) => {
            const range = getRange(item);
            return {
                item,
                start: Math.max(0, getDayIndex(range.start)),
                end: Math.min(dayCount, getDayIndex(getLastInstant(range)) + 1),
            };
        }),
    );
}
