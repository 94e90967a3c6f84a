import { buildEvent } from "@/test/builders/events";
import { LOCALES } from "@/test/fakeDevice";
import { describeReminder, describeStart, describeTimes, formatHour } from "@/utils/eventDescriptions";
import { createFormatter } from "@/utils/formatter";
import { I18N_INSTANCES } from "@/utils/i18n";
import { describeRepeat } from "@/utils/repeatDescriptions";

function getTranslators(language = "en") {
    return [I18N_INSTANCES[language].t, createFormatter(language, LOCALES["en-US"], "UTC")];
}

describe("describeRepeat", () => {
    test.each([
        [null, "Never", "不重复"],
        ["FREQ=DAILY", "Every day", "每天"],
        ["FREQ=DAILY;INTERVAL=3;COUNT=10", "Every 3 days, 10 times", "每 3 天，共 10 次"],
        ["FREQ=WEEKLY", "Every Friday", "每星期五"],
        ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "Every weekday", "每个工作日"],
        ["FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR", "Every 2 weeks on Mon, Fri", "每 2 周的周一、周五"],
        ["FREQ=WEEKLY;UNTIL=20270430T235959Z", "Every Friday, until Apr 30, 2027", "每星期五，直到2027年4月30日"],
        ["FREQ=MONTHLY", "Every month on day 12", "每月的 12 日"],
        ["FREQ=MONTHLY;BYDAY=2FR", "Every month on the second Friday", "每月的第二个星期五"],
        ["FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1", "Every month on the last Friday", "每月的最后一个星期五"],
        ["FREQ=YEARLY", "Every year on Mar 12", "每年的3月12日"],
        ["FREQ=YEARLY;BYWEEKNO=10;COUNT=2", "Imported pattern, 2 times", "导入的重复规则，共 2 次"],
    ])("%s reads %j", (recurrenceRule, ...expected) => {
        const event = buildEvent({ recurrenceRule });

        expect(["en", "zh"].map((language) => describeRepeat(event, ...getTranslators(language)))).toEqual(expected);
    });

    test("an occurrence in a short month names the day of its rule", () => {
        const event = buildEvent({
            start: "2027-02-28T10:00",
            recurrenceRule: "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
        });

        expect(describeRepeat(event, ...getTranslators())).toBe("Every month on day 30");
    });
});

test.each([
    [null, false, "None"],
    [0, false, "At the start"],
    [90, false, "1 h 30 min before"],
    [2880, false, "2 days before"],
    [0, true, "On the day at 09:00"],
    [540, true, "On the day at 00:00"],
    [900, true, "1 day before at 18:00"],
    [1440, true, "1 day before at 09:00"],
])("a reminder of %s minutes with allDay %s reads %j", (reminderMin, allDay, expected) => {
    expect(describeReminder(reminderMin, allDay, ...getTranslators())).toBe(expected);
});

test.each([
    ["2027-03-12", "22:00"],
    ["2027-03-13", "All day"],
    ["2027-03-14", "Until 02:00"],
])("a multi-day event is listed on %s as %j", (day, expected) => {
    const event = buildEvent({ start: "2027-03-12T22:00", end: "2027-03-14T02:00" });

    expect(describeStart(event, new Date(day), ...getTranslators())).toBe(expected);
});

test.each([
    [{ start: "2027-03-12T22:00", end: "2027-03-13T00:00" }, "Today · 22:00 – 00:00"],
    [{ start: "2027-03-12T22:00", end: "2027-03-13T02:00" }, "Today · 22:00 – Tomorrow · 02:00"],
    [{ allDay: true, start: "2027-03-13", end: "2027-03-15" }, "Tomorrow – Mon, Mar 15 · All day"],
])("the times %j read %j", (times, expected) => {
    expect(describeTimes(buildEvent(times), new Date("2027-03-12"), ...getTranslators())).toBe(expected);
});

test("an hour label on a 12-hour clock has no minutes", () => {
    expect(formatHour(14, createFormatter("en", LOCALES["en-IN"], "UTC"))).toMatch(/^2\spm$/);
});
