import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/inputs/FormScreen";
import { TextField } from "@/components/inputs/TextField";
import { DividedGroup } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { navigateBack } from "@/hooks/navigation";
import { useSaveTemplate } from "@/hooks/useHandoverTemplates";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import {
    type HandoverTemplate,
    handoverTemplateSchema,
    removeItem,
    type TemplateItem,
    upsertItem,
} from "@/utils/handover";

import { AddItemButton } from "./AddItemButton";
import { ItemsHeader } from "./ItemsHeader";
import { TemplateItemSheet } from "./TemplateItemSheet";

interface TemplateFormProps {
    title: string;
    initialTemplate: HandoverTemplate;
}

/** Changes to the items stay in the form until the template is saved. */
export function TemplateForm({ title, initialTemplate }: TemplateFormProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(handoverTemplateSchema, initialTemplate);
    const {
        field: { value: items, onChange: setItems },
    } = useController({ control: form.control, name: "items" });
    const saveTemplate = useSaveTemplate();
    const [edited, setEdited] = useState<{ item: TemplateItem; index: number }>();
    return (
        <FormScreen
            title={title}
            form={form}
            onSubmit={(template) => saveTemplate.mutateAsync(template).then(navigateBack)}>
            <TextField control={form.control} name="title" label={t("handover.templates.name")} />
            <Column gap="sm">
                <ItemsHeader items={items} onMove={(item, index) => setItems(upsertItem(items, item, index))} />
                <DividedGroup>
                    {items.map((item, index) => (
                        <ListRow
                            key={item.id}
                            label={item.text}
                            caption={item.note}
                            onPress={() => setEdited({ item, index })}
                        />
                    ))}
                </DividedGroup>
                <Row>
                    <AddItemButton
                        itemCount={items.length}
                        onAdd={(item) => setEdited({ item, index: items.length })}
                    />
                </Row>
            </Column>
            {edited && (
                <TemplateItemSheet
                    item={edited.item}
                    onChange={(item) => setItems(upsertItem(items, item, edited.index))}
                    onDelete={() => setItems(removeItem(items, edited.item.id))}
                    onClose={() => setEdited(undefined)}
                />
            )}
        </FormScreen>
    );
}
