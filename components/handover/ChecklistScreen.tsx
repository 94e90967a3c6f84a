import { useLocalSearchParams } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { IndexedItem } from "@/api/handover/checklists";
import { RecordGate } from "@/components/shell/RecordGate";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Flex";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { useChecklist, useSaveChecklistItem } from "@/hooks/useHandoverChecklists";
import { createChecklistItem, type HandoverChecklist } from "@/utils/handover";

import { AddItemButton } from "./AddItemButton";
import { ChecklistItemRow } from "./ChecklistItemRow";
import { ChecklistItemSheet } from "./ChecklistItemSheet";
import { ChecklistMenu } from "./ChecklistMenu";
import { ChecklistOverview } from "./ChecklistOverview";
import { ExportSheet } from "./ExportSheet";
import { ItemsHeader } from "./ItemsHeader";

function ChecklistDetail({ checklist }: { checklist: HandoverChecklist }): ReactElement {
    const { t } = useTranslation();
    const { mutate: saveItem } = useSaveChecklistItem();
    const [editedItem, setEditedItem] = useState<IndexedItem>();
    const [isExporting, setIsExporting] = useState(false);
    const { id: checklistId, title, items } = checklist;

    const footer = (
        <Row gap="sm" align="stretch">
            <AddItemButton
                itemCount={items.length}
                onAdd={(item) => setEditedItem({ checklistId, item: createChecklistItem(item), index: items.length })}
            />
            <Button grows icon={ExportIcon} label={t("handover.export.title")} onPress={() => setIsExporting(true)} />
        </Row>
    );

    return (
        <Screen hasGlow title={title} scrolls={false} actions={<ChecklistMenu checklist={checklist} />} footer={footer}>
            <List
                data={items}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => (
                    <ChecklistItemRow checklistId={checklistId} item={item} index={index} onEdit={setEditedItem} />
                )}
                ItemSeparatorComponent={Divider}
                ListHeaderComponent={
                    <Column gap="xl">
                        <ChecklistOverview checklist={checklist} />
                        <ItemsHeader items={items} onMove={(item, index) => saveItem({ checklistId, item, index })} />
                    </Column>
                }
            />
            {editedItem && <ChecklistItemSheet {...editedItem} onClose={() => setEditedItem(undefined)} />}
            {isExporting && <ExportSheet checklist={checklist} onClose={() => setIsExporting(false)} />}
        </Screen>
    );
}

export function ChecklistScreen(): ReactElement {
    const { t } = useTranslation();
    const checklistQuery = useChecklist(String(useLocalSearchParams().id));
    return (
        <RecordGate title={t("handover.title")} query={checklistQuery}>
            {(checklist) => <ChecklistDetail checklist={checklist} />}
        </RecordGate>
    );
}
