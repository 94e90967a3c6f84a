import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { NumberedStep } from "@/components/ui/NumberedStep";
import { Sheet } from "@/components/ui/Sheet";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useLogBreak, useSnoozeBreak } from "@/hooks/useMicroBreaks";
import { createId } from "@/utils/ids";
import { type Exercise, EXERCISE_DURATIONS_SECONDS } from "@/utils/microBreaks";

import { ExerciseTimer } from "./ExerciseTimer";
import { ExerciseIllustration } from "./illustrations/ExerciseIllustration";

const STEP_NUMBERS = [1, 2, 3] as const;

interface ExerciseSheetProps {
    exercise: Exercise;
    /** True if a reminder opened the sheet, which can then be snoozed or skipped. */
    isPrompted: boolean;
    onClose: () => void;
}

export function ExerciseSheet({ exercise, isPrompted, onClose }: ExerciseSheetProps): ReactElement {
    const { t } = useTranslation();
    const isCompact = useIsCompact();
    const logBreak = useLogBreak();
    const snoozeBreak = useSnoozeBreak();
    const [logId] = useState(createId);

    const footer = (
        <Row gap="sm" align="stretch">
            {isPrompted && (
                <>
                    <Button grows variant="secondary" label={t("microBreak.skip")} onPress={onClose} />
                    <Button
                        grows
                        variant="secondary"
                        label={t("notifications.actions.snooze")}
                        onPress={() => snoozeBreak.mutate(exercise, { onSuccess: onClose })}
                    />
                </>
            )}
            <Button
                grows
                label={t("common.done")}
                onPress={() => logBreak.mutate({ id: logId, exercise }, { onSuccess: onClose })}
            />
        </Row>
    );

    return (
        <Sheet title={t(`microBreak.exercises.${exercise}.name`)} footer={footer} onClose={onClose}>
            <Column align="center" gap="sm">
                <ExerciseIllustration exercise={exercise} size={isCompact ? 128 : 220} isAnimated />
                <ExerciseTimer durationSeconds={EXERCISE_DURATIONS_SECONDS[exercise]} />
            </Column>
            <Column gap="md">
                {STEP_NUMBERS.map((stepNumber) => (
                    <NumberedStep key={stepNumber} stepNumber={stepNumber}>
                        {t(`microBreak.exercises.${exercise}.step${stepNumber}`)}
                    </NumberedStep>
                ))}
            </Column>
        </Sheet>
    );
}
