import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/inputs/FormSheet";
import { TextField } from "@/components/inputs/TextField";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { useDeleteSalaryPreset, useSaveSalaryPreset } from "@/hooks/useSalaryPresets";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type SalaryPreset, salaryPresetSchema } from "@/utils/salary";

interface PresetSheetProps {
    /** A stored preset, or a new one whose name is still empty. */
    preset: SalaryPreset;
    onClose: () => void;
}

export function PresetSheet({ preset, onClose }: PresetSheetProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(salaryPresetSchema, preset);
    const savePreset = useSaveSalaryPreset();
    const deletePreset = useDeleteSalaryPreset();
    const isStored = preset.name !== "";
    return (
        <FormSheet
            title={t(isStored ? "salary.presets.editTitle" : "salary.presets.createTitle")}
            actions={
                isStored && <DeleteButton onPress={() => deletePreset.mutate(preset.id, { onSuccess: onClose })} />
            }
            form={form}
            onSubmit={savePreset.mutateAsync}
            onClose={onClose}>
            <TextField control={form.control} name="name" label={t("salary.presets.name")} />
        </FormSheet>
    );
}
