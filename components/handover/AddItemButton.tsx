import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { showErrorToast } from "@/hooks/toasts";
import { MAX_HANDOVER_ITEM_COUNT, type TemplateItem } from "@/utils/handover";
import { createId } from "@/utils/ids";

interface AddItemButtonProps {
    itemCount: number;
    /** Receives a new item whose text is still empty. */
    onAdd: (item: TemplateItem) => void;
}

export function AddItemButton({ itemCount, onAdd }: AddItemButtonProps): ReactElement {
    const { t } = useTranslation();

    function addItem(): void {
        if (itemCount < MAX_HANDOVER_ITEM_COUNT) onAdd({ id: createId(), text: "", note: "" });
        else showErrorToast(t("handover.errors.tooManyItems"));
    }

    return <Button grows variant="secondary" icon={PlusIcon} label={t("handover.items.add")} onPress={addItem} />;
}
