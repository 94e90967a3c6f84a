import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Sheet } from "@/components/ui/Sheet";
import { useExtendMessage } from "@/hooks/useDelayedMessages";
import { useFormatter } from "@/hooks/useFormatter";
import type { DelayedMessage } from "@/utils/delayedMessages";
import { coolMinSchema } from "@/utils/settings";

const EXTENSION_MINUTES = [10, 30, 60, 720];

interface ExtendSheetProps {
    message: DelayedMessage;
    isReady: boolean;
    onClose: () => void;
}

export function ExtendSheet({ message: { id, coolMin }, isReady, onClose }: ExtendSheetProps): ReactElement {
    const { t } = useTranslation();
    const { formatDuration } = useFormatter();
    const extendMessage = useExtendMessage();
    const title = t("delayedSend.detail.extend");
    const allowedMinutes = EXTENSION_MINUTES.filter(
        (extraMin) => isReady || coolMinSchema.safeParse(coolMin + extraMin).success,
    );

    if (allowedMinutes.length === 0) {
        return (
            <Sheet title={title} onClose={onClose}>
                <AppText>{t("delayedSend.detail.extendLimit")}</AppText>
            </Sheet>
        );
    }

    const items = allowedMinutes.map((extraMin) => ({
        label: t("delayedSend.detail.extendBy", { duration: formatDuration(extraMin) }),
        onPress: () => extendMessage.mutate({ id, extraMin }),
    }));
    return <MenuSheet title={title} items={items} onClose={onClose} />;
}
