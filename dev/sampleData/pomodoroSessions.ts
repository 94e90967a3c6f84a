import { upsertSession } from "@/api/pomodoro/history";
import type { Services } from "@/api/services";
import { shiftPeriod } from "@/utils/periods";
import { NO_TASK, type PomodoroSession } from "@/utils/pomodoro";
import { addMinutes } from "date-fns/addMinutes";
import { isWeekend } from "date-fns/isWeekend";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";

const HISTORY_DAY_COUNT = 25;
/** Indexed by the age of the day. */
const SESSION_COUNTS = [5, 4, 8, 5, 6, 4, 6, 5, 4, 7];
/** Minutes after midnight, alternating between morning and afternoon. */
const START_MINUTES = [510, 840, 570, 900, 630, 960, 690, 1020];
const TITLES = ["Budget model", "Hiring plan", "Roadmap slides", "", "Onboarding guide"];

function buildSession(id: string, start: Date, fields: Partial<PomodoroSession>): PomodoroSession {
    const { actualMin = 25 } = fields;
    return {
        ...NO_TASK,
        id: `sample-session-${id}`,
        start: start.toISOString(),
        plannedMin: 25,
        actualMin,
        distractions: 0,
        state: actualMin === 25 ? "completed" : "abandoned",
        endsAt: addMinutes(start, actualMin).toISOString(),
        remainingMs: null,
        breakMin: 5,
        longBreak: false,
        ...fields,
    };
}

function buildPastSessions(today: Date, ageInDays: number): PomodoroSession[] {
    const day = shiftPeriod("day", today, -ageInDays);
    if (isWeekend(day)) return [];
    const startMinutes = START_MINUTES.slice(0, SESSION_COUNTS[ageInDays % SESSION_COUNTS.length]);
    const sessions = startMinutes.map((startMinute, index) =>
        buildSession(`${ageInDays}-${index}`, addMinutes(day, startMinute), {
            title: TITLES[(ageInDays + index) % TITLES.length],
            distractions: index % 2 === 0 ? Number((ageInDays + index) % 3 === 0) : (ageInDays + index) % 3,
        }),
    );
    if (ageInDays % 2 === 0) return sessions;
    return [
        ...sessions,
        buildSession(`${ageInDays}-abandoned`, addMinutes(day, 935), { actualMin: 9, distractions: 2 }),
    ];
}

export async function insertSampleData({ database, clock }: Services): Promise<void> {
    const now = startOfMinute(clock.getCurrentTime());
    const sessions = [
        buildSession("0-0", addMinutes(now, -95), { distractions: 3 }),
        buildSession("0-1", addMinutes(now, -60), { title: "Send the budget draft", distractions: 1 }),
        buildSession("0-2", addMinutes(now, -30), { title: "Send the budget draft" }),
    ];
    for (let ageInDays = 1; ageInDays <= HISTORY_DAY_COUNT; ageInDays++) {
        sessions.push(...buildPastSessions(startOfDay(now), ageInDays));
    }
    await database.write(async (db) => {
        for (const session of sessions) await upsertSession(db, session);
    });
}
