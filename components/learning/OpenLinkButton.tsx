import { ArrowUpRightIcon } from "phosphor-react-native/src/icons/ArrowUpRight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useServices } from "@/contexts/services";
import { showErrorToast } from "@/hooks/toasts";
import type { Bookmark } from "@/utils/bookmarks";

interface OpenLinkButtonProps {
    bookmark: Bookmark;
    variant?: "surface" | "plain";
}

/** Renders nothing for a bookmark without a link. */
export function OpenLinkButton({ bookmark: { title, url }, variant }: OpenLinkButtonProps): ReactElement | null {
    const { t } = useTranslation();
    const { device } = useServices();
    if (url === null) return null;
    return (
        <IconButton
            variant={variant}
            icon={ArrowUpRightIcon}
            label={t("learning.openLink", { title })}
            onPress={() => device.openUrl(url).catch(() => showErrorToast(t("learning.openFailed")))}
        />
    );
}
