import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordGate } from "@/components/shell/RecordGate";
import { navigateBack } from "@/hooks/navigation";
import { useChecklist } from "@/hooks/useHandoverChecklists";

import { ChecklistForm } from "./ChecklistForm";

export function EditChecklistScreen(): ReactElement {
    const { t } = useTranslation();
    const checklistQuery = useChecklist(String(useLocalSearchParams().id));
    const title = t("handover.form.editTitle");
    return (
        <RecordGate title={title} query={checklistQuery}>
            {(checklist) => <ChecklistForm title={title} initialChecklist={checklist} onSaved={navigateBack} />}
        </RecordGate>
    );
}
