import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { startOfDay } from "date-fns/startOfDay";

import { MAX_TITLE_LENGTH } from "@/constants/limits";
import { DAYS_PER_WEEK } from "@/constants/time";

import { createAllDayTimes, createEventDraft, createTimedTimes, getDefaultStart } from "./eventDrafts";
import { type CalendarEvent, EVENT_DEFAULTS, type EventCategory, type EventTimes } from "./events";
import { type DatePhrase, findDatePhrases, hasDay } from "./quickAdd/datePhrases";
import { normalizeEntry } from "./quickAdd/normalization";
import {
    getPhraseDurationMin,
    getPhraseMinuteOfDay,
    getRelativeOffsetMin,
    hasTime,
    isDuration,
    isRelativeTime,
} from "./quickAdd/phraseTimes";
import { findRepeatPhrase } from "./quickAdd/repeatPhrases";
import { buildRecurrenceRule } from "./repeatSettings";
import { alignSeries } from "./seriesEdits";
import { setMinuteOfDay } from "./timeOfDay";

/** Longer text cannot leave a valid title, so it is not parsed. */
const MAX_PARSED_LENGTH = 2 * MAX_TITLE_LENGTH;

/** The first match in the title preselects the category. */
const CATEGORY_PATTERNS: [RegExp, EventCategory][] = [
    [/\b(?:meeting|call|sync|review|interview)\b|会|面试|评审/i, "meeting"],
    [/\b(?:breakfast|lunch|coffee|break|walk|nap)\b|[早吃]饭|早餐|午[饭餐休]|咖啡|休息|散步/i, "break"],
    [
        /\b(?:dinner|gym|yoga|doctor|dentist|birthday|holiday|vacation|party|hike|family)\b|晚[饭餐]|健身|跑步|爬山|电影|医|看牙|体检|生日|休假/i,
        "personal",
    ],
    [/\b(?:course|class|study|learn|training|webinar)\b|课|学习|培训|读书/i, "learning"],
    [/\b(?:project|write|draft|report|deadline|release)\b|项目|写|报告|方案|上线/i, "project"],
];
const CHINESE_DURATION_PATTERN =
    /(?<![\d.:：个十])(?:\d{1,3}|[半一两三四五六七八九])个?(?:小时|分钟)(?![之以过]?[后内])/;
const TRAILING_PREPOSITION_PATTERN = /(?:\b(?:on|at|by|from)(?: the)?|[在于])\s*$/i;
/** "On" and "at" never introduce these words, so in "Sign on tomorrow" the "on" belongs to the title. */
const BARE_DAY_PATTERN = /\b(?:on|at) (?:today|tonight|tomorrow)$/i;
const ALL_DAY_PATTERN = /\ball[ -]day\b|全天/i;
const OUTER_PUNCTUATION_PATTERN = /^[\s,，、:：–-]+|[\s,，、:：@–-]+$/g;

export interface QuickAddContext {
    now: Date;
    /** The day of an entry that names none. */
    defaultDay: Date;
    /** Decides whether "3/4" is in March or April. */
    regionCode: string | null;
    timeZone: string;
}

interface Extraction<Value> {
    value: Value;
    remainingText: string;
}

function removePhrases(text: string, phrases: DatePhrase[]): string {
    return phrases.reduceRight((remainingText, phrase) => {
        const precedingText = remainingText.slice(0, phrase.index);
        const keepsPreposition = BARE_DAY_PATTERN.test(precedingText + phrase.text.split(" ")[0]);
        const prefix = keepsPreposition ? precedingText : precedingText.replace(TRAILING_PREPOSITION_PATTERN, "");
        return `${prefix} ${remainingText.slice(phrase.index + phrase.text.length)}`;
    }, text);
}

function extractDurationMin(text: string, { now, regionCode }: QuickAddContext): Extraction<number | undefined> {
    const [chineseDuration] = CHINESE_DURATION_PATTERN.exec(text) ?? [];
    // Chrono's Chinese parser only knows "两小时后", so a bare duration is given that suffix.
    if (chineseDuration) {
        return {
            value: getRelativeOffsetMin(`${chineseDuration}后`),
            remainingText: text.replace(CHINESE_DURATION_PATTERN, " "),
        };
    }

    const phrase = findDatePhrases(text, now, regionCode).find(isDuration);
    return {
        value: phrase && getRelativeOffsetMin(phrase.text),
        remainingText: removePhrases(text, phrase ? [phrase] : []),
    };
}

/** Combines a day and a time. A time that has passed today, or on this weekday, means the next one. */
function resolveStart(
    minuteOfDay: number,
    dayPhrase: DatePhrase | undefined,
    { now, defaultDay }: QuickAddContext,
): Date {
    const start = setMinuteOfDay(dayPhrase?.start.date() ?? defaultDay, minuteOfDay);
    const hasPassedToday = start < now && start >= startOfDay(now);
    if (!hasPassedToday || dayPhrase?.start.isCertain("day")) return start;
    return addDays(start, dayPhrase ? DAYS_PER_WEEK : 1);
}

function extractTimes(text: string, durationMin: number | undefined, context: QuickAddContext): Extraction<EventTimes> {
    const phrases = findDatePhrases(text, context.now, context.regionCode);
    const timePhrase = phrases.find((phrase) => phrase.start.isCertain("hour")) ?? phrases.find(hasTime);
    const dayPhrase =
        timePhrase && (hasDay(timePhrase) || isRelativeTime(timePhrase)) ? timePhrase : phrases.findLast(hasDay);
    const remainingText = removePhrases(
        text,
        phrases.filter((phrase) => phrase === timePhrase || phrase === dayPhrase),
    );
    if (timePhrase) {
        const start = isRelativeTime(timePhrase)
            ? addMinutes(context.now, getRelativeOffsetMin(timePhrase.text))
            : resolveStart(getPhraseMinuteOfDay(timePhrase, text), dayPhrase, context);
        return { value: createTimedTimes(start, getPhraseDurationMin(timePhrase) ?? durationMin), remainingText };
    }
    const firstDay = dayPhrase?.start.date() ?? context.defaultDay;
    const value = durationMin
        ? createTimedTimes(getDefaultStart(firstDay, context.now), durationMin)
        : createAllDayTimes(firstDay, dayPhrase?.end?.date() ?? firstDay);
    return { value, remainingText: remainingText.replace(ALL_DAY_PATTERN, " ") };
}

/** Reads an event from English or Chinese `text`. Whatever is not its day, time, duration or repetition is its title. */
export function parseQuickAdd(text: string, context: QuickAddContext): CalendarEvent {
    const { defaultDay, timeZone } = context;
    if (text.length > MAX_PARSED_LENGTH) {
        return { ...createEventDraft(createAllDayTimes(defaultDay, defaultDay), timeZone), title: text };
    }

    const normalizedText = normalizeEntry(text);
    const repeat = findRepeatPhrase(normalizedText);
    const duration = extractDurationMin(repeat ? normalizedText.replace(repeat.text, " ") : normalizedText, context);
    const times = extractTimes(duration.remainingText, duration.value, context);
    const title = times.remainingText.replace(/ +/g, " ").replace(OUTER_PUNCTUATION_PATTERN, "");
    const category = CATEGORY_PATTERNS.find(([pattern]) => pattern.test(title))?.[1] ?? EVENT_DEFAULTS.category;
    const event = { ...createEventDraft(times.value, timeZone), title, category };
    return repeat ? alignSeries({ ...event, recurrenceRule: buildRecurrenceRule(repeat.settings, event) }) : event;
}
