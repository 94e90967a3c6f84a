import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";

export function DeleteButton({ onPress }: { onPress: () => void }): ReactElement {
    const { t } = useTranslation();
    return <IconButton icon={TrashIcon} label={t("common.delete")} onPress={onPress} />;
}
