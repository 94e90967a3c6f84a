import { addSeconds } from "date-fns/addSeconds";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { KeepAwake } from "@/components/ui/KeepAwake";
import { PillButton } from "@/components/ui/PillButton";
import { useServices } from "@/contexts/services";
import { useRemainingSeconds } from "@/hooks/useClock";
import { formatTimer } from "@/utils/formatter";

function RunningTimer({ endsAt, onRestart }: { endsAt: string; onRestart: () => void }): ReactElement {
    const { t } = useTranslation();
    const remainingSeconds = useRemainingSeconds(endsAt);
    const label = remainingSeconds > 0 ? formatTimer(remainingSeconds) : t("microBreak.timeUp");
    return (
        <>
            {remainingSeconds > 0 && <KeepAwake />}
            <PillButton
                icon={ArrowCounterClockwiseIcon}
                label={label}
                accessibilityLabel={`${t("microBreak.restartTimer")}, ${label}`}
                onPress={onRestart}
            />
        </>
    );
}

export function ExerciseTimer({ durationSeconds }: { durationSeconds: number }): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const [endsAt, setEndsAt] = useState<string>();
    const startTimer = (): void => setEndsAt(addSeconds(clock.getCurrentTime(), durationSeconds).toISOString());
    if (endsAt) return <RunningTimer endsAt={endsAt} onRestart={startTimer} />;
    return (
        <PillButton
            icon={PlayIcon}
            label={t("microBreak.seconds", { count: durationSeconds })}
            accessibilityLabel={t("microBreak.startTimer", { count: durationSeconds })}
            onPress={startTimer}
        />
    );
}
