import { padNumber } from "./periods";

/** A day without a daylight-saving change, for calculations that concern only a time of day. */
export const FIXED_OFFSET_DAY = new Date(2024, 0, 15);

/** Returns wall-clock minutes since midnight, which differ from elapsed minutes on a daylight-saving day. */
export function getMinuteOfDay(date: Date): number {
    return date.getHours() * 60 + date.getMinutes();
}

export function setMinuteOfDay(day: Date, minuteOfDay: number): Date {
    return new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, minuteOfDay);
}

/** Converts `timeOfDay` ("HH:mm") to minutes since midnight. */
export function parseMinuteOfDay(timeOfDay: string): number {
    return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Returns the local time of `date` as "HH:mm". */
export function getTimeOfDay(date: Date): string {
    return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Returns `timeOfDay` ("HH:mm") on FIXED_OFFSET_DAY, for a time picker or a formatter. */
export function parseTimeOfDay(timeOfDay: string): Date {
    return setMinuteOfDay(FIXED_OFFSET_DAY, parseMinuteOfDay(timeOfDay));
}
