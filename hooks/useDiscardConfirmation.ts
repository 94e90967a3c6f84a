import { useTranslation } from "react-i18next";

import { useConfirm } from "@/contexts/confirm";

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
    const requestConfirmation = useConfirm();
    const { t } = useTranslation();
    return () =>
        requestConfirmation({
            title: t("common.discard.title"),
            message: t("common.discard.message"),
            confirmLabel: t("common.discard.confirm"),
            cancelLabel: t("common.discard.cancel"),
            isDestructive: true,
        });
}
