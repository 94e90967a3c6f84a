import { buildPomodoroSession } from "@/test/builders/pomodoroSessions";
import { getTimerPhase } from "@/utils/pomodoroTimer";

test.each([
    ["2027-03-12T08:25", "break"],
    ["2027-03-12T08:30", "idle"],
    ["2027-03-11T08:00", "idle"],
])("with the clock at %s, a session that ended on 03-12 at 08:25 gives the phase %s", (now, expectedPhase) => {
    expect(getTimerPhase(buildPomodoroSession({ start: "2027-03-12T08:00" }), new Date(now))).toBe(expectedPhase);
});
