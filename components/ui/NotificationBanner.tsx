import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNotificationStatus, useRepairNotifications } from "@/hooks/useNotificationStatus";

import { Banner } from "./Banner";

/** Says why reminders will not arrive on time, and renders nothing if they will. */
export function NotificationBanner(): ReactElement | null {
    const { t } = useTranslation();
    const { data: status } = useNotificationStatus();
    const repairNotifications = useRepairNotifications();
    if (status === undefined || status === "granted" || status === "undetermined") return null;
    return (
        <Banner
            icon={BellSlashIcon}
            message={t(`notifications.banner.${status}.message`)}
            actions={[{ label: t(`notifications.banner.${status}.action`), onPress: repairNotifications.mutate }]}
        />
    );
}
