import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordGate } from "@/components/shell/RecordGate";
import { navigateBack } from "@/hooks/navigation";
import { useJobEvaluation } from "@/hooks/useJobEvaluations";

import { JobForm } from "./JobForm";

export function EditJobScreen(): ReactElement {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const title = t("workValue.editTitle");
    return (
        <RecordGate title={title} query={useJobEvaluation(id)}>
            {(evaluation) => <JobForm title={title} initialValues={evaluation} onSaved={navigateBack} />}
        </RecordGate>
    );
}
