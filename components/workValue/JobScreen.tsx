import { router, useLocalSearchParams } from "expo-router";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RankedEvaluation } from "@/api/jobEvaluations";
import { RecordGate } from "@/components/shell/RecordGate";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { Screen } from "@/components/ui/Screen";
import { navigateBack } from "@/hooks/navigation";
import { useDeleteJobEvaluation, useJobEvaluation, useJobEvaluationCount } from "@/hooks/useJobEvaluations";

import { JobPickerSheet } from "./JobPickerSheet";
import { openComparison, openNewJob } from "./navigation";
import { ScoreSteps } from "./ScoreSteps";
import { ScoreSummary } from "./ScoreSummary";

function JobResult({ evaluation }: { evaluation: RankedEvaluation }): ReactElement {
    const { t } = useTranslation();
    const { data: jobCount = 1 } = useJobEvaluationCount();
    const deleteEvaluation = useDeleteJobEvaluation();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { id, title } = evaluation;

    const actions = (
        <>
            <IconButton
                icon={PencilSimpleIcon}
                label={t("common.edit")}
                onPress={() => router.navigate({ pathname: "/work-value/[id]/edit", params: { id } })}
            />
            <MenuButton
                title={title}
                items={[
                    {
                        icon: CopyIcon,
                        label: t("common.duplicate"),
                        onPress: () => router.navigate({ pathname: "/work-value/new", params: { sourceId: id } }),
                    },
                    {
                        icon: TrashIcon,
                        label: t("common.delete"),
                        isDestructive: true,
                        onPress: () => deleteEvaluation.mutate(id, { onSuccess: navigateBack }),
                    },
                ]}
            />
        </>
    );
    const footer =
        jobCount > 1 ? (
            <Button icon={ScalesIcon} label={t("workValue.result.compare")} onPress={() => setIsPickerOpen(true)} />
        ) : (
            <Button icon={ScalesIcon} label={t("workValue.result.addSecondJob")} onPress={openNewJob} />
        );

    return (
        <Screen hasGlow title={title} actions={actions} footer={footer}>
            <ScoreSummary evaluation={evaluation} jobCount={jobCount} />
            <ScoreSteps evaluation={evaluation} />
            {isPickerOpen && (
                <JobPickerSheet
                    excludedId={id}
                    onSelect={(otherId) => openComparison(id, otherId)}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
}

export function JobScreen(): ReactElement {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <RecordGate title={t("workValue.title")} query={useJobEvaluation(id)}>
            {(evaluation) => <JobResult evaluation={evaluation} />}
        </RecordGate>
    );
}
