import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordGate } from "@/components/shell/RecordGate";
import { useServices } from "@/contexts/services";
import { useTemplate } from "@/hooks/useHandoverTemplates";
import { createChecklist } from "@/utils/handoverTemplates";

import { ChecklistForm } from "./ChecklistForm";

export function NewChecklistScreen(): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const templateQuery = useTemplate(String(useLocalSearchParams().templateId));
    const title = t("handover.form.createTitle");
    return (
        <RecordGate title={title} query={templateQuery}>
            {(template) => (
                <ChecklistForm
                    title={title}
                    hint={t("handover.form.itemsHint", { count: template.items.length })}
                    initialChecklist={createChecklist(template, clock.getCurrentTime())}
                    onSaved={(id) => router.replace({ pathname: "/handover/[id]", params: { id } })}
                />
            )}
        </RecordGate>
    );
}
