import { LOCALES } from "@/test/fakeDevice";
import { createFormatter, formatTimer } from "@/utils/formatter";

const FRIDAY_AFTERNOON = new Date("2027-03-12T14:05:00Z");
const formatter = createFormatter("en", LOCALES["en-US"], "UTC");

test.each([
    ["en-US", 7500, "EUR", "€7,500"],
    ["en-US", 39.1572, "EUR", "€39.16"],
    ["en-US", 1234.6, "JPY", "¥1,235"],
    ["de-DE", 6500.5, "EUR", "6.500,50\u00a0€"],
])("%s formats %d %s as %s", (localeTag, amount, currency, expected) => {
    expect(createFormatter("en", LOCALES[localeTag], "UTC").formatMoney(amount, currency)).toBe(expected);
});

test.each([
    ["en", "en-US", /^Friday, March 12$/],
    ["en", "de-DE", /^Friday,? 12\.? March$/],
    ["zh", "en-US", /^3月12日 ?星期五$/],
])("a date in %s on a %s device matches %s", (language, localeTag, expected) => {
    expect(
        createFormatter(language, LOCALES[localeTag], "UTC").formatDate(FRIDAY_AFTERNOON, "longWeekdayDayMonth"),
    ).toMatch(expected);
});

test.each([
    [true, /^14:05$/],
    [false, /^2:05\sPM$/],
])("a time follows the device's 24-hour setting %s", (uses24HourClock, expected) => {
    expect(createFormatter("en", { ...LOCALES["en-US"], uses24HourClock }, "UTC").formatTime(FRIDAY_AFTERNOON)).toMatch(
        expected,
    );
});

test.each([
    [45, "45 min"],
    [59.6, "1 h"],
    [650, "10 h 50 min"],
])("%d minutes read as %s", (durationMin, expected) => {
    expect(formatter.formatDuration(durationMin)).toBe(expected);
});

test.each([
    ["2027-03-11", "Yesterday"],
    ["2027-03-15", "Mon, Mar 15"],
    ["2026-03-15", "Mar 15, 2026"],
])("the day %s reads as %s", (day, expected) => {
    expect(formatter.formatDay(new Date(day), FRIDAY_AFTERNOON)).toBe(expected);
});

test.each([
    [1052, "17:32"],
    [3909, "1:05:09"],
])("a timer at %d seconds shows %s", (seconds, expected) => {
    expect(formatTimer(seconds)).toBe(expected);
});

test.each([
    ["3", () => formatter.formatNumber(2.5, 0)],
    ["-3", () => formatter.formatNumber(-2.5, 0)],
    ["13%", () => formatter.formatPercent(0.125)],
    ["¥1,235", () => formatter.formatMoney(1234.5, "JPY")],
])("a half rounds away from zero to %s", (expected, formatValue) => {
    expect(formatValue()).toBe(expected);
});

test("a negative value that rounds to zero has no sign", () => {
    expect(formatter.formatPercent(-0.001)).toBe("0%");
});

test("times are formatted in a device zone that the system does not list", () => {
    expect(createFormatter("en", LOCALES["en-US"], "Asia/Kolkata").formatTime(FRIDAY_AFTERNOON)).toBe("19:35");
});

test("a device zone that Intl refuses falls back to Intl's default zone", () => {
    expect(createFormatter("en", LOCALES["en-US"], "GMT+00:00").formatTime(FRIDAY_AFTERNOON)).toBe("14:05");
});
