import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/inputs/FormSheet";
import { TextField } from "@/components/inputs/TextField";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type TemplateItem, templateItemSchema } from "@/utils/handover";

import { WRAPPING_LINE_PROPS } from "./inputProps";

interface TemplateItemSheetProps {
    /** An item of the template, or a new one whose text is still empty. */
    item: TemplateItem;
    onChange: (item: TemplateItem) => void;
    onDelete: () => void;
    onClose: () => void;
}

export function TemplateItemSheet({ item, onChange, onDelete, onClose }: TemplateItemSheetProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(templateItemSchema, item);
    const isNew = item.text === "";

    function deleteItem(): void {
        onDelete();
        onClose();
    }

    return (
        <FormSheet
            title={t(isNew ? "handover.items.createTitle" : "handover.items.editTitle")}
            actions={!isNew && <DeleteButton onPress={deleteItem} />}
            form={form}
            submitLabel={t("common.done")}
            onSubmit={async (values) => onChange(values)}
            onClose={onClose}>
            <TextField control={form.control} name="text" label={t("handover.items.text")} {...WRAPPING_LINE_PROPS} />
            <TextField control={form.control} name="note" multiline label={t("handover.items.note")} />
        </FormSheet>
    );
}
