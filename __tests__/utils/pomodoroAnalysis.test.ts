import { buildPomodoroSession } from "@/test/builders/pomodoroSessions";
import { setTimeZone } from "@/test/timeZones";
import { analyzeSessions, getDayPart } from "@/utils/pomodoroAnalysis";

function buildSessions(time, distractionCounts, fields = {}) {
    return distractionCounts.map((distractions) =>
        buildPomodoroSession({ start: `2027-03-12T${time}`, distractions, ...fields }),
    );
}

test.each([
    ["04:59", "night"],
    ["05:00", "morning"],
    ["12:00", "afternoon"],
    ["18:00", "evening"],
    ["22:00", "night"],
])("%s local time is in the %s", (time, expected) => {
    setTimeZone("Asia/Shanghai");

    expect(getDayPart(new Date(`2027-03-12T${time}`))).toBe(expected);
});

test("each part of the day gets its distractions per hour of focus", () => {
    const sessions = [...buildSessions("09:00", [0, 1, 0]), ...buildSessions("15:00", [2, 1, 2])];

    expect(analyzeSessions(sessions).dayPartRates).toEqual([
        { dayPart: "morning", distractionsPerHour: 0.8 },
        { dayPart: "afternoon", distractionsPerHour: 4 },
    ]);
});

test.each([
    { morning: [2, 1, 2], afternoon: [0, 1, 0], expected: "afternoon" },
    { morning: [0, 0], afternoon: [2, 1, 2], expected: null },
    { morning: [0, 0, 0], afternoon: [], expected: null },
    { morning: [1, 1, 1], afternoon: [0, 1, 2], expected: null },
])(
    "with $morning in the morning and $afternoon in the afternoon, the least distracted part is $expected",
    ({ morning, afternoon, expected }) => {
        const sessions = [...buildSessions("09:00", morning), ...buildSessions("15:00", afternoon)];

        expect(analyzeSessions(sessions).leastDistractedDayPart).toBe(expected);
    },
);

test("sessions abandoned early do not make their part of the day the least distracted", () => {
    const sessions = [
        ...buildSessions("09:00", [2, 2, 2]),
        ...buildSessions("15:00", [1, 1, 1], { state: "abandoned", actualMin: 2 }),
    ];

    expect(analyzeSessions(sessions).leastDistractedDayPart).toBe("morning");
});

test("a part of the day without focus time has no rate", () => {
    const sessions = buildSessions("09:00", [0, 0, 0], { state: "abandoned", actualMin: 0 });

    expect(analyzeSessions(sessions).dayPartRates).toEqual([]);
});
