import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListSection } from "@/components/ui/ListSection";
import type { TemplateItem } from "@/utils/handover";

import { ReorderSheet } from "./ReorderSheet";

interface ItemsHeaderProps<Item> {
    items: Item[];
    onMove: (item: Item, index: number) => void;
}

/** The title above the items of a checklist or template, with their Reorder button and their empty state. */
export function ItemsHeader<Item extends TemplateItem>({ items, onMove }: ItemsHeaderProps<Item>): ReactElement {
    const { t } = useTranslation();
    const [isReordering, setIsReordering] = useState(false);
    const reorderButton = (
        <Button variant="link" label={t("handover.items.reorder")} onPress={() => setIsReordering(true)} />
    );
    return (
        <ListSection isFirst title={t("handover.items.title")} action={items.length > 1 && reorderButton}>
            {items.length === 0 && <AppText variant="caption">{t("handover.items.empty")}</AppText>}
            {isReordering && <ReorderSheet items={items} onMove={onMove} onClose={() => setIsReordering(false)} />}
        </ListSection>
    );
}
