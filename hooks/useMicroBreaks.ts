import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { countBreaks, logBreak } from "@/api/microBreaks/logs";
import { getNextBreak } from "@/api/microBreaks/schedule";
import {
    getBreakSettings,
    setBreaksEnabled,
    setBreaksPaused,
    snoozeBreak,
    updateBreakSettings,
} from "@/api/microBreaks/settings";
import {
    BREAK_SNOOZE_MIN,
    type BreakLog,
    type BreakSettings,
    type Exercise,
    type PlannedBreak,
} from "@/utils/microBreaks";
import { getPeriodRange } from "@/utils/periods";

import { createQueryKey } from "./queryKeys";
import { showToast } from "./toasts";
import { useClockValue, useToday } from "./useClock";
import { useRead } from "./useRead";
import { useWrite, type Write } from "./useWrite";

/** Refetches when the break's time passes, also if no notification is delivered. */
export function useNextPlannedBreak(): UseQueryResult<PlannedBreak | null> {
    const query = useRead(createQueryKey(["breakSettings", "events", "pomodoroSessions"], "nextBreak"), getNextBreak);
    const { data: nextBreak, refetch } = query;
    const hasPassed = useClockValue((now) => (nextBreak ? nextBreak.at <= now.toISOString() : false));
    useEffect(() => {
        if (hasPassed) void refetch();
    }, [hasPassed, refetch]);
    return query;
}

export function useBreakSettings(): UseQueryResult<BreakSettings> {
    return useRead(createQueryKey(["breakSettings"], "current"), getBreakSettings);
}

export function useTodayBreakCount(): UseQueryResult<number> {
    const range = getPeriodRange("day", useToday());
    return useRead(createQueryKey(["breakLogs"], "count", range), (services) => countBreaks(services, range));
}

export function useUpdateBreakSettings(): Write<Partial<BreakSettings>> {
    return useWrite(updateBreakSettings, ["breakSettings"]);
}

export function useSetBreaksEnabled(): Write<boolean> {
    return useWrite(setBreaksEnabled, ["breakSettings"]);
}

export function useSetBreaksPaused(): Write<boolean> {
    return useWrite(setBreaksPaused, ["breakSettings"]);
}

export function useSnoozeBreak(): Write<Exercise, boolean> {
    const { t } = useTranslation();
    return useWrite(snoozeBreak, ["breakSettings"], (isSnoozed) =>
        showToast(isSnoozed ? t("microBreak.snoozed", { count: BREAK_SNOOZE_MIN }) : t("microBreak.notSnoozed")),
    );
}

export function useLogBreak(): Write<Omit<BreakLog, "at">> {
    const { t } = useTranslation();
    return useWrite(logBreak, ["breakLogs", "breakSettings"], () => showToast(t("microBreak.logged")));
}
