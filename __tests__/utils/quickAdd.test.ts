import { lightFormat } from "date-fns/lightFormat";
import fc from "fast-check";

import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { eventSchema } from "@/utils/events";
import { parseQuickAdd } from "@/utils/quickAdd";

/** Parses `text` on Friday 2027-03-12 at 09:50 local time. */
function parseText(text, { defaultDay = "2027-03-12", regionCode = "US" } = {}) {
    return parseQuickAdd(text, {
        now: new Date("2027-03-12T09:50"),
        defaultDay: new Date(`${defaultDay}T00:00`),
        regionCode,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
}

function summarizeEvent({ title, allDay, start, end }) {
    const formatTime = (time) => (allDay ? time.slice(5) : lightFormat(new Date(time), "MM-dd HH:mm"));
    return [title, formatTime(start), formatTime(end)];
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
        ["Lunch tomorrow 12:30", "Lunch", "03-13 12:30", "03-13 13:30"],
        ["  Lunch,  tomorrow at 12:30 ", "Lunch", "03-13 12:30", "03-13 13:30"],
        ["Tomorrow lunch at 12:30", "lunch", "03-13 12:30", "03-13 13:30"],
        ["1:1 with the lead on Monday 2pm", "1:1 with the lead", "03-15 14:00", "03-15 15:00"],
        ["Workshop Mon 2-4pm", "Workshop", "03-15 14:00", "03-15 16:00"],
        ["Release 10pm-1am", "Release", "03-12 22:00", "03-13 01:00"],
        ["Call in 20 minutes", "Call", "03-12 10:10", "03-12 11:10"],
        ["Call at 1530", "Call", "03-12 15:30", "03-12 16:30"],
        ["Call at 0930 Monday", "Call", "03-15 09:30", "03-15 10:30"],
        ["Viewing at 1530 Main Street 2pm", "Viewing at 1530 Main Street", "03-12 14:00", "03-12 15:00"],
        ["Call tomorrow 9h30", "Call", "03-13 09:30", "03-13 10:30"],
        ["Report by EOD", "Report", "03-12 17:00", "03-12 18:00"],
        ["Report Monday EOD", "Report", "03-15 17:00", "03-15 18:00"],
        ["EOD report 3pm", "EOD report", "03-12 15:00", "03-12 16:00"],
        ["Run tomorrow morning", "Run", "03-13 09:00", "03-13 10:00"],
        ["Dinner tomorrow at 7", "Dinner", "03-13 19:00", "03-13 20:00"],
        ["Dinner tonight", "Dinner", "03-12 19:00", "03-12 20:00"],
        ["Morning run tomorrow 7am", "Morning run", "03-13 07:00", "03-13 08:00"],
        ["明天下午3点 周会", "周会", "03-13 15:00", "03-13 16:00"],
        ["明天１２：３０ 午饭", "午饭", "03-13 12:30", "03-13 13:30"],
        ["明天 午饭 12:30", "午饭", "03-13 12:30", "03-13 13:30"],
        ["下周一上午10点到11点半 评审", "评审", "03-15 10:00", "03-15 11:30"],
        ["后天下午两点半面试", "面试", "03-14 14:30", "03-14 15:30"],
        ["明晚 聚餐", "聚餐", "03-13 19:00", "03-13 20:00"],
        ["半小时后 打电话", "打电话", "03-12 10:20", "03-12 11:20"],
        ["Breakfast tomorrow at 6", "Breakfast", "03-13 06:00", "03-13 07:00"],
        ["Deploy Monday midnight", "Deploy", "03-16 00:00", "03-16 01:00"],
        ["Shift noon to midnight", "Shift", "03-12 12:00", "03-13 00:00"],
        ["Report on the 20th at 3pm", "Report", "03-20 15:00", "03-20 16:00"],
        ["Meet on the 3rd floor 2pm", "Meet on the 3rd floor", "03-12 14:00", "03-12 15:00"],
        ["今晚12点 上线", "上线", "03-13 00:00", "03-13 01:00"],
        ["明天3点一刻 电话", "电话", "03-13 15:15", "03-13 16:15"],
        ["明天3点 二面", "二面", "03-13 15:00", "03-13 16:00"],
        ["明天10点 15楼开会", "15楼开会", "03-13 10:00", "03-13 11:00"],
        ["3号会议室 10点", "3号会议室", "03-12 10:00", "03-12 11:00"],
        ["15号下午一点 开会", "开会", "03-15 13:00", "03-15 14:00"],
        ["下下周一上午10点 发布", "发布", "03-22 10:00", "03-22 11:00"],
        ["周会 tomorrow 3pm", "周会", "03-13 15:00", "03-13 16:00"],
    ])("%j is read as a timed event", (text, ...expected) => {
        expect(summarizeEvent(parseText(text))).toEqual(expected);
    });

    test.each([
        ["Report by Friday", "Report", "03-12", "03-12"],
        ["Offsite 15 March to 17 March", "Offsite", "03-15", "03-17"],
        ["Check in tomorrow", "Check in", "03-13", "03-13"],
        ["Sign on tomorrow", "Sign on", "03-13", "03-13"],
        ["Report by tomorrow", "Report", "03-13", "03-13"],
        ["Buy sun cream tomorrow", "Buy sun cream", "03-13", "03-13"],
        ["$5m budget tomorrow", "$5m budget", "03-13", "03-13"],
        ["Book a second interview Monday", "Book a second interview", "03-15", "03-15"],
        ["Read 10 pages", "Read 10 pages", "03-12", "03-12"],
        ["明天 交报告", "交报告", "03-13", "03-13"],
        ["3月15号到3月17号 出差", "出差", "03-15", "03-17"],
        ["Pay rent on the 1st", "Pay rent", "04-01", "04-01"],
        ["Report on the 20th of April", "Report", "04-20", "04-20"],
        ["Release 3.10 on Monday", "Release 3.10", "03-15", "03-15"],
        ["Holiday tomorrow all day", "Holiday", "03-13", "03-13"],
        ["15号交房租", "交房租", "03-15", "03-15"],
        ["下个月25号 发工资", "发工资", "04-25", "04-25"],
        ["月底 报销", "报销", "03-31", "03-31"],
        ["周末爬山", "爬山", "03-13", "03-13"],
        ["周一 周末值班安排", "周末值班安排", "03-15", "03-15"],
        ["周三 月度复盘", "月度复盘", "03-17", "03-17"],
        ["4月22日到26日 休假", "休假", "04-22", "04-26"],
        ["明天 优化一点性能", "优化一点性能", "03-13", "03-13"],
    ])("%j has no time and is read as an all-day event", (text, ...expected) => {
        expect(summarizeEvent(parseText(text))).toEqual(expected);
    });
});

