import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordGate } from "@/components/shell/RecordGate";
import { useServices } from "@/contexts/services";
import { useTemplate } from "@/hooks/useHandoverTemplates";
import { createTemplate } from "@/utils/handoverTemplates";

import { TemplateForm } from "./TemplateForm";

export function NewTemplateScreen(): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const sourceQuery = useTemplate(String(useLocalSearchParams().templateId));
    const title = t("handover.templates.createTitle");
    return (
        <RecordGate title={title} query={sourceQuery}>
            {(source) => (
                <TemplateForm title={title} initialTemplate={createTemplate(source, clock.getCurrentTime())} />
            )}
        </RecordGate>
    );
}
