import { CoinsIcon } from "phosphor-react-native/src/icons/Coins";
import { GlobeSimpleIcon } from "phosphor-react-native/src/icons/GlobeSimple";
import type { ReactElement } from "react";
import { type DefaultValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CountryRow } from "@/components/inputs/CountryRow";
import { CurrencyRow } from "@/components/inputs/CurrencyRow";
import { FieldRow } from "@/components/inputs/FieldRow";
import { FormScreen } from "@/components/inputs/FormScreen";
import { NumberField } from "@/components/inputs/NumberField";
import { TextField } from "@/components/inputs/TextField";
import { DividedGroup } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Flex";
import { useSaveJobEvaluation } from "@/hooks/useJobEvaluations";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { getCountry } from "@/utils/countries";
import { type JobInput, jobInputSchema, RATING_NAMES } from "@/utils/jobEvaluations";

import { LiveScore } from "./LiveScore";
import { OptionalTerms } from "./OptionalTerms";
import { RatingField } from "./RatingField";

interface JobFormProps {
    title: string;
    initialValues: DefaultValues<JobInput>;
    onSaved: () => void;
}

export function JobForm({ title, initialValues, onSaved }: JobFormProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(jobInputSchema, initialValues);
    const { control, setValue } = form;
    const [countryCode, currency] = useWatch({ control, name: ["countryCode", "currency"] });
    const saveEvaluation = useSaveJobEvaluation();

    function selectCurrency(code: string): void {
        setValue("currency", code, { shouldDirty: true });
    }

    function selectCountry(code: string): void {
        setValue("countryCode", code, { shouldDirty: true });
        selectCurrency(getCountry(code).currency);
    }

    return (
        <FormScreen
            title={title}
            form={form}
            summary={<LiveScore control={control} />}
            onSubmit={(job) => saveEvaluation.mutateAsync(job).then(onSaved)}>
            <Column gap="lg">
                <TextField
                    control={control}
                    name="title"
                    label={t("workValue.fields.title")}
                    placeholder={t("workValue.fields.titlePlaceholder")}
                />
                <DividedGroup>
                    <CountryRow
                        icon={GlobeSimpleIcon}
                        label={t("workValue.fields.countryCode")}
                        selectedCode={countryCode}
                        onChange={selectCountry}
                    />
                    <CurrencyRow
                        icon={CoinsIcon}
                        label={t("workValue.fields.currency")}
                        selectedCode={currency}
                        onChange={selectCurrency}
                    />
                </DividedGroup>
                <NumberField control={control} name="salary" label={t("workValue.fields.salary")} unit={currency} />
                <FieldRow>
                    <NumberField
                        control={control}
                        name="weeklyHours"
                        label={t("workValue.fields.weeklyHours")}
                        unit={t("common.unit.hours")}
                    />
                    <NumberField
                        control={control}
                        name="commuteMinDaily"
                        label={t("workValue.fields.commuteMinDaily")}
                        unit={t("common.unit.minutes")}
                    />
                </FieldRow>
                <NumberField
                    control={control}
                    name="monthlyCosts"
                    label={t("workValue.fields.monthlyCosts")}
                    hint={t("workValue.fields.monthlyCostsHint")}
                    unit={currency}
                />
                {RATING_NAMES.map((name) => (
                    <RatingField key={name} control={control} name={name} />
                ))}
                <OptionalTerms control={control} currency={currency} />
            </Column>
        </FormScreen>
    );
}