test.each([
    ["Call at 3", "03-12 15:00", "03-12 16:00"],
    ["Call Friday at 3", "03-12 15:00", "03-12 16:00"],
    ["Call tomorrow 3am", "03-13 03:00", "03-13 04:00"],
    ["Call tomorrow 03:00", "03-13 03:00", "03-13 04:00"],
    ["Call tomorrow 11 to 1", "03-13 11:00", "03-13 13:00"],
    ["Call from 2 to 4", "03-12 14:00", "03-12 16:00"],
    ["Call tomorrow 6:00-19:00", "03-13 06:00", "03-13 19:00"],
    ["Call 下午3点到4点", "03-12 15:00", "03-12 16:00"],
    ["Call 明天下午3点到4点", "03-13 15:00", "03-13 16:00"],
    ["Call 明天凌晨3点", "03-13 03:00", "03-13 04:00"],
])("%j gets the half of the day that a person means", (text, ...expected) => {
    expect(summarizeEvent(parseText(text))).toEqual(["Call", ...expected]);
});

test.each([
    ["Gym 7am", "03-13 07:00"],
    ["Gym Friday 7am", "03-19 07:00"],
    ["Gym today 7am", "03-12 07:00"],
])("%j, whose time has passed today, starts on %s", (text, expectedStart) => {
    expect(summarizeEvent(parseText(text))[1]).toBe(expectedStart);
});

