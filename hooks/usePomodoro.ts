import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getSessionAnalysis } from "@/api/pomodoro/analysis";
import { getCurrentSession } from "@/api/pomodoro/currentSession";
import {
    deleteSession,
    type FocusTotals,
    getFocusTotals,
    listFinishedSessions,
    saveSession,
} from "@/api/pomodoro/history";
import { listOpenTasks } from "@/api/pomodoro/tasks";
import { performSessionAction, resolveDueSession, startSession } from "@/api/pomodoro/timer";
import { useServices } from "@/contexts/services";
import { type DateRange, getPeriodRange } from "@/utils/periods";
import type { FocusTask, PomodoroSession, SessionAction, TaskReference } from "@/utils/pomodoro";
import type { SessionAnalysis } from "@/utils/pomodoroAnalysis";
import { isSessionDue } from "@/utils/pomodoroTimer";

import { createQueryKey } from "./queryKeys";
import { showToast } from "./toasts";
import { useClockValue, useToday } from "./useClock";
import { type PagedQuery, usePagedRead, useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

/** Also runs in the root navigator, outside any screen, so it cannot use `useRead`. */
export function useCurrentSession(): UseQueryResult<PomodoroSession | null> {
    const services = useServices();
    return useQuery({
        queryKey: createQueryKey(["pomodoroSessions"], "current"),
        queryFn: () => getCurrentSession(services),
    });
}

/** Completes the running session at its end time, on any screen. Mount it once, in the root navigator. */
export function usePomodoroResolution(): void {
    const { data: session, dataUpdatedAt } = useCurrentSession();
    const isDue = useClockValue((now) => (session ? isSessionDue(session, now) : false));
    const { mutate: resolveSession } = useWrite(resolveDueSession, ["pomodoroSessions"]);
    // `dataUpdatedAt` retries a failed write after the next refetch, such as the one on foreground.
    useEffect(() => {
        if (isDue) resolveSession();
    }, [isDue, dataUpdatedAt, resolveSession]);
}

export function useStartSession(): Write<TaskReference, PomodoroSession | null> {
    const { t } = useTranslation();
    return useWrite(startSession, ["pomodoroSessions"], (session) => {
        if (session === null) showToast(t("pomodoro.alreadyActive"));
    });
}

export function useSessionAction(): Write<SessionAction> {
    return useWrite(performSessionAction, ["pomodoroSessions"]);
}

export function useOpenTasks(): UseQueryResult<FocusTask[]> {
    const today = useToday();
    return useRead(createQueryKey(["frogs", "events"], "openTasks", today), (services) =>
        listOpenTasks(services, today),
    );
}

export function useDayFocusTotals(day: Date): UseQueryResult<FocusTotals> {
    const range = getPeriodRange("day", day);
    return useRead(createQueryKey(["pomodoroSessions"], "totals", range), (services) =>
        getFocusTotals(services, range),
    );
}

export function useFinishedSessions(): PagedQuery<PomodoroSession> {
    return usePagedRead(createQueryKey(["pomodoroSessions"], "finished"), listFinishedSessions);
}

export function useSessionAnalysis(range: DateRange): UseQueryResult<SessionAnalysis> {
    return useRead(
        createQueryKey(["pomodoroSessions"], "analysis", range),
        (services) => getSessionAnalysis(services, range),
        { keepsPreviousData: true },
    );
}

export function useDeleteSession(): Write<string, PomodoroSession | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteSession,
        restoreRecord: saveSession,
        changedResources: ["pomodoroSessions"],
        messageKey: "pomodoro.history.deleted",
    });
}
