import type { TFunction } from "i18next";

import type { Formatter } from "./formatter";

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns a local date on the ISO weekday `weekday`, for formatting its name. 1 January 2024 was a Monday. */
export function getWeekdayDate(weekday: number): Date {
    return new Date(2024, 0, weekday);
}

/** Returns "Every day", a range such as "Mon – Fri", or a list. */
export function describeWeekdays(weekdays: number[], formatter: Formatter, t: TFunction): string {
    const names = ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
        formatter.formatDate(getWeekdayDate(weekday), "weekday"),
    );
    if (names.length === ISO_WEEKDAYS.length) return t("microBreak.schedule.everyDay");
    const isRange = names.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) + 1 === names.length;
    return isRange ? `${names[0]} – ${names.at(-1)}` : names.join(t("microBreak.schedule.weekdaySeparator"));
}
