import { router } from "expo-router";
import { CardsIcon } from "phosphor-react-native/src/icons/Cards";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SPACING } from "@/constants/layout";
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
            <Card key={id} style={styles.card}>
                <Column grows>
                    <TemplateRow
                        template={template}
                        onPress={() => router.navigate({ pathname: "/handover/templates/[id]", params: { id } })}
                    />
                </Column>
                <IconButton
                    variant="plain"
                    icon={TrashIcon}
                    label={t("handover.templates.delete", { title })}
                    onPress={() => deleteTemplate.mutate(id)}
                />
            </Card>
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
                        <Column gap="sm">{templates.map(renderTemplate)}</Column>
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

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
});
