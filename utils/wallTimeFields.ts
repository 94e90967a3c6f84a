import { DAY_MS } from "@/constants/time";

/**
 * Returns the wall time of `[year, month, day, hour, minute, second]`, or NaN if a field is missing or out of range.
 * 24:00:00 is the end of the day. Date.parse cannot validate them: Hermes carries an excess into the next field.
 */
export function parseWallTimeFields(fields: (string | undefined)[]): number {
    const [year = NaN, month = NaN, day = NaN, hour = NaN, minute = NaN, second = NaN] = fields.map(Number);
    const date = new Date(0);
    // Date.UTC would read a year below 100 as one after 1900.
    date.setUTCFullYear(year, month - 1, day);
    const timeOfDay = Date.UTC(1970, 0, 1, hour, minute, second);
    const isValid = date.getUTCMonth() === month - 1 && minute < 60 && second < 60 && timeOfDay <= DAY_MS;
    return isValid ? date.getTime() + timeOfDay : NaN;
}
