import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionRow } from "@/components/inputs/OptionRow";
import { AppText } from "@/components/ui/AppText";
import { DividedGroup } from "@/components/ui/Divider";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { useOpenTasks } from "@/hooks/usePomodoro";
import { type FocusTask, isSameTask, NO_TASK } from "@/utils/pomodoro";

interface TaskSheetProps {
    selectedTask: FocusTask;
    onSelect: (task: FocusTask) => void;
    onClose: () => void;
}

export function TaskSheet({ selectedTask, onSelect, onClose }: TaskSheetProps): ReactElement {
    const { t } = useTranslation();
    const tasksQuery = useOpenTasks();

    function selectTask(task: FocusTask): void {
        onClose();
        onSelect(task);
    }

    return (
        <Sheet title={t("pomodoro.task.choose")} onClose={onClose}>
            <QueryView query={tasksQuery}>
                {(tasks) => (
                    <>
                        <DividedGroup>
                            <OptionRow
                                label={t("pomodoro.task.none")}
                                isSelected={selectedTask === NO_TASK}
                                onPress={() => selectTask(NO_TASK)}
                            />
                            {tasks.map((task, index) => (
                                <OptionRow
                                    key={index}
                                    label={task.title}
                                    detail={t(task.frogId ? "pomodoro.task.frog" : "pomodoro.task.event")}
                                    isSelected={isSameTask(task, selectedTask)}
                                    onPress={() => selectTask(task)}
                                />
                            ))}
                        </DividedGroup>
                        {tasks.length === 0 && <AppText variant="caption">{t("pomodoro.task.empty")}</AppText>}
                    </>
                )}
            </QueryView>
        </Sheet>
    );
}
