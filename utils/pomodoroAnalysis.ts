import { groupItems } from "./groups";
import type { PomodoroSession } from "./pomodoro";

const DAY_PARTS = ["morning", "afternoon", "evening", "night"] as const;

/** A part of the day with fewer sessions is left out of the comparison. */
export const MIN_SESSIONS_PER_DAY_PART = 3;

export type DayPart = (typeof DAY_PARTS)[number];
export type FinishedSession = Pick<PomodoroSession, "start" | "state" | "actualMin" | "distractions">;

export interface DayPartRate {
    dayPart: DayPart;
    distractionsPerHour: number;
}

export interface SessionAnalysis {
    sessionCount: number;
    completedCount: number;
    distractionCount: number;
    dayPartRates: DayPartRate[];
    /** Null unless at least two parts of the day have a rate and one of them is the lowest. */
    leastDistractedDayPart: DayPart | null;
}

export function getDayPart(date: Date): DayPart {
    const hour = date.getHours();
    if (hour < 5 || hour >= 22) return "night";
    if (hour < 12) return "morning";
    return hour < 18 ? "afternoon" : "evening";
}

function sumField(sessions: FinishedSession[], fieldName: "actualMin" | "distractions"): number {
    return sessions.reduce((total, session) => total + session[fieldName], 0);
}

/** Rates are per hour of focus, so that sessions abandoned early do not lower the rate of their part of the day. */
function calculateDayPartRates(sessions: FinishedSession[]): DayPartRate[] {
    const sessionsByDayPart = groupItems(sessions, ({ start }) => getDayPart(new Date(start)));
    return DAY_PARTS.flatMap((dayPart) => {
        const dayPartSessions = sessionsByDayPart.get(dayPart) ?? [];
        const focusMin = sumField(dayPartSessions, "actualMin");
        if (dayPartSessions.length < MIN_SESSIONS_PER_DAY_PART || focusMin === 0) return [];
        return { dayPart, distractionsPerHour: (sumField(dayPartSessions, "distractions") * 60) / focusMin };
    });
}

function findLeastDistractedDayPart(rates: DayPartRate[]): DayPart | null {
    const [lowest, secondLowest] = [...rates].sort(
        (first, second) => first.distractionsPerHour - second.distractionsPerHour,
    );
    return lowest && secondLowest && lowest.distractionsPerHour < secondLowest.distractionsPerHour
        ? lowest.dayPart
        : null;
}

export function analyzeSessions(sessions: FinishedSession[]): SessionAnalysis {
    const dayPartRates = calculateDayPartRates(sessions);
    return {
        sessionCount: sessions.length,
        completedCount: sessions.filter(({ state }) => state === "completed").length,
        distractionCount: sumField(sessions, "distractions"),
        dayPartRates,
        leastDistractedDayPart: findLeastDistractedDayPart(dayPartRates),
    };
}