test.each([
    ["Walk tomorrow 3pm for 45 min", "03-13 15:00", "03-13 15:45"],
    ["30 min Walk at 5pm", "03-12 17:00", "03-12 17:30"],
    ["Walk 5pm 1h30", "03-12 17:00", "03-12 18:30"],
    ["Walk tomorrow 9am for 7h30", "03-13 09:00", "03-13 16:30"],
    ["Walk for 2 hours", "03-12 10:00", "03-12 12:00"],
    ["Walk tomorrow for half an hour", "03-13 09:00", "03-13 09:30"],
    ["明天下午3点 Walk 两小时", "03-13 15:00", "03-13 17:00"],
])("%j states a duration", (text, ...expected) => {
    expect(summarizeEvent(parseText(text))).toEqual(["Walk", ...expected]);
});

test.each([
    ["Sync every Monday 10am", "FREQ=WEEKLY;BYDAY=MO", "2027-03-15T10:00:00.000Z"],
    ["Sync every weekday 9am", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "2027-03-15T09:00:00.000Z"],
    ["每周一上午10点 Sync", "FREQ=WEEKLY;BYDAY=MO", "2027-03-15T10:00:00.000Z"],
    ["Sync every Wed and Friday 9am", "FREQ=WEEKLY;BYDAY=WE,FR", "2027-03-17T09:00:00.000Z"],
    ["Sync every 2 weeks at 3", "FREQ=WEEKLY;INTERVAL=2;BYDAY=FR", "2027-03-12T15:00:00.000Z"],
    ["每周一、三 10:00 Sync", "FREQ=WEEKLY;BYDAY=MO,WE", "2027-03-15T10:00:00.000Z"],
    ["每周一三点 Sync", "FREQ=WEEKLY;BYDAY=MO", "2027-03-15T15:00:00.000Z"],
    ["每天下午3点 Sync", "FREQ=DAILY", "2027-03-12T15:00:00.000Z"],
    ["Sync every other Monday 4pm", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO", "2027-03-15T16:00:00.000Z"],
    ["Sync on Tuesdays and Thursdays 9am", "FREQ=WEEKLY;BYDAY=TU,TH", "2027-03-16T09:00:00.000Z"],
    ["Sync daily 10:15", "FREQ=DAILY", "2027-03-12T10:15:00.000Z"],
    ["Sync every month on the 1st", "FREQ=MONTHLY;BYMONTHDAY=1", "2027-04-01"],
    ["每月1号 Sync", "FREQ=MONTHLY;BYMONTHDAY=1", "2027-04-01"],
])("%j repeats", (text, recurrenceRule, start) => {
    expect(parseText(text)).toMatchObject({ title: "Sync", recurrenceRule, start });
});

test.each([
    ["US", "2027-04-05"],
    ["GB", "2027-05-04"],
])("a numeric date follows the order of the region %s", (regionCode, expectedStart) => {
    expect(parseText("Tax return 4/5", { regionCode }).start).toBe(expectedStart);
});

test.each([
    ["Lunch tomorrow 12:30", "break"],
    ["Lunch meeting tomorrow 12:30", "meeting"],
    ["今晚8点 健身", "personal"],
    ["Quarterly numbers", "meeting"],
])("%j preselects the category %s", (text, expectedCategory) => {
    expect(parseText(text).category).toBe(expectedCategory);
});

test("a time without a day falls on the selected day", () => {
    expect(parseText("Gym 7am", { defaultDay: "2027-03-22" }).start).toBe("2027-03-22T07:00:00.000Z");
});

test("a time with a zone is converted to an instant", () => {
    expect(parseText("Call tomorrow 3pm EST").start).toBe("2027-03-13T20:00:00.000Z");
});

test("a date beyond the calendar stays in the title", () => {
    expect(parseText("Retire in 99999999999 years").title).toBe("Retire in 99999999999 years");
});

test("text beyond the title limit is kept whole for validation to refuse", () => {
    expect(parseText("a".repeat(50_000)).title).toHaveLength(50_000);
});

test("any mix of date words gives a valid event", () => {
    const words =
        "tomorrow yesterday Friday at to from 3 11 2pm 23:30 in for min hours every day 15 March - now 明天 下午 3点 到 每 周一 半小时 后";
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...words.split(" ")), { maxLength: 8 }), (dateWords) => {
            expect(eventSchema.safeParse(parseText(`Call ${dateWords.join(" ")}`)).error).toBeUndefined();
        }),
        { numRuns: 500 },
    );
});
