import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { RecordView } from "@/components/shell/RecordView";
import { useTemplate } from "@/hooks/useHandoverTemplates";
import { isOwnTemplate } from "@/utils/handoverTemplates";

import { TemplateForm } from "./TemplateForm";

export function EditTemplateScreen(): ReactElement {
    const { t } = useTranslation();
    const templateQuery = useTemplate(String(useLocalSearchParams().id));
    const title = t("handover.templates.editTitle");
    return (
        <RecordView title={title} query={templateQuery}>
            {(template) =>
                isOwnTemplate(template) ? <TemplateForm title={title} initialTemplate={template} /> : <NotFoundScreen />
            }
        </RecordView>
    );
}
