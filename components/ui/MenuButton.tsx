import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { type MenuItem, MenuSheet } from "./MenuSheet";

interface MenuButtonProps {
    title: string;
    items: MenuItem[];
}

/** The "More" button of a header. */
export function MenuButton({ title, items }: MenuButtonProps): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton icon={DotsThreeIcon} label={t("common.more")} onPress={() => setIsOpen(true)} />
            {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
        </>
    );
}
