import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSharedValue } from "react-native-reanimated";

import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";
import { useTodayBreathingCount } from "@/hooks/useBreathingLogs";
import { useColors } from "@/hooks/useColors";

import { BreathingDial } from "./BreathingDial";
import { BreathingStage } from "./BreathingStage";

const RESTING_VOLUME = 0.7;

/** The guide before and after a minute. */
export function RestingGuide({ status }: { status: "idle" | "interrupted" | "finished" }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { data: todayCount = 0 } = useTodayBreathingCount();
    const isFinished = status === "finished";
    const volume = useAnimatedProgress(RESTING_VOLUME);
    const progress = useSharedValue(isFinished ? 1 : 0);
    const StatusIcon = isFinished ? CheckIcon : WindIcon;

    function getCaption(): string {
        if (status === "interrupted") return t("breathing.notCounted");
        return todayCount > 0 ? t("breathing.todayCount", { count: todayCount }) : t("breathing.postureHint");
    }

    return (
        <BreathingStage title={t(`breathing.statuses.${status}`)} caption={getCaption()}>
            <BreathingDial volume={volume} progress={progress}>
                <StatusIcon size={48} weight="light" color={colors.onAccent} />
            </BreathingDial>
        </BreathingStage>
    );
}
