import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/inputs/DateTimeRow";
import { Field } from "@/components/inputs/Field";
import { FormSheet } from "@/components/inputs/FormSheet";
import { NumberField } from "@/components/inputs/NumberField";
import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { WeekdayPicker } from "@/components/ui/WeekdayPicker";
import { useFormatter } from "@/hooks/useFormatter";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { MISSING_VALUE } from "@/utils/formatter";
import { getDayKey, parseDayKey } from "@/utils/periods";
import { describeRepeat } from "@/utils/repeatDescriptions";
import { buildFormRule, createRepeatFormSchema, getRepeatFormValues, REPEAT_END_TYPES } from "@/utils/repeatForm";
import { REPEAT_FREQUENCIES } from "@/utils/repeatSettings";

import type { RepeatProps } from "./RepeatPresetSheet";

export function CustomRepeatSheet({ event, onChange, onClose }: RepeatProps & { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const schema = createRepeatFormSchema(event);
    const form = useSchemaForm(schema, getRepeatFormValues(event));
    const { control } = form;
    const frequency = useController({ control, name: "frequency" }).field;
    const weekdays = useController({ control, name: "weekdays" }).field;
    const endType = useController({ control, name: "endType" }).field;
    const lastDay = useController({ control, name: "lastDay" });
    const values = useWatch({ control });
    const validValues = schema.safeParse(values).data;

    return (
        <FormSheet
            title={t("eventEditor.repeat.customTitle")}
            submitLabel={t("common.done")}
            form={form}
            onSubmit={async (submittedValues) => onChange(buildFormRule(submittedValues, event))}
            onClose={onClose}>
            <AppText variant="title" color="accentText" aria-live="polite">
                {validValues
                    ? describeRepeat({ ...event, recurrenceRule: buildFormRule(validValues, event) }, t, formatter)
                    : MISSING_VALUE}
            </AppText>
            <SegmentedControl
                values={REPEAT_FREQUENCIES}
                selectedValue={frequency.value}
                getLabel={(value) => t(`eventEditor.repeat.frequencies.${value}`)}
                onChange={frequency.onChange}
            />
            <NumberField
                control={control}
                name="interval"
                inputMode="numeric"
                label={t("eventEditor.repeat.interval")}
                unit={t(`eventEditor.repeat.units.${frequency.value}`, { count: values.interval || 0 })}
            />
            {frequency.value === "weekly" && (
                <Field label={t("eventEditor.repeat.weekdays")}>
                    <WeekdayPicker selectedWeekdays={weekdays.value} onChange={weekdays.onChange} />
                </Field>
            )}
            <Field label={t("eventEditor.repeat.end")}>
                <SegmentedControl
                    values={REPEAT_END_TYPES}
                    selectedValue={endType.value}
                    getLabel={(value) => t(`eventEditor.repeat.endTypes.${value}`)}
                    onChange={(value) => {
                        // An invalid count must not block the form once its field is hidden.
                        if (value !== "count") form.resetField("count");
                        endType.onChange(value);
                    }}
                />
            </Field>
            {endType.value === "date" && (
                <DateTimeRow
                    label={t("eventEditor.repeat.lastDay")}
                    modes={["date"]}
                    value={parseDayKey(lastDay.field.value)}
                    error={lastDay.fieldState.error?.message}
                    onChange={(date) =>
                        form.setValue("lastDay", getDayKey(date), { shouldDirty: true, shouldValidate: true })
                    }
                />
            )}
            {endType.value === "count" && (
                <NumberField control={control} name="count" inputMode="numeric" label={t("eventEditor.repeat.count")} />
            )}
        </FormSheet>
    );
}
