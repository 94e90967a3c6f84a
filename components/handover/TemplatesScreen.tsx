import { router } from "expo-router";
import { CardsIcon } from "phosphor-react-native/src/icons/Cards";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { DividedGroup } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useDeleteTemplate, useOwnTemplates } from "@/hooks/useHandoverTemplates";
import type { HandoverTemplate } from "@/utils/handover";

import { TemplatePickerSheet } from "./TemplatePickerSheet";
import { TemplateRow } from "./TemplateRow";

export function TemplatesScreen(): ReactElement {
    const { t } = useTranslation();
    const templatesQuery = useOwnTemplates();
    const deleteTemplate = useDeleteTemplate();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const addButton = (
        <Button icon={PlusIcon} label={t("handover.templates.add")} onPress={() => setIsPickerOpen(true)} />
    );

    function renderTemplate(template: HandoverTemplate): ReactElement {
        const { id, title } = template;
        return (
            <Row key={id} gap="sm">
                <Column grows>
                    <TemplateRow
                        template={template}
                        onPress={() => router.navigate({ pathname: "/handover/templates/[id]", params: { id } })}
                    />
                </Column>
                <IconButton
                    icon={TrashIcon}
                    label={t("handover.templates.delete", { title })}
                    onPress={() => deleteTemplate.mutate(id)}
                />
            </Row>
        );
    }

    return (
        <Screen title={t("handover.templates.title")} footer={Boolean(templatesQuery.data?.length) && addButton}>
            <QueryView query={templatesQuery}>
                {(templates) =>
                    templates.length === 0 ? (
                        <EmptyState
                            icon={CardsIcon}
                            title={t("handover.templates.empty.title")}
                            message={t("handover.templates.empty.message")}>
                            {addButton}
                        </EmptyState>
                    ) : (
                        <DividedGroup>{templates.map(renderTemplate)}</DividedGroup>
                    )
                }
            </QueryView>
            {isPickerOpen && (
                <TemplatePickerSheet
                    onSelect={(templateId) =>
                        router.navigate({ pathname: "/handover/templates/new", params: { templateId } })
                    }
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
}
