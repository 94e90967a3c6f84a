import { useRoute } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useMeetingLogs, useMeetingTimer } from "@/hooks/useMeetings";
import { useSettings } from "@/hooks/useSettings";
import { meetingSetupSchema } from "@/utils/meetingCost";

import { MeetingCalculator } from "./MeetingCalculator";

const DEFAULT_MEETING_MIN = 60;

/** Starts from the calendar event in the route's parameters, else from the active timer, with the last logged rate. */
export function MeetingCostScreen(): ReactElement {
    const { t } = useTranslation();
    // useLocalSearchParams would decode a percent sign in `title` a second time.
    const { title = "", minutes, timesPerYear }: Record<string, unknown> = { ...useRoute().params };
    const { currency } = useSettings();
    const timerQuery = useMeetingTimer();
    const logsQuery = useMeetingLogs();
    const timer = timerQuery.data;

    if (timer === undefined || logsQuery.data === undefined) {
        return (
            <Screen title={t("meetingCost.title")}>
                <QueryView<unknown> query={timer === undefined ? timerQuery : logsQuery}>{() => null}</QueryView>
            </Screen>
        );
    }

    const resumesTimer = timer !== null && title === "" && minutes === undefined;
    const initialValues = {
        title: String(title),
        attendees: undefined,
        hourlyRate: logsQuery.data.find((entry) => entry.currency === currency)?.hourlyRate,
        minutes: Number(minutes) || DEFAULT_MEETING_MIN,
        timesPerYear: meetingSetupSchema.shape.timesPerYear.catch(0).parse(Number(timesPerYear)),
        ...(resumesTimer && timer),
    };
    return (
        <MeetingCalculator
            initialValues={initialValues}
            initialMode={resumesTimer ? "timer" : "duration"}
            timer={timer}
        />
    );
}
