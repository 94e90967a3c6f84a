import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { type ReactElement, useState } from "react";
import { type Control, useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldRow } from "@/components/inputs/FieldRow";
import { NumberField } from "@/components/inputs/NumberField";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { SingleSelectChips } from "@/components/ui/SingleSelectChips";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useSalaryPresets } from "@/hooks/useSalaryPresets";
import type { JobInput } from "@/utils/jobEvaluations";
import { sumRates } from "@/utils/salary";
import { DEFAULT_JOB_TERMS } from "@/utils/workValue";

function DeductionPresets({ control }: { control: Control<JobInput> }): ReactElement {
    const { data: presets = [] } = useSalaryPresets();
    const { value, onChange } = useController({ control, name: "deductionPct" }).field;
    return (
        <SingleSelectChips
            values={presets}
            selectedValue={presets.find((preset) => sumRates(preset) === value)}
            getLabel={({ name }) => name}
            onChange={(preset) => onChange(sumRates(preset))}
        />
    );
}

interface OptionalTermsProps {
    control: Control<JobInput>;
    currency: string;
}

/** Starts collapsed, and cannot be collapsed while one of its fields has an error. */
export function OptionalTerms({ control, currency }: OptionalTermsProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { errors } = useFormState({ control });
    const [isOpened, setIsOpened] = useState(false);
    const isExpanded = isOpened || Object.keys(DEFAULT_JOB_TERMS).some((name) => name in errors);
    const Caret = isExpanded ? CaretDownIcon : CaretRightIcon;

    function renderField(name: keyof typeof DEFAULT_JOB_TERMS, unit?: string): ReactElement {
        return <NumberField control={control} name={name} label={t(`workValue.fields.${name}`)} unit={unit} />;
    }

    return (
        <Column gap="md">
            <Touchable aria-expanded={isExpanded} onPress={() => setIsOpened(!isExpanded)}>
                <Row gap="sm">
                    <Column grows>
                        <AppText variant="section">{t("workValue.fields.optionalTerms")}</AppText>
                    </Column>
                    <Caret size={ICON_SIZE.md} color={colors.secondaryText} />
                </Row>
            </Touchable>
            {isExpanded && (
                <Column gap="lg">
                    <FieldRow>
                        {renderField("payMonths")}
                        {renderField("annualBonus", currency)}
                    </FieldRow>
                    <FieldRow>
                        {renderField("remoteDays")}
                        {renderField("leaveDays")}
                    </FieldRow>
                    <Column gap="xs">
                        {renderField("deductionPct", "%")}
                        <DeductionPresets control={control} />
                    </Column>
                </Column>
            )}
        </Column>
    );
}
