import type { TFunction } from "i18next";

import { getWeekday } from "./epochDays";
import { isSeries, type RepeatableEvent, type SeriesTiming } from "./events";
import { getStartDay } from "./eventTimes";
import type { Formatter } from "./formatter";
import { parseDayKey } from "./periods";
import { parseRule } from "./recurrenceRule";
import { getStartDayKey } from "./repeatForm";
import { parseRepeatEnd, parseRepeatSettings, type RepeatSettings, WORKING_WEEKDAYS } from "./repeatSettings";
import { getWeekdayDate } from "./weekdays";

const ORDINAL_NAMES = new Map<number | undefined, "first" | "second" | "third" | "fourth" | "last">([
    [1, "first"],
    [2, "second"],
    [3, "third"],
    [4, "fourth"],
    [-1, "last"],
]);

function describeInterval(frequency: RepeatSettings["frequency"], interval: number, t: TFunction): string {
    return t(`eventEditor.rule.${interval === 1 ? "every" : "everyInterval"}.${frequency}`, { interval });
}

function describeWeekly(interval: number, weekdays: number[], t: TFunction, { formatDate }: Formatter): string {
    if (interval === 1 && weekdays.join() === WORKING_WEEKDAYS.join()) return t("eventEditor.rule.workingDays");
    const style = weekdays.length === 1 ? "longWeekday" : "weekday";
    const days = weekdays
        .map((weekday) => formatDate(getWeekdayDate(weekday), style))
        .join(t("eventEditor.rule.separator"));
    if (interval === 1) return t("eventEditor.rule.everyWeekday", { days });
    return t("eventEditor.rule.onDays", { period: describeInterval("weekly", interval, t), days });
}

/** The rule has the day that was chosen, whereas an occurrence in a short month falls on an earlier one. */
function getDayOfMonth(ruleText: string, startDate: Date): number {
    const dayOfMonth = parseRule(ruleText).BYMONTHDAY?.at(-1) ?? startDate.getDate();
    return dayOfMonth === -1 ? 31 : dayOfMonth;
}

function describeRepeatDays(
    { frequency, interval, weekdays }: RepeatSettings,
    event: SeriesTiming,
    t: TFunction,
    formatter: Formatter,
): string {
    const period = describeInterval(frequency, interval, t);
    const startDate = parseDayKey(getStartDayKey(event));
    switch (frequency) {
        case "daily":
            return period;
        case "weekly":
            return describeWeekly(
                interval,
                weekdays.length > 0 ? weekdays : [getWeekday(getStartDay(event))],
                t,
                formatter,
            );
        case "monthly":
            return t("eventEditor.rule.onDayOfMonth", { period, day: getDayOfMonth(event.recurrenceRule, startDate) });
        case "yearly":
            return t("eventEditor.rule.onDays", { period, days: formatter.formatDate(startDate, "dayMonth") });
    }
}

function appendEnd(rule: string, end: RepeatSettings["end"], t: TFunction, { formatDate }: Formatter): string {
    if (end.type === "never") return rule;
    if (end.type === "count") return t("eventEditor.rule.times", { rule, count: end.count });
    return t("eventEditor.rule.until", { rule, date: formatDate(parseDayKey(end.lastDay), "dayMonthYear") });
}

/** Of the rules that only a calendar file can supply, this names the common one: "the second Tuesday" of a month. */
function describeImportedDays(ruleText: string, t: TFunction, { formatDate }: Formatter): string {
    const { FREQ, INTERVAL, BYDAY = [], BYSETPOS = [], ...otherParts } = parseRule(ruleText);
    const [day] = BYDAY;
    const ordinalName = ORDINAL_NAMES.get(day?.ordinal || BYSETPOS[0]);
    const selectsOneDay =
        BYDAY.length === 1 && BYSETPOS.length <= 1 && !Object.keys(otherParts).some((name) => name.startsWith("BY"));
    if (FREQ !== "MONTHLY" || !selectsOneDay || !day || !ordinalName) return t("eventEditor.rule.imported");
    return t("eventEditor.rule.onDays", {
        period: describeInterval("monthly", INTERVAL, t),
        days: t(`eventEditor.rule.ordinal.${ordinalName}`, {
            weekday: formatDate(getWeekdayDate(day.weekday), "longWeekday"),
        }),
    });
}

/** Returns the rule of `event` in plain language, such as "Every 2 weeks on Friday, 10 times". */
export function describeRepeat(event: RepeatableEvent, t: TFunction, formatter: Formatter): string {
    if (!isSeries(event)) return t("eventEditor.rule.never");
    const settings = parseRepeatSettings(event);
    const days = settings
        ? describeRepeatDays(settings, event, t, formatter)
        : describeImportedDays(event.recurrenceRule, t, formatter);
    return appendEnd(days, parseRepeatEnd(parseRule(event.recurrenceRule), event), t, formatter);
}
