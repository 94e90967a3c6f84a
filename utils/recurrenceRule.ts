import * as z from "zod";

import { memoize } from "./memoize";

export const MAX_OCCURRENCE_COUNT = 10_000;
export const MAX_REPEAT_INTERVAL = 999;
const MAX_TIMES_PER_DAY = 24;
/** Lower, because the end of a rule without a weekly cycle is found by listing its times. */
const MAX_TIMES_PER_DAY_WITHOUT_CYCLE = 4;

/** In ISO order: the weekday number is the index plus 1. */
export const WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"];

const UNTIL_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)(Z?))?$/;

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
    // A signed part counts from the start (1) or the end (-1), so it has no 0.
    const rangeSchema = z
        .int()
        .min(minimum)
        .max(maximum)
        .refine((value) => minimum >= 0 || value !== 0);
    return z
        .string()
        .regex(/^[+-]?\d+$/)
        .transform(Number)
        .pipe(rangeSchema);
}

function createListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodOptional<z.ZodType<Item[], string>> {
    return z
        .string()
        .transform((text) => [...new Set(text.split(","))])
        .pipe(z.array(itemSchema))
        .optional();
}

const weekdaySchema = z
    .string()
    .transform((code) => WEEKDAY_CODES.indexOf(code) + 1)
    .pipe(z.number().min(1));

/** "-1FR" is the last Friday. `ordinal` 0 stands for every such weekday. */
const ordinalWeekdaySchema = z
    .string()
    .regex(/^([+-]?\d+)?[A-Z]{2}$/)
    .transform((text) => ({ ordinal: Number(text.slice(0, -2)), weekday: text.slice(-2) }))
    .pipe(z.object({ ordinal: z.int().min(-53).max(53), weekday: weekdaySchema }));

/** `time` is an instant if `isUtc`, and otherwise a wall time. A date includes the whole of that day. */
const untilSchema = z
    .string()
    .transform((text) => {
        const [, year, month, day, hour = "23", minute = "59", second = "59", suffix] = UNTIL_PATTERN.exec(text) ?? [];
        return { time: Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`), isUtc: suffix === "Z" };
    })
    .refine(({ time }) => !Number.isNaN(time));

const ruleSchema = z.strictObject({
    FREQ: z.enum(["SECONDLY", "MINUTELY", "HOURLY", "DAILY", "WEEKLY", "MONTHLY", "YEARLY"]),
    INTERVAL: createIntegerSchema(1, MAX_REPEAT_INTERVAL).default(1),
    COUNT: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).optional(),
    UNTIL: untilSchema.optional(),
    WKST: weekdaySchema.default(1),
    BYMONTH: createListSchema(createIntegerSchema(1, 12)),
    BYWEEKNO: createListSchema(createIntegerSchema(-53, 53)),
    BYYEARDAY: createListSchema(createIntegerSchema(-366, 366)),
    BYMONTHDAY: createListSchema(createIntegerSchema(-31, 31)),
    BYDAY: createListSchema(ordinalWeekdaySchema),
    BYHOUR: createListSchema(createIntegerSchema(0, 23)),
    BYMINUTE: createListSchema(createIntegerSchema(0, 59)),
    BYSECOND: createListSchema(createIntegerSchema(0, 59)),
    BYSETPOS: createListSchema(createIntegerSchema(-366, 366)),
});

/** The parts of an RFC 5545 RRULE value, under the names that the RFC gives them. */
export type RecurrenceRule = z.infer<typeof ruleSchema>;

export type RuleProblem = "invalid" | "tooFrequent";

/** Returns the text of each part of `ruleText` by name. */
export function splitRule(ruleText: string): Record<string, string> {
    const parts = ruleText.toUpperCase().replaceAll(" ", "").split(";").filter(Boolean);
    return Object.fromEntries(
        parts.map((part) => part.split("=")).map(([name, ...values]) => [name, values.join("=")]),
    );
}

/** The inverse of `splitRule`. Omits the parts that are undefined. */
export function joinRule(parts: Record<string, string | number | undefined>): string {
    return Object.entries(parts)
        .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`))
        .join(";");
}

/** Converts an ISO instant or date to the format of UNTIL. */
export function formatRuleTime(isoText: string): string {
    return isoText.replace(/[-:]|\.\d+/g, "");
}

const tryParseRule = memoize((ruleText: string) => ruleSchema.safeParse(splitRule(ruleText)).data);

export function parseRule(ruleText: string): RecurrenceRule {
    const rule = tryParseRule(ruleText);
    if (!rule) throw new RangeError(`ruleText must be an RRULE value, received "${ruleText}"`);
    return rule;
}

/** Returns true if `rule` selects the same times in every run of INTERVAL weeks. */
export function hasWeeklyCycle({ FREQ, BYMONTH, BYWEEKNO, BYYEARDAY, BYMONTHDAY }: RecurrenceRule): boolean {
    return FREQ !== "MONTHLY" && FREQ !== "YEARLY" && !(BYMONTH || BYWEEKNO || BYYEARDAY || BYMONTHDAY);
}

function isTooFrequent(rule: RecurrenceRule): boolean {
    const { FREQ, COUNT = 0, BYHOUR, BYMINUTE, BYSECOND } = rule;
    if (FREQ === "SECONDLY" || FREQ === "MINUTELY" || COUNT > MAX_OCCURRENCE_COUNT) return true;
    const hourCount = BYHOUR?.length ?? (FREQ === "HOURLY" ? 24 : 1);
    const timesPerDay = hourCount * (BYMINUTE?.length ?? 1) * (BYSECOND?.length ?? 1);
    return timesPerDay > (hasWeeklyCycle(rule) ? MAX_TIMES_PER_DAY : MAX_TIMES_PER_DAY_WITHOUT_CYCLE);
}

/** Returns why `ruleText` cannot be stored, or null if it can. */
export function findRuleProblem(ruleText: string): RuleProblem | null {
    const rule = tryParseRule(ruleText);
    if (!rule) return "invalid";
    return isTooFrequent(rule) ? "tooFrequent" : null;
}
