import { router } from "expo-router";
import { CardsIcon } from "phosphor-react-native/src/icons/Cards";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MenuButton } from "@/components/ui/MenuButton";
import type { MenuItem } from "@/components/ui/MenuSheet";
import { useServices } from "@/contexts/services";
import { navigateBack } from "@/hooks/navigation";
import { useDeleteChecklist } from "@/hooks/useHandoverChecklists";
import type { HandoverChecklist, HandoverTemplate } from "@/utils/handover";
import { convertToTemplate } from "@/utils/handoverTemplates";

import { SaveTemplateSheet } from "./SaveTemplateSheet";

export function ChecklistMenu({ checklist }: { checklist: HandoverChecklist }): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const deleteChecklist = useDeleteChecklist();
    const [newTemplate, setNewTemplate] = useState<HandoverTemplate>();
    const { id, type, title } = checklist;

    const menuItems: MenuItem[] = [
        {
            icon: PencilSimpleIcon,
            label: t(type === "vacation" ? "handover.menu.editVacation" : "handover.menu.rename"),
            onPress: () => router.navigate({ pathname: "/handover/[id]/edit", params: { id } }),
        },
        {
            icon: CardsIcon,
            label: t("handover.menu.saveAsTemplate"),
            onPress: () => setNewTemplate(convertToTemplate(checklist, clock.getCurrentTime())),
        },
        {
            icon: TrashIcon,
            label: t("handover.menu.delete"),
            isDestructive: true,
            onPress: () => deleteChecklist.mutate(id, { onSuccess: navigateBack }),
        },
    ];

    return (
        <>
            <MenuButton title={title} items={menuItems} />
            {newTemplate && <SaveTemplateSheet template={newTemplate} onClose={() => setNewTemplate(undefined)} />}
        </>
    );
}
