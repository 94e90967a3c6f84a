import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { MINUTES_PER_DAY } from "@/constants/time";
import { FIXED_OFFSET_DAY, getMinuteOfDay } from "@/utils/timeOfDay";

import { type DatePhrase, findDatePhrases, hasDay } from "./datePhrases";

const HALF_DAY_MIN = MINUTES_PER_DAY / 2;
/** "At 3" means 15:00, whereas "at 7" means 07:00. */
const LAST_IMPLIED_AFTERNOON_HOUR = 6;

const RELATIVE_START_PATTERN = /\b(?:in|within|after|later|next|now)\b|[后内]/i;
const EVENING_MEAL_PATTERN = /\b(?:dinner|drinks)\b|晚[饭餐]/i;
const MORNING_ACTIVITY_PATTERN = /\b(?:breakfast|morning)\b|早[饭餐]|晨/i;
const MIDNIGHT_PATTERN = /(?<!(?:to|until|till|-) ?)midnight|晚上? ?(?:12|十二)点/i;
const MORNING_PATTERN = /\d\s*a\.?m?\b|morning|凌晨|早|上午/i;
const TWENTY_FOUR_HOUR_PATTERN = /\b(?:0\d|1[3-9]|2[0-3])[:：.点]/;
/** Chrono's own hours for these words, such as 06:00 and 22:00, do not suit a working day. */
const DAY_PART_HOURS: [RegExp, number][] = [
    [/morning|早|上午/i, 9],
    [/afternoon|下午/i, 15],
    [/中午/, 12],
    [/evening|night|晚/i, 19],
];

/** Returns true for a phrase that counts from the current time, such as "in 20 minutes". */
export function isRelativeTime({ start, text }: DatePhrase): boolean {
    return start.isCertain("second") && !/\d[:：]\d/.test(text);
}

/** Returns the minutes that a relative time such as "in 2 hours" counts forward. */
export function getRelativeOffsetMin(text: string): number {
    const [phrase] = findDatePhrases(text, FIXED_OFFSET_DAY, null);
    return phrase ? differenceInMinutes(phrase.start.date(), phrase.refDate) : 0;
}

/** Tells "for 45 min" from "in 45 min", which Chrono reads alike. */
export function isDuration(phrase: DatePhrase): boolean {
    return isRelativeTime(phrase) && !RELATIVE_START_PATTERN.test(phrase.text) && getRelativeOffsetMin(phrase.text) > 0;
}

/** A part of the day counts only beside a day: "tomorrow morning" is a time, whereas "Morning run" is a title. */
export function hasTime(phrase: DatePhrase): boolean {
    if (phrase.start.isCertain("hour")) return true;
    return hasDay(phrase) && DAY_PART_HOURS.some(([pattern]) => pattern.test(phrase.text));
}

/** Returns the time of day of a phrase. Where that leaves the half of the day open, the rest of `entryText` decides. */
export function getPhraseMinuteOfDay({ start, text }: DatePhrase, entryText: string): number {
    if (!start.isCertain("hour")) return (DAY_PART_HOURS.find(([pattern]) => pattern.test(text))?.[1] ?? 0) * 60;

    const hour = start.get("hour") ?? 0;
    // Midnight is the end of the named day, not its start.
    if (hour % 12 === 0 && MIDNIGHT_PATTERN.test(text)) return MINUTES_PER_DAY + (start.get("minute") ?? 0);

    const isExplicit =
        MORNING_ACTIVITY_PATTERN.test(entryText) || MORNING_PATTERN.test(text) || TWENTY_FOUR_HOUR_PATTERN.test(text);
    const lastAfternoonHour = EVENING_MEAL_PATTERN.test(entryText) ? 11 : LAST_IMPLIED_AFTERNOON_HOUR;
    const impliesAfternoon = !isExplicit && hour >= 1 && hour <= lastAfternoonHour;
    return getMinuteOfDay(start.date()) + (impliesAfternoon ? HALF_DAY_MIN : 0);
}

/** Returns the length of a time range, or null for a phrase without an end. "11 to 1" lasts 2 hours, not 14. */
export function getPhraseDurationMin({ start, end, text }: DatePhrase): number | null {
    if (!end) return null;
    const durationMin = differenceInMinutes(end.date(), start.date());
    const isExplicit = end.isCertain("meridiem") || TWENTY_FOUR_HOUR_PATTERN.test(text);
    const skipsHalfDay = !isExplicit && durationMin > HALF_DAY_MIN && durationMin < MINUTES_PER_DAY;
    return skipsHalfDay ? durationMin - HALF_DAY_MIN : Math.max(0, durationMin);
}
