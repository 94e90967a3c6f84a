import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FormSheet } from "@/components/inputs/FormSheet";
import { PickerRow } from "@/components/inputs/PickerRow";
import { TextField } from "@/components/inputs/TextField";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { useDeletePhrase, useSavePhrase } from "@/hooks/usePhraseTemplates";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { PHRASE_CATEGORIES, type PhraseTemplate, phraseTemplateSchema } from "@/utils/phrases";

interface PhraseEditorSheetProps {
    phrase: PhraseTemplate;
    isStored: boolean;
    onSaved: (phrase: PhraseTemplate) => void;
    onClose: () => void;
}

export function PhraseEditorSheet({ phrase, isStored, onSaved, onClose }: PhraseEditorSheetProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(phraseTemplateSchema, phrase);
    const {
        field: { value: selectedCategory, onChange: setCategory },
    } = useController({ control: form.control, name: "category" });
    const savePhrase = useSavePhrase();
    const deletePhrase = useDeletePhrase();
    return (
        <FormSheet
            title={t(isStored ? "phrases.editor.editTitle" : "phrases.editor.createTitle")}
            actions={
                isStored && <DeleteButton onPress={() => deletePhrase.mutate(phrase.id, { onSuccess: onClose })} />
            }
            form={form}
            onSubmit={(values) => savePhrase.mutateAsync(values).then(() => onSaved(values))}
            onClose={onClose}>
            <TextField control={form.control} name="title" label={t("phrases.editor.name")} />
            <TextField
                control={form.control}
                name="text"
                multiline
                label={t("phrases.editor.text")}
                hint={t("phrases.editor.textHint")}
                style={styles.text}
            />
            <PickerRow
                icon={TagIcon}
                label={t("phrases.editor.category")}
                values={PHRASE_CATEGORIES}
                selectedValue={selectedCategory}
                getLabel={(category) => t(`phrases.categories.${category}`)}
                onChange={setCategory}
            />
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    text: { minHeight: 144 },
});
