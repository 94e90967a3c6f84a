import { REPEAT_PRESETS } from "@/utils/repeatPresets";
import type { RepeatSettings } from "@/utils/repeatSettings";
import { ISO_WEEKDAYS } from "@/utils/weekdays";

/** In ISO order. */
const WEEKDAY_PATTERNS = [/mon|一/i, /tue|二/i, /wed|三/i, /thu|四/i, /fri|五/i, /sat|六/i, /sun|[日天]/i];
const PLURAL_WEEKDAYS_PATTERN = /(?:\bon )?(?:(?:, | and | & )?\b(?:mon|tues|wednes|thurs|fri|satur|sun)days\b)+/i;
const ENGLISH_WEEKDAYS_PATTERN =
    /\bevery(?: other)?(?:(?:,| and| &)* (?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b)+/i;
/** A numeral before "点" is an hour: "每周一三点" is every Monday at three. */
const CHINESE_WEEKDAYS_PATTERN = /每个?(?:周|星期)(?:[、和]?(?:周|星期)?[一二三四五六日天](?!点))+/;
const PRESET_PATTERNS: [RegExp, RepeatSettings][] = [
    [/\bevery (?:week|work)day\b|每个?工作日/i, REPEAT_PRESETS.weekdays],
    // "Daily" before a noun, as in "Daily stand-up", is part of the title.
    [/\bevery day\b| daily(?= ?$| at\b| \d)|每天/i, REPEAT_PRESETS.daily],
    [/\bevery week\b|每周/i, REPEAT_PRESETS.weekly],
    [/\bevery (?:other week|(?:2|two) weeks)\b|每[两2]周/i, REPEAT_PRESETS.fortnightly],
    [/\bevery month\b|每个?月/i, REPEAT_PRESETS.monthly],
    [/\bevery year\b|每年/i, REPEAT_PRESETS.yearly],
];

interface RepeatPhrase {
    text: string;
    settings: RepeatSettings;
}

/** Finds an English or Chinese phrase such as "every Monday and Wednesday", which Chrono does not read. */
export function findRepeatPhrase(text: string): RepeatPhrase | null {
    const [weekdayList] =
        ENGLISH_WEEKDAYS_PATTERN.exec(text) ??
        PLURAL_WEEKDAYS_PATTERN.exec(text) ??
        CHINESE_WEEKDAYS_PATTERN.exec(text) ??
        [];
    if (weekdayList) {
        const weekdays = ISO_WEEKDAYS.filter((_, index) => WEEKDAY_PATTERNS[index]?.test(weekdayList));
        const preset = /other/i.test(weekdayList) ? REPEAT_PRESETS.fortnightly : REPEAT_PRESETS.weekly;
        return { text: weekdayList, settings: { ...preset, weekdays } };
    }
    for (const [pattern, settings] of PRESET_PATTERNS) {
        const [matchedText] = pattern.exec(text) ?? [];
        if (matchedText) return { text: matchedText, settings };
    }
    return null;
}
