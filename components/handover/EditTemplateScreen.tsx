import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { RecordGate } from "@/components/shell/RecordGate";
import { useTemplate } from "@/hooks/useHandoverTemplates";
import { isOwnTemplate } from "@/utils/handoverTemplates";

import { TemplateForm } from "./TemplateForm";

export function EditTemplateScreen(): ReactElement {
    const { t } = useTranslation();
    const templateQuery = useTemplate(String(useLocalSearchParams().id));
    const title = t("handover.templates.editTitle");
    return (
        <RecordGate title={title} query={templateQuery}>
            {(template) =>
                isOwnTemplate(template) ? <TemplateForm title={title} initialTemplate={template} /> : <NotFoundScreen />
            }
        </RecordGate>
    );
}
