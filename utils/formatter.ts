import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Language } from "@/constants/translations";

import { I18N_INSTANCES } from "./i18n";
import { type DeviceLocale, getDateLocaleTag } from "./locale";
import { memoize } from "./memoize";
import { getMinorUnitDigits, roundToDigits, roundToMinorUnit } from "./money";
import { getPeriodRange, padNumber, type Period, shiftPeriod } from "./periods";
import { findIntlZoneName } from "./timeZones";

/** Shown in place of a figure that cannot be calculated. */
export const MISSING_VALUE = "–";

const DATE_STYLES = {
    weekday: { weekday: "short" },
    narrowWeekday: { weekday: "narrow" },
    longWeekday: { weekday: "long" },
    dayMonth: { day: "numeric", month: "short" },
    dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
    weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
    longWeekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
    monthYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

type NumberOptions = Intl.NumberFormatOptions & { maximumFractionDigits: number };

export interface Formatter {
    /** Without `fractionDigits`, shows as many as the value needs, up to two. */
    formatNumber(value: number, fractionDigits?: number): string;
    /** `ratio` 0.25 gives "25%". */
    formatPercent(ratio: number, maximumFractionDigits?: number): string;
    /** Without `fractionDigits`, shows the minor unit unless the amount is whole: "€7,500", "€39.16". */
    formatMoney(amount: number, currency: string, fractionDigits?: number): string;
    /** "45 min", "2 h" or "10 h 50 min". */
    formatDuration(durationMin: number): string;
    formatDate(date: Date, style: DateStyle): string;
    formatTime(date: Date): string;
    /** "Today", "Tomorrow", "Yesterday", or the date, with its year if that is not the year of `today`. */
    formatDay(date: Date, today: Date): string;
    formatPeriod(period: Period, date: Date, today: Date): string;
}

// Constructing an Intl formatter takes milliseconds on Hermes, so each is cached by its serialized arguments.
const getNumberFormat = memoize(
    (serializedArguments: string) => new Intl.NumberFormat(...JSON.parse(serializedArguments)),
);
const getDateTimeFormat = memoize(
    (serializedArguments: string) => new Intl.DateTimeFormat(...JSON.parse(serializedArguments)),
);

function getTimeOptions({ uses24HourClock }: DeviceLocale): Intl.DateTimeFormatOptions {
    if (uses24HourClock === null) return { timeStyle: "short" };
    return uses24HourClock
        ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
        : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };
}

export function createFormatter(language: Language, locale: DeviceLocale, timeZone: string): Formatter {
    const { t } = I18N_INSTANCES[language];
    const dateLocaleTag = getDateLocaleTag(language, locale);
    const zoneName = findIntlZoneName(timeZone);
    const timeFormat = resolveDateTimeFormat(getTimeOptions(locale));
    const dayNamesByOffset = new Map<number, string>([
        [-1, t("common.yesterday")],
        [0, t("common.today")],
        [1, t("common.tomorrow")],
    ]);

    /** Rounds `value` first, because Hermes on iOS rounds halves to even. */
    function applyNumberFormat(value: number, options: NumberOptions): string {
        const digitCount = options.maximumFractionDigits + (options.style === "percent" ? 2 : 0);
        return getNumberFormat(JSON.stringify([locale.languageTag, options])).format(roundToDigits(value, digitCount));
    }

    function resolveDateTimeFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
        return getDateTimeFormat(JSON.stringify([dateLocaleTag, { ...options, timeZone: zoneName }]));
    }

    function formatNumber(value: number, fractionDigits?: number): string {
        return applyNumberFormat(value, {
            minimumFractionDigits: fractionDigits ?? 0,
            maximumFractionDigits: fractionDigits ?? 2,
        });
    }

    function formatPercent(ratio: number, maximumFractionDigits = 0): string {
        return applyNumberFormat(ratio, { style: "percent", maximumFractionDigits });
    }

    function formatMoney(amount: number, currency: string, fractionDigits?: number): string {
        const isWhole = Number.isInteger(roundToMinorUnit(amount, currency));
        const digitCount = fractionDigits ?? (isWhole ? 0 : getMinorUnitDigits(currency));
        return applyNumberFormat(amount, {
            style: "currency",
            currency,
            minimumFractionDigits: digitCount,
            maximumFractionDigits: digitCount,
        });
    }

    function formatDuration(durationMin: number): string {
        const totalMinutes = Math.round(durationMin);
        const minutes = totalMinutes % 60;
        if (totalMinutes < 60) return t("common.duration.minutes", { minutes });
        const hours = formatNumber(Math.floor(totalMinutes / 60));
        return t(minutes === 0 ? "common.duration.hours" : "common.duration.hoursAndMinutes", { hours, minutes });
    }

    function formatDate(date: Date, style: DateStyle): string {
        return resolveDateTimeFormat(DATE_STYLES[style]).format(date);
    }

    function formatTime(date: Date): string {
        return timeFormat.format(date);
    }

    function formatDay(date: Date, today: Date): string {
        const style = date.getFullYear() === today.getFullYear() ? "weekdayDayMonth" : "dayMonthYear";
        return dayNamesByOffset.get(differenceInCalendarDays(date, today)) ?? formatDate(date, style);
    }

    function formatPeriod(period: Period, date: Date, today: Date): string {
        if (period === "day") return formatDay(date, today);
        if (period === "month") return formatDate(date, "monthYear");
        const firstDay = getPeriodRange("week", date).start;
        const lastDay = shiftPeriod("day", firstDay, 6);
        const style = lastDay.getFullYear() === today.getFullYear() ? "dayMonth" : "dayMonthYear";
        return `${formatDate(firstDay, style)} – ${formatDate(lastDay, style)}`;
    }

    return {
        formatNumber,
        formatPercent,
        formatMoney,
        formatDuration,
        formatDate,
        formatTime,
        formatDay,
        formatPeriod,
    };
}

/** Returns the digits of a timer: "17:32", or "1:05:09" from one hour. */
export function formatTimer(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / 3600);
    const minutesAndSeconds = `${padNumber(Math.floor(totalSeconds / 60) % 60)}:${padNumber(totalSeconds % 60)}`;
    return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
