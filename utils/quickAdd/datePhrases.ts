import {
    casual as monthFirstChrono,
    type Chrono,
    GB as dayFirstChrono,
    type ParsedResult,
    type Parser,
} from "chrono-node/en";
import { casual as chineseChrono } from "chrono-node/zh/hans";

import { containsChinese } from "@/utils/chineseText";
import { setMinuteOfDay } from "@/utils/timeOfDay";

import { type DayParsers, FALLBACK_DAY_PARSERS, PRIMARY_DAY_PARSERS } from "./dayParsers";
import { maskTitleText } from "./normalization";

export type DatePhrase = ParsedResult;

const MONTH_FIRST_REGIONS = ["US", "CA", "PH", "CN", "TW", "JP", "KR", "HU"];
/** Before 02:00, Chrono reads "明天" as the current day. */
const CHINESE_REFERENCE_MIN = 2 * 60;
/** Chrono finds a length of time in "a second interview" and in "$5m budget". */
const FALSE_POSITIVE_PATTERN = /^(?:an?|the|one) second$|^[\d.]+[ms]$/i;

/** Also false for the invalid date that a phrase such as "in 9999999999 years" gives. */
function isFourDigitYear(date: Date): boolean {
    return date.getFullYear() >= 1000 && date.getFullYear() <= 9999;
}

export function hasDay({ start }: DatePhrase): boolean {
    return start.isCertain("day") || start.isCertain("weekday");
}

function getEndIndex({ index, text }: DatePhrase): number {
    return index + text.trimEnd().length;
}

/** Returns the valid `candidates` in text order. Of two that overlap, it keeps the longer one. */
function selectPhrases(candidates: DatePhrase[]): DatePhrase[] {
    const validCandidates = candidates
        .filter((phrase) => !FALSE_POSITIVE_PATTERN.test(phrase.text))
        .filter(({ start, end }) => isFourDigitYear(start.date()) && (!end || isFourDigitYear(end.date())))
        .sort((first, second) => second.text.trim().length - first.text.trim().length);

    const phrases: DatePhrase[] = [];
    for (const candidate of validCandidates) {
        const overlaps = phrases.some(
            (phrase) => phrase.index < getEndIndex(candidate) && candidate.index < getEndIndex(phrase),
        );
        if (!overlaps) phrases.push(candidate);
    }
    return phrases.sort((first, second) => first.index - second.index);
}

function runChrono(chrono: Chrono, extraParsers: Parser[], text: string, referenceDate: Date): DatePhrase[] {
    const extendedChrono = chrono.clone();
    extendedChrono.parsers.push(...extraParsers);
    return extendedChrono.parse(maskTitleText(text), referenceDate, { forwardDate: true });
}

/** Returns the English and Chinese date phrases of `text` in their order. */
export function findDatePhrases(text: string, today: Date, regionCode: string | null): DatePhrase[] {
    const englishChrono = MONTH_FIRST_REGIONS.includes(regionCode ?? "US") ? monthFirstChrono : dayFirstChrono;

    function parsePhrases({ english, chinese }: DayParsers): DatePhrase[] {
        // An early reference keeps Chrono from moving "Friday at 3" to the next week because 03:00 has passed.
        const englishPhrases = runChrono(englishChrono, english, text, setMinuteOfDay(today, 0));
        const chinesePhrases = containsChinese(text)
            ? runChrono(chineseChrono, chinese, text, setMinuteOfDay(today, CHINESE_REFERENCE_MIN))
            : [];
        return selectPhrases([...englishPhrases, ...chinesePhrases]);
    }

    const phrases = parsePhrases(PRIMARY_DAY_PARSERS);
    return phrases.some(hasDay) ? phrases : parsePhrases(FALLBACK_DAY_PARSERS);
}
