import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NotificationBanner } from "@/components/ui/NotificationBanner";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useBreakSettings } from "@/hooks/useMicroBreaks";
import { type Exercise, exerciseSchema } from "@/utils/microBreaks";

import { BreakSettingRows } from "./BreakSettingRows";
import { ExerciseGrid } from "./ExerciseGrid";
import { ExerciseSheet } from "./ExerciseSheet";
import { NextBreakSummary } from "./NextBreakSummary";

export function MicroBreakScreen(): ReactElement {
    const { t } = useTranslation();
    const settingsQuery = useBreakSettings();
    const [selectedExercise, setSelectedExercise] = useState<Exercise>();
    const promptedExercise = exerciseSchema.safeParse(useLocalSearchParams().exercise).data;
    const openExercise = promptedExercise ?? selectedExercise;

    function closeExercise(): void {
        setSelectedExercise(undefined);
        router.setParams({ exercise: undefined });
    }

    return (
        <Screen title={t("microBreak.title")} hasGlow>
            <QueryView query={settingsQuery}>
                {(settings) => (
                    <>
                        {settings.enabled && <NotificationBanner />}
                        <NextBreakSummary />
                        <BreakSettingRows settings={settings} />
                        <ExerciseGrid onSelect={setSelectedExercise} />
                    </>
                )}
            </QueryView>
            {openExercise && (
                <ExerciseSheet
                    key={openExercise}
                    exercise={openExercise}
                    isPrompted={promptedExercise !== undefined}
                    onClose={closeExercise}
                />
            )}
        </Screen>
    );
}
