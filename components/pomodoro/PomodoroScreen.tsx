import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { SlidersHorizontalIcon } from "phosphor-react-native/src/icons/SlidersHorizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PomodoroSettings } from "@/components/settings/PomodoroSettings";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { useLinkedSessionStart } from "@/hooks/useLinkedSessionStart";
import { useCurrentSession } from "@/hooks/usePomodoro";

import { AnalysisSheet } from "./AnalysisSheet";
import { SessionHistory } from "./SessionHistory";
import { TimerPanel } from "./TimerPanel";

export function PomodoroScreen(): ReactElement {
    const { t } = useTranslation();
    const sessionQuery = useCurrentSession();
    const [openSheet, setOpenSheet] = useState<"analysis" | "settings">();
    const closeSheet = (): void => setOpenSheet(undefined);
    useLinkedSessionStart();

    const actions = (
        <>
            <IconButton
                icon={ChartBarIcon}
                label={t("pomodoro.analysis.title")}
                onPress={() => setOpenSheet("analysis")}
            />
            <IconButton
                icon={SlidersHorizontalIcon}
                label={t("pomodoro.settings")}
                onPress={() => setOpenSheet("settings")}
            />
        </>
    );

    return (
        <Screen title={t("pomodoro.title")} actions={actions} hasGlow scrolls={false}>
            <QueryView query={sessionQuery}>
                {(session) => <SessionHistory header={<TimerPanel session={session} />} />}
            </QueryView>
            {openSheet === "analysis" && <AnalysisSheet onClose={closeSheet} />}
            {openSheet === "settings" && (
                <Sheet title={t("pomodoro.settings")} onClose={closeSheet}>
                    <PomodoroSettings />
                </Sheet>
            )}
        </Screen>
    );
}
