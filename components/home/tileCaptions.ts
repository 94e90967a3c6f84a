// Each hook returns the live caption of one tile, or undefined while its tool has nothing to report.
import { isSameDay } from "date-fns/isSameDay";
import { useTranslation } from "react-i18next";

import { useYearAchievementCount } from "@/hooks/useAchievements";
import { useLearningProgress } from "@/hooks/useBookmarks";
import { useTodayBreathingCount } from "@/hooks/useBreathingLogs";
import { useToday } from "@/hooks/useClock";
import { useMessageCounts } from "@/hooks/useDelayedMessages";
import { useFormatter } from "@/hooks/useFormatter";
import { useLatestChecklistProgress } from "@/hooks/useHandoverChecklists";
import { useJobEvaluationCount } from "@/hooks/useJobEvaluations";
import { useMeetingTimer, useMeetingTotals } from "@/hooks/useMeetings";
import { useNextPlannedBreak } from "@/hooks/useMicroBreaks";
import { useOwnPhraseCount } from "@/hooks/usePhraseTemplates";
import { useDayFocusTotals } from "@/hooks/usePomodoro";
import { useSalaryPresets } from "@/hooks/useSalaryPresets";
import { useWeekFocusMinutes } from "@/hooks/useStatistics";
import type { MessageKey } from "@/utils/i18n";

import { useEventProgress, useFrogProgress } from "./todayProgress";

function useCountCaption(messageKey: MessageKey, count: number | undefined): string | undefined {
    const { t } = useTranslation();
    return count ? t(messageKey, { count }) : undefined;
}

export function useWorkValueCaption(): string | undefined {
    return useCountCaption("home.captions.workValue", useJobEvaluationCount().data);
}

export function useSalaryCaption(): string | undefined {
    return useCountCaption("home.captions.salary", useSalaryPresets().data?.length);
}

export function useMeetingCostCaption(): string | undefined {
    const { t } = useTranslation();
    const { formatMoney } = useFormatter();
    const { data: timer } = useMeetingTimer();
    const { data: totals = [] } = useMeetingTotals();
    const [total] = totals;
    if (timer?.runningSince) return t("home.captions.meetingTimer");
    // Amounts in different currencies cannot be added.
    if (totals.length > 1) {
        return t("home.captions.meetingCount", {
            count: totals.reduce((sum, { meetingCount }) => sum + meetingCount, 0),
        });
    }
    return total && t("home.captions.meetingCost", { amount: formatMoney(total.cost, total.currency, 0) });
}

export function useCalendarCaption(): string | undefined {
    return useCountCaption("home.captions.calendar", useEventProgress().total);
}

export function usePomodoroCaption(): string | undefined {
    const { formatDuration } = useFormatter();
    const focusMin = useDayFocusTotals(useToday()).data?.focusMin;
    return focusMin ? formatDuration(focusMin) : undefined;
}

export function useFrogsCaption(): string | undefined {
    const { t } = useTranslation();
    const { part, total } = useFrogProgress();
    return total > 0 ? t("common.fraction", { part, total }) : undefined;
}

export function useMicroBreakCaption(): string | undefined {
    const { t } = useTranslation();
    const { formatTime, formatDate } = useFormatter();
    const today = useToday();
    const { data: nextBreak } = useNextPlannedBreak();
    if (!nextBreak) return undefined;
    const date = new Date(nextBreak.at);
    return t("home.captions.microBreak", {
        time: isSameDay(date, today) ? formatTime(date) : formatDate(date, "weekday"),
    });
}

export function useBreathingCaption(): string | undefined {
    return useCountCaption("home.captions.breathing", useTodayBreathingCount().data);
}

export function useStatisticsCaption(): string | undefined {
    const { t } = useTranslation();
    const { formatDuration } = useFormatter();
    const { data: focusMin } = useWeekFocusMinutes();
    if (!focusMin) return undefined;
    const roundedMin = focusMin < 60 ? focusMin : Math.round(focusMin / 60) * 60;
    return t("home.captions.statistics", { duration: formatDuration(roundedMin) });
}

export function usePhrasesCaption(): string | undefined {
    return useCountCaption("home.captions.phrases", useOwnPhraseCount().data);
}

export function useDelayedSendCaption(): string | undefined {
    const { cooling, ready } = useMessageCounts();
    return useCountCaption(ready > 0 ? "home.captions.ready" : "home.captions.cooling", ready || cooling);
}

export function useHandoverCaption(): string | undefined {
    const { t } = useTranslation();
    const { data: progress } = useLatestChecklistProgress();
    return progress ? t("common.fraction", { part: progress.doneCount, total: progress.itemCount }) : undefined;
}

export function useAchievementsCaption(): string | undefined {
    return useCountCaption("home.captions.achievements", useYearAchievementCount().data);
}

export function useLearningCaption(): string | undefined {
    const { t } = useTranslation();
    const { formatPercent } = useFormatter();
    const { data: progress } = useLearningProgress();
    if (!progress?.totalCount) return undefined;
    return t("home.captions.learning", { percent: formatPercent(progress.doneCount / progress.totalCount) });
}
