import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DividedGroup } from "@/components/ui/Divider";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { usePreferences } from "@/contexts/preferences";
import { useOwnTemplates } from "@/hooks/useHandoverTemplates";
import { listBuiltInTemplates } from "@/utils/handoverTemplates";

import { TemplateRow } from "./TemplateRow";

interface TemplatePickerSheetProps {
    onSelect: (templateId: string) => void;
    onClose: () => void;
}

export function TemplatePickerSheet({ onSelect, onClose }: TemplatePickerSheetProps): ReactElement {
    const { t } = useTranslation();
    const { language } = usePreferences();
    const ownTemplatesQuery = useOwnTemplates();

    function selectTemplate(templateId: string): void {
        onClose();
        onSelect(templateId);
    }

    return (
        <Sheet title={t("handover.templates.choose")} onClose={onClose}>
            <QueryView query={ownTemplatesQuery}>
                {(ownTemplates) => (
                    <DividedGroup>
                        {[...listBuiltInTemplates(language), ...ownTemplates].map((template) => (
                            <TemplateRow
                                key={template.id}
                                template={template}
                                onPress={() => selectTemplate(template.id)}
                            />
                        ))}
                    </DividedGroup>
                )}
            </QueryView>
        </Sheet>
    );
}
