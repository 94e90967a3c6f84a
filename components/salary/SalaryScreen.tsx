import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/inputs/Field";
import { FieldRow } from "@/components/inputs/FieldRow";
import { NumberField } from "@/components/inputs/NumberField";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { Screen } from "@/components/ui/Screen";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSettings } from "@/hooks/useSettings";
import { createId } from "@/utils/ids";
import {
    calculateSalary,
    isRateTotalExceeded,
    RATE_NAMES,
    salaryInputSchema,
    type SalaryPreset,
    type SalaryRates,
    salaryRatesSchema,
} from "@/utils/salary";

import { PresetSection } from "./PresetSection";
import { PresetSheet } from "./PresetSheet";
import { SalarySummary } from "./SalarySummary";

const ZERO_RATES: SalaryRates = { taxPct: 0, socialPct: 0, housingPct: 0 };

export function SalaryScreen(): ReactElement {
    const { t } = useTranslation();
    const { currency } = useSettings();
    const { control, setValue } = useSchemaForm(salaryInputSchema, ZERO_RATES);
    const [editedPreset, setEditedPreset] = useState<SalaryPreset>();

    const values = { ...ZERO_RATES, ...useWatch({ control }) };
    const validInput = salaryInputSchema.safeParse(values).data;
    const validRates = salaryRatesSchema.safeParse(values).data;

    function applyPreset(preset: SalaryPreset): void {
        for (const name of RATE_NAMES) setValue(name, preset[name], { shouldValidate: true });
    }

    function createPreset(): void {
        if (validRates) setEditedPreset({ id: createId(), name: "", ...validRates });
    }

    return (
        <Screen
            title={t("salary.title")}
            footer={<Button label={t("salary.presets.create")} disabled={!validRates} onPress={createPreset} />}>
            <SalarySummary
                breakdown={validInput && calculateSalary(validInput, currency)}
                currency={currency}
                hasGrossPay={typeof values.grossPay === "number"}
            />
            <Column gap="lg">
                <NumberField control={control} name="grossPay" label={t("salary.grossPay")} unit={currency} />
                <Field error={isRateTotalExceeded(values) ? t("salary.totalExceeded") : undefined}>
                    <FieldRow>
                        {RATE_NAMES.map((name) => (
                            <NumberField
                                key={name}
                                control={control}
                                name={name}
                                label={t(`salary.rates.${name}`)}
                                unit="%"
                            />
                        ))}
                    </FieldRow>
                </Field>
            </Column>
            <PresetSection rates={values} onApply={applyPreset} onEdit={setEditedPreset} />
            {editedPreset && <PresetSheet preset={editedPreset} onClose={() => setEditedPreset(undefined)} />}
        </Screen>
    );
}
