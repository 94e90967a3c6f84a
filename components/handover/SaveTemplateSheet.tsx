import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/inputs/FormSheet";
import { TextField } from "@/components/inputs/TextField";
import { useSaveTemplate } from "@/hooks/useHandoverTemplates";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type HandoverTemplate, handoverTemplateSchema } from "@/utils/handover";

interface SaveTemplateSheetProps {
    template: HandoverTemplate;
    onClose: () => void;
}

export function SaveTemplateSheet({ template, onClose }: SaveTemplateSheetProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(handoverTemplateSchema, template);
    const saveTemplate = useSaveTemplate();
    return (
        <FormSheet
            title={t("handover.menu.saveAsTemplate")}
            form={form}
            onSubmit={saveTemplate.mutateAsync}
            onClose={onClose}>
            <TextField
                control={form.control}
                name="title"
                label={t("handover.templates.name")}
                hint={t("handover.templates.saveHint")}
            />
        </FormSheet>
    );
}
