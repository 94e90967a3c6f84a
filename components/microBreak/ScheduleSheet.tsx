import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { ClockAfternoonIcon } from "phosphor-react-native/src/icons/ClockAfternoon";
import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/inputs/DateTimeRow";
import { Field } from "@/components/inputs/Field";
import { FormSheet } from "@/components/inputs/FormSheet";
import { NumberField } from "@/components/inputs/NumberField";
import { DividedGroup } from "@/components/ui/Divider";
import { WeekdayPicker } from "@/components/ui/WeekdayPicker";
import { useUpdateBreakSettings } from "@/hooks/useMicroBreaks";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type BreakSettings, breakSettingsSchema } from "@/utils/microBreaks";
import { getTimeOfDay, parseTimeOfDay } from "@/utils/timeOfDay";

interface FieldProps {
    control: Control<BreakSettings>;
}

function TimeField({ control, name }: FieldProps & { name: "fromTime" | "toTime" }): ReactElement {
    const { t } = useTranslation();
    // The errors that either time can cause are reported on these two fields.
    const { field, fieldState } = useController({ control, name, rules: { deps: ["toTime", "intervalMin"] } });

    function changeTime(time: Date): void {
        field.onBlur();
        field.onChange(getTimeOfDay(time));
    }

    return (
        <DateTimeRow
            icon={name === "fromTime" ? ClockIcon : ClockAfternoonIcon}
            label={t(`microBreak.schedule.${name}`)}
            modes={["time"]}
            value={parseTimeOfDay(field.value)}
            onChange={changeTime}
            error={fieldState.error?.message}
        />
    );
}

function WeekdayField({ control }: FieldProps): ReactElement {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name: "weekdays" });
    return (
        <Field label={t("microBreak.schedule.weekdays")} error={fieldState.error?.message}>
            <WeekdayPicker selectedWeekdays={field.value} onChange={field.onChange} />
        </Field>
    );
}

interface ScheduleSheetProps {
    settings: BreakSettings;
    onClose: () => void;
}

export function ScheduleSheet({ settings, onClose }: ScheduleSheetProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(breakSettingsSchema, settings);
    const { control } = form;
    const isOvernight = useWatch({ control, compute: ({ fromTime, toTime }) => toTime < fromTime });
    const updateSettings = useUpdateBreakSettings();

    /** The other fields are left out because they can change while the sheet is open. */
    function saveSchedule({ intervalMin, fromTime, toTime, weekdays }: BreakSettings): Promise<void> {
        return updateSettings.mutateAsync({ intervalMin, fromTime, toTime, weekdays });
    }

    return (
        <FormSheet title={t("microBreak.schedule.title")} form={form} onSubmit={saveSchedule} onClose={onClose}>
            <NumberField
                control={control}
                name="intervalMin"
                label={t("microBreak.schedule.interval")}
                unit={t("common.unit.minutes")}
                inputMode="numeric"
            />
            <Field hint={isOvernight ? t("microBreak.schedule.overnight") : undefined}>
                <DividedGroup>
                    <TimeField control={control} name="fromTime" />
                    <TimeField control={control} name="toTime" />
                </DividedGroup>
            </Field>
            <WeekdayField control={control} />
        </FormSheet>
    );
}
