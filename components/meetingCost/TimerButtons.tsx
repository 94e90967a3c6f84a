import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { type ReactElement, useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { showToast } from "@/hooks/toasts";
import {
    useFinishMeetingTimer,
    usePauseMeetingTimer,
    useStartMeetingTimer,
    useUpdateMeetingSetup,
} from "@/hooks/useMeetings";
import { type MeetingInput, meetingSetupSchema, type MeetingTimer } from "@/utils/meetingCost";

interface TimerButtonsProps {
    form: UseFormReturn<MeetingInput>;
    timer: MeetingTimer | null;
}

export function TimerButtons({ form: { subscribe, trigger, getValues }, timer }: TimerButtonsProps): ReactElement {
    const { t } = useTranslation();
    const startTimer = useStartMeetingTimer();
    const pauseTimer = usePauseMeetingTimer();
    const finishTimer = useFinishMeetingTimer();
    const { mutate: updateSetup } = useUpdateMeetingSetup();
    const hasTimer = timer !== null;

    // Each valid change is stored with the timer, so that it survives a restart too.
    useEffect(() => {
        if (!hasTimer) return;
        return subscribe({
            formState: { values: true },
            callback({ values }) {
                const setup = meetingSetupSchema.safeParse(values).data;
                if (setup) updateSetup(setup);
            },
        });
    }, [hasTimer, subscribe, updateSetup]);

    const validateSetup = (): Promise<boolean> => trigger(meetingSetupSchema.keyof().options, { shouldFocus: true });

    async function handleStart(): Promise<void> {
        if (await validateSetup()) startTimer.mutate(getValues());
    }

    async function handleFinish(): Promise<void> {
        if (await validateSetup()) {
            finishTimer.mutate(undefined, { onSuccess: () => showToast(t("meetingCost.log.saved")) });
        }
    }

    if (!timer) return <Button icon={PlayIcon} label={t("meetingCost.timer.start")} onPress={handleStart} />;
    return (
        <Row gap="sm" align="stretch">
            {timer.runningSince === null ? (
                <Button
                    grows
                    variant="secondary"
                    icon={PlayIcon}
                    label={t("meetingCost.timer.resume")}
                    onPress={handleStart}
                />
            ) : (
                <Button
                    grows
                    variant="secondary"
                    icon={PauseIcon}
                    label={t("meetingCost.timer.pause")}
                    onPress={pauseTimer.mutate}
                />
            )}
            <Button grows label={t("meetingCost.log.save")} onPress={handleFinish} />
        </Row>
    );
}
