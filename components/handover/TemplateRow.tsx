import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { isOwnTemplate, type TemplateContent } from "@/utils/handoverTemplates";

import { TYPE_ICONS } from "./typeIcons";

interface TemplateRowProps {
    template: TemplateContent;
    onPress: () => void;
}

export function TemplateRow({ template, onPress }: TemplateRowProps): ReactElement {
    const { t } = useTranslation();
    const origin = t(isOwnTemplate(template) ? "handover.templates.own" : "handover.templates.builtIn");
    return (
        <ListRow
            icon={TYPE_ICONS[template.type]}
            label={template.title}
            caption={`${origin} · ${t("handover.templates.itemCount", { count: template.items.length })}`}
            onPress={onPress}
        />
    );
}
