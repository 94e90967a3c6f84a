import { router } from "expo-router";
import { CardsIcon } from "phosphor-react-native/src/icons/Cards";
import { HandshakeIcon } from "phosphor-react-native/src/icons/Handshake";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { CardGap, List } from "@/components/ui/List";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useChecklists } from "@/hooks/useHandoverChecklists";

import { ChecklistCard } from "./ChecklistCard";
import { TemplatePickerSheet } from "./TemplatePickerSheet";

export function HandoverScreen(): ReactElement {
    const { t } = useTranslation();
    const checklistsQuery = useChecklists();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const startButton = <Button icon={PlusIcon} label={t("handover.start")} onPress={() => setIsPickerOpen(true)} />;
    return (
        <Screen
            title={t("handover.title")}
            scrolls={checklistsQuery.data?.length === 0}
            actions={
                <IconButton
                    icon={CardsIcon}
                    label={t("handover.templates.title")}
                    onPress={() => router.navigate("/handover/templates")}
                />
            }
            footer={Boolean(checklistsQuery.data?.length) && startButton}>
            <QueryView query={checklistsQuery}>
                {(checklists) =>
                    checklists.length === 0 ? (
                        <EmptyState
                            icon={HandshakeIcon}
                            title={t("handover.empty.title")}
                            message={t("handover.empty.message")}>
                            {startButton}
                        </EmptyState>
                    ) : (
                        <List
                            data={checklists}
                            keyExtractor={({ id }) => id}
                            renderItem={({ item }) => <ChecklistCard checklist={item} />}
                            ItemSeparatorComponent={CardGap}
                            onEndReached={checklistsQuery.loadNextPage}
                        />
                    )
                }
            </QueryView>
            {isPickerOpen && (
                <TemplatePickerSheet
                    onSelect={(templateId) => router.navigate({ pathname: "/handover/new", params: { templateId } })}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
}
