import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CategoryBar } from "@/components/calendar/CategoryBar";
import { PickerRow } from "@/components/inputs/PickerRow";
import { ICON_SIZE } from "@/constants/layout";
import { EVENT_CATEGORIES, type EventCategory } from "@/utils/events";

interface CategoryRowProps {
    category: EventCategory;
    onChange: (category: EventCategory) => void;
}

export function CategoryRow({ category, onChange }: CategoryRowProps): ReactElement {
    const { t } = useTranslation();
    return (
        <PickerRow
            icon={TagIcon}
            label={t("eventEditor.fields.category")}
            accessory={<CategoryBar category={category} height={ICON_SIZE.sm} />}
            values={EVENT_CATEGORIES}
            selectedValue={category}
            getLabel={(value) => t(`events.categories.${value}`)}
            onChange={onChange}
        />
    );
}
