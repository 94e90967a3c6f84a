import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { TargetIcon } from "phosphor-react-native/src/icons/Target";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { PillButton } from "@/components/ui/PillButton";
import { useOpenTasks, useSessionAction, useStartSession } from "@/hooks/usePomodoro";
import { isSameTask, NO_TASK, type TaskReference } from "@/utils/pomodoro";

import { TaskSheet } from "./TaskSheet";

interface StartControlsProps {
    /** Stays selected for the next session while it is unfinished. */
    previousTask: TaskReference;
    isOnBreak: boolean;
}

export function StartControls({ previousTask, isOnBreak }: StartControlsProps): ReactElement {
    const { t } = useTranslation();
    const { data: openTasks } = useOpenTasks();
    const startSession = useStartSession();
    const sessionAction = useSessionAction();
    const [selectedReference, setSelectedReference] = useState(previousTask);
    const [isTaskSheetOpen, setIsTaskSheetOpen] = useState(false);
    const task = openTasks?.find((openTask) => isSameTask(openTask, selectedReference)) ?? NO_TASK;
    const { title } = task;

    return (
        <>
            <PillButton
                icon={TargetIcon}
                label={title || t("pomodoro.task.choose")}
                accessibilityLabel={title ? t("pomodoro.task.change", { title }) : t("pomodoro.task.choose")}
                onPress={() => setIsTaskSheetOpen(true)}
            />
            <Row gap="sm" align="stretch">
                {isOnBreak && (
                    <Button
                        grows
                        variant="secondary"
                        label={t("pomodoro.skipBreak")}
                        onPress={() => sessionAction.mutate("skipBreak")}
                    />
                )}
                <Button grows icon={PlayIcon} label={t("pomodoro.start")} onPress={() => startSession.mutate(task)} />
            </Row>
            {isTaskSheetOpen && (
                <TaskSheet
                    selectedTask={task}
                    onSelect={setSelectedReference}
                    onClose={() => setIsTaskSheetOpen(false)}
                />
            )}
        </>
    );
}
