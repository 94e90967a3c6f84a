import type { Parser } from "chrono-node/en";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

import { DAYS_PER_WEEK } from "@/constants/time";
import { listDays } from "@/utils/periods";

// Parsers for the common names of a day that Chrono lacks.

const CHINESE_WEEKDAY_OFFSETS: Record<string, number> = {
    一: 0,
    二: 1,
    三: 2,
    四: 3,
    五: 4,
    六: 5,
    末: 5,
    日: 6,
    天: 6,
};

function toDateComponents(date: Date | undefined): ReturnType<Parser["extract"]> {
    return date ? { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() } : null;
}

/** Returns the first date from `firstDay` on that is day `dayOfMonth` of its month. */
function findDayOfMonth(firstDay: Date, dayOfMonth: number): Date | undefined {
    return listDays({ start: firstDay, end: addMonths(firstDay, 2) }).find((day) => day.getDate() === dayOfMonth);
}

/** Reads "on the 20th", but not "on the 3rd floor". */
const englishDayOfMonthParser: Parser = {
    pattern: () => /(?<=\b(?:on|by|due) )the (\d{1,2})(?:st|nd|rd|th)(?= *(?:$|[,\d]|(?:at|from)\b))/i,
    extract: ({ refDate }, [, day]) => toDateComponents(findDayOfMonth(refDate, Number(day))),
};

/** Reads "15号" and "下个月5号", but not the number of a building or room, as in "3号楼". */
const chineseDayOfMonthParser: Parser = {
    pattern: () => /(?<![\d月])(?:(下个?月)|本月|这个?月)?(\d{1,2})[号日](?![楼线门厅室房馆位机内前后]|会议室)/,
    extract({ refDate }, [, nextMonth, day]) {
        const firstDay = nextMonth ? startOfMonth(addMonths(refDate, 1)) : refDate;
        return toDateComponents(findDayOfMonth(firstDay, Number(day)));
    },
};

/** Reads "月底" and "下个月底", but not the end of a numbered month, as in "6月底". */
const chineseMonthEndParser: Parser = {
    pattern: () => /(?<![\d一二三四五六七八九十上个])(?:(下个?)|本|这个?)?月底/,
    extract: ({ refDate }, [, nextMonth]) => toDateComponents(lastDayOfMonth(addMonths(refDate, nextMonth ? 1 : 0))),
};

/** Each "下" in `text` adds one week, and its last character names the weekday. "周末" means Saturday. */
const extractChineseWeekday: Parser["extract"] = ({ refDate }, [text]) => {
    const weekCount = text.lastIndexOf("下") + 1;
    const dayOffset = weekCount * DAYS_PER_WEEK + (CHINESE_WEEKDAY_OFFSETS[text.slice(-1)] ?? 0);
    const day = addDays(startOfISOWeek(refDate), dayOffset);
    return toDateComponents(day < refDate ? refDate : day);
};

export interface DayParsers {
    english: Parser[];
    chinese: Parser[];
}

export const PRIMARY_DAY_PARSERS: DayParsers = {
    english: [],
    chinese: [{ pattern: () => /下下个?(?:周|星期)[一二三四五六日天末]/, extract: extractChineseWeekday }],
};

/** For text that names no other day, because beside one these words belong to the title: "明天 周末值班安排". */
export const FALLBACK_DAY_PARSERS: DayParsers = {
    english: [englishDayOfMonthParser],
    chinese: [
        chineseDayOfMonthParser,
        chineseMonthEndParser,
        { pattern: () => /(?:下个?|本|这个?)?周末/, extract: extractChineseWeekday },
    ],
};
